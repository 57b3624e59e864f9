import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { formatShowTime } from '@crew/core/time/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { PlainTouchable } from '@/components/Touchable/PlainTouchable';
import { radius, space, target } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { KeyTime } from '../../../components/KeyTime';
import { DragHandle } from './drag/DragHandle';
import { MARK_STATUS, type ScheduleRow } from './rows';

/** The same for every row of a list. */
export interface RowSetting {
  day: ShowDay;
  handles: boolean;
  onOpen: (item: ScheduleItem) => void;
  /** Given to those who can edit: a tap on the time goes straight to retyping it. */
  onRetime?: (item: ScheduleItem) => void;
}

export const ItemRow = memo(function ItemRow(props: ScheduleRow & RowSetting): ReactElement {
  const { item, mark, was, detail, warning, day, handles, onOpen, onRetime } = props;
  const cycle = useHourCycle();
  const time = <KeyTime instant={item.startsAt} day={day} />;
  const badged = mark !== undefined || item.tbc;
  const words = (
    <View style={badged ? styles.words : styles.content}>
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
  );

  return (
    <Card stripe={mark ? MARK_STATUS[mark] : 'grey'} testID="schedule-item" style={styles.card}>
      {onRetime && (
        <PlainTouchable
          aria-label={`${formatShowTime(item.startsAt, day, cycle)}: change the time of ${item.label}`}
          onPress={() => onRetime(item)}
          style={styles.time}
        >
          {time}
        </PlainTouchable>
      )}
      <PlainTouchable onPress={() => onOpen(item)} style={[styles.body, !handles && styles.last]}>
        {!onRetime && <View style={styles.time}>{time}</View>}
        {badged ? (
          <View style={[styles.content, styles.wrapping]}>
            {words}
            <View style={styles.badges}>
              {mark && <Badge label={mark} status={MARK_STATUS[mark]} />}
              {item.tbc && <Badge label="TBC" />}
            </View>
          </View>
        ) : (
          words
        )}
        {item.locked && <Icon name="lock" size={18} color="muted" />}
      </PlainTouchable>
      {handles && <DragHandle item={item} />}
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
  content: { flex: 1, paddingVertical: space.sm, paddingLeft: space.sm },
  // Where the words would be squeezed, the badges drop under them.
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  struck: { textDecorationLine: 'line-through' },
  badges: { flexDirection: 'row', gap: space.xs },
});
