// A day sheet often has the venue and hotel in a panel beside the schedule. What tells that from one wide table
// is that the lines on the two sides do not keep in step.
import { linesOf, type Line, type Piece } from './pdf-lines';

/** Positions are rounded, by up to this many ems. */
const ROUNDING = 0.1;
const FEWEST_OUT_OF_STEP = 2;
const SHARE_OUT_OF_STEP = 0.2;

interface Cut {
  from: number;
  until: number;
  sides: [left: Piece[], right: Piece[]];
  score: number;
}

/** How far, in ems, each of the other side's lines is that this one overlaps in height. */
const offsetsOf = (line: Line, others: Line[]): number[] =>
  others
    .map(({ baseline }) => (baseline - line.baseline) / line.size)
    .filter((offset) => Math.abs(offset) < 1);

/** It is level with a line of the other side, or centred beside two, as it is next to a cell that wraps. */
function keepsStep(line: Line, others: Line[]): boolean {
  const offsets = offsetsOf(line, others);
  const besideOtherSize = offsetsOf(
    line,
    others.filter(({ size }) => Math.abs(size / line.size - 1) > 0.01),
  );
  return (
    besideOtherSize.some((offset) => Math.abs(offset) < 2 * ROUNDING) ||
    offsets.some((a) => Math.abs(a) < ROUNDING || offsets.some((b) => Math.abs(a + b) < ROUNDING))
  );
}

function countOutOfStep([leftCells, rightCells]: Cut['sides']): number {
  const [left, right] = [linesOf(leftCells), linesOf(rightCells)];
  const loose = right.filter((line) => !keepsStep(line, left));
  const count = left.filter((line) => !keepsStep(line, right) && offsetsOf(line, loose).length > 0).length;
  return count >= SHARE_OUT_OF_STEP * Math.min(left.length, right.length) ? count : 0;
}

/** Each run of lines that no text crosses at `x`. */
function cutsAt(x: number, lines: Line[]): Cut[] {
  const crossings = lines.flatMap(({ cells }, index) =>
    cells.some(({ left, right }) => left < x && right > x) ? index : [],
  );
  return [...crossings, lines.length].map((until, index) => {
    const from = (crossings[index - 1] ?? -1) + 1;
    const cells = lines.slice(from, until).flatMap((line) => line.cells);
    const sides: Cut['sides'] = [cells.filter(({ left }) => left < x), cells.filter(({ left }) => left >= x)];
    return { from, until, sides, score: countOutOfStep(sides) };
  });
}

/** A page's lines in reading order: what is above two panels, the left one, the right one, and what is below. */
export function panelsOf(lines: Line[]): Line[][] {
  const edges = new Set(lines.flatMap(({ cells }) => cells.map(({ left }) => Math.floor(left))));
  const [best] = [...edges].flatMap((x) => cutsAt(x, lines)).sort((a, b) => b.score - a.score);
  if (!best || best.score < FEWEST_OUT_OF_STEP) return [lines];
  return [lines.slice(0, best.from), ...best.sides.map(linesOf), lines.slice(best.until)].flatMap(panelsOf);
}
