import { listNames } from '@crew/core/list-names';
import { nounOfDay } from '@crew/core/shows/names';
import { conflictingParts, describeFollows, type Call } from '@crew/core/crew/calls';
import type { Assignment, AssignmentPatch } from '@crew/core/crew/schemas';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatExactTime } from '@crew/core/time/exact-time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Dispute } from '@/components/ConflictSheet/disputes';
import { useConflictChoice } from '@/components/ConflictSheet/use-conflict-choice';
import { FormSheet } from '@/components/FormSheet';
import { useHourCycle } from '@/lib/device/preferences';
import { useSubmit } from '@/lib/helpers/forms';
import { askToConfirm, showFailure } from '@/lib/helpers/overlays';
import { crewQuery, editAssignment, unassign } from '@/lib/subjects/crew';
import { callForm, callValuesOf, type CallValues, type ParsedCall } from './call-form';
import { CallFields } from './CallFields';

interface Props {
  show: Show;
  items: ScheduleItem[];
  assignment: Assignment;
  onClose: () => void;
}

export function EditCallSheet({ show, items, assignment, onClose }: Props): ReactElement {
  const setting = { day: show, cycle: useHourCycle(), items, saved: assignment };
  const form = useForm<CallValues, unknown, ParsedCall>({
    resolver: zodResolver(callForm(setting)),
    defaultValues: callValuesOf(setting),
  });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const removal = useMutation({ mutationFn: unassign, onSuccess: onClose, onError: showFailure });

  const { withChoice, conflictSheet } = useConflictChoice(`Someone else changed ${assignment.displayName}`);
  const { data: crew } = useQuery({ ...crewQuery(show.id), refetchOnMount: 'always' });
  const live = crew?.find(({ id }) => id === assignment.id) ?? assignment;
  const changed = isSubmitting
    ? []
    : conflictingParts(live, {
        ...assignment,
        callTime: assignment.callTime ?? undefined,
        basedOn: assignment,
      });

  function describeCall({ callTime, follows, useTourCall }: Partial<Call> & { useTourCall?: true }): string {
    if (useTourCall) return 'The tour’s call';
    const followed = items.find(({ id }) => id === follows?.itemId);
    if (follows && followed) return describeFollows(followed.label, follows.minutesBefore);
    return callTime ? formatExactTime(callTime, show, setting.cycle) : 'None';
  }

  function compare(
    edit: AssignmentPatch,
    basedOn: Assignment,
    theirs: Assignment,
  ): Dispute<AssignmentPatch>[] {
    return conflictingParts(theirs, { ...edit, basedOn }).map((name) =>
      name === 'role'
        ? { name, theirs: theirs.role, mine: edit.role ?? '', fields: ['role'] }
        : {
            name,
            theirs: describeCall(theirs),
            mine: describeCall(edit),
            fields: ['callTime', 'follows', 'useTourCall'],
          },
    );
  }

  function send(edit: AssignmentPatch, { role, callTime, follows }: Assignment): Promise<void> {
    return editAssignment(assignment, { ...edit, basedOn: { role, callTime, follows } });
  }

  // Only what was touched is sent, so that correcting a role cannot undo someone else's new call.
  const submit = useSubmit(form, async ({ role, call }) => {
    const callTouched = Object.keys(dirtyFields).some((field) => field !== 'role');
    const edit: AssignmentPatch = { ...(dirtyFields.role && { role }), ...(callTouched && call) };
    if (isDirty) await withChoice({ edit, base: assignment, send, compare });
    onClose();
  });

  async function remove(): Promise<void> {
    const title = `Take ${assignment.displayName} off this ${nounOfDay(show)}?`;
    const message = `${assignment.party ? 'They stay in the party, on its other days. ' : ''}Their messages and hours stay.`;
    if (await askToConfirm({ title, message, confirmLabel: 'Unassign', danger: true }))
      removal.mutate(assignment);
  }

  return (
    <FormSheet
      title={assignment.displayName}
      control={form.control}
      aside={<Button label="Unassign" variant="danger" loading={removal.isPending} onPress={remove} />}
      onSubmit={submit}
      onClose={onClose}
    >
      {changed.length > 0 && (
        <Banner
          message={`Someone else has just changed the ${listNames(changed)}. It is now ${live.role}, ${describeCall(live)}.`}
        />
      )}
      <CallFields form={form} setting={setting} onSubmit={submit} />
      {conflictSheet}
    </FormSheet>
  );
}
