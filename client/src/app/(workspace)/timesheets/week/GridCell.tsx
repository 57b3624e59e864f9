import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { cellProps } from '@/lib/helpers/grid-keys';

interface Props {
  /** A stacked line is no row of a table, so its parts are plain buttons. */
  stacked: boolean;
  role?: 'cell' | 'rowheader' | 'columnheader';
  label?: string;
  onPress?: () => void;
  /** The room that it takes in its line. */
  frame?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function GridCell({
  stacked,
  role = 'cell',
  label = '',
  onPress,
  frame,
  style,
  children,
}: Props): ReactElement {
  return (
    <View role={stacked ? undefined : role} style={frame}>
      {onPress ? (
        <Touchable
          aria-label={label}
          onPress={onPress}
          {...(!stacked && cellProps(label))}
          style={[styles.fill, style]}
        >
          {children}
        </Touchable>
      ) : (
        <View style={[styles.fill, style]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, justifyContent: 'center' } });
