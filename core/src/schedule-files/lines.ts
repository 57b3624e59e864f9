import { formatDay } from '../time/dates';
import { splitTbc } from '../typed-time/line';
import { findDate, type DateContext } from './dates';
import { asDetail, carriesOn, detailHeadedBy, detailIn, hasTime } from './detail-lines';
import { hasWords, type Entry, type ReadGuess, type Title } from './entries';
import { NO_TIME, type Findings } from './findings';
import {
  ABOUT_A_SCHEDULE,
  dateHeadedBy,
  halfHeadedBy,
  mentionsOtherDay,
  spansDate,
  withoutEmphasis,
} from './headings';
import { itemsIn } from './line-items';
import { linesWithLoneHours } from './lone-hours';
import { pairTimesWithNames } from './pairs';
import { namesAStage, stageNameIn } from './stages';

const LINE_LIMIT = 500;
const BULLET =
  /^(?:[-*•·▪◦\u2010-\u2015] ?|\p{Emoji_Presentation}+\ufe0f? ?|\p{Extended_Pictographic}\ufe0f ?|\d{1,2}[.)] (?=\D|\d+[:.ap]))/u;
// A mail's "> ", or the "[3/10/27, 9:14 AM] Pat: " of a message copied from a chat.
const QUOTE_MARKS = /^(?:> ?)+|^\[(?=[^\]]*\d[/.]\d+[/.]\d)[^\]]{10,30}\] [^:]{1,40}: /;
const GREETING =
  /^(?:(?:hi|hello|hey|dear)\b[^,\d]{0,20}(?:[,!]|$)|(?:many )?thanks\b|thank you|cheers|(?:best |kind )?regards|best,?$|see you)/i;
const ABOUT_THE_FILE =
  /^#|^date:|\b(?:exported|generated|printed|updated|revised|created|sent|as of|wrote)\b/i;
const TIME_LIKE = /\d[:.h]\d|\d ?[ap]m\b|\b(?:tbc|tba|tbd)\b/i;
const LONGEST_TITLE = 8;

const nameGuess = (replacesLine: number, line: number, other: string | undefined): ReadGuess => ({
  about: 'name',
  message: 'Its name is on another line, and could be the one on the other side of its time',
  ...(other && { instead: { is: 'name', name: other, line, replacesLine } }),
});

const withoutMarks = (written: string): string => written.replace(QUOTE_MARKS, '').replace(BULLET, '').trim();

/** What the lines around a line say about it. */
interface Setting {
  allowsLoneHour?: boolean;
  /** It stands where an item would, so that without a time it is a problem and not a title. */
  isListed?: boolean;
  /** It is indented under the line above. */
  isIndented?: boolean;
  /** The line that names it, when it is only a time. */
  name?: Title & { guess?: ReadGuess };
}

/** Reads free text a line at a time. */
export class LineReader {
  private lastListedLine = -1;
  private lastItemLine = -1;
  private lastDetailLine = -1;
  private dateLine = -1;
  /** A heading such as `HOTEL`, until the line below it gives the detail its text. */
  private detailHeading: Title | null = null;

  constructor(
    private readonly findings: Findings,
    private readonly dates: DateContext,
  ) {}

  /** Takes a line that a person has said is a note, a detail or nothing. */
  takeAsChosen(text: string, line: number): boolean {
    const role = this.findings.choices.get(line)?.role;
    if (role === 'note') this.findings.addNote(line, text);
    if (role === 'detail') this.findings.addDetail([line], asDetail(text));
    if (role === 'left-out') this.findings.passOver(line, 'You left it out');
    return role !== undefined && role !== 'item';
  }

  /** Takes a line such as `FRIDAY 12 MARCH` as the date of what follows. */
  takeDate(text: string, line: number): boolean {
    if (text.length > LINE_LIMIT) return false;
    if (!TIME_LIKE.test(text) && spansDate(text, this.findings.date ?? this.dates.showDate, this.dates)) {
      if (this.findings.date === null) this.findings.otherDayTitle = text;
      this.findings.passOver(line, 'It names several days');
      return true;
    }
    const found = dateHeadedBy(text, this.dates);
    if (!found) return false;
    if (ABOUT_THE_FILE.test(found.rest.replace(/^date:/i, ''))) return true;
    this.dateLine = line;
    this.findings.date = found.date;
    this.findings.otherDayTitle = null;
    this.findings.half = halfHeadedBy(text);
    this.findings.addHeading(line, 'The date of the items below');
    const rest = found.rest.replace(/^[ ,:|\u2010-\u2015-]+|[ ,:|\u2010-\u2015-]{1,3}$/g, '');
    // "Harbour Hall" after a date is the venue.
    if (namesAStage(rest) && /stage|tent/i.test(rest)) this.findings.title = { line, text: rest };
    else if (!namesAStage(this.findings.title?.text ?? '')) this.findings.title = null;
    return true;
  }

