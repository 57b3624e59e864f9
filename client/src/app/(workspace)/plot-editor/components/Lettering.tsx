import { LINE_HEIGHT, type PlacedLabel } from '@crew/core/plots/labels';
import { SHAPE_TYPES } from '@crew/core/plots/schemas';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextProps, type ViewStyle } from 'react-native';
import { Label } from '@/components/Label';
import { radius } from '@/constants/layout';
import { useColors } from '@/constants/theme';

/** Spare width, so that a font that is wider than the estimate does not break a line again. */
const SLACK = 40;
const UNSPOKEN = Platform.select<TextProps>({ web: { 'aria-hidden': true }, default: { accessible: false } });

interface Props {
  label: PlacedLabel;
  scale: number;
  marked: boolean;
}

function leaderStyle([from, to]: NonNullable<PlacedLabel['leader']>, scale: number): ViewStyle {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return {
    left: ((from.x + to.x - length) / 2) * scale,
    top: ((from.y + to.y) / 2) * scale,
    width: length * scale,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
}

/** Every edit places all labels afresh, and few of them move. */
const isSame = (before: Props, after: Props): boolean => JSON.stringify(before) === JSON.stringify(after);

/** A label or a channel number. Screen readers have it from its shape. */
export const Lettering = memo(function Lettering({ label, scale, marked }: Props): ReactElement {
  const colors = useColors();
  const { kind, x, y, width, height, lines, leader } = label;
  const isNumber = kind === 'number';
  const box = {
    left: (x - width / 2) * scale,
    top: (y - height / 2) * scale,
    width: width * scale,
    height: height * scale,
  };
  const fontSize = label.fontSize * scale;
  const type = { fontSize, lineHeight: fontSize * LINE_HEIGHT, minWidth: box.width + SLACK * scale };
  const pill = { backgroundColor: marked ? colors.action : colors.strong, borderRadius: radius.pill };
  const ink = isNumber ? (marked ? 'onAction' : 'surface') : marked ? 'actionText' : 'strong';
  return (
    <>
      {leader && (
        <View style={[styles.leader, { backgroundColor: colors.muted }, leaderStyle(leader, scale)]} />
      )}
      <View style={[styles.box, box, isNumber && pill]}>
        <Label {...UNSPOKEN} color={ink} allowFontScaling={false} style={[styles.text, type]}>
          {lines.join('\n')}
        </Label>
      </View>
    </>
  );
}, isSame);

const above = { position: 'absolute', pointerEvents: 'none', zIndex: SHAPE_TYPES.length } as const;
const styles = StyleSheet.create({
  leader: { ...above, height: 1 },
  box: { ...above, zIndex: above.zIndex + 1, alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center', fontWeight: '600', userSelect: 'none' },
});
