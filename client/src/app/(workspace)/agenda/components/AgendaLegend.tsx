import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { statusColors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { SHOW_STATUSES } from '@/lib/subjects/shows';

const LEGEND = [...Object.values(SHOW_STATUSES), { label: 'Travel, off or work', status: 'amber' as const }];

export function AgendaLegend(): ReactElement {
  return (
    <Row wrap style={styles.legend}>
      {LEGEND.map(({ label, status }) => (
        <Row key={label} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: statusColors[status] }]} />
          <Label variant="small" color="strong">
            {label}
          </Label>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: space.xs },
  entry: { gap: space.xs },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
