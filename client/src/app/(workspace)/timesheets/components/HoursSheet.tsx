import { toInstant } from '@crew/core/time/instants';
import type { HourCycle } from '@crew/core/time/format';
import { hoursFormSchema, likeliestShow, previewHours, type HoursForm } from '@crew/core/timesheets/form';
import type { TimeEntry, WorkedShow } from '@crew/core/timesheets/schemas';
import { NO_TIME, typedTimeOf } from '@crew/core/typed-time/field';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { FormSheet } from '@/components/FormSheet';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { useSubmit } from '@/lib/forms';
import { newId } from '@/lib/ids';
import { askToDelete, showFailure } from '@/lib/overlays';
import { useHourCycle } from '@/lib/preferences';
import { hoursQueue } from '@/lib/timesheets/queue';
import { deleteEntry, workedShowsQuery } from '@/lib/timesheets/queries';
import { savedRow, type HoursRow } from '@/lib/timesheets/waiting';
import { describeHours, STATE_BADGES } from '../wording';
import { HoursFields } from './HoursFields';

interface Props {
  /** Left out to log new hours. */
  entry?: TimeEntry;
  onClose: () => void;
}

export function HoursSheet({ entry, onClose }: Props): ReactElement {
  const query = useQuery({ ...workedShowsQuery(), staleTime: 0 });
  if (query.data?.length) return <HoursFormSheet entry={entry} shows={query.data} onClose={onClose} />;
  return (
    <Sheet title="Log hours" onClose={onClose}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="calendar"
            title="No show to log hours for"
            hint="You can log hours once you are on a show’s crew."
          />
        )}
      </QueryState>
    </Sheet>
  );
}

function blankForm(shows: WorkedShow[]): HoursForm {
  const showId = likeliestShow(shows, toInstant(Date.now()))?.id ?? '';
  return { showId, start: NO_TIME, end: NO_TIME, breakMinutes: null, note: '' };
}

function formOf(
  { showId, start, end, breakMinutes, note, showDate, timezone }: HoursRow,
  cycle: HourCycle,
): HoursForm {
  const day = { date: showDate, timezone };
  return {
    showId,
    start: typedTimeOf(start, day, cycle),
    end: typedTimeOf(end, day, cycle),
    breakMinutes,
    note: note ?? '',
  };
}

function HoursFormSheet({ entry, shows, onClose }: Props & { shows: WorkedShow[] }): ReactElement {
  const cycle = useHourCycle();
  const schema = useMemo(() => hoursFormSchema(shows, cycle), [shows, cycle]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: entry ? formOf(savedRow(entry), cycle) : blankForm(shows),
  });
  const hours = useWatch({
    control: form.control,
    compute: (values: HoursForm) => previewHours(schema, values),
  });

  const submit = useSubmit(form, async (values) => {
    const show = shows.find(({ id }) => id === values.showId);
    if (!show) return;
    const input = { ...values, clientId: newId() };
    await hoursQueue.add(input.clientId, {
      entryId: entry?.id ?? null,
      input,
      show: { venueName: show.venueName, showDate: show.date, timezone: show.timezone },
    });
    onClose();
  });

  async function confirmDeletion({ id }: TimeEntry): Promise<void> {
    if (await askToDelete('these hours')) await deleteEntry(id).then(onClose, showFailure);
  }

  return (
    <FormSheet
      title={entry ? 'Edit hours' : 'Log hours'}
      badge={entry && STATE_BADGES[entry.status]}
      control={form.control}
      submitLabel="Submit"
      aside={
        <>
          <View role="status" style={styles.total}>
            <Label variant="caps">Hours</Label>
            <Label variant="time">{hours === null ? '–' : describeHours(hours)}</Label>
          </View>
          {entry && (
            <IconButton
              icon="trash-2"
              label="Delete entry"
              variant="danger"
              onPress={() => confirmDeletion(entry)}
            />
          )}
        </>
      }
      onSubmit={submit}
      onClose={onClose}
    >
      {entry?.reason && <Banner tone="danger" message={`Rejected: ${entry.reason}`} />}
      <HoursFields form={form} shows={shows} onSubmit={submit} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
