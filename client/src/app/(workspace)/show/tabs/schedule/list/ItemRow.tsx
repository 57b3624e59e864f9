import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { formatShowTime } from '@crew/core/time/format';
import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { useHourCycle } from '@/lib/preferences';
import { KeyTime } from '../../../components/KeyTime';
import { MARK_STATUS, type ScheduleRow } from './rows';

export interface RowActions {
  onOpen: (item: ScheduleItem) => void;
  /** Given to those who can edit: a tap on the time goes straight to retyping it. */
  onRetime?: (item: ScheduleItem) => void;
}

interface Props extends ScheduleRow, RowActions {
  day: ShowDay;
  Handle?: ComponentType<{ item: ScheduleItem }>;
}

export const ItemRow = memo(function ItemRow(props: Props): ReactElement {
  const { item, mark, was, detail, warning, day, onOpen, onRetime, Handle } = props;
  const cycle = useHourCycle();
  const time = <KeyTime instant={item.startsAt} day={day} />;

  return (
    <Card stripe={mark ? MARK_STATUS[mark] : 'grey'} testID="schedule-item" style={styles.card}>
      {onRetime && (
        <Touchable
          aria-label={`${formatShowTime(item.startsAt, day, cycle)}: change the time of ${item.label}`}
          onPress={() => onRetime(item)}
          style={styles.time}
        >
          {time}
        </Touchable>
      )}
      <Touchable onPress={() => onOpen(item)} style={[styles.body, !Handle && styles.last]}>
        {!onRetime && <View style={styles.time}>{time}</View>}
        <View style={styles.content}>
          <View style={styles.words}>
            <Label variant="strong" numberOfLines={3}>
              {item.label}
            </Label>
            {Boolean(was || detail) && (
              <Label variant="meta">
                {was && (
                  <Label variant="meta" style={styles.struck}>
                    {was}
                  </Label>
                )}
                {was && detail ? ` · ${detail}` : detail}
              </Label>
            )}
            {item.note && (
              <Label variant="meta" color="text" numberOfLines={2}>
                {item.note}
              </Label>
            )}
            {warning && (
              <Label variant="meta" color="warning" bold>
                {warning}
              </Label>
            )}
          </View>
          {(mark || item.tbc) && (
            <View style={styles.badges}>
              {mark && <Badge label={mark} status={MARK_STATUS[mark]} />}
              {item.tbc && <Badge label="TBC" />}
            </View>
          )}
        </View>
        {item.locked && <Icon name="lock" size={18} color="muted" />}
      </Touchable>
      {Handle && <Handle item={item} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  time: { justifyContent: 'center', paddingLeft: space.gutter, borderRadius: radius.button },
  body: {
    flex: 1,
    minHeight: target.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.button,
  },
  last: { paddingRight: space.gutter },
  // Where the words would be squeezed, the badges drop under them.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  struck: { textDecorationLine: 'line-through' },
  badges: { flexDirection: 'row', gap: space.xs },
});
