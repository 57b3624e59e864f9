import { DAY_KIND_NAMES, nounOfDay } from '@crew/core/shows/names';
import { SHOW_FIELDS, type Show, type DayInput } from '@crew/core/shows/schemas';
import { formatDayWithYear } from '@crew/core/time/dates';
import { zoneLabel } from '@crew/core/time/zones';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { useRecordEdit } from '@/components/ConflictSheet/use-record-edit';
import { FormButtons } from '@/components/FormButtons';
import { QueryState } from '@/components/QueryState';
import { useSettling } from '@/components/schedule/SettleSheet/use-settling';
import { Screen } from '@/components/Screen';
import { ShowFields, useShowForm } from '@/components/shows/ShowFields';
import { space } from '@/constants/layout';
import { useSubmit } from '@/lib/helpers/forms';
import { useLeaveGuard } from '@/lib/helpers/leave-guard';
import { useToday } from '@/lib/helpers/now';
import { createShow, editShow, SHOW_STATUSES, showQuery } from '@/lib/subjects/shows';
import { toursQuery } from '@/lib/subjects/tours';
import { venueQuery } from '@/lib/subjects/venues';

type Navigation = ScreenProps<'NewShow' | 'EditShow'>['navigation'];

export function ShowEditorPage({ route }: ScreenProps<'NewShow'> | ScreenProps<'EditShow'>): ReactElement {
  const today = useToday();
  if (route.name === 'EditShow') return <SavedShow showId={route.params.showId} />;
  return (
    <Screen title="New show" back scroll narrow>
      <ShowForm initial={{ tourId: route.params?.tourId, date: route.params?.date ?? today }} />
    </Screen>
  );
}

function SavedShow({ showId }: { showId: string }): ReactElement {
  const query = useQuery({ ...showQuery(showId), refetchOnMount: 'always' });
  return (
    <Screen title={`Edit ${nounOfDay(query.data ?? { kind: 'show' })}`} back scroll narrow>
      <QueryState of="show" query={query}>
        {(show) => <ShowForm key={show.id} initial={show} show={show} />}
      </QueryState>
    </Screen>
  );
}

function ShowForm({ initial, show }: { initial: Partial<DayInput>; show?: Show }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const form = useShowForm(initial);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { withSettling, settleSheet } = useSettling();
  const [date, timezone, venueId] = useWatch({
    control: form.control,
    name: ['date', 'timezone', 'venueId'],
  });
  const isMoving = show && (date !== show.date || timezone !== show.timezone);

  const { data: tours } = useQuery(toursQuery);
  const { data: myVenue } = useQuery({ ...venueQuery(venueId ?? ''), enabled: Boolean(show && venueId) });
  const { saveEdit, conflicts } = useRecordEdit({
    form,
    live: show,
    subject: `this ${nounOfDay(show ?? { kind: 'show' })}`,
    names: SHOW_FIELDS,
    describe: {
      kind: ({ kind }) => DAY_KIND_NAMES[kind],
      venueId: ({ venueName }, side) =>
        side === 'mine' && venueId
          ? (myVenue?.name ?? 'The one you chose')
          : (side !== 'mine' && venueName) || 'No venue',
      date: (record) => formatDayWithYear(record.date),
      tourId: ({ tourId }) =>
        tourId ? (tours?.find(({ id }) => id === tourId)?.name ?? 'A new tour') : 'No tour',
      timezone: (record) => zoneLabel(record.timezone),
      status: ({ status }) => SHOW_STATUSES[status].label,
    },
    tied: { venueId: ['timezone', 'city'] },
  });

  const submit = useSubmit(form, async (input, repeatable) => {
    const saved = await (show
      ? saveEdit(input, (patch) => withSettling((settled) => editShow(show.id, { ...patch, settled })))
      : createShow(repeatable(input)));
    // Only what changed was sent, and a guessed zone may have been right.
    if (saved.zoneGuessed) await editShow(saved.id, { timezone: saved.timezone });
    allowLeaving();
    if (show) navigation.popTo('Show', { showId: saved.id }, { merge: true });
    else navigation.replace('Show', { showId: saved.id });
  });

  return (
    <Card style={styles.form}>
      {show?.zoneGuessed && (
        <Banner icon="globe" message="The time zone was a guess. Saving confirms the one below." />
      )}
      <ShowFields form={form} show={show} editing={show !== undefined} />
      {isMoving && (
        <Banner
          tone="info"
          message="The schedule and calls keep their clock times, and talkback posts the move."
        />
      )}
      {conflicts}
      <FormButtons control={form.control} onSubmit={submit} onCancel={() => navigation.goBack()} />
      {settleSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg },
});
