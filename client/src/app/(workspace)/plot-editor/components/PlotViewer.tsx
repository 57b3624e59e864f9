import { nameOf, placeOf } from '@crew/core/plots/geometry';
import type { PlotItem } from '@crew/core/plots/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { Board } from './Board';
import { GlyphIcon } from './GlyphIcon';
import { Shape } from './Shape';

/** The plot with a key in full-size text, since its own labels are small on a phone. */
export function PlotViewer({ items }: { items: PlotItem[] }): ReactElement {
  const colors = useColors();
  const [marked, setMarked] = useState<PlotItem | null>(null);
  const key = (
    <Card style={styles.key}>
      {items.length === 0 && <Label style={styles.empty}>Nothing is drawn on this plot yet.</Label>}
      {items.map((item, index) => (
        <Touchable
          key={index}
          accessibilityHint="Marks it on the plot"
          onPress={() => setMarked(item === marked ? null : item)}
          style={[styles.entry, item === marked && { backgroundColor: colors.actionTint }]}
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
  return (
    <Board panel={key}>
      {(scale) =>
        items.map((item, index) => <Shape key={index} item={item} scale={scale} selected={item === marked} />)
      }
    </Board>
  );
}

const styles = StyleSheet.create({
  key: { padding: space.xs },
  empty: { padding: space.gutter },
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
