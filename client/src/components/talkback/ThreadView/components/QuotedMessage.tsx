import type { Quote } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useThreadTools } from '../context';

/** What a reply answers. Tapping it goes there. */
export function QuotedMessage({ quote }: { quote: Quote | undefined }): ReactElement {
  const { jumpTo } = useThreadTools();
  const colors = useColors();
  const box = [styles.quote, { backgroundColor: colors.inset, borderLeftColor: colors.accent }];
  if (!quote) {
    return (
      <View style={box}>
        <Label variant="meta">Reply to a deleted message</Label>
      </View>
    );
  }
  return (
    <Touchable onPress={() => jumpTo(quote.position)} style={[box, styles.tappable]}>
      <Label variant="small" color="strong" bold numberOfLines={1}>
        {quote.senderName ?? 'Automatic post'}
      </Label>
      <Label variant="meta" color="text" numberOfLines={2}>
        {quote.body}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: {
    justifyContent: 'center',
    marginVertical: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderLeftWidth: 3,
    borderRadius: radius.input,
  },
  tappable: { minHeight: target.normal },
});
