import { formatOwnStart } from '@crew/core/schedule/journeys';
import type { PushPlan } from '@crew/core/schedule/push';
import type { ShowDay } from '@crew/core/time/clock';
import { formatExactTime } from '@crew/core/time/exact-time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useHourCycle } from '@/lib/device/preferences';

const ROWS_SHOWN = 60;

export function PushPreview({ rows, day }: { rows: PushPlan['rows']; day: ShowDay }): ReactElement {
  const colors = useColors();
  const cycle = useHourCycle();
  const rule = { borderTopWidth: 1, borderTopColor: colors.line };
  return (
    <View role="list" aria-label="Preview" style={[styles.panel, { backgroundColor: colors.inset }]}>
      {rows.slice(0, ROWS_SHOWN).map(({ before, after }, index) => {
        const [from, to] = [before, after].map((item) => formatOwnStart(item, day, cycle, formatExactTime));
        const held = before.startsAt === after.startsAt;
        return (
          <Row
            key={before.id}
            role="listitem"
            accessible
            aria-label={held ? `${before.label} stays at ${from}` : `${before.label} from ${from} to ${to}`}
            style={[styles.row, index > 0 && rule]}
          >
            <Label numberOfLines={2} style={styles.label}>
              {before.label}
            </Label>
            {before.locked && <Icon name="lock" size={15} color="muted" />}
            <Label variant="meta" style={!held && styles.struck}>
              {from}
            </Label>
            {!held && <Icon name="arrow-right" size={14} color="muted" />}
            {!held && <Label variant="strong">{to}</Label>}
          </Row>
        );
      })}
      {rows.length > ROWS_SHOWN && (
        <Row role="listitem" style={[styles.row, rule]}>
          <Label variant="meta">and {rows.length - ROWS_SHOWN} more</Label>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.gutter, borderRadius: radius.button },
  row: { minHeight: 42, paddingVertical: space.xs },
  label: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
