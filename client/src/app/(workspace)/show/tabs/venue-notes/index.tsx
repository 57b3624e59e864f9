import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShowTabProps } from '@/app/params';
import { Button } from '@/components/Button';
import { LastTimeHere } from '@/components/LastTimeHere';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { NoteSheet } from './NoteSheet';

export function VenueNotesTab({ show }: ShowTabProps): ReactElement {
  const navigation = useNavigation();
  const [writing, setWriting] = useState(false);
  const { venueId } = show;
  return (
    <View style={styles.tab}>
      <LastTimeHere
        venueId={venueId}
        showId={show.id}
        emptyHint={`What should the next crew at ${show.venueName} know?`}
      />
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
      {writing && <NoteSheet show={show} onClose={() => setWriting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1, gap: space.md } });
