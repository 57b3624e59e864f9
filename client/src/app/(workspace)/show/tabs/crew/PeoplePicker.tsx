import type { Member } from '@crew/core/members/schemas';
import { useState, type ReactElement } from 'react';
import { CheckRow } from '@/components/CheckRow';
import { EmptyState } from '@/components/EmptyState';
import { RecyclingList } from '@/components/RecyclingList';
import { SearchBox } from '@/components/SearchBox';
import { memberHint, searchMembers } from '@/lib/subjects/roster';

interface Props {
  people: Member[];
  chosenIds: ReadonlySet<string>;
  onChange: (chosenIds: Set<string>) => void;
}

export function PeoplePicker({ people, chosenIds, onChange }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const found = searchMembers(people, search);

  function choose(members: Member[], chosen: boolean): void {
    const ids = new Set(chosenIds);
    for (const { id } of members) ids[chosen ? 'add' : 'delete'](id);
    onChange(ids);
  }

  if (people.length === 0) {
    return <EmptyState icon="users" title="Everyone is assigned" hint="Invite someone new to add them." />;
  }
  return (
    <>
      <SearchBox label="Search by name or department" value={search} onChange={setSearch} />
      {found.length > 1 && (
        <CheckRow
          label={`Select all ${found.length}`}
          value={found.every(({ id }) => chosenIds.has(id))}
          onChange={(chosen) => choose(found, chosen)}
        />
      )}
      <RecyclingList
        data={found}
        keyExtractor={(member) => member.id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="search" title="Nobody matches" hint="Try another name or department." />
        }
        renderItem={({ item: member }) => (
          <CheckRow
            label={member.displayName}
            hint={memberHint(member)}
            value={chosenIds.has(member.id)}
            onChange={(chosen) => choose([member], chosen)}
          />
        )}
      />
    </>
  );
}
