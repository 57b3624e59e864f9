import { splitLine } from '../typed-time/line';
import { ZONE_NAMES } from '../typed-time/zones';
import { findDate, type DateContext } from './dates';
import { hasWords, parseDuration, problemAt, type Entry, type Findings } from './entries';
import { linesWithLoneHours } from './lone-hours';

const LINE_LIMIT = 500;
const BULLET =
  /^(?:[-*•·▪◦\u2010-\u2015] ?|\p{Emoji_Presentation}+\ufe0f? ?|\p{Extended_Pictographic}\ufe0f ?|\d{1,2}[.)] (?=\D|\d+[:.ap]))/u;
// A mail's "> ", or the "[3/10/27, 9:14 AM] Pat: " of a message copied from a chat.
const QUOTE_MARKS = /^(?:> ?)+|^\[(?=[^\]]*\d[/.]\d+[/.]\d)[^\]]{10,30}\] [^:]{1,40}: /;
const BETWEEN_ITEMS = / \/\/? | [|•·] |[,;] /;
const GREETING =
  /^(?:(?:hi|hello|hey|dear)\b[^,\d]{0,20}(?:[,!]|$)|(?:many )?thanks\b|thank you|cheers|(?:best |kind )?regards|best,?$|see you)/i;
const ABOUT_THE_FILE =
  /^#|^date:|\b(?:exported|generated|printed|updated|revised|created|sent|as of|wrote)\b/i;
export const STAGE_HEADING = /^(?:\S+ ){0,2}(?:stage|tent|room|hall)(?: \w{1,2})?:?$/i;
const TIME_LIKE = /\d[:.h]\d|\d ?[ap]m\b|\b(?:tbc|tba|tbd)\b/i;
const ONLY_A_DURATION = /^(?:(\d+ ?min(?:ute)?s?)[ :-]+(.+)|(.+?)[ :(-]+(\d+ ?min(?:ute)?s?)\)?)$/i;

const withoutMarks = (written: string): string => written.replace(QUOTE_MARKS, '').replace(BULLET, '').trim();

type Timing = Pick<Entry, 'label' | 'range' | 'duration' | 'loneHour'>;

/** The items of "Doors 7pm / Support 8pm". None unless every part has a time and a name, in the same order. */
function runTogetherIn(text: string): Timing[] {
  const parts = text.split(BETWEEN_ITEMS);
  if (parts.length === 1 || new Set(parts.map((part) => /^\d/.test(part))).size > 1) return [];
  const items = parts
    .flatMap((part) => splitLine(part) ?? [])
    .filter(({ rest, onlyDigits }) => rest && !onlyDigits && !ZONE_NAMES.has(rest))
    .map(({ rest, range }) => ({ label: rest, range, duration: null }));
  return items.length === parts.length ? items : [];
}

/** Reads free text a line at a time, and remembers the day and stage headings above. */
export class LineReader {
  date: string | null = null;
  private stage: string | null = null;
  private lastListedLine = -1;

  constructor(
    private readonly findings: Findings,
    private readonly dates: DateContext,
    /** The lines on which a lone number, as in `8 Load In`, is a time. */
    private readonly loneHours: ReadonlySet<number> = new Set(),
  ) {}

  /** Takes a line such as `FRIDAY 12 MARCH` as the date of what follows. */
  takeHeading(text: string): boolean {
    if (text.length > LINE_LIMIT) return false;
    const found = findDate(text.replace(/^[#*= ]+/, '').replace(/([^*= ])[*= ]+$/, '$1'), this.dates);
    if (!found?.prominent || splitLine(found.rest)?.onlyDigits === false) return false;
    if (!ABOUT_THE_FILE.test(found.rest.replace(/^date:/i, ''))) this.date = found.date;
    return true;
  }

  read(written: string, line: number): void {
    const text = withoutMarks(written);
    const hasBullet = text !== written.replace(QUOTE_MARKS, '');
    const report = (reason: string): void => {
      this.findings.problems.push(problemAt({ line, text }, reason));
      this.lastListedLine = line;
    };
    if (text.length > LINE_LIMIT) return report('is too long to be an item');
    if (!hasWords(text) || text.startsWith('```') || GREETING.test(text) || this.takeHeading(text)) return;

    const dated = findDate(text, this.dates);
    if (dated && ABOUT_THE_FILE.test(text)) return;
    const timed = this.readTimes(dated?.rest ?? text, line);
    if (timed && !timed.label) return report('has no name on the same line');
    if (timed) {
      const heading = this.date === null ? null : { date: this.date, by: 'heading' as const };
      const when = dated ? { date: dated.date, by: 'time' as const } : heading;
      const entry = { line, text, stage: this.stage, note: null, dated: when, endDate: null };
      const several = runTogetherIn(dated?.rest ?? text);
      for (const item of several.length > 0 ? several : [timed])
        this.findings.entries.push({ ...entry, ...item });
      this.lastListedLine = line;
      return;
    }

    const isTitle = text.endsWith(':') || (text === text.toUpperCase() && this.lastListedLine !== line - 1);
    if (STAGE_HEADING.test(text) && (isTitle || text === text.toUpperCase())) {
      this.stage = text.replace(/:$/, '');
    } else if (
      TIME_LIKE.test(dated?.rest ?? text) ||
      (!isTitle && (hasBullet || this.lastListedLine === line - 1 || /^\d/.test(text)))
    ) {
      report('has no time that can be read');
    }
  }

  private readTimes(text: string, line: number): Timing | null {
    const split = splitLine(text);
    if (split && !split.onlyDigits) return { label: split.rest, range: split.range, duration: null };
    const [, leading, after, before, trailing] = ONLY_A_DURATION.exec(text) ?? [];
    const duration = parseDuration(leading ?? trailing ?? '');
    if (duration) return { label: after ?? before ?? '', range: null, duration };
    if (!split || !this.loneHours.has(line)) return null;
    return { label: split.rest, range: split.range, duration: null, loneHour: true };
  }
}

export function readLines(lines: string[], dates: DateContext): Findings {
  const findings: Findings = { entries: [], problems: [] };
  const mayBeItem = (text: string): boolean => text.length <= LINE_LIMIT && !STAGE_HEADING.test(text);
  const texts = lines
    .map(withoutMarks)
    .map((text) => (mayBeItem(text) ? (findDate(text, dates)?.rest ?? text) : ''));
  const reader = new LineReader(findings, dates, linesWithLoneHours(texts));
  lines.forEach((line, index) => reader.read(line, index + 1));
  return findings;
}
