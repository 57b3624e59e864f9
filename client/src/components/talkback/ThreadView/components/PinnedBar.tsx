import { excerpt } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { useHeldRows } from '@/lib/helpers/held-rows';
import { showFailure } from '@/lib/helpers/overlays';
import { useIsManager } from '@/lib/session';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import { setPinned } from '@/lib/subjects/talkback/queries';
import { isOnline } from '@/lib/sync/connection';
import { useThreadTools } from '../context';
import { PinSheet } from './PinSheet';

const NO_PINS: Message[] = [];

/** The latest pin on one line, and all of them when unfolded. */
export function PinnedBar({ live }: { live: LiveThread }): ReactElement | null {
  const { jumpTo, readOnly } = useThreadTools();
  const pinned = useStore(live.state, ({ thread }) => thread?.pinned ?? NO_PINS);
  const { rows, hold, hasLeft, release } = useHeldRows(pinned);
  const manager = useIsManager();
  const [unfolded, setUnfolded] = useState(false);
  const [readingId, setReadingId] = useState<string>();
  if (rows.length === 0) return null;
  const reading = pinned.find(({ id }) => id === readingId);

  function fold(): void {
    setUnfolded(false);
    release();
  }

  function unpin(message: Message): void {
    hold(message);
    setPinned(message, false).catch(showFailure);
  }

  function captionOf(message: Message): string {
    if (hasLeft(message)) return 'Unpinned';
    return pinned.length > 1 ? `Pinned · ${pinned.indexOf(message) + 1} of ${pinned.length}` : 'Pinned';
  }

  function goTo({ id, position }: Message): void {
    const canJump = isOnline() || live.sync.thread?.messages.some((message) => message.id === id);
    if (!canJump) return setReadingId(id);
    fold();
    jumpTo(position);
  }

  return (
    <Card accessibilityLabel="Pinned messages" style={styles.card}>
      {rows.slice(0, unfolded ? undefined : 1).map((message, index) => (
        <Row key={message.id} style={styles.row}>
          <Touchable onPress={() => goTo(message)} style={styles.pin}>
            {!unfolded && <Icon name="bookmark" />}
            <View style={styles.text}>
              <Label variant="caps" numberOfLines={1}>
                {captionOf(message)}
              </Label>
              <Label numberOfLines={unfolded ? 2 : 1}>{excerpt(message)}</Label>
            </View>
          </Touchable>
          {unfolded && manager && !readOnly && (
            <Button
              variant="plain"
              label="Unpin"
              disabled={hasLeft(message)}
              onPress={() => unpin(message)}
            />
          )}
          {unfolded && (
            <IconButton
              icon="maximize-2"
              label="Read all"
              disabled={hasLeft(message)}
              onPress={() => setReadingId(message.id)}
            />
          )}
          {index === 0 ? (
            <IconButton
              icon={unfolded ? 'chevron-up' : 'chevron-down'}
              label={unfolded ? 'Fold pins' : 'Show all pins'}
              onPress={unfolded ? fold : () => setUnfolded(true)}
            />
          ) : (
            <View style={styles.gap} />
          )}
        </Row>
      ))}
      {reading && <PinSheet message={reading} onClose={() => setReadingId(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { gap: 0 },
  pin: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  gap: { width: target.normal },
});
