import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { myThreadsQuery } from '@/lib/subjects/talkback/groups';

/** A way into each current tour's thread, which the list leaves out until something is written in it. */
export function TourChips(): ReactElement | null {
  const navigation = useNavigation();
  const tours = useQuery(myThreadsQuery).data?.filter(({ kind }) => kind === 'tour');
  if (!tours?.length) return null;
  return (
    <ScrollView horizontal contentContainerStyle={styles.row}>
      {tours.map(({ id, title }) => (
        <Chip
          key={id}
          icon="truck"
          label={title}
          onPress={() => navigation.navigate('Thread', { threadId: id })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 } });
