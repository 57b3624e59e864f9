import type { Show } from '@crew/core/shows/schemas';
import { formatDayWithYear } from '@crew/core/time/dates';
import { formatMinutes } from '@crew/core/time/format';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { space } from '@/constants/layout';
import { useHasPass } from '@/lib/session';
import { venueTimingsQuery } from '@/lib/subjects/venue-timings';

const VISITS_SHOWN = 3;

interface Props {
  venueId: string;
  /** With it, only the visits before this one are shown. */
  before?: Pick<Show, 'id' | 'date'>;
}

/** How long load in and load out really took here. Nothing until one has been timed. */
export function VenueTimings({ venueId, before }: Props): ReactElement | null {
  const { data = [] } = useQuery({ ...venueTimingsQuery(venueId), enabled: !useHasPass() });
  const visits = data.filter(({ showId, date }) => !before || (showId !== before.id && date <= before.date));
  if (visits.length === 0) return null;
  return (
    <Section title="How long it really took">
      {visits.slice(0, VISITS_SHOWN).map(({ showId, date, timings }) => (
        <View key={showId} style={styles.visit}>
          <Label variant="caps">{formatDayWithYear(date)}</Label>
          {timings.map(({ label, minutes, plannedMinutes }, index) => (
            <Row key={index} wrap>
              <Label style={styles.label}>{label}</Label>
              {plannedMinutes !== null && (
                <Label variant="meta">planned {formatMinutes(plannedMinutes)}</Label>
              )}
              <Label variant="strong">{formatMinutes(minutes)}</Label>
            </Row>
          ))}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ visit: { gap: space.xs }, label: { flexGrow: 1, flexShrink: 1 } });
