import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';
import type { ListedMessage } from '@/lib/talkback/outgoing';
import { useStamp } from '../use-stamp';

interface Props {
  message: ListedMessage;
  named?: boolean;
  onAction?: boolean;
}

/** Who wrote a message, and when. A long name keeps to one line, with the time under it. */
export function Byline({ message, named = true, onAction }: Props): ReactElement {
  const stamp = useStamp(message);
  return (
    <View style={styles.byline}>
      {named && (
        <Label
          variant="small"
          color={onAction ? 'onAction' : 'strong'}
          bold
          numberOfLines={1}
          style={styles.text}
        >
          {message.senderName}
        </Label>
      )}
      <Label variant="small" color={onAction ? 'onAction' : 'muted'} style={styles.text}>
        {stamp}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  text: { flexShrink: 1, fontSize: 13 },
});
