import { fold } from '@crew/core/fold';
import type { Mention } from '@crew/core/talkback/schemas';
import { useQuery } from '@tanstack/react-query';
import { mentionChoicesQuery } from '@/lib/talkback/queries';
import { useThreadTools } from './context';

const CHOICES_SHOWN = 12;
const NAME_BEING_TYPED = /(?:^|\s)@((?:[^\s@][^@\n]{0,40})?)$/;

interface MentionChoices {
  choices: Mention[];
  /** The text before the caret, with that name written out. */
  complete(choice: Mention): string;
}

/** Who the "@" just before the caret could mean. */
export function useMentionChoices(beforeCaret: string): MentionChoices {
  const { data = [] } = useQuery(mentionChoicesQuery(useThreadTools().show));
  const typed = NAME_BEING_TYPED.exec(beforeCaret.slice(-50))?.[1];
  const start = fold(typed ?? '');
  const finished = typed === undefined || data.some(({ name }) => fold(name) === start);
  const choices = finished ? [] : data.filter(({ name }) => ` ${fold(name)}`.includes(` ${start}`));
  return {
    choices: choices.slice(0, CHOICES_SHOWN),
    complete: ({ name }) => `${beforeCaret.slice(0, beforeCaret.length - (typed?.length ?? 0))}${name} `,
  };
}
