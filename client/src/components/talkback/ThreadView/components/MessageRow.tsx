import { wasDeliveredLate } from '@crew/core/talkback/rules';
import { minutesBetween } from '@crew/core/time/instants';
import { dateIn } from '@crew/core/time/zones';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { PlainTouchable } from '@/components/Touchable/PlainTouchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useMe } from '@/lib/session';
import { messageQueue, type ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { useThreadTools } from '../context';
import { isOnButton } from '../held-button';
import type { ThreadRow } from '../use-thread-rows';
import { Announcement } from './Announcement';
import { Bubble } from './Bubble';
import { DayDivider, NewMessagesLine } from './Dividers';
import { Refused } from './Refused';
import { ReplyRun } from './ReplyRun';
import { SystemPost } from './SystemPost';

const GROUP_MINUTES = 5;

interface Props extends ThreadRow {
  firstUnread: boolean;
  highlighted: boolean;
  onUnfold: (run: ListedMessage[]) => void;
}

/** Whether the message can go without its own name and time. */
function continues(message: ListedMessage, previous: ListedMessage): boolean {
  return (
    message.senderId === previous.senderId &&
    message.kind !== 'quick' &&
    message.kind !== 'announcement' &&
    previous.kind !== 'announcement' &&
    !message.pinned &&
    !wasDeliveredLate(message) &&
    minutesBetween(previous.createdAt, message.createdAt) < GROUP_MINUTES
  );
}

export const MessageRow = memo(function MessageRow(props: Props): ReactElement {
  const { message, all, previous, afterRun, firstUnread, highlighted, onUnfold } = props;
  const { kind, queued } = message;
  const { description, openActions } = useThreadTools();
  const colors = useColors();
  const mine = useMe().member.id === message.senderId;
  const day = dateIn(message.createdAt, description.timezone);
  const sameDay = previous !== undefined && dateIn(previous.createdAt, description.timezone) === day;
  const grouped = sameDay && !firstUnread && !afterRun && continues(message, previous);

  const more = (
    <PlainTouchable aria-label="Message actions" onPress={() => openActions(message)} style={styles.more}>
      <Icon name="more-horizontal" size={18} color="strong" />
    </PlainTouchable>
  );
  const holdable = {
    accessible: false,
    tabIndex: -1,
    onLongPress: (press: GestureResponderEvent) => isOnButton(press) || openActions(message),
  } as const;

  return (
    <Box style={grouped ? styles.grouped : styles.apart}>
      {!sameDay && <DayDivider date={day} />}
      {firstUnread && <NewMessagesLine />}
      <View
        role="article"
        aria-current={highlighted || undefined}
        style={highlighted && [styles.highlighted, { borderColor: colors.actionText }]}
      >
        {all.length > 1 ? (
          <ReplyRun first={message} run={all} onUnfold={onUnfold} />
        ) : kind === 'announcement' ? (
          <Pressable {...holdable} style={styles.held}>
            <Announcement message={message} more={more} />
          </Pressable>
        ) : (
          <Box style={[styles.line, mine && styles.mine, kind === 'system' && styles.centred]}>
            <Pressable {...holdable} style={[styles.held, styles.content]}>
              {kind === 'system' ? (
                <SystemPost message={message} />
              ) : (
                <Bubble message={message} mine={mine} grouped={grouped} />
              )}
            </Pressable>
            {more}
          </Box>
        )}
        {queued?.refusal && (
          <Refused label="Not sent" reason={queued.refusal.message} queue={messageQueue} id={queued.id} />
        )}
      </View>
    </Box>
  );
});

const styles = StyleSheet.create({
  apart: { paddingTop: space.sm },
  grouped: { paddingTop: 2 },
  highlighted: { padding: 3, borderWidth: 2, borderRadius: radius.sheet },
  line: { flexDirection: 'row', alignItems: 'center' },
  mine: { flexDirection: 'row-reverse' },
  centred: { justifyContent: 'center' },
  held: { cursor: 'auto', outlineWidth: 0 },
  content: { flexShrink: 1, maxWidth: 560 },
  more: {
    width: target.normal,
    height: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    opacity: 0.6,
  },
});
