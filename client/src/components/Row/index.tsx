import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/layout';

interface Props extends ViewProps {
  wrap?: boolean;
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
}

export function Row({ wrap, justify, style, ...view }: Props): ReactElement {
  return (
    <View
      {...view}
      style={[styles.row, wrap && styles.wrap, justify && { justifyContent: justify }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
