import type { DraftAction } from '@crew/core/plots/draft';
import { nameOf, SHAPES } from '@crew/core/plots/geometry';
import { placeLabels } from '@crew/core/plots/labels';
import type { ListKind } from '@crew/core/plots/lists';
import type { PlotContent } from '@crew/core/plots/schemas';
import { measuredStage } from '@crew/core/plots/stage';
import { showing, viewportAt, WHOLE_CANVAS, ZOOM_LIMIT } from '@crew/core/plots/viewport';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { SubTabs, type SubTab } from '@/components/SubTabs';
import { space, useBreakpoints } from '@/constants/layout';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';
import { Board } from './Board';
import { DragSurface } from './DragSurface';
import { EditingPanel } from './EditingPanel';
import { LineList } from './LineList';
import { ShapeKey } from './ShapeKey';
import { Shortcuts } from './Shortcuts';

/** A phone comes this close to a line's shape, since its numbers are small. */
const CLOSE_ZOOM = 2;

type Panel = 'shapes' | ListKind;
const PANELS: SubTab<Panel>[] = [
  { value: 'shapes', label: 'Shapes' },
  { value: 'inputs', label: 'Inputs' },
  { value: 'mixes', label: 'Mixes' },
];

interface Props {
  showId: string;
  content: PlotContent;
  selected: number | null;
  onSelect: (index: number | null) => void;
  /** Left out for those who only look. */
  dispatch?: (action: DraftAction) => void;
}

/** The drawing, which stays in view, and the panel of its shapes or one of its lists. */
export function DrawingTable({ showId, content, selected, onSelect, dispatch }: Props): ReactElement {
  const { items, stage } = content;
  const { twoColumns } = useBreakpoints();
  const [panel, setPanel] = useState<Panel>(!dispatch && content.inputs.length > 0 ? 'inputs' : 'shapes');
  const [view, setView] = useState(WHOLE_CANVAS);
  const { labels, crowdedOut } = useMemo(() => placeLabels({ items, stage }), [items, stage]);

  // A shape that is added, or is selected or moved by a button, may be out of view. A platform is all around.
  const chosen = items[selected ?? -1];
  const [followed, setFollowed] = useState(chosen);
  if (chosen !== followed) {
    setFollowed(chosen);
    if (chosen && chosen.type !== 'stage' && chosen.type !== 'riser') setView(showing(view, chosen));
  }

  const mark = useSteadyCallback((index: number | null): void => {
    const item = items[index ?? -1];
    onSelect(index);
    const isSmall = item && SHAPES[item.type].width < SHAPES.riser.width && !twoColumns;
    if (item) setView(viewportAt(item, isSmall ? Math.max(view.zoom, CLOSE_ZOOM) : view.zoom));
  });
  const zoomBy = (step: number) => (): void =>
    setView(viewportAt(step > 0 && chosen ? chosen : view, Math.round(view.zoom) + step));

  const unlabelled = items.filter((_, index) => crowdedOut.includes(index)).map(nameOf);
  const shapes = dispatch ? (
    <EditingPanel content={content} item={chosen} dispatch={dispatch} />
  ) : (
    <ShapeKey content={content} selected={selected} onMark={mark} />
  );
  const panels = (
    <>
      <SubTabs tabs={PANELS} value={panel} onChange={setPanel} />
      <ScrollView key={panel} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.panel}>
        {panel === 'shapes' ? (
          shapes
        ) : (
          <LineList
            showId={showId}
            list={panel}
            content={content}
            selected={selected}
            onMark={mark}
            dispatch={dispatch}
          />
        )}
        {panel === 'shapes' && dispatch && unlabelled.length > 0 && (
          <Banner
            message={`The drawing has no room for these labels, so the PDF lists them under it: ${unlabelled.join('; ')}`}
          />
        )}
      </ScrollView>
    </>
  );

  return (
    <Board
      panel={panels}
      onZoomIn={view.zoom < ZOOM_LIMIT ? zoomBy(1) : undefined}
      onZoomOut={view.zoom > 1 ? zoomBy(-1) : undefined}
    >
      {(scale) => {
        const drawing = { items, labels, selected, scale, view, onSelect, dispatch };
        const surface = <DragSurface {...drawing} onView={setView} fixed={measuredStage(content)} />;
        return dispatch ? <Shortcuts dispatch={dispatch}>{surface}</Shortcuts> : surface;
      }}
    </Board>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.sm } });
