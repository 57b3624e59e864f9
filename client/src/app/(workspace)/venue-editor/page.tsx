import type { Venue, VenueInput } from '@crew/core/venues/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Card } from '@/components/Card';
import { FormButtons } from '@/components/FormButtons';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useSettling } from '@/components/SettleSheet/use-settling';
import { useVenueForm, VenueFields } from '@/components/VenueFields';
import { space } from '@/constants/layout';
import { useSubmit } from '@/lib/forms';
import { useLeaveGuard } from '@/lib/leave-guard';
import { createVenue, editVenue, venueQuery } from '@/lib/venues';

export function VenueEditorPage({ route }: ScreenProps<'NewVenue'> | ScreenProps<'EditVenue'>): ReactElement {
  const venueId = route.params?.venueId;
  return (
    <Screen back scroll narrow title={venueId ? 'Edit venue' : 'New venue'}>
      {venueId ? <SavedVenueForm venueId={venueId} /> : <VenueForm />}
    </Screen>
  );
}

function SavedVenueForm({ venueId }: { venueId: string }): ReactElement {
  return (
    <QueryState query={useQuery(venueQuery(venueId))}>{(venue) => <VenueForm venue={venue} />}</QueryState>
  );
}

function VenueForm({ venue }: { venue?: Venue }): ReactElement {
  const navigation = useNavigation();
  const form = useVenueForm(venue);
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const { withSettling, settleSheet } = useSettling();

  const submit = useSubmit(form, async (input, clientId) => {
    // Only what was edited here is sent, so that someone else's edit to another field stands.
    const edits = Object.entries(input).filter(([field]) => dirtyFields[field as keyof VenueInput]);
    const { id } = await (venue
      ? withSettling((settled) => editVenue(venue.id, { ...Object.fromEntries(edits), settled }))
      : createVenue({ ...input, clientId }));
    allowLeaving();
    navigation.dispatch(StackActions.popTo('Venue', { venueId: id }));
  });

  return (
    <Card style={styles.form}>
      <VenueFields control={form.control} onSubmit={submit} />
      <FormButtons control={form.control} onSubmit={submit} onCancel={() => navigation.goBack()} />
      {settleSheet}
    </Card>
  );
}

const styles = StyleSheet.create({ form: { gap: space.gutter } });
