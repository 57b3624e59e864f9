import { sameDay } from '@crew/core/time/clock';
import { toInstant } from '@crew/core/time/instants';
import { formatDayAndTime, type HourCycle } from '@crew/core/time/format';
import {
  dayToLog,
  hoursFormSchema,
  likeliestShow,
  previewHours,
  suggestedTimes,
  type HoursForm,
} from '@crew/core/timesheets/form';
import type { TimeEntry, WorkedShow } from '@crew/core/timesheets/schemas';
import type { CrewDay } from '@crew/core/timesheets/sheet-schemas';
import { typedTimeOf } from '@crew/core/typed-time/field';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { FormSheet } from '@/components/FormSheet';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { useHourCycle } from '@/lib/device/preferences';
import { useSubmit } from '@/lib/helpers/forms';
import { askToConfirm, askToDelete, showFailure } from '@/lib/helpers/overlays';
import { deleteEntry, workedShowsQuery } from '@/lib/subjects/timesheets/queries';
import { savedRow, waitingRow, type HoursRow, type WaitingHours } from '@/lib/subjects/timesheets/waiting';
import { useQueueHours } from '../use-queue-hours';
import { useRecentDays } from '../use-recent-days';
import { describeHours, STATE_BADGES } from '../wording';
import { HoursFields } from './HoursFields';

export interface HoursTarget {
  /** A saved entry to edit. */
  entry?: TimeEntry;
  /** Hours still in the outbox, to correct. With neither, the sheet logs new hours. */
  queued?: WaitingHours;
  /** The day that new hours start on. */
  showId?: string;
  /** Someone for whom a manager writes them, with the days to choose from. */
  worker?: { memberId: string; name: string; days: CrewDay[] };
}

interface Props extends HoursTarget {
  onClose: () => void;
}

export function HoursSheet(props: Props): ReactElement {
  const { entry, queued, onClose } = props;
  const [opened] = useState(queued ? waitingRow(queued) : entry && savedRow(entry));
  const { input, personName } = queued?.payload ?? {};
  const queuedFor =
    input?.memberId && personName ? { memberId: input.memberId, name: personName, days: [] } : undefined;
  const worker = props.worker ?? queuedFor;
  const query = useQuery({ ...workedShowsQuery(), staleTime: 0, enabled: !worker });
  const myDays = useRecentDays();
  const [theirShows] = useState(worker?.days.map(workedShowOf));
  const shows = useMemo(
    () => withWorkedShow(theirShows ?? query.data ?? [], opened),
    [theirShows, query.data, opened],
  );
  if (shows.length > 0)
    return (
      <HoursFormSheet
        {...props}
        worker={worker}
        opened={opened}
        shows={shows}
        days={worker?.days ?? myDays}
      />
    );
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

/** The show of the hours being edited is offered as it was worked, whatever has become of it since. */
function withWorkedShow(shows: WorkedShow[], opened: HoursRow | undefined): WorkedShow[] {
  if (!opened) return shows;
  const { showId: id, showDate: date, timezone, venueName } = opened;
  const now = shows.find((show) => show.id === id);
  if (now?.venueName === venueName && sameDay(now, { date, timezone })) return shows;
  return [
    { id, date, timezone, venueName, city: '', myCallTime: null },
    ...shows.filter((show) => show !== now),
  ];
}

function askAboutFutureEnd(end: string, { timezone }: WorkedShow, cycle: HourCycle): Promise<boolean> {
  return askToConfirm({
    title: 'These hours have not ended yet',
    message: `They run until ${formatDayAndTime(end, timezone, cycle)}. Check the show and the times.`,
    confirmLabel: 'Submit anyway',
    cancelLabel: 'Go back',
  });
}

function workedShowOf({ showId, date, timezone, venueName, shift }: CrewDay): WorkedShow {
  return { id: showId, date, timezone, venueName, city: null, myCallTime: shift?.start ?? null };
}

function suggestedForm(
  shows: WorkedShow[],
  days: CrewDay[],
  wantedId: string | undefined,
  cycle: HourCycle,
): HoursForm {
  const now = toInstant(Date.now());
  const showId = wantedId ?? dayToLog(days, now)?.showId;
  const show = shows.find(({ id }) => id === showId) ?? likeliestShow(shows, now);
  return { showId: show?.id ?? '', ...suggestedTimes(show, days, cycle), breakMinutes: null, note: '' };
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

function HoursFormSheet(
  props: Props & { opened?: HoursRow; shows: WorkedShow[]; days?: CrewDay[] },
): ReactElement {
  const { entry, queued, worker, opened, shows, days, onClose } = props;
  const cycle = useHourCycle();
  const schema = useMemo(() => hoursFormSchema(shows, cycle), [shows, cycle]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: opened ? formOf(opened, cycle) : suggestedForm(shows, days ?? [], props.showId, cycle),
  });
  // My days may arrive after the form has opened.
  const hasSuggested = useRef(Boolean(opened ?? days));
  const { isDirty } = form.formState;
  useEffect(() => {
    if (hasSuggested.current || !days) return;
    hasSuggested.current = true;
    if (!isDirty) form.reset(suggestedForm(shows, days, props.showId, cycle));
  });
  const hours = useWatch({
    control: form.control,
    compute: (values: HoursForm) => previewHours(schema, values),
  });

  const { queueHours, changedElsewhere, conflictSheet } = useQueueHours({
    entry,
    queued,
    opened,
    memberId: worker?.memberId,
    personName: worker?.name,
  });
  const submit = useSubmit(form, async (values) => {
    const show = shows.find(({ id }) => id === values.showId);
    if (!show) return;
    const endsInFuture = values.end > toInstant(Date.now());
    if (endsInFuture && !(await askAboutFutureEnd(values.end, show, cycle))) return;
    await queueHours(values, show);
    onClose();
  });

  async function confirmDeletion({ id }: TimeEntry): Promise<void> {
    if (await askToDelete('these hours')) await deleteEntry(id).then(onClose, showFailure);
  }

  return (
    <FormSheet
      title={worker ? `Hours of ${worker.name}` : opened ? 'Edit hours' : 'Log hours'}
      badge={opened && STATE_BADGES[opened.state]}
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
      {queued?.refusal && <Banner tone="danger" message={queued.refusal.message} />}
      {changedElsewhere && !form.formState.isSubmitting && <Banner message={changedElsewhere} />}
      {worker && <Label variant="meta">These hours will be marked as entered by you.</Label>}
      <HoursFields form={form} shows={shows} days={opened ? undefined : (days ?? [])} onSubmit={submit} />
      {conflictSheet}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