  /** Takes a line about the day, or one that carries on the detail above it. */
  takeDetail(text: string, line: number, mayCarryOn = true): boolean {
    if (text.length > LINE_LIMIT) return false;
    const { findings, detailHeading } = this;
    const heading = detailHeadedBy(withoutEmphasis(text));
    this.detailHeading = heading ? { line, text: heading } : null;
    if (heading) return true;

    const own = detailIn(text);
    const isPlain =
      !own && !TIME_LIKE.test(text) && !hasTime(text) && !namesAStage(text) && !text.endsWith(':');
    const isTitle = (text === text.toUpperCase() || ABOUT_A_SCHEDULE.test(text)) && !/\d/.test(text);
    let taken = false;
    if (detailHeading && (isPlain || carriesOn(text) || own?.text === text)) {
      taken = findings.addDetail([line, detailHeading.line], { label: detailHeading.text, text });
    } else if (this.lastDetailLine === line - 1 && ((mayCarryOn && isPlain && !isTitle) || carriesOn(text))) {
      taken = findings.extendDetail(line, text);
    } else if (own) {
      if (!findings.addDetail([line], own)) return true;
      taken = true;
    }
    if (taken) this.lastDetailLine = line;
    return taken;
  }

  read(written: string, line: number, setting: Setting = {}): void {
    const { findings } = this;
    const text = withoutMarks(written);
    if (!text || this.takeAsChosen(text, line)) return;
    if (text.length > LINE_LIMIT) return this.report(line, text, 'is too long to be an item');
    if (findings.choices.has(line) || setting.name) {
      if (!this.takeItems(text, line, { ...setting, allowsLoneHour: true })) this.report(line, text, NO_TIME);
      return;
    }
    if (!hasWords(text) || text.startsWith('```')) return;
    if (written.startsWith('//')) return findings.passOver(line, 'About the file');
    if (GREETING.test(text) && !hasTime(text)) return findings.passOver(line, 'A greeting');
    if (
      ABOUT_THE_FILE.test(text) &&
      findDate(text, this.dates) &&
      (hasTime(findDate(text, this.dates)?.rest ?? '') || !this.takeDate(text, line))
    ) {
      return findings.passOver(line, 'About the file');
    }
    if (!detailIn(text) && this.takeDate(text, line)) return;
    const isLoneHour = setting.allowsLoneHour && !this.detailHeading && this.lastDetailLine !== line - 1;
    if (!(isLoneHour && !detailIn(text)) && this.takeDetail(text, line)) return;
    if (!this.takeItems(text, line, setting)) {
      this.readUntimed(text, line, setting, text !== written.replace(QUOTE_MARKS, ''));
    }
  }

  private report(line: number, text: string, reason: string): void {
    this.findings.report(line, text, reason);
    this.lastListedLine = line;
  }

  private takeItems(text: string, line: number, { allowsLoneHour = false, name }: Setting): boolean {
    const { findings } = this;
    const choice = findings.choices.get(line) ?? findings.choices.get(name?.line ?? 0);
    const hasChosenTime = choice?.start !== undefined;
    const found = findDate(text, this.dates);
    const dated: Entry['dated'] = found && { date: found.date, by: 'time' };
    // In "Friday 12 March: 2pm Load In", the lines below may be that day's too.
    if (found)
      findings.otherDayTitle =
        found.prominent && found.date !== this.dates.showDate ? formatDay(found.date) : null;
    const items = itemsIn(found?.rest ?? text, allowsLoneHour && !hasChosenTime);
    if (items.length === 0 && hasChosenTime) {
      items.push({ label: splitTbc(text).label, range: null, duration: null, guesses: [] });
    }
    items.forEach((item, index) => {
      const label = name?.text ?? item.label;
      if (!label) return this.report(line, text, 'has no name');
      findings.addEntry({
        ...item,
        line,
        text,
        label,
        dated,
        choice: index === 0 || !choice ? choice : { line, role: 'item' },
        otherLines: name ? [name.line] : [],
        guesses: name?.guess ? [...item.guesses, name.guess] : item.guesses,
      });
      this.lastListedLine = this.lastItemLine = Math.max(line, name?.line ?? 0);
    });
    return items.length > 0;
  }

