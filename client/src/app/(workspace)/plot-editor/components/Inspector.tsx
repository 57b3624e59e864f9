import type { DraftAction } from '@crew/core/plots/draft';
import { placeOf, SHAPES } from '@crew/core/plots/geometry';
import { listOf } from '@crew/core/plots/lists';
import { CHANNEL_LIMIT, PLOT_LABEL_LIMIT, type PlotItem } from '@crew/core/plots/schemas';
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

const RESIZES = [
  { icon: 'chevrons-left', label: 'Make narrower', action: ADJUSTMENTS.narrower },
  { icon: 'chevrons-right', label: 'Make wider', action: ADJUSTMENTS.wider },
  { icon: 'chevrons-up', label: 'Make shallower', action: ADJUSTMENTS.shallower },
  { icon: 'chevrons-down', label: 'Make deeper', action: ADJUSTMENTS.deeper },
] as const;

interface Props {
  item: PlotItem | undefined;
  /** In the stage's unit, if it has one. */
  realSize: string | null;
  resizable: boolean;
  /** The plot has no room for a duplicate. */
  full: boolean;
  dispatch: (action: DraftAction) => void;
}

/** The selected shape, with a button for all that a drag or a key does. */
export function Inspector({ item, realSize, resizable, full, dispatch }: Props): ReactElement {
  // The press that selects a shape may start a drag, so it does not wait for the buttons.
  const controlled = useDeferredValue(item !== undefined);
  const list = item && listOf(item.type);
  const numberName = list === 'mixes' ? 'Mix' : 'Channel';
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
            {item
              ? [placeOf(item), `${item.rotation}°`, realSize].filter(Boolean).join(' · ')
              : 'Tap a shape, or drag it.'}
          </Label>
        </View>
        <IconButton icon="chevron-right" label="Next shape" onPress={() => dispatch(ADJUSTMENTS.next)} />
      </Row>
      {item && controlled && (
        <>
          <Row>
            <Field label="Label" style={styles.fill}>
              <Input
                aria-label="Label"
                value={item.label}
                maxLength={PLOT_LABEL_LIMIT}
                onChangeText={(label) => dispatch({ type: 'label', label })}
              />
            </Field>
            {list && (
              <Field label={numberName} style={styles.number}>
                <Input
                  aria-label={numberName}
                  value={item.channel ?? ''}
                  maxLength={CHANNEL_LIMIT}
                  onChangeText={(channel) => dispatch({ type: 'channel', channel })}
                />
              </Field>
            )}
          </Row>
          <Buttons resizable={resizable} full={full} dispatch={dispatch} />
        </>
      )}
    </Card>
  );
}

const Buttons = memo(function Buttons({
  resizable,
  full,
  dispatch,
}: Omit<Props, 'item' | 'realSize'>): ReactElement {
  return (
    <>
      <Row wrap justify="space-between" style={styles.moves}>
        {MOVES.map(({ action, ...look }) => (
          <IconButton key={look.label} {...look} variant="secondary" onPress={() => dispatch(action)} />
        ))}
      </Row>
      <Row wrap justify="space-between" style={styles.moves}>
        {RESIZES.map(({ action, ...look }) => (
          <IconButton
            key={look.label}
            {...look}
            variant="secondary"
            disabled={!resizable}
            onPress={() => dispatch(action)}
          />
        ))}
        <IconButton
          icon="copy"
          label="Duplicate shape"
          variant="secondary"
          disabled={full}
          onPress={() => dispatch(ADJUSTMENTS.duplicate)}
        />
        <IconButton
          icon="trash-2"
          label="Delete shape"
          variant="danger"
          onPress={() => dispatch(ADJUSTMENTS.remove)}
        />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter },
  fill: { flex: 1 },
  number: { width: 88 },
  centred: { textAlign: 'center' },
  moves: { columnGap: 0 },
});
