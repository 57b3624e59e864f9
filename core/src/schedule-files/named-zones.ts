import type { SourceRow } from '../tables/source';
import type { ShowDay } from '../time/clock';
import { toInstant } from '../time/instants';
import { wallMilliseconds } from '../time/zones';
import { RANGE_JOINER, TIME_PATTERN } from '../typed-time/notation';
import { withShortZoneNames, ZONE_NAMES, zoneAdvice, zoneNamed } from '../typed-time/zones';
import type { Entry } from './entries';
import type { Findings } from './findings';

const NAME = String.raw`(${[...ZONE_NAMES].join('|')})\b`;
const TIMES = String.raw`\b(${TIME_PATTERN}(?:${RANGE_JOINER}${TIME_PATTERN})?)`;
const NAMED_TIME = new RegExp(String.raw`${TIMES} ?\(?${NAME}`, 'gi');
// A name that runs on into words, as in "9PM MT JOY", may be an act's and must stay.
const ENDS_WITH_NAME = new RegExp(String.raw`${TIMES} ?(?:\(${NAME}\)|${NAME}(?!\.? ?\w|\+))`, 'gi');
const IN_TWO_ZONES = new RegExp(String.raw`${TIMES} ?${NAME} ?/ ?${TIMES} ?${NAME}`, 'gi');
const FOR_ALL_TIMES = new RegExp(
  String.raw`\b(?:times?|start)(?: (?:are|in|shown|listed))* ?\(?${NAME}`,
  'i',
);
const ISO_TIME = /\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)/g;

/** Keeps a time that names another zone from passing for the show's. */
export class NamedZones {
  private readonly own: Set<string>;

  constructor(private readonly day: ShowDay) {
    this.own = new Set([...ZONE_NAMES].filter((name) => zoneNamed(name, day)?.shift === 0));
  }

  /** Converts an export's `2027-03-12T20:00Z`, puts the show's time first of two, and drops its zone's name. */
  onShowClock(text: string): string {
    return withShortZoneNames(text)
      .replace(ISO_TIME, (written) =>
        Number.isNaN(Date.parse(written))
          ? written
          : toInstant(wallMilliseconds(written, this.day.timezone)).slice(0, 19),
      )
      .replace(IN_TWO_ZONES, (_, first: string, firstName: string, second: string, secondName: string) => {
        const both = [`${first} ${firstName}`, `${second} ${secondName}`];
        return (this.own.has(secondName) ? both.reverse() : both).join(' / ');
      })
      .replace(ENDS_WITH_NAME, (named, times: string, bracketed?: string, bare?: string) =>
        this.own.has(bracketed ?? bare ?? '') && !isCount(times) ? times : named,
      );
  }

  /** Leaves out what is timed in another zone, on its own line or by a heading, and says so. */
  check(findings: Findings, rows: SourceRow[]): void {
    const advice = zoneAdvice(this.day);
    const isChosen = ({ choice }: Entry): boolean => choice?.start !== undefined;
    const foreign = new Map(
      findings.entries
        .filter((entry) => !isChosen(entry) && this.isForeign(entry))
        .map((one) => [one.line, one]),
    );
    const headings = rows.flatMap(({ line, cells }) => {
      const text = cells.filter(Boolean).join(' ');
      const name = FOR_ALL_TIMES.exec(text)?.[1] ?? '';
      return ZONE_NAMES.has(name) ? { line, text, isOther: this.isOther(name) } : [];
    });
    // The first also covers the lines above it, since "All times ET" is often a footnote.
    const isUnderOther = (line: number): boolean =>
      (headings.findLast((heading) => heading.line <= line) ?? headings[0])?.isOther ?? false;
    findings.entries = findings.entries.filter((entry) => {
      if (isChosen(entry) || !isUnderOther(entry.line)) return !foreign.has(entry.line);
      findings.passOver(entry.line, `A heading puts it in another time zone. ${advice}`);
      return false;
    });
    for (const trouble of findings.troubles)
      if (this.countIn(trouble.text) > 0) trouble.reason += `. ${advice}`;
    for (const { line, text } of foreign.values())
      findings.report(line, text, `is in another time zone. ${advice}`);
    for (const { line, text, isOther } of headings) {
      if (isOther)
        findings.report(line, text, `names another time zone, so its items were left out. ${advice}`);
    }
  }

  /** The name counts only in capitals: "et" is French. */
  private isOther(name = ''): boolean {
    return ZONE_NAMES.has(name) && !this.own.has(name);
  }

  private countIn(text: string): number {
    const named = [...text.matchAll(NAMED_TIME)];
    return named.filter(([, times = '', name]) => this.isOther(name) && !isCount(times)).length;
  }

  /** A time left in the label or the note is only mentioned. */
  private isForeign({ text, label, note }: Entry): boolean {
    return this.countIn(text) > this.countIn(label) + this.countIn(note ?? '');
  }
}

const isCount = (times: string): boolean => /^\d{1,2}$/.test(times);
