import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import type { BoxProps } from '@/components/Box/types';
import { space } from '@/constants/layout';

interface Props extends BoxProps {
  wrap?: boolean;
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
}

export function Row({ wrap, justify, style, ...view }: Props): ReactElement {
  return (
    <Box {...view} style={[styles.row, wrap && styles.wrap, justify && { justifyContent: justify }, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
