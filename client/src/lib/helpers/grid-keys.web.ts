import type { FocusEvent, KeyboardEvent } from 'react';
import type { EditorKeys } from './grid-keys';

const CELL = '[data-cell]';
const PAGE_ROWS = 10;

const cellsOf = (within: Element | null | undefined): HTMLElement[] => [
  ...(within?.querySelectorAll<HTMLElement>(CELL) ?? []),
];

const topOf = (row: Element): number => row.getBoundingClientRect().top;

/** By position, since rows differ in their cells, and a list that recycles its rows has them in any order. */
function inAnotherRow(cell: HTMLElement, step: number): HTMLElement | undefined {
  const grid = cell.closest<HTMLElement>('[role=grid]');
  const isListed = (row: Element): number => Number(row.closest('[role=rowgroup]') !== null);
  const rows = [...(grid?.querySelectorAll('[role=row]') ?? [])]
    .filter((row) => row.querySelector(CELL))
    .sort((one, other) => isListed(one) - isListed(other) || topOf(one) - topOf(other));
  const index = rows.findIndex((row) => row.contains(cell)) + step;
  const left = Number(grid?.dataset.column ?? cell.getBoundingClientRect().left);
  const cells = cellsOf(rows[Math.max(0, Math.min(rows.length - 1, index))]);
  return cells.find((each) => each.getBoundingClientRect().right > left + 2) ?? cells.at(-1);
}

function move(cell: HTMLElement, key: string): boolean {
  const row = cellsOf(cell.closest('[role=row]'));
  const place = row.indexOf(cell);
  const across = { ArrowLeft: place - 1, ArrowRight: place + 1, Home: 0, End: row.length - 1 }[key];
  const down = { ArrowUp: -1, ArrowDown: 1, PageUp: -PAGE_ROWS, PageDown: PAGE_ROWS }[key];
  if (across !== undefined) (row[across] ?? cell).focus();
  if (down !== undefined) {
    // Going up or down keeps to the column that it began in.
    const grid = cell.closest<HTMLElement>('[role=grid]');
    const column = grid?.dataset.column;
    (inAnotherRow(cell, down) ?? cell).focus();
    if (grid && column) grid.dataset.column = column;
  }
  return (across ?? down) !== undefined;
}

/** The table is one stop for Tab, and the arrows move inside it. */
export const gridProps: object = {
  onFocus({ target, currentTarget: grid }: FocusEvent<HTMLElement>): void {
    if (!target.matches(CELL)) return;
    for (const stop of grid.querySelectorAll<HTMLElement>(`${CELL}[tabindex="0"]`)) stop.tabIndex = -1;
    target.tabIndex = 0;
    grid.dataset.column = String(target.getBoundingClientRect().left);
  },
};

/** A letter or digit starts an edit, as in a spreadsheet. `hint` shows under a resting mouse, for text that is cut short. */
export const cellProps = (hint: string, onType?: (text: string) => void): object => ({
  dataSet: { cell: true },
  ref: (cell: HTMLElement | null) => void cell?.setAttribute('title', hint),
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const starts = onType && /^\S$/u.test(event.key);
    if (starts) onType(event.key);
    if (starts || move(event.currentTarget, event.key)) event.preventDefault();
  },
});

export const editorProps = ({ save, cancel }: EditorKeys): object => ({
  onKeyPress(event: KeyboardEvent<HTMLElement>): void {
    const cell = cellsOf(event.currentTarget.closest('[role=cell]'))[0];
    const onward = {
      Enter: 'ArrowDown',
      ArrowDown: 'ArrowDown',
      ArrowUp: 'ArrowUp',
      Tab: event.shiftKey ? 'ArrowLeft' : 'ArrowRight',
    }[event.key];
    if (!cell) return;
    if (event.key === 'Escape') {
      cancel();
      cell.focus();
    } else if (onward && save()) {
      cell.focus();
      move(cell, onward);
    } else if (!onward || event.key === 'Tab') return; // Tab goes on to the choices.
    event.preventDefault();
  },
});

export function reveal(view: unknown): void {
  (view as HTMLElement | null)?.scrollIntoView({ block: 'nearest' });
}
