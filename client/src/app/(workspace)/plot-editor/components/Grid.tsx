import { CANVAS } from '@crew/core/plots/geometry';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/constants/theme';

const { width, height, grid } = CANVAS;
const GRID_LINES = [
  ...Array.from({ length: width / grid - 1 }, (_, column) => `M${(column + 1) * grid} 0v${height}`),
  ...Array.from({ length: height / grid - 1 }, (_, row) => `M0 ${(row + 1) * grid}h${width}`),
].join('');

export const Grid = memo(function Grid(): ReactElement {
  const colors = useColors();
  return (
    <Svg
      viewBox={`0 0 ${width} ${height}`}
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Path d={GRID_LINES} stroke={colors.line} strokeWidth={0.5} />
      <Path
        d={`M${width / 2} 0v${height}`}
        stroke={colors.inputBorder}
        strokeWidth={0.5}
        strokeDasharray="4 4"
      />
    </Svg>
  );
});
