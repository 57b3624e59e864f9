import type { Venue } from '@crew/core/venues/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { space, useBreakpoints } from '@/constants/layout';
import { useIsManager } from '@/lib/session';
import { useVenueSearch } from '@/lib/subjects/venues';

export function VenuesPage({ navigation }: ScreenProps<'Venues'>): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useVenueSearch(typed);
  const manager = useIsManager();
  const { twoColumns, wide } = useBreakpoints();

  const firstStep = manager
    ? 'Add one here, or while you create a show.'
    : 'They appear once a production manager adds them.';
  const empty = typed.trim() ? (
    <EmptyState icon="search" title="No venue matches" hint="Try part of its name or its city." />
  ) : (
    <EmptyState icon="map-pin" title="No venues yet" hint={firstStep} />
  );
  return (
    <Screen
      title="Venues"
      footer={
        manager && (
          <Button
            label="New venue"
            icon="plus"
            grow={!twoColumns}
            onPress={() => navigation.navigate('NewVenue')}
          />
        )
      }
    >
      <SearchBox label="Search by name or city" value={typed} onChange={setTyped} />
      <PagedList
        query={query}
        columns={wide ? 3 : twoColumns ? 2 : 1}
        empty={empty}
        renderItem={(venue) => (
          <VenueCard venue={venue} onPress={() => navigation.navigate('Venue', { venueId: venue.id })} />
        )}
      />
    </Screen>
  );
}

function VenueCard({ venue, onPress }: { venue: Venue; onPress: () => void }): ReactElement {
  const capacity = venue.capacity === null ? '' : ` · Capacity ${venue.capacity.toLocaleString('en-US')}`;
  return (
    <Card stripe="blue" onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <Label variant="card">{venue.name}</Label>
        <Label variant="meta" numberOfLines={2}>
          {venue.city}
          {capacity}
        </Label>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1, gap: 2 },
});
