import type { DraftAction } from '@crew/core/plots/draft';
import {
  LISTS,
  nextChannel,
  shapesOfLines,
  shapeTypeFor,
  standsFor,
  type Line,
  type ListKind,
} from '@crew/core/plots/lists';
import { LINE_LIMITS, LIST_FULL_MESSAGES, PLOT_ITEM_LIMIT, type PlotContent } from '@crew/core/plots/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Extra } from '@/app/deferred/Extra';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { showToast } from '@/lib/helpers/overlays';
import { LineSheet } from './LineSheet';
import { LineSummary } from './LineSummary';

interface Props {
  showId: string;
  list: ListKind;
  content: PlotContent;
  selected: number | null;
  onMark: (index: number | null) => void;
  /** Left out for those who only look. */
  dispatch?: (action: DraftAction) => void;
}

/** The input list or the mix list. Tapping a line marks its shape. */
export function LineList({ showId, list, content, selected, onMark, dispatch }: Props): ReactElement {
  const colors = useColors();
  const [editing, setEditing] = useState<{ line: Line; index?: number }>();
  const [pasting, setPasting] = useState(false);
  const { items } = content;
  const lines: Line[] = content[list];
  const { title, lineName } = LISTS[list];
  const shapes = shapesOfLines(items, list, lines);
  const chosen = items[selected ?? -1];
  const full = lines.length >= LINE_LIMITS[list];

  function lineRow(line: Line, index: number): ReactElement {
    const shape = shapes[index] ?? null;
    const name = `${lineName} ${line.channel}`;
    const isMarked = chosen !== undefined && standsFor(chosen, list, line);
    function press(): void {
      onMark(shape);
      if (shape === null) showToast(`The drawing has no shape for ${name}.`);
    }
    return (
      <Row key={index} style={[styles.line, isMarked && { backgroundColor: colors.actionTint }]}>
        <Touchable accessibilityHint="Marks it on the plot" onPress={press} style={styles.summary}>
          <LineSummary list={list} line={line} drawn={shape !== null} />
        </Touchable>
        {dispatch && shape === null && (
          <IconButton
            icon="map-pin"
            label={`Put ${name} on the drawing`}
            disabled={items.length >= PLOT_ITEM_LIMIT}
            onPress={() => dispatch({ type: 'add', shape: shapeTypeFor(list, line), channel: line.channel })}
          />
        )}
        {dispatch && (
          <IconButton icon="edit-2" label={`Edit ${name}`} onPress={() => setEditing({ line, index })} />
        )}
      </Row>
    );
  }

  const hint = dispatch
    ? 'Paste it from the rider, or add a line at a time.'
    : 'A production manager can add it.';
  return (
    <>
      {dispatch && (
        <Row>
          <Button
            label="Paste a list"
            icon="clipboard"
            variant="secondary"
            grow
            onPress={() => setPasting(true)}
          />
          <Button
            label={`Add ${lineName}`}
            icon="plus"
            variant="secondary"
            grow
            disabled={full}
            onPress={() => setEditing({ line: { channel: nextChannel(lines) } })}
          />
        </Row>
      )}
      {dispatch && full && <Banner message={`${LIST_FULL_MESSAGES[list]}.`} />}
      <Card accessibilityLabel={title} style={styles.card}>
        {lines.length === 0 && <Label style={styles.empty}>This list is empty. {hint}</Label>}
        {lines.map(lineRow)}
      </Card>
      {dispatch && editing && (
        <LineSheet {...editing} list={list} dispatch={dispatch} onClose={() => setEditing(undefined)} />
      )}
      {dispatch && pasting && (
        <Extra onClose={() => setPasting(false)}>
          {({ PasteSheet }) => (
            <PasteSheet
              showId={showId}
              list={list}
              existing={lines}
              onSubmit={(all) => dispatch({ type: 'lines', list, lines: all })}
              onClose={() => setPasting(false)}
            />
          )}
        </Extra>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  empty: { padding: space.gutter },
  line: { gap: 0, borderRadius: radius.button },
  summary: { flex: 1, paddingHorizontal: space.sm, borderRadius: radius.button },
});
