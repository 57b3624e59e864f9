import { splitLine, type TimedLine } from '../typed-time/line';
import { endAfter } from '../typed-time/readings';
import { EARLIEST_LIKELY_START } from './day';

/** How long after the last full time a lone hour can still close the day. */
const CLOSING_MINUTES = 6 * 60;

interface NumberedLine extends TimedLine {
  line: number;
  /** Among the lines that are not blank. */
  place: number;
  timeFirst: boolean;
  hasLongNumber: boolean;
}

const startsSmall = ({ rest }: TimedLine): boolean => rest.charAt(0) !== rest.charAt(0).toUpperCase();

/** "11 Curfew" is written like the items around it and runs in order with them. "3 trucks" does not. */
function fitsBetween(lone: NumberedLine, before?: NumberedLine, after?: NumberedLine): boolean {
  const model = before ?? after;
  if (model?.timeFirst !== lone.timeFirst || (startsSmall(lone) && !startsSmall(model))) return false;
  const from = (before?.range.start.minutes ?? EARLIEST_LIKELY_START) - 1;
  const until = after ? endAfter(from, after.range.start) : from + CLOSING_MINUTES;
  return endAfter(from, lone.range.start) <= until;
}

/** The lines, counted from 1, whose lone number is a time and not a count or part of a name. */
export function linesWithLoneHours(texts: string[]): Set<number> {
  const all = texts
    .flatMap((text, index) => (text ? { text, line: index + 1 } : []))
    .flatMap(({ text, line }, place): NumberedLine[] => {
      const split = splitLine(text);
      return split
        ? [{ ...split, line, place, timeFirst: /^\W*\d/.test(text), hasLongNumber: /\d{3}/.test(text) }]
        : [];
    });
  const inFull = all.filter(({ onlyDigits }) => !onlyDigits);
  // Whoever writes AM and PM does not mean eight in the evening by "Capacity 2000".
  const writesAmPm = inFull.some(({ range }) => range.start.clock === 12);
  const numbered = all.filter((each) => !(writesAmPm && each.onlyDigits && each.hasLongNumber));
  const mostlyLone = inFull.length * 2 < numbered.length;

  const lines = new Set<number>();
  let passed = 0;
  let lastItem: NumberedLine | undefined;
  for (const each of numbered) {
    if (each.onlyDigits) {
      const [before, after] = [inFull[passed - 1], inFull[passed]];
      const inList = lastItem?.place === each.place - 1 || after?.place === each.place + 1;
      if (!mostlyLone && !(inList && fitsBetween(each, before, after))) continue;
      lines.add(each.line);
    } else passed += 1;
    lastItem = each;
  }
  return lines;
}
