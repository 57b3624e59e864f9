import { formatOwnStart } from '@crew/core/schedule/journeys';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { PlainTouchable } from '@/components/Touchable/PlainTouchable';
import { radius, space, target } from '@/constants/layout';
import { themedStyles } from '@/constants/theme';
import { useHourCycle } from '@/lib/device/preferences';
import { KeyTime } from '../../../components/KeyTime';
import { DragHandle } from './drag/DragHandle';
import { MARK_STATUS, type ScheduleRow } from './rows';

/** The same for every row of a list. */
export interface RowSetting {
  day: ShowDay;
  handles: boolean;
  /** In a stage's column: the time stands above the words. */
  narrow?: boolean;
  onOpen: (item: ScheduleItem) => void;
  /** Given to those who can edit: a tap on the time goes straight to retyping it. */
  onRetime?: (item: ScheduleItem) => void;
}

export const ItemRow = memo(function ItemRow(props: ScheduleRow & RowSetting): ReactElement {
  const { item, mark, was, detail, warning, day, handles, narrow, onOpen } = props;
  const { journey, changeover, past, forMe } = props;
  const onRetime = narrow ? undefined : props.onRetime;
  const gripped = handles && !narrow;
  const tints = useTints();
  const [ink, plainInk] = past ? (['muted', 'muted'] as const) : (['strong', 'text'] as const);
  const cycle = useHourCycle();
  const time = <KeyTime instant={item.startsAt} startTimezone={item.startTimezone} day={day} color={ink} />;
  const badged = mark !== undefined || item.tbc || forMe;
  const words = (
    <Box style={badged ? styles.words : styles.content}>
      {narrow && time}
      <Label variant={past ? 'body' : 'strong'} color={ink} numberOfLines={3}>
        {item.label}
      </Label>
      {journey !== '' && (
        <Label variant="meta" color={plainInk}>
          {journey}
        </Label>
      )}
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
      {changeover && <Label variant="meta">{changeover}</Label>}
      {item.note && (
        <Label variant="meta" color={plainInk} numberOfLines={2}>
          {item.note}
        </Label>
      )}
      {warning && (
        <Label variant="meta" color="warning" bold>
          {warning}
        </Label>
      )}
    </Box>
  );

  return (
    <Card
      stripe={mark ? MARK_STATUS[mark] : 'grey'}
      testID="schedule-item"
      style={[styles.card, past ? tints.past : forMe && tints.forMe]}
    >
      {onRetime && (
        <PlainTouchable
          aria-label={`${formatOwnStart(item, day, cycle)}: change the time of ${item.label}`}
          onPress={() => onRetime(item)}
          style={styles.time}
        >
          {time}
        </PlainTouchable>
      )}
      <PlainTouchable onPress={() => onOpen(item)} style={[styles.body, !gripped && styles.last]}>
        {!onRetime && !narrow && <Box style={styles.time}>{time}</Box>}
        {badged ? (
          <Box style={[styles.content, styles.wrapping]}>
            {words}
            <Box style={styles.badges}>
              {mark && <Badge label={mark} status={MARK_STATUS[mark]} />}
              {forMe && <Badge label="You" status={past ? 'grey' : 'green'} />}
              {item.tbc && <Badge label="TBC" />}
            </Box>
          </Box>
        ) : (
          words
        )}
        {item.locked && <Icon name="lock" size={18} color="muted" />}
      </PlainTouchable>
      {gripped && <DragHandle item={item} />}
    </Card>
  );
});

const useTints = themedStyles(({ pastCard, actionTint, controlLine }) => ({
  past: { backgroundColor: pastCard, borderLeftColor: controlLine, boxShadow: 'none' },
  forMe: { backgroundColor: actionTint },
}));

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
