import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShowTabProps } from '@/app/params';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { LastTimeHere } from '@/components/venues/LastTimeHere';
import { VenueTimings } from '@/components/venues/VenueTimings';
import { space } from '@/constants/layout';
import { NoteSheet } from './NoteSheet';

export function VenueNotesTab({ show }: ShowTabProps): ReactElement {
  const navigation = useNavigation();
  const [writing, setWriting] = useState(false);
  const { venueId, venueName } = show;
  if (!venueId || !venueName) {
    const hint = 'Notes stay with a venue, so they appear here once this day has one.';
    return <EmptyState icon="map-pin" title="This day has no venue" hint={hint} />;
  }
  return (
    <View style={styles.tab}>
      <LastTimeHere
        venueId={venueId}
        showId={show.id}
        emptyHint={`What should the next crew at ${venueName} know?`}
      >
        <VenueTimings venueId={venueId} before={show} />
      </LastTimeHere>
      <Row>
        <Button
          label="Venue details"
          icon="map-pin"
          variant="secondary"
          grow
          onPress={() => navigation.navigate('Venue', { venueId })}
        />
        <Button label="Add note" icon="plus" grow onPress={() => setWriting(true)} />
      </Row>
      {writing && (
        <NoteSheet
          showId={show.id}
          venueId={venueId}
          venueName={venueName}
          onClose={() => setWriting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1, gap: space.md } });
