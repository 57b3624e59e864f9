import { zoneLabel } from '@crew/core/time/zones';
import { VENUE_FIELDS, type Venue } from '@crew/core/venues/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Card } from '@/components/Card';
import { useRecordEdit } from '@/components/ConflictSheet/use-record-edit';
import { FormButtons } from '@/components/FormButtons';
import { QueryState } from '@/components/QueryState';
import { useSettling } from '@/components/schedule/SettleSheet/use-settling';
import { Screen } from '@/components/Screen';
import { useVenueForm, VenueFields } from '@/components/venues/VenueFields';
import { space } from '@/constants/layout';
import { useSubmit } from '@/lib/helpers/forms';
import { useLeaveGuard } from '@/lib/helpers/leave-guard';
import { createVenue, editVenue, venueQuery } from '@/lib/subjects/venues';

export function VenueEditorPage({ route }: ScreenProps<'NewVenue'> | ScreenProps<'EditVenue'>): ReactElement {
  const venueId = route.params?.venueId;
  return (
    <Screen back scroll narrow title={venueId ? 'Edit venue' : 'New venue'}>
      {venueId ? <SavedVenueForm venueId={venueId} /> : <VenueForm />}
    </Screen>
  );
}

function SavedVenueForm({ venueId }: { venueId: string }): ReactElement {
  const query = useQuery({ ...venueQuery(venueId), refetchOnMount: 'always' });
  return (
    <QueryState of="venue" query={query}>
      {(venue) => <VenueForm key={venue.id} venue={venue} />}
    </QueryState>
  );
}

function VenueForm({ venue }: { venue?: Venue }): ReactElement {
  const navigation = useNavigation();
  const form = useVenueForm(venue);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { saveEdit, conflicts } = useRecordEdit({
    form,
    live: venue,
    subject: 'this venue',
    names: VENUE_FIELDS,
    describe: { timezone: ({ timezone }) => zoneLabel(timezone) },
    paragraphs: ['loadingInfo', 'powerInfo', 'contacts'],
  });
  const { withSettling, settleSheet } = useSettling();

  const submit = useSubmit(form, async (input, repeatable) => {
    const { id } = await (venue
      ? saveEdit(input, (patch) => withSettling((settled) => editVenue(venue.id, { ...patch, settled })))
      : createVenue(repeatable(input)));
    allowLeaving();
    navigation.dispatch(StackActions.popTo('Venue', { venueId: id }));
  });

  return (
    <Card style={styles.form}>
      <VenueFields control={form.control} onSubmit={submit} />
      {conflicts}
      <FormButtons control={form.control} onSubmit={submit} onCancel={() => navigation.goBack()} />
      {settleSheet}
    </Card>
  );
}

const styles = StyleSheet.create({ form: { gap: space.gutter } });
