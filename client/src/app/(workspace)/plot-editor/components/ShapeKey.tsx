import { nameOf, placeOf } from '@crew/core/plots/geometry';
import type { PlotContent } from '@crew/core/plots/schemas';
import { formatStageSize } from '@crew/core/plots/stage';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { GlyphIcon } from './GlyphIcon';

interface Props {
  content: PlotContent;
  selected: number | null;
  onMark: (index: number | null) => void;
}

/** Every shape in full-size text, since the drawing's own labels are small on a phone. */
export function ShapeKey({ content: { items, stage, contact }, selected, onMark }: Props): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.key}>
      {items.length === 0 && <Label style={styles.words}>Nothing is drawn on this plot yet.</Label>}
      {stage && <Label style={styles.words}>Stage: {formatStageSize(stage)}</Label>}
      {contact !== '' && (
        <Label selectable style={styles.words}>
          Contact: {contact}
        </Label>
      )}
      {items.map((item, index) => (
        <Touchable
          key={index}
          accessibilityHint="Marks it on the plot"
          onPress={() => onMark(index === selected ? null : index)}
          style={[styles.entry, index === selected && { backgroundColor: colors.actionTint }]}
        >
          <GlyphIcon type={item.type} />
          <View style={styles.text}>
            <Label variant="strong">{nameOf(item)}</Label>
            <Label variant="meta">{placeOf(item)}</Label>
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { padding: space.xs },
  words: { padding: space.sm },
  entry: {
    minHeight: target.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  text: { flex: 1 },
});
