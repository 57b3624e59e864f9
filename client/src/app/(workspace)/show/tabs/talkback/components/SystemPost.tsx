import type { Message } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useShowClock } from '../context';

export function SystemPost({ message }: { message: Message }): ReactElement {
  const clock = useShowClock();
  return (
    <Row style={[styles.post, { backgroundColor: useColors().warningTint }]}>
      <Icon name="clock" color="warning" />
      <View style={styles.text}>
        <Label variant="meta" color="warning" bold>
          {message.body}
        </Label>
        <Label variant="small" color="warning">
          Posted {clock(message.createdAt)}
        </Label>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  post: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  text: { flexShrink: 1 },
});
