import type { Assignment } from '@crew/core/crew/schemas';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { PLAIN_ROLE } from '@crew/core/party/rules';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormButtons } from '@/components/FormButtons';
import { QueryState } from '@/components/QueryState';
import { InviteNewcomer } from '@/components/roster/InviteNewcomer';
import { Sheet } from '@/components/Sheet';
import { useHourCycle } from '@/lib/device/preferences';
import { useChangeIds, useSubmit } from '@/lib/helpers/forms';
import { assignCrew } from '@/lib/subjects/crew';
import { rosterQuery } from '@/lib/subjects/roster';
import { callForm, callValuesOf, type CallValues, type ParsedCall } from './call-form';
import { CallFields } from './CallFields';
import { PeoplePicker } from './PeoplePicker';

interface Props {
  show: Show;
  items: ScheduleItem[];
  crew: Assignment[];
  onClose: () => void;
}

/** Who first, then one role and call for all of them. */
export function AssignSheet({ show, items, crew, onClose }: Props): ReactElement {
  const roster = useQuery(rosterQuery);
  const [chosenIds, setChosenIds] = useState(new Set<string>());
  const [step, setStep] = useState<'who' | 'call'>('who');
  const setting = { day: show, cycle: useHourCycle(), items };
  const form = useForm<CallValues, unknown, ParsedCall>({
    resolver: zodResolver(callForm(setting)),
    defaultValues: callValuesOf(setting),
  });

  const assigned = new Set(crew.map(({ memberId }) => memberId));
  const free = (roster.data ?? []).filter(({ id }) => !assigned.has(id));
  const chosen = free.filter(({ id }) => chosenIds.has(id));
  const withClientId = useChangeIds();
  const submit = useSubmit(form, async ({ role, call }) => {
    // A try whose answer was lost has assigned them already.
    if (chosen.length === 0) return onClose();
    const assignments = chosen.map(({ id, department }) => ({
      memberId: id,
      role: role || (department ?? PLAIN_ROLE),
      ...call,
    }));
    await assignCrew(show.id, withClientId({ assignments }));
    onClose();
  });

  if (step === 'who') {
    const actions = (
      <>
        <InviteNewcomer onInvited={({ id }) => setChosenIds((ids) => new Set(ids).add(id))} />
        <Button
          label={chosen.length > 0 ? `Next, with ${chosen.length}` : 'Next'}
          disabled={chosen.length === 0}
          onPress={() => setStep('call')}
        />
      </>
    );
    return (
      <Sheet key={step} title="Assign crew" fill dirty={chosen.length > 0} footer={actions} onClose={onClose}>
        <QueryState query={roster}>
          {() => <PeoplePicker people={free} chosenIds={chosenIds} onChange={setChosenIds} />}
        </QueryState>
      </Sheet>
    );
  }

  const footer = (
    <FormButtons control={form.control} onSubmit={submit} submitLabel="Assign">
      <Button label="Back" variant="secondary" onPress={() => setStep('who')} />
    </FormButtons>
  );
  const who =
    chosenIds.size === 1 ? roster.data?.find(({ id }) => chosenIds.has(id))?.displayName : undefined;
  return (
    <Sheet
      key={step}
      title={`Assign ${who ?? `${chosenIds.size} people`}`}
      dirty
      footer={footer}
      onClose={onClose}
    >
      <CallFields
        form={form}
        setting={setting}
        roleHint={`Left blank, it is each person’s department, or ${PLAIN_ROLE}`}
        onSubmit={submit}
      />
    </Sheet>
  );
}
