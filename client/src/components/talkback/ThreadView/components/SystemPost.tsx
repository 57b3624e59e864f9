import type { Message } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useThreadClock } from '../context';

export function SystemPost({ message }: { message: Message }): ReactElement {
  const clock = useThreadClock();
  return (
    <View style={[styles.post, { backgroundColor: useColors().warningTint }]}>
      <Label variant="meta" color="warning" bold>
        {message.body}
      </Label>
      <Row style={styles.caption}>
        <Icon name="clock" size={13} color="warning" />
        <Label variant="small" color="warning">
          Posted {clock(message.createdAt)}
        </Label>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: 2, paddingHorizontal: space.gutter, paddingVertical: space.sm, borderRadius: radius.button },
  caption: { gap: space.xs },
});
