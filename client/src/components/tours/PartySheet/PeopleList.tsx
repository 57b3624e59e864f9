import { counted } from '@crew/core/counted';
import { callFinder, describeTourCall } from '@crew/core/party/rules';
import type { PartyMember } from '@crew/core/party/schemas';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { RecyclingList } from '@/components/RecyclingList';
import { describeJob } from '@/lib/subjects/roster';
import { EntryRow } from './EntryRow';
import type { TourParty } from './tour-party';
import { TravellerSheet } from './TravellerSheet';

export function PeopleList(tour: TourParty): ReactElement {
  const { party, calls } = tour;
  const [editing, setEditing] = useState<PartyMember>();
  const callOf = callFinder(calls.rules);

  return (
    <>
      {party.length > 0 && (
        <Label variant="meta">
          {`${counted(party.length, 'person travels', 'people travel')} with the tour, on every coming day. Anyone else is local to their day.`}
        </Label>
      )}
      <RecyclingList
        data={party}
        tabIndex={0}
        keyExtractor={({ memberId }) => memberId}
        renderItem={({ item: person }) => (
          <EntryRow
            name={person.displayName}
            badge={person.invited && <Badge label="Invited" />}
            detail={describeJob(person)}
            note={describeTourCall(callOf(person))}
            onEdit={() => setEditing(person)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="users"
            title="No party yet"
            hint="Add the people who travel. They are put on every coming day, and on days that you add later."
          />
        }
      />
      {editing && <TravellerSheet {...tour} person={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
