import type { DraftAction } from '@crew/core/plots/draft';
import { SHAPES } from '@crew/core/plots/geometry';
import { PLOT_FULL_MESSAGE, type ShapeType } from '@crew/core/plots/schemas';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target, useBreakpoints } from '@/constants/layout';
import { GlyphIcon } from './GlyphIcon';

/** The most used first. */
const BY_USE: ShapeType[] = [
  'mic',
  'di',
  'monitor',
  'person',
  'amp',
  'drums',
  'keyboard',
  'power',
  'riser',
  'text',
  'stage',
];

interface Props {
  full: boolean;
  dispatch: (action: DraftAction) => void;
}

export const Palette = memo(function Palette({ full, dispatch }: Props): ReactElement {
  // A phone has room for one row under the drawing.
  const slides = !useBreakpoints().twoColumns;
  if (full) return <Banner message={`${PLOT_FULL_MESSAGE}. Delete one to add another.`} />;
  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal={slides}
        role="group"
        aria-label="Add a shape"
        contentContainerStyle={!slides && styles.wrapped}
      >
        {BY_USE.map((type) => (
          <Touchable
            key={type}
            aria-label={`Add ${SHAPES[type].name}`}
            onPress={() => dispatch({ type: 'add', shape: type })}
            style={styles.shape}
          >
            <GlyphIcon type={type} />
            <Label variant="small" color="text" bold>
              {SHAPES[type].name}
            </Label>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  shape: {
    minWidth: target.glove,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
});
