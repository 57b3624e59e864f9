import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useIsManager } from '@/lib/session';

export type Thing = 'show' | 'tour' | 'plot' | 'venue';

interface Props {
  thing: Thing;
  /** Left out when the server's "not found" is all that is known. */
  because?: 'deleted' | 'unassigned';
}

function wordsFor({ thing, because }: Props, manager: boolean): { title: string; hint: string } {
  if (because === 'unassigned') {
    return {
      title: 'You are no longer on this show’s crew',
      hint: 'You can still log your hours for it. Ask your production manager if this is a mistake.',
    };
  }
  if (because === 'deleted')
    return { title: `This ${thing} was deleted`, hint: 'A production manager removed it for everyone.' };
  const forCrew = thing === 'tour' ? 'you are on none of its shows' : 'you are not on the show’s crew';
  const other = manager || thing === 'venue' ? 'it is in another organisation' : forCrew;
  return { title: `That ${thing} was not found`, hint: `Either it was deleted, or ${other}.` };
}

/** In place of a record that the server no longer gives: what happened, and a way on. */
export function Gone(props: Props): ReactElement {
  const navigation = useNavigation();
  const manager = useIsManager();
  const list = props.thing === 'venue' ? 'Venues' : props.thing === 'tour' && manager ? 'Tours' : 'Shows';
  return (
    <EmptyState
      icon={props.because === 'unassigned' ? 'user-minus' : 'slash'}
      {...wordsFor(props, manager)}
      action={{ label: `Go to ${list}`, onPress: () => navigation.navigate(list, undefined, { pop: true }) }}
    />
  );
}
