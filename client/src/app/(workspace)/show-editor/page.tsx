import type { Show, ShowInput, ShowPatch } from '@crew/core/shows/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormButtons } from '@/components/FormButtons';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useSettling } from '@/components/SettleSheet/use-settling';
import { ShowFields, useShowForm } from '@/components/ShowFields';
import { space } from '@/constants/layout';
import { useSubmit } from '@/lib/forms';
import { useLeaveGuard } from '@/lib/leave-guard';
import { createShow, editShow, useShow } from '@/lib/shows';
import { useToday } from '@/lib/today';

type Navigation = ScreenProps<'NewShow' | 'EditShow'>['navigation'];

export function ShowEditorPage({ route }: ScreenProps<'NewShow'> | ScreenProps<'EditShow'>): ReactElement {
  const today = useToday();
  return (
    <Screen title={route.name === 'EditShow' ? 'Edit show' : 'New show'} back scroll narrow>
      {route.name === 'EditShow' ? (
        <SavedShow showId={route.params.showId} />
      ) : (
        <ShowForm initial={{ tourId: route.params?.tourId, date: route.params?.date ?? today }} />
      )}
    </Screen>
  );
}

function SavedShow({ showId }: { showId: string }): ReactElement {
  return (
    <QueryState query={useShow(showId)}>
      {(show) => <ShowForm key={show.id} initial={show} show={show} />}
    </QueryState>
  );
}

/** Only what was changed here, so that another manager's edit to a different field stands. */
function changesFrom(opened: Partial<ShowInput>, input: ShowInput): ShowPatch {
  const changed = Object.entries(input).filter(
    ([field, value]) => opened[field as keyof ShowInput] !== value,
  );
  const zone = input.venueId !== opened.venueId && { timezone: input.timezone };
  return { ...Object.fromEntries(changed), ...zone };
}

function ShowForm({ initial, show }: { initial: Partial<ShowInput>; show?: Show }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const form = useShowForm(initial);
  const { isDirty, defaultValues: opened = {} } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const { withSettling, settleSheet } = useSettling();
  const [date, timezone] = useWatch({ control: form.control, name: ['date', 'timezone'] });
  const isMoving = show && (date !== opened.date || timezone !== opened.timezone);

  const submit = useSubmit(form, async (input, clientId) => {
    const saved = await (show
      ? withSettling((settled) => editShow(show.id, { ...changesFrom(opened, input), settled }))
      : createShow({ ...input, clientId }));
    allowLeaving();
    if (show) navigation.popTo('Show', { showId: saved.id }, { merge: true });
    else navigation.replace('Show', { showId: saved.id });
  });

  return (
    <Card style={styles.form}>
      <ShowFields form={form} show={show} editing={show !== undefined} />
      {isMoving && (
        <Banner
          tone="info"
          message="The schedule and calls keep their clock times, and talkback posts the move."
        />
      )}
      <FormButtons control={form.control} onSubmit={submit} onCancel={() => navigation.goBack()} />
      {settleSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg },
});
