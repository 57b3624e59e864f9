import type { Assignment, AssignmentPatch } from '@crew/core/crew/schemas';
import { conflictingRecord } from '@crew/core/refusal';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatExactTime } from '@crew/core/time/exact-time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { editAssignment, unassign } from '@/lib/crew';
import { useSubmit } from '@/lib/forms';
import { askToConfirm, messageOf, showFailure } from '@/lib/overlays';
import { useHourCycle } from '@/lib/preferences';
import { callForm, callValuesOf, type CallValues, type ParsedCall } from './call-form';
import { CallFields } from './CallFields';

interface Props {
  show: Show;
  items: ScheduleItem[];
  assignment: Assignment;
  onClose: () => void;
}

export function CallSheet({ show, items, assignment, onClose }: Props): ReactElement {
  const setting = { day: show, cycle: useHourCycle(), items, saved: assignment };
  const form = useForm<CallValues, unknown, ParsedCall>({
    resolver: zodResolver(callForm(setting)),
    defaultValues: callValuesOf(setting),
  });
  const { isDirty, dirtyFields } = form.formState;
  const removal = useMutation({ mutationFn: unassign, onSuccess: onClose, onError: showFailure });

  async function save(patch: AssignmentPatch, { role, callTime, follows }: Assignment): Promise<void> {
    try {
      await editAssignment(assignment, { ...patch, basedOn: { role, callTime, follows } });
    } catch (error) {
      const current = conflictingRecord<Assignment>(error);
      if (!current) throw error;
      const replaces = await askToConfirm({
        title: messageOf(error),
        message: `It is now ${current.role}, called at ${formatExactTime(current.callTime, show, setting.cycle)}.`,
        confirmLabel: 'Use mine',
        cancelLabel: 'Go back',
      });
      if (!replaces) throw error;
      await save(patch, current);
    }
  }

  // Only what was touched is sent, so that correcting a role cannot undo someone else's new call.
  const submit = useSubmit(form, async ({ role, call }) => {
    const callTouched = Object.keys(dirtyFields).some((field) => field !== 'role');
    if (isDirty) await save({ ...(dirtyFields.role && { role }), ...(callTouched && call) }, assignment);
    onClose();
  });

  async function remove(): Promise<void> {
    const title = `Take ${assignment.displayName} off this show?`;
    const message = 'Their messages and hours stay.';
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
      <CallFields form={form} setting={setting} onSubmit={submit} />
    </FormSheet>
  );
}
