import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { space, target } from '@/constants/layout';
import { themedStyles } from '@/constants/theme';

interface Props {
  icon: IconName;
  caption: string;
  text: string;
  /** A word for what a tap does. Without one, the line leads to another screen. */
  action?: string;
  onPress: () => void;
}

export function TodayLine({ icon, caption, text, action, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.line}>
      <Icon name={icon} size={18} color="muted" />
      <View style={styles.words}>
        <Label variant="meta" numberOfLines={1}>
          {caption}
        </Label>
        <Label variant="meta" color="strong" bold numberOfLines={3}>
          {text}
        </Label>
      </View>
      {action ? (
        <Label variant="meta" color="actionText" bold>
          {action}
        </Label>
      ) : (
        <Icon name="chevron-right" size={18} color="muted" />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ line }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.normal,
    paddingVertical: space.xs,
    paddingHorizontal: space.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: line,
  },
  words: { flex: 1 },
}));
