import { DETAIL_LABEL_LIMIT, DETAIL_LIMIT, DETAIL_TEXT_LIMIT } from '../details/schemas';
import type { Entry, Title } from './entries';
import type { DayField, FoundDetail, HalfDay, LineChoice, SourceLine } from './schemas';

type Fate = Pick<SourceLine, 'role' | 'reason' | 'detail'>;

export const NO_TIME = 'has no time that can be read';

/** A line that looks as if it matters and could not be used. */
export interface Trouble extends Title {
  /** Follows the quoted line, as in "has no name". */
  reason: string;
}

type FoundEntry = Pick<Entry, 'line' | 'text' | 'label' | 'range'> & Partial<Entry>;

/** The account of one tab: whatever reads a line says here what became of it. */
export class Findings {
  entries: Entry[] = [];
  readonly troubles: Trouble[] = [];
  readonly details: FoundDetail[] = [];
  readonly fates = new Map<number, Fate>();
  readonly otherDayLines = new Set<number>();
  /** For a table's rows, the field of each position. */
  readonly fields = new Map<number, ReadonlyMap<number, DayField | null>>();
  /** The date and the title that head what is read next. */
  date: string | null = null;
  title: Title | null = null;
  half: HalfDay | null = null;
  headerLine = 0;
  /** A title above that speaks of another day without being its date. */
  otherDayTitle: string | null = null;

  constructor(readonly choices: ReadonlyMap<number, LineChoice>) {}

  addEntry(found: FoundEntry): void {
    const before = this.entries.at(-1);
    const entry: Entry = {
      stage: null,
      note: null,
      duration: null,
      endDate: null,
      otherLines: [],
      title: this.title,
      half: this.half,
      block: Math.max(this.title?.line ?? 0, this.headerLine),
      ...found,
      dated: found.dated ?? (this.date === null ? null : { date: this.date, by: 'heading' }),
      guesses: [...(found.guesses ?? [])],
    };
    const followsGap = (this.troubles.at(-1)?.line ?? 0) > (before?.line ?? Infinity);
    if (!entry.range && entry.choice?.start === undefined && (followsGap || before?.guesses.length)) {
      entry.guesses.push({
        about: 'time',
        message: 'It starts when the item above ends, which is not certain',
      });
    }
    if (this.otherDayTitle && !found.dated) {
      entry.guesses.push({
        about: 'day',
        message: `It is under “${this.otherDayTitle}”, which may be another day`,
      });
    }
    this.entries.push(entry);
  }

  addNote(line: number, text: string): void {
    const entry = this.entries.at(-1);
    if (!entry) return this.report(line, text, 'has no item above it to be a note of');
    entry.note = entry.note ? `${entry.note}\n${text}` : text;
    entry.otherLines.push(line);
    this.fates.set(line, { role: 'note', reason: null, detail: null });
  }

  /** Says whether there was room for it. */
  addDetail(lines: [number, ...number[]], { label, text }: FoundDetail): boolean {
    if (this.details.length === DETAIL_LIMIT || text.length > DETAIL_TEXT_LIMIT) {
      this.report(lines[0], text, 'is more than a day’s details can hold');
      return false;
    }
    const fits = label.length <= DETAIL_LABEL_LIMIT;
    const detail = this.details.push(fits ? { label, text } : { label: 'Note', text }) - 1;
    for (const line of lines) this.fates.set(line, { role: 'detail', reason: null, detail });
    return true;
  }

  /** Adds a line to the last detail, and says whether there was room for it. */
  extendDetail(line: number, text: string): boolean {
    const last = this.details.at(-1);
    if (!last || last.text.length + text.length >= DETAIL_TEXT_LIMIT) return false;
    last.text += `\n${text}`;
    this.fates.set(line, { role: 'detail', reason: null, detail: this.details.length - 1 });
    return true;
  }

  addHeading(line: number, reason: string): void {
    this.fates.set(line, { role: 'heading', reason, detail: null });
  }

  /** For a line that is plainly not part of the schedule. */
  passOver(line: number, reason: string): void {
    this.fates.set(line, { role: 'left-out', reason, detail: null });
  }

  report(line: number, text: string, reason: string): void {
    this.troubles.push({ line, text, reason });
  }
}
