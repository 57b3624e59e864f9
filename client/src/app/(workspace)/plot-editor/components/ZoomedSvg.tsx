import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A phone keeps a bitmap of each drawing's whole size, and Android crashes on one of over 100 MB. This is 36 MB. */
const LONGEST_SIDE_PIXELS = Platform.OS === 'web' ? Infinity : 3_000;

interface Props {
  width: number;
  height: number;
  viewBox: string;
  children: ReactNode;
}

/** A drawing that may be far larger than the screen. Past a limit it is drawn smaller and enlarged. */
export function ZoomedSvg({ width, height, ...drawing }: Props): ReactElement {
  const scale = Math.max(1, (Math.max(width, height) * PixelRatio.get()) / LONGEST_SIDE_PIXELS);
  if (scale === 1) return <Svg width={width} height={height} {...drawing} />;
  return (
    <View style={[styles.centred, { width, height }]}>
      <View style={{ transform: [{ scale }] }}>
        <Svg width={width / scale} height={height / scale} {...drawing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
