import {
  allowedSize,
  CANVAS,
  movedBy,
  newShape,
  sizeOf,
  turnedBy,
  type Position,
  type Size,
} from './geometry';
import { withLine, withLines, withoutLine, type Line, type ListKind } from './lists';
import {
  contentOf,
  PLOT_ITEM_LIMIT,
  type PlotContent,
  type PlotItem,
  type ShapeType,
  type StagePlot,
  type StageSize,
} from './schemas';
import { withStageSize } from './stage';

export const UNDO_LIMIT = 100;

/** A plot being edited. */
interface Draft {
  /** What the server had at `version`. */
  saved: PlotContent;
  version: number;
  content: PlotContent;
  selected: number | null;
  past: PlotContent[];
  /** What is being typed or moved by key, so that a run of it is undone in one step. */
  run: string | null;
}

export type DraftAction =
  | { type: 'add'; shape: ShapeType; channel?: string }
  | { type: 'duplicate' }
  | { type: 'select'; index: number | null }
  | { type: 'select-next'; step: 1 | -1 }
  | { type: 'place'; position: Position }
  | { type: 'moveBy'; right: number; down: number }
  | { type: 'turn'; degrees: number }
  | { type: 'label'; label: string }
  | { type: 'channel'; channel: string }
  | { type: 'resize'; size: Size }
  | { type: 'growBy'; wider: number; deeper: number }
  | { type: 'remove' }
  | { type: 'stage'; size: StageSize | null }
  | { type: 'contact'; contact: string }
  /** Without an index it is a new line. */
  | { type: 'line'; list: ListKind; index?: number; line: Line }
  | { type: 'remove-line'; list: ListKind; index: number }
  | { type: 'lines'; list: ListKind; lines: Line[] }
  | { type: 'rename'; title: string }
  | { type: 'undo' }
  /** `content` is what was sent; edits made while it travelled stay unsaved. */
  | { type: 'saved'; content: PlotContent; version: number }
  | { type: 'load'; plot: StagePlot };

export function draftOf(plot: StagePlot): Draft {
  const content = contentOf(plot);
  return { saved: content, version: plot.version, content, selected: null, past: [], run: null };
}

export const isUnsaved = (draft: Draft): boolean => draft.content !== draft.saved;

function edited(draft: Draft, change: Partial<PlotContent>, run: string | null = null): Draft {
  const continues = run !== null && run === draft.run;
  const past = continues ? draft.past : [...draft.past, draft.content].slice(-UNDO_LIMIT);
  return { ...draft, content: { ...draft.content, ...change }, past, run };
}

function withSelected(draft: Draft, change: (item: PlotItem) => Partial<PlotItem>, run?: string): Draft {
  if (draft.selected === null) return draft;
  const items = draft.content.items.map((item, index) =>
    index === draft.selected ? { ...item, ...change(item) } : item,
  );
  return edited(draft, { items }, run);
}

function withAdded(draft: Draft, item: PlotItem): Draft {
  const { items } = draft.content;
  if (items.length >= PLOT_ITEM_LIMIT) return draft;
  return { ...edited(draft, { items: [...items, item] }), selected: items.length };
}

/** One square to the side. It has no channel, since a second mic is another input. */
function duplicateOf({ channel: _channel, ...item }: PlotItem): PlotItem {
  return { ...item, ...movedBy(item, item.x > 0.9 ? -CANVAS.grid : CANVAS.grid, 0) };
}

export function reduceDraft(draft: Draft, action: DraftAction): Draft {
  const { items } = draft.content;
  switch (action.type) {
    case 'add':
      return withAdded(draft, {
        ...newShape(action.shape, items),
        ...(action.channel && { channel: action.channel }),
      });
    case 'duplicate': {
      const original = items[draft.selected ?? -1];
      return original ? withAdded(draft, duplicateOf(original)) : draft;
    }
    case 'select':
      return { ...draft, selected: action.index, run: null };
    case 'select-next': {
      if (items.length === 0) return draft;
      const from = draft.selected ?? (action.step === 1 ? -1 : 0);
      return { ...draft, selected: (from + action.step + items.length) % items.length, run: null };
    }
    case 'place':
      return withSelected(draft, () => action.position);
    case 'moveBy':
      return withSelected(draft, (item) => movedBy(item, action.right, action.down), 'moveBy');
    case 'turn':
      return withSelected(draft, (item) => ({ rotation: turnedBy(item.rotation, action.degrees) }), 'turn');
    case 'label':
      return withSelected(draft, () => ({ label: action.label }), 'label');
    case 'channel':
      return withSelected(draft, () => ({ channel: action.channel }), 'channel');
    case 'resize':
      return withSelected(draft, () => allowedSize(action.size), 'resize');
    case 'growBy': {
      const grown = ({ width, height }: Size): Size =>
        allowedSize({ width: width + action.wider, height: height + action.deeper });
      return withSelected(draft, (item) => grown(sizeOf(item)), 'resize');
    }
    case 'stage':
      return edited(draft, withStageSize(items, action.size));
    case 'contact':
      return edited(draft, { contact: action.contact }, 'contact');
    case 'line':
      return edited(draft, withLine(draft.content, action.list, action.line, action.index));
    case 'remove-line':
      return edited(draft, withoutLine(draft.content, action.list, action.index));
    case 'lines':
      return edited(draft, withLines(draft.content, action.list, action.lines));
    case 'remove':
      if (draft.selected === null) return draft;
      return {
        ...edited(draft, { items: items.filter((_, index) => index !== draft.selected) }),
        selected: null,
      };
    case 'rename':
      return edited(draft, { title: action.title }, 'rename');
    case 'undo': {
      const content = draft.past[draft.past.length - 1];
      if (!content) return draft;
      const selected = content.items.length === items.length ? draft.selected : null;
      return { ...draft, content, selected, past: draft.past.slice(0, -1), run: null };
    }
    case 'saved':
      return { ...draft, saved: action.content, version: action.version, run: null };
    case 'load':
      return draftOf(action.plot);
  }
}
