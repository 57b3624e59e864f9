// A day sheet often has the venue and hotel in a panel beside the schedule. What tells that from one wide table
// is that the lines on the two sides do not keep in step, or that one side has the headings of a day's details.
import { subjectOpening } from '@crew/core/schedule-files/detail-lines';
import { parseRange } from '@crew/core/typed-time/notation';
import { linesOf, type Line, type Piece } from './pdf-lines';

/** Positions are rounded, by up to this many ems. */
const ROUNDING = 0.1;
const FEWEST_OUT_OF_STEP = 2;
const FEWEST_SUBJECTS = 2;
const NEAR = 2;
const LONGEST_TIME = 40;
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

function countOutOfStep(left: Line[], right: Line[]): number {
  const loose = right.filter((line) => !keepsStep(line, left));
  const count = left.filter((line) => !keepsStep(line, right) && offsetsOf(line, loose).length > 0).length;
  return count >= SHARE_OUT_OF_STEP * Math.min(left.length, right.length) ? count : 0;
}

const isTime = ({ text }: Piece): boolean =>
  text.length < LONGEST_TIME && /\D/.test(text) && parseRange(text) !== null;
const hasItem = ({ cells }: Line): boolean => cells.length > 1 && cells.some(isTime);

/** A time with no name on its line, or just above or below it. */
const hasLoneTime = (lines: Line[]): boolean =>
  lines.some((line, index) => {
    const isName = (other: Line | undefined): boolean =>
      other !== undefined &&
      !other.cells.every(isTime) &&
      Math.abs(other.baseline - line.baseline) < NEAR * line.size;
    return line.cells.every(isTime) && !isName(lines[index - 1]) && !isName(lines[index + 1]);
  });

/** Subjects such as "Hotel" and "Wi-Fi:" down one side, beside a schedule that is whole without them. */
function countSubjects(panel: Line[], schedule: Line[]): number {
  if (!schedule.some(hasItem) || panel.some(hasItem)) return 0;
  const subjects = panel.map(({ cells }) => subjectOpening(cells[0]?.text ?? ''));
  const count = new Set(subjects.filter(Boolean)).size;
  // A column of notes opens on its own heading, or on a note.
  return subjects[0] && count >= FEWEST_SUBJECTS ? count : 0;
}

function scoreOf(sides: Cut['sides']): number {
  const [left, right] = [linesOf(sides[0]), linesOf(sides[1])];
  // Times are never a panel of their own, however loosely they stand beside their names.
  if (hasLoneTime(left) && !right.some(hasItem)) return 0;
  return Math.max(countOutOfStep(left, right), countSubjects(left, right), countSubjects(right, left));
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
    return { from, until, sides, score: scoreOf(sides) };
  });
}

/** A page's lines in reading order: what is above two panels, the left one, the right one, and what is below. */
export function panelsOf(lines: Line[]): Line[][] {
  const edges = new Set(lines.flatMap(({ cells }) => cells.map(({ left }) => Math.floor(left))));
  const [best] = [...edges].flatMap((x) => cutsAt(x, lines)).sort((a, b) => b.score - a.score);
  if (!best || best.score < FEWEST_OUT_OF_STEP) return [lines];
  return [lines.slice(0, best.from), ...best.sides.map(linesOf), lines.slice(best.until)].flatMap(panelsOf);
}
