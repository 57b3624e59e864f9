import { counted } from '@crew/core/counted';
import { checkCrewList, MISSING_MESSAGES } from '@crew/core/crew-lists/check';
import {
  CREW_LIST_FIELDS,
  type CrewImportResult,
  type CrewListPreview,
  type ListedPerson,
  type ReadPerson,
} from '@crew/core/crew-lists/schemas';
import { ROLE_NAMES } from '@crew/core/members/roles';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { Label } from '@/components/Label';
import { ListImport, type ListReading } from '@/components/ListImport';
import type { EntryView } from '@/components/ListImport/EntryCard';
import { ListReview } from '@/components/ListImport/ListReview';
import { useCorrections } from '@/components/ListImport/use-corrections';
import { useChangeIds } from '@/lib/helpers/forms';
import { showToast } from '@/lib/helpers/overlays';
import { importCrewList, previewCrewList } from '@/lib/subjects/lists';
import { rosterQuery } from '@/lib/subjects/roster';
import { PersonSheet } from './PersonSheet';

const FIELD = {
  label: 'Crew list',
  hint: 'Paste names, email addresses, phones, departments and roles, or choose a spreadsheet or PDF. You check it before anyone is invited.',
  example: 'Sam Lee, Audio, Monitors, sam@example.com, +1 312 555 0142\nAna Ruiz <ana@example.com>',
};

interface Props {
  /** They also join this tour's party. */
  tourId?: string;
  onClose: () => void;
}

export function CrewListSheet({ tourId, onClose }: Props): ReactElement {
  return (
    <ListImport
      title="Import a crew list"
      kind="crew-list"
      field={FIELD}
      read={previewCrewList}
      onClose={onClose}
    >
      {(reading) => <CrewListReview tourId={tourId} reading={reading} />}
    </ListImport>
  );
}

function viewOf(person: ListedPerson, forParty: boolean): EntryView {
  const { displayName, email, job, missing } = person;
  return {
    title: displayName ?? email ?? 'No name',
    details: [
      displayName && email,
      person.phone,
      person.department,
      forParty && job,
      person.role === 'pm' && ROLE_NAMES.pm,
    ],
    badge:
      !person.repeated &&
      (person.memberId ? { label: 'On the roster' } : { label: 'New invite', status: 'blue' }),
    question: missing && MISSING_MESSAGES[missing],
    warnings: person.warnings,
    guesses: person.guesses,
  };
}

function describeResult({ invited, mailed, joinedParty }: CrewImportResult): string {
  return (
    [
      invited > 0 && `${counted(invited, 'invite')} made, ${mailed} mailed.`,
      invited > mailed && 'Each code is in Roster.',
      joinedParty > 0 && `${counted(joinedParty, 'person', 'people')} joined the party.`,
    ]
      .filter(Boolean)
      .join(' ') || 'Everyone was there already'
  );
}

function CrewListReview({
  tourId,
  reading,
}: {
  tourId?: string;
  reading: ListReading<CrewListPreview>;
}): ReactElement {
  const { preview } = reading;
  const roster = useQuery(rosterQuery).data;
  const corrections = useCorrections<ReadPerson>(preview.people);
  const { entries, isChanged } = corrections;
  const people = useMemo(
    () => (isChanged ? checkCrewList(entries, roster ?? []) : preview.people),
    [isChanged, entries, roster, preview],
  );
  const adding = people.flatMap(({ email, ...person }) =>
    email && !person.repeated ? { ...person, email } : [],
  );
  const withClientId = useChangeIds();
  const save = useMutation({
    mutationFn: () => importCrewList(withClientId({ people: adding, tourId })),
    onSuccess(result) {
      reading.onClose();
      showToast(describeResult(result));
    },
  });
  const everyone = counted(adding.length, 'person', 'people');

  return (
    <ListReview
      reading={reading}
      corrections={corrections}
      views={people.map((person) => viewOf(person, tourId !== undefined))}
      fields={CREW_LIST_FIELDS}
      summary={`${everyone} · ${counted(adding.filter(({ memberId }) => !memberId).length, 'new invite')}`}
      options={() =>
        people.some(({ job }) => job) && (
          <Label variant="meta">
            {tourId
              ? 'Someone already in the party keeps their role.'
              : 'A role such as Monitors belongs to a tour. To keep the roles, import this list into a tour’s party.'}{' '}
            Everyone is invited as crew, unless you correct their line.
          </Label>
        )
      }
      save={save}
      saveLabel={adding.length > 0 ? `Add ${everyone}` : null}
      renderEditor={(editing) => <PersonSheet {...editing} />}
    />
  );
}
