import type { Detail } from '../details/schemas';
import { NAME_LIMIT } from '../fields';
import type { ColumnChoice } from '../tables/schemas';
import type { Tab } from '../tables/source';
import type { ShowDay } from '../time/clock';
import type { Corrections } from './corrections';
import { planDetails, type DetailOutcome } from './details';
import type { ReadGuess } from './entries';
import { readScheduleFile, type FileReading } from './read';
import { clipped } from './source';
import type { DayRow, FoundDetail, Guess, Preview, SourceLine } from './schemas';

/** The field that answers each kind of guess once a person has set it. */
const ANSWERED_BY: Record<Guess['about'], keyof DayRow> = {
  half: 'start',
  day: 'start',
  time: 'start',
  name: 'label',
  column: 'label',
  stage: 'stage',
};

export interface ReviewedItem {
  /** Its place among the items of its line. */
  position: number;
  row: DayRow;
  guesses: ReadGuess[];
  leftOut: boolean;
}

export interface ReviewedDetail extends FoundDetail {
  /** It is added beside a detail of the same label, and not in its place. */
  keepsBoth?: boolean;
}

export interface ReviewedLine extends Omit<SourceLine, 'rows' | 'detail'> {
  items: ReviewedItem[];
  /** Only on the first of its lines. */
  detail: ReviewedDetail | null;
  /** The label of the item or detail that it adds to. */
  joins: string | null;
  corrected: boolean;
}

/** One tab as it is read for one day, with a person's corrections. */
export interface Review extends Pick<Preview, 'table' | 'assumed'> {
  corrections: Corrections;
  /** Those that the tab names. */
  dates: string[];
  lines: ReviewedLine[];
  /** What an import would save. */
  rows: DayRow[];
  details: ReviewedDetail[];
}

/** The columns that were chosen earlier for a table with this key. */
export type ColumnMemory = (key: string) => ColumnChoice[] | undefined;

export function readingWith(
  tab: Tab,
  day: ShowDay,
  corrections: Corrections,
  recall: ColumnMemory,
): FileReading {
  const lines = Object.entries(corrections.lines).flatMap(([line, { choice }]) =>
    choice ? { ...choice, line: Number(line) } : [],
  );
  const read = (columns?: ColumnChoice[]): FileReading =>
    readScheduleFile(tab, day, { assume: corrections.assume, columns, lines });
  const reading = read(corrections.columns);
  const remembered = !corrections.columns && reading.table?.key && recall(reading.table.key);
  return remembered ? read(remembered) : reading;
}

/** Where a time took the name on its other side, the two lines that could name it change places. */
function swapNameLines(lines: ReviewedLine[], { label }: DayRow, guesses: ReadGuess[] = []): void {
  for (const { instead } of guesses) {
    if (instead?.is !== 'name' || clipped(instead.name, NAME_LIMIT) !== label) continue;
    const [taken, dropped] = [instead.line, instead.replacesLine].map((at) =>
      lines.find(({ line }) => line === at),
    );
    if (taken?.role === 'left-out') Object.assign(taken, { role: 'item', reason: null, joins: label });
    if (dropped?.joins) Object.assign(dropped, { role: 'left-out', reason: 'It has no time', joins: null });
  }
}

export function reviewOf(tabs: Tab[], day: ShowDay, corrections: Corrections, recall: ColumnMemory): Review {
  const reading = readingWith(tabs[corrections.tab] ?? { rows: [], lines: [] }, day, corrections, recall);
  const listedRows = new Map<number, DayRow>();
  const listedDetails = new Map<number, FoundDetail>();

  const lines = reading.source.map(({ rows, detail: detailIndex, ...source }): ReviewedLine => {
    const own = corrections.lines[source.line];
    const joined =
      rows.map((index) => listedRows.get(index)).find(Boolean) ?? listedDetails.get(detailIndex ?? -1);
    const items = rows
      .filter((index) => source.role === 'item' && !listedRows.has(index))
      .flatMap((index, position) => {
        const read = reading.rows[index];
        if (!read) return [];
        const { leftOut = false, ...patch } = own?.items?.[position] ?? {};
        const row = { ...read.row, ...patch };
        listedRows.set(index, row);
        const guesses = read.guesses.filter(({ about }) => !(ANSWERED_BY[about] in patch));
        return { position, row, guesses, leftOut };
      });
    const found =
      detailIndex === null || listedDetails.has(detailIndex) ? undefined : reading.details[detailIndex];
    const detail = found ? { ...found, ...own?.detail } : null;
    if (detail && detailIndex !== null) listedDetails.set(detailIndex, detail);
    return { ...source, items, detail, joins: joined?.label ?? null, corrected: own !== undefined };
  });

  for (const [index, row] of listedRows) swapNameLines(lines, row, reading.rows[index]?.guesses);

  const kept = lines.flatMap(({ items }) => items).filter(({ leftOut }) => !leftOut);
  return {
    corrections,
    lines,
    table: reading.table,
    assumed: reading.assumed,
    dates: reading.dates,
    rows: [...kept.map(({ row }) => row), ...corrections.added],
    details: lines.flatMap(({ detail }) => detail ?? []),
  };
}

const isGuessed = ({ guesses, leftOut }: ReviewedItem): boolean => guesses.length > 0 && !leftOut;
const isPassedOver = ({ role, otherDay, corrected }: ReviewedLine): boolean =>
  role === 'left-out' && !otherDay && !corrected;

export const needsCheck = (line: ReviewedLine): boolean => isPassedOver(line) || line.items.some(isGuessed);

/** "2 guessed, 1 left out", or "" when the reader was sure of every line. */
export function describeDoubts({ lines }: Review): string {
  const guessed = lines.flatMap(({ items }) => items).filter(isGuessed).length;
  const leftOut = lines.filter(isPassedOver).length;
  return [guessed > 0 && `${guessed} guessed`, leftOut > 0 && `${leftOut} left out`]
    .filter(Boolean)
    .join(', ');
}

/** A revised sheet replaces the day's own detail of the same label, but not a stay that began on an earlier day. */
export function planReviewedDetails(
  { details }: Review,
  saved: readonly Detail[],
  showId: string,
): DetailOutcome[] {
  return planDetails(details, saved, (detail, { keepsBoth }) => detail.showId === showId && !keepsBoth);
}
