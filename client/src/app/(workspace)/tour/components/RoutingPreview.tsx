import { DAY_KIND_NAMES } from '@crew/core/shows/names';
import { formatDayWithYear } from '@crew/core/time/dates';
import type { RoutingLine } from '@crew/core/tours/routing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';

interface Props {
  line: RoutingLine;
  onAddVenue: (venue: { name: string; city: string }) => void;
}

/** How one line of a routing list was read. */
export function RoutingPreview({ line, onAddVenue }: Props): ReactElement {
  if (line.kind === 'problem')
    return <Banner tone="danger" message={`Line ${line.line}, “${line.text}”: ${line.message}`} />;
  if (line.kind === 'unknown-venue') {
    return (
      <Banner
        message={`Line ${line.line}, “${line.text}”: no such venue yet`}
        action={{ label: 'Add venue', onPress: () => onAddVenue(line) }}
      />
    );
  }
  const [date, what, city] =
    line.kind === 'show'
      ? [line.date, line.venue.name, line.venue.city]
      : [line.day.date, DAY_KIND_NAMES[line.day.kind], line.day.city];
  return (
    <Row style={styles.row}>
      <Label variant="meta" color="strong" bold style={styles.date}>
        {formatDayWithYear(date)}
      </Label>
      <Label variant="meta" color="text" style={styles.place}>
        {city ? `${what}, ${city}` : what}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  date: { minWidth: 124 },
  place: { flex: 1 },
});