  private readUntimed(text: string, line: number, setting: Setting, hasBullet: boolean): void {
    if (TIME_LIKE.test(findDate(text, this.dates)?.rest ?? text)) return this.report(line, text, NO_TIME);
    if (setting.isIndented && this.lastItemLine === line - 1) {
      this.lastListedLine = this.lastItemLine = line;
      return this.findings.addNote(line, text);
    }
    const title = stageNameIn(withoutEmphasis(text));
    const followsItem = this.lastListedLine === line - 1;
    const standsOut =
      withoutEmphasis(text) !== text || text.endsWith(':') || (text === text.toUpperCase() && !followsItem);
    const isStage =
      namesAStage(title) && (standsOut || !followsItem || /(?:stage|tent)(?: \w\w?)?$/i.test(title));
    const isListed = setting.isListed || hasBullet || followsItem || /^\d/.test(text);
    if (text.split(' ').length <= LONGEST_TITLE && mentionsOtherDay(title, this.dates))
      this.findings.otherDayTitle = title;
    if (isListed && !standsOut && !isStage) return this.report(line, text, NO_TIME);
    // A sentence under a stage's name does not end that stage.
    if (/[.!?]$/.test(title) || title.split(' ').length > LONGEST_TITLE) return;
    const above = this.findings.title;
    const hasRival =
      above !== null && namesAStage(above.text) && this.findings.entries.at(-1)?.title !== above;
    this.findings.title = { line, text: title, hasRival };
    // A stage right under "Friday evening" is that evening's, and one after its acts may not be.
    const hasItems = this.lastItemLine > Math.max(above?.line ?? 0, this.dateLine);
    this.findings.half = halfHeadedBy(title) ?? (hasItems ? null : this.findings.half);
  }
}

/** `indents` has the width of the white space that each line had before it was tidied. */
export function readLines(lines: string[], indents: number[], findings: Findings, dates: DateContext): void {
  const texts = lines.map((line) => (line.length > LINE_LIMIT ? '…' : withoutMarks(line)));
  const undated = texts.map((text) => findDate(text, dates)?.rest ?? text);
  const isAside = (index: number): boolean => {
    const text = texts[index] ?? '';
    const role = findings.choices.get(index + 1)?.role;
    return role ? role !== 'item' : namesAStage(text) || (/[:\d]/.test(text) && detailIn(text) !== null);
  };
  const loneHours = linesWithLoneHours(undated.map((text, index) => (isAside(index) ? '' : text)));
  const { names, otherNames, isGuess } = pairTimesWithNames(texts, (index) => {
    const text = texts[index] ?? '';
    const isGreeting = GREETING.test(text) && /[,!]$|^\S+$|thanks|regards|you$| all$/i.test(text);
    return hasWords(text) && text === undated[index] && !hasTime(text) && !isGreeting && !isAside(index);
  });
  for (const index of names.keys()) if (isAside(index)) names.delete(index);
  const nameIndexes = new Set(names.values());

  const reader = new LineReader(findings, dates);
  lines.forEach((line, index) => {
    if (nameIndexes.has(index)) return;
    const name = names.get(index);
    const other = otherNames.get(index) ?? -1;
    const guess = isGuess && name !== undefined ? nameGuess(name + 1, other + 1, texts[other]) : undefined;
    const lastItemLine = findings.entries.at(-1)?.line ?? 0;
    reader.read(line, index + 1, {
      allowsLoneHour: loneHours.has(index + 1),
      isIndented: (indents[index] ?? 0) > (indents[lastItemLine - 1] ?? 0) + 1,
      name: name === undefined ? undefined : { line: name + 1, text: texts[name] ?? '', guess },
    });
  });
}
