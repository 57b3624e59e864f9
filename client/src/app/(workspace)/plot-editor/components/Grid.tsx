import { CANVAS } from '@crew/core/plots/geometry';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { useColors } from '@/constants/theme';
import { ZoomedSvg } from './ZoomedSvg';

const { width, height, grid } = CANVAS;
const GRID_LINES = [
  ...Array.from({ length: width / grid - 1 }, (_, column) => `M${(column + 1) * grid} 0v${height}`),
  ...Array.from({ length: height / grid - 1 }, (_, row) => `M0 ${(row + 1) * grid}h${width}`),
].join('');

export const Grid = memo(function Grid({ scale }: { scale: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <ZoomedSvg viewBox={`0 0 ${width} ${height}`} width={width * scale} height={height * scale}>
        <Path d={GRID_LINES} stroke={colors.line} strokeWidth={0.5} />
        <Path
          d={`M${width / 2} 0v${height}`}
          stroke={colors.inputBorder}
          strokeWidth={0.5}
          strokeDasharray="4 4"
        />
      </ZoomedSvg>
    </View>
  );
});
