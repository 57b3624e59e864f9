import { movedBy, newShape, turnedBy, type Position } from './geometry';
import { PLOT_ITEM_LIMIT, type PlotContent, type PlotItem, type ShapeType, type StagePlot } from './schemas';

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
  | { type: 'add'; shape: ShapeType }
  | { type: 'select'; index: number | null }
  | { type: 'select-next'; step: 1 | -1 }
  | { type: 'place'; position: Position }
  | { type: 'moveBy'; right: number; down: number }
  | { type: 'turn'; degrees: number }
  | { type: 'label'; label: string }
  | { type: 'remove' }
  | { type: 'rename'; title: string }
  | { type: 'undo' }
  /** `content` is what was sent; edits made while it travelled stay unsaved. */
  | { type: 'saved'; content: PlotContent; version: number }
  | { type: 'load'; plot: StagePlot };

export function draftOf({ title, items, version }: StagePlot): Draft {
  const content = { title, items };
  return { saved: content, version, content, selected: null, past: [], run: null };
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

export function reduceDraft(draft: Draft, action: DraftAction): Draft {
  const { items } = draft.content;
  switch (action.type) {
    case 'add':
      if (items.length >= PLOT_ITEM_LIMIT) return draft;
      return {
        ...edited(draft, { items: [...items, newShape(action.shape, items)] }),
        selected: items.length,
      };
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
