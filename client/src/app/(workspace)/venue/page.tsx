import { zoneLabel } from '@crew/core/time/zones';
import type { Venue } from '@crew/core/venues/schemas';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { LastTimeHere } from '@/components/venues/LastTimeHere';
import { VenueTimings } from '@/components/venues/VenueTimings';
import { space } from '@/constants/layout';
import { useIsManager } from '@/lib/session';
import { venueQuery } from '@/lib/subjects/venues';
import { VenueMenu } from './components/VenueMenu';

export function VenuePage({ route }: ScreenProps<'Venue'>): ReactElement {
  const { venueId } = route.params;
  const query = useQuery(venueQuery(venueId));
  const isManager = useIsManager();
  return (
    <Screen
      back
      narrow
      title={query.data?.name ?? 'Venue'}
      subtitle={query.data?.city}
      menu={isManager && query.data ? <VenueMenu venue={query.data} /> : undefined}
    >
      <QueryState key={venueId} query={query} of="venue">
        {(venue) => (
          <LastTimeHere
            venueId={venueId}
            emptyHint="After a job here, leave one on the show’s Venue notes tab."
          >
            <VenueFacts venue={venue} />
            <VenueTimings venueId={venueId} />
          </LastTimeHere>
        )}
      </QueryState>
    </Screen>
  );
}

function VenueFacts({ venue }: { venue: Venue }): ReactElement {
  return (
    <Card style={styles.facts}>
      <Fact label="Address" value={venue.addressText || 'Not known yet'} />
      <Fact label="Time zone" value={zoneLabel(venue.timezone)} />
      <Fact label="Capacity" value={venue.capacity?.toLocaleString('en-US')} />
      <Fact label="Dock and loading" value={venue.loadingInfo} />
      <Fact label="Power" value={venue.powerInfo} />
      <Fact label="Contacts" value={venue.contacts} />
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.gutter } });
