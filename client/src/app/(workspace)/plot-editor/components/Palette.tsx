import type { DraftAction } from '@crew/core/plots/draft';
import { SHAPES } from '@crew/core/plots/geometry';
import { PLOT_FULL_MESSAGE, SHAPE_TYPES } from '@crew/core/plots/schemas';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { GlyphIcon } from './GlyphIcon';

interface Props {
  full: boolean;
  dispatch: (action: DraftAction) => void;
}

export const Palette = memo(function Palette({ full, dispatch }: Props): ReactElement {
  if (full) return <Banner message={`${PLOT_FULL_MESSAGE}. Delete one to add another.`} />;
  return (
    <Card style={styles.card}>
      <Label variant="caps" style={styles.title}>
        Add a shape
      </Label>
      <View style={styles.shapes}>
        {SHAPE_TYPES.map((type) => (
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
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.xs },
  title: { paddingHorizontal: space.sm, paddingTop: space.xs },
  shapes: { flexDirection: 'row', flexWrap: 'wrap' },
  shape: {
    flexGrow: 1,
    minWidth: target.normal,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
});
