import type { ReplyTarget } from '@crew/core/talkback/outgoing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import { currentQuote } from '@/lib/subjects/talkback/outgoing';

interface Props {
  live: LiveThread;
  replyTo: ReplyTarget;
  onCancel: () => void;
}

export function ReplyBar({ live, replyTo, onCancel }: Props): ReactElement {
  const quoted = useStore(live.state, ({ thread }) => currentQuote(thread, replyTo)?.body);
  return (
    <Card style={styles.bar}>
      <Icon name="corner-up-left" />
      <View style={styles.quoted}>
        <Label variant="small" color="strong" bold numberOfLines={1}>
          Replying to {replyTo.senderName ?? 'an automatic post'}
        </Label>
        <Label variant="meta" numberOfLines={1}>
          {quoted ?? 'This message was deleted'}
        </Label>
      </View>
      <IconButton icon="x" label="Cancel reply" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 0, paddingLeft: space.gutter },
  quoted: { flex: 1 },
});
