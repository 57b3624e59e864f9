import type { DraftAction } from '@crew/core/plots/draft';
import { placeOf, SHAPES } from '@crew/core/plots/geometry';
import { PLOT_LABEL_LIMIT, type PlotItem } from '@crew/core/plots/schemas';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { ADJUSTMENTS } from '../adjustments';

const MOVES = [
  { icon: 'arrow-left', label: 'Move left', action: ADJUSTMENTS.left },
  { icon: 'arrow-up', label: 'Move up', action: ADJUSTMENTS.up },
  { icon: 'arrow-down', label: 'Move down', action: ADJUSTMENTS.down },
  { icon: 'arrow-right', label: 'Move right', action: ADJUSTMENTS.right },
  { icon: 'rotate-ccw', label: 'Rotate anticlockwise', action: ADJUSTMENTS.anticlockwise },
  { icon: 'rotate-cw', label: 'Rotate clockwise', action: ADJUSTMENTS.clockwise },
] as const;

interface Props {
  item: PlotItem | undefined;
  dispatch: (action: DraftAction) => void;
}

/** The selected shape, with a button for all that a drag or a key does. */
export function Inspector({ item, dispatch }: Props): ReactElement {
  // The press that selects a shape may start a drag, so it does not wait for the buttons.
  const controlled = useDeferredValue(item !== undefined);
  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous shape"
          onPress={() => dispatch(ADJUSTMENTS.previous)}
        />
        <View role="status" style={styles.fill}>
          <Label variant="strong" style={styles.centred}>
            {item ? SHAPES[item.type].name : 'Nothing selected'}
          </Label>
          <Label variant="meta" style={styles.centred}>
            {item ? `${placeOf(item)} · ${item.rotation}°` : 'Tap a shape, or drag it.'}
          </Label>
        </View>
        <IconButton icon="chevron-right" label="Next shape" onPress={() => dispatch(ADJUSTMENTS.next)} />
      </Row>
      {item && controlled && (
        <>
          <Moves dispatch={dispatch} />
          <Field label="Label">
            <Row>
              <Input
                aria-label="Label"
                value={item.label}
                maxLength={PLOT_LABEL_LIMIT}
                onChangeText={(label) => dispatch({ type: 'label', label })}
                style={styles.fill}
              />
              <IconButton
                icon="trash-2"
                label="Delete shape"
                variant="danger"
                onPress={() => dispatch(ADJUSTMENTS.remove)}
              />
            </Row>
          </Field>
        </>
      )}
    </Card>
  );
}

const Moves = memo(function Moves({ dispatch }: Pick<Props, 'dispatch'>): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.moves}>
      {MOVES.map(({ icon, label, action }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          variant="secondary"
          onPress={() => dispatch(action)}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter },
  fill: { flex: 1 },
  centred: { textAlign: 'center' },
  moves: { columnGap: 0 },
});
