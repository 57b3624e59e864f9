import type { Show } from '@crew/core/shows/schemas';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { useNow } from '@/lib/helpers/now';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { Facts, factsOf } from './Facts';

export const COUNTDOWN_TICK_MS = 5_000;

/** What is on, what is next and my call. It counts down from the saved schedule, so it needs no signal. */
export function NowNextCard({ show }: { show: Show }): ReactElement | null {
  const { data } = useQuery(scheduleQuery(show.id));
  const facts = factsOf(show, data?.items ?? [], useNow(COUNTDOWN_TICK_MS), useHourCycle());
  if (show.status === 'cancelled' || facts.length === 0) return null;
  return (
    <Card stripe="blue" style={styles.card}>
      <Facts facts={facts} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.gutter } });
