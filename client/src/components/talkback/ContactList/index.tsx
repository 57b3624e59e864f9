import { holdingWords, fold } from '@crew/core/fold';
import type { Person } from '@crew/core/talkback/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { CheckRow } from '@/components/CheckRow';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { SearchBox } from '@/components/SearchBox';
import { contactsQuery } from '@/lib/subjects/talkback/groups';

interface Props {
  chosen: Person[];
  onChange: (chosen: Person[]) => void;
  /** Those who are not offered. */
  except?: Person[];
  /** Above the people, until something is typed. */
  header?: ReactElement;
}

const has = (people: Person[], { memberId }: Person): boolean =>
  people.some((one) => one.memberId === memberId);

/** The people whom I may write to, each with a tick box. It fills a sheet. */
export function ContactList({ chosen, onChange, except = [], header }: Props): ReactElement {
  const contacts = useQuery(contactsQuery);
  const [typed, setTyped] = useState('');
  const isMatch = holdingWords(typed);
  const offered = (contacts.data ?? []).filter(
    (person) => !has(except, person) && isMatch(fold(`${person.displayName} ${person.department ?? ''}`)),
  );
  const nobody = (
    <EmptyState
      icon="users"
      title={typed ? 'Nobody matches' : 'Nobody else to choose'}
      hint="Crew can write to production managers, and to people who share a day with them."
    />
  );
  return (
    <>
      <SearchBox label="Search people" value={typed} onChange={setTyped} />
      <RecyclingList
        data={offered}
        extraData={chosen}
        keyExtractor={({ memberId }) => memberId}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={typed ? undefined : header}
        ListEmptyComponent={<QueryState query={contacts}>{() => nobody}</QueryState>}
        renderItem={({ item }) => (
          <CheckRow
            label={item.displayName}
            hint={item.department ?? undefined}
            value={has(chosen, item)}
            onChange={(ticked) =>
              onChange(ticked ? [...chosen, item] : chosen.filter((one) => one.memberId !== item.memberId))
            }
          />
        )}
      />
    </>
  );
}
