import { fold } from '@crew/core/fold';
import type { ItemInput } from '@crew/core/schedule/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { PickSheet } from '@/components/PickSheet';
import { Row } from '@/components/Row';
import { crewQuery } from '@/lib/subjects/crew';
import { rosterQuery } from '@/lib/subjects/roster';
import type { ItemValues } from './item-form';

interface Props {
  control: Control<ItemValues, unknown, ItemInput>;
  showId: string;
}

export function AudienceField({ control, showId }: Props): ReactElement {
  const departments = useController({ control, name: 'departments' });
  const people = useController({ control, name: 'memberIds' });
  const [chosen, memberIds] = [departments.field.value ?? [], people.field.value ?? []];
  const [picking, setPicking] = useState(false);
  const { data: crew = [] } = useQuery(crewQuery(showId));
  // A schedule is often written before anyone is assigned to its day.
  const roster = useQuery(rosterQuery);
  const members = roster.data ?? [];
  const candidates = [...crew, ...members.map((member) => ({ ...member, memberId: member.id }))];
  const known = new Map(candidates.map((person) => [person.memberId, person]));

  const names = [...known.values()].flatMap(({ department }) => department ?? []);
  const offered = [...new Map([...names, ...chosen].map((name) => [fold(name), name])).values()].sort();
  const options = [
    ...offered
      .filter((name) => !chosen.includes(name))
      .map((name) => ({ value: `department ${name}`, label: name, detail: 'Department' })),
    ...[...known.values()]
      .filter(({ memberId }) => !memberIds.includes(memberId))
      .map(({ memberId, displayName, department }) => ({
        value: memberId,
        label: displayName,
        detail: department ?? undefined,
      })),
  ];

  function add(value: string | null): void {
    const option = options.find((each) => each.value === value);
    if (!option) return;
    if (known.has(option.value)) people.field.onChange([...memberIds, option.value]);
    else departments.field.onChange([...chosen, option.label]);
  }

  return (
    <Field
      label="For"
      hint={
        chosen.length + memberIds.length > 0
          ? 'Highlighted for them. Everyone on the day still sees it.'
          : 'Everyone, unless you choose'
      }
      error={(departments.fieldState.error ?? people.fieldState.error)?.message}
    >
      <Row wrap>
        {chosen.map((name) => (
          <Chip
            key={name}
            label={name}
            icon="x"
            selected
            onPress={() => departments.field.onChange(chosen.filter((other) => other !== name))}
          />
        ))}
        {memberIds.map((id) => (
          <Chip
            key={id}
            label={known.get(id)?.displayName ?? (roster.data ? 'Former member' : 'One person')}
            icon="x"
            selected
            onPress={() => people.field.onChange(memberIds.filter((other) => other !== id))}
          />
        ))}
        <Chip label="Department or person" icon="plus" onPress={() => setPicking(true)} />
      </Row>
      {picking && (
        <PickSheet
          title="Whom is it for?"
          options={options}
          source={roster}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
