import { mentionBeingTyped, mentionChoices } from '@crew/core/talkback/mentions';
import type { Mention } from '@crew/core/talkback/schemas';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { threadPeopleQuery } from '@/lib/subjects/talkback/queries';
import { useThreadTools } from './context';

const CHOICES_SHOWN = 12;

interface MentionChoices {
  choices: Mention[];
  /** The text before the caret, with that name written out. */
  complete(choice: Mention): string;
}

export function useMentionable(): Mention[] {
  const { data: people } = useQuery(threadPeopleQuery(useThreadTools().description));
  return useMemo(() => (people ? mentionChoices(people) : []), [people]);
}

/** Who the "@" just before the caret could mean. */
export function useMentionChoices(beforeCaret: string): MentionChoices {
  const { from, offered } = mentionBeingTyped(beforeCaret, useMentionable());
  return {
    choices: offered.slice(0, CHOICES_SHOWN),
    complete: ({ name }) => `${beforeCaret.slice(0, from)}${name} `,
  };
}
