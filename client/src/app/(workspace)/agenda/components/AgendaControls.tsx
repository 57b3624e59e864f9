import { addDays, dayParts } from '@crew/core/time/dates';
import { firstOfMonth } from '@crew/core/tours/agenda';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';

const LENGTHS = [7, 15, 30].map((value) => ({ value, label: `${value} days` }));

export interface Span {
  from: string;
  length: number;
}

interface Props {
  span: Span;
  today: string;
  onChange: (span: Span) => void;
}

export function AgendaControls({ span, today, onChange }: Props): ReactElement {
  const { from, length } = span;
  const { month, year } = dayParts(from);
  const goTo = (date: string): void => onChange({ from: date, length });
  return (
    <>
      <Card style={styles.bar}>
        <IconButton
          icon="chevrons-left"
          label="Previous month"
          onPress={() => goTo(firstOfMonth(from, -1))}
        />
        <IconButton
          icon="chevron-left"
          label={`Previous ${length} days`}
          onPress={() => goTo(addDays(from, -length))}
        />
        <Label variant="card" role="status" style={styles.month}>
          {month} {year}
        </Label>
        <IconButton
          icon="chevron-right"
          label={`Next ${length} days`}
          onPress={() => goTo(addDays(from, length))}
        />
        <IconButton icon="chevrons-right" label="Next month" onPress={() => goTo(firstOfMonth(from, 1))} />
      </Card>
      <Row wrap justify="space-between">
        <ChipRow
          label="Days shown"
          options={LENGTHS}
          value={length}
          onChange={(days) => onChange({ from, length: days })}
        />
        <Button label="Today" variant="secondary" onPress={() => goTo(today)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  month: { flex: 1, textAlign: 'center' },
});
