import { stageKey } from '../schedule/items';
import { clockTimeOf, DAY_TURNS_AT, earliestInstant, type ClockTime, type ShowDay } from '../time/clock';
import { DAY_MINUTES, daysBetween } from '../time/dates';
import { addMinutes } from '../time/instants';
import { HALF_DAY, type WrittenRange, type WrittenTime } from '../typed-time/notation';
import { endAfter, NIGHT_ENDS_AT, onShowDay, possibleStarts } from '../typed-time/readings';
import type { Entry } from './entries';
import { ABOUT_A_SCHEDULE } from './headings';
import type { HalfDay } from './schemas';

export const EVENING = 18 * 60;
export const EARLIEST_LIKELY_START = 6 * 60;
// "7:00 Doors, 6:45 House lights" is slightly out of order, not a twelve-hour gap.
export const OUT_OF_ORDER_MINUTES = 60;

const LONGEST_SET_MINUTES = 3 * 60;

export interface PlacedEntry {
  entry: Entry;
  /** On the clock of the entry's own date. Null for a duration with no end before it to start from. */
  start: ClockTime | null;
  end: ClockTime | null;
  /** It is in the small hours, and the morning's work follows it. */
  opensDay?: boolean;
}

function onTwentyFourHourClock(entries: Entry[]): boolean {
  const times = entries.flatMap(({ range, typed }) =>
    range && !typed ? [range.start, range.end ?? range.start] : [],
  );
  const fullDay = times.filter(({ clock }) => clock === 24);
  const provesIt = ({ minutes }: WrittenTime): boolean => minutes >= 13 * 60 || minutes < 60;
  return fullDay.some(provesIt) && fullDay.length > times.filter(({ clock }) => clock === 12).length;
}

function asWritten({ start, end }: WrittenRange): WrittenRange {
  const settled = (time: WrittenTime): WrittenTime => (time.clock === 'bare' ? { ...time, clock: 24 } : time);
  return { start: settled(start), end: end && settled(end) };
}

/** Stretches that each run forward: a day, or one stage of a file that lists its stages in turn. */
function runsOf(entries: Entry[]): Entry[][] {
  const split = (keyOf: (entry: Entry) => string): Entry[][] => {
    const runs: Entry[][] = [];
    entries.forEach((entry, index) => {
      const before = entries[index - 1];
      if (before && keyOf(before) === keyOf(entry)) runs[runs.length - 1]?.push(entry);
      else runs.push([entry]);
    });
    return runs;
  };
  // The key times at the top of a sheet do not lead into the schedule below them.
  const startsAfresh = ({ hasStageTitle, title }: Entry): boolean =>
    Boolean(hasStageTitle) || ABOUT_A_SCHEDULE.test(title?.text ?? '');
  const dayOf = (entry: Entry): string =>
    `${entry.dated?.date ?? ''} ${entry.half} ${startsAfresh(entry) ? entry.title?.text : ''}`;
  const stageOf = (entry: Entry): string => `${dayOf(entry)} ${stageKey(entry)}`;
  const stages = split(stageOf);
  const inTurn =
    stages.length === new Set(entries.map(stageOf)).size && stages.every((run) => run.length > 1);
  return inTurn ? stages : split(dayOf);
}

/** A bill is often listed from the headliner down. */
function inOrderOfPlay(run: Entry[]): Entry[] {
  const starts = run.flatMap(({ range }) => range?.start ?? []);
  const stepsBack = starts.slice(1).filter(({ minutes, clock }, index) => {
    const period = clock === 'bare' ? HALF_DAY : DAY_MINUTES;
    const step = ((((starts[index]?.minutes ?? 0) - minutes) % period) + period) % period;
    return step > 0 && step <= LONGEST_SET_MINUTES;
  });
  const isBackwards = starts.length === run.length && stepsBack.length >= Math.max(2, (run.length - 1) * 0.8);
  return isBackwards ? [...run].reverse() : run;
}

/** What stands around an entry in its run. */
interface Neighbours {
  previous: ClockTime | null;
  /** Only early rows are above it under its title, and the morning's work is below. */
  opensDay: boolean;
  /** The first start after it that is not before 8:00 AM. */
  laterStart: number | undefined;
}

function onItsDay(minutes: number, { dated }: Entry, around: Neighbours, day: ShowDay): ClockTime {
  const { previous, opensDay, laterStart = Infinity } = around;
  if (dated?.by === 'time') return minutes;
  // A crew call at 3:30 AM, with the morning's work below it, is not the end of the night.
  if (minutes < DAY_TURNS_AT && opensDay) return minutes;
  const runsOnIntoDay = minutes >= DAY_TURNS_AT && laterStart < EVENING;
  if (previous !== null && previous >= EVENING && minutes < NIGHT_ENDS_AT && !runsOnIntoDay) {
    return minutes + DAY_MINUTES;
  }
  return !dated || (dated.by === 'heading' && dated.date === day.date) ? onShowDay(minutes) : minutes;
}

/** For each entry, the first later start past the early morning. A bare time proves nothing. */
function laterStartsOf(run: Entry[]): (number | undefined)[] {
  let next: number | undefined;
  const lookBack = ({ range }: Entry): number | undefined => {
    const later = next;
    const [only, other] = range ? possibleStarts(range) : [];
    if (only !== undefined && other === undefined && only >= NIGHT_ENDS_AT) next = only;
    return later;
  };
  return [...run].reverse().map(lookBack).reverse();
}

function endOf(entry: Entry, start: ClockTime, day: ShowDay): ClockTime | null {
  const { range, duration, dated, endDate } = entry;
  if (range?.end) {
    const { minutes, clock } = range.end;
    const onDate =
      dated && endDate && clock !== 'bare' ? daysBetween(dated.date, endDate) * DAY_MINUTES + minutes : 0;
    if (onDate > start) return onDate;
    return minutes === range.start.minutes && clock === range.start.clock ? null : endAfter(start, range.end);
  }
  if (duration === null) return null;
  const ownDay = { ...day, date: dated?.date ?? day.date };
  const end = clockTimeOf(addMinutes(earliestInstant(start, ownDay), duration), ownDay);
  return end > start ? end : null;
}

function placeRun(run: Entry[], half: HalfDay, day: ShowDay): { placed: PlacedEntry[]; backSteps: number } {
  const placed: PlacedEntry[] = [];
  let previous: ClockTime | null = null;
  let backSteps = 0;
  const laterStarts = laterStartsOf(run);
  for (const [index, entry] of run.entries()) {
    const { start: chosen, end: chosenEnd } = entry.choice ?? {};
    let start = placed[placed.length - 1]?.end ?? null;
    if (chosen !== undefined) {
      placed.push({
        entry,
        start: chosen,
        end: chosenEnd === undefined ? endOf(entry, chosen, day) : chosenEnd,
      });
      // A line that had no time may be anywhere in the list, so it does not move the times below it.
      if (entry.range) previous = chosen;
      continue;
    }
    let opensDay = false;
    if (entry.range) {
      const from: ClockTime | null = previous;
      const readings = possibleStarts(entry.range);
      const isFirst = from === null || from < DAY_TURNS_AT || entry.title !== run[index - 1]?.title;
      const laterStart = laterStarts[index];
      const leadsToMorning = (laterStart ?? Infinity) <= HALF_DAY;
      const around = {
        previous: from,
        opensDay: isFirst && readings.length === 1 && leadsToMorning,
        laterStart,
      };
      const starts: ClockTime[] = readings.map((each) => onItsDay(each, entry, around, day));
      const inOrder = [...starts].sort((a, b) => a - b);
      const forward: ClockTime | undefined =
        from === null
          ? starts[half === 'am' ? 0 : starts.length - 1]
          : inOrder.find((each) => each >= from - OUT_OF_ORDER_MINUTES);
      if (forward === undefined) backSteps += 1;
      start = forward ?? inOrder[0] ?? null;
      opensDay = around.opensDay && entry.dated?.by !== 'time';
    }
    placed.push({ entry, start, end: start === null ? null : endOf(entry, start, day), opensDay });
    previous = start ?? previous;
  }
  return { placed, backSteps };
}

/** Settles AM or PM so that the day runs forward, and says so when the other half of the day fits as well. */
export function placeEntries(
  written: Entry[],
  day: ShowDay,
  assume?: HalfDay,
): { runs: PlacedEntry[][]; assumed: HalfDay | null } {
  const entries = onTwentyFourHourClock(written)
    ? written.map((entry) =>
        entry.range && !entry.loneHour
          ? { ...entry, range: asWritten(entry.range), wasBare: entry.range.start.clock === 'bare' }
          : entry,
      )
    : written;
  let assumed: HalfDay | null = null;
  const runs = runsOf(entries)
    .map(inOrderOfPlay)
    .map((run) => {
      const readings = { am: placeRun(run, 'am', day), pm: placeRun(run, 'pm', day) };
      const opening = run.find(({ range }) => range)?.range;
      const [morning = 0, evening] = opening ? possibleStarts(opening) : [];
      if (evening === undefined) return readings.am.placed;
      // Nobody opens a day with a bare time in the small hours.
      if (morning < DAY_TURNS_AT) return readings.pm.placed;
      const headed = run[0]?.half;
      if (headed) return readings[headed].placed;
      const difference = readings.am.backSteps - readings.pm.backSteps;
      if (difference !== 0) return readings[difference < 0 ? 'am' : 'pm'].placed;
      const half = assume ?? (morning < EARLIEST_LIKELY_START ? 'pm' : 'am');
      assumed ??= half;
      return readings[half].placed;
    });
  return { runs, assumed };
}

/** The entry's times on the show's clock, or null when it belongs to another show day. */
export function onShowClock(
  { entry: { dated, choice }, start, end, opensDay }: PlacedEntry & { start: ClockTime },
  previous: ClockTime | null,
  day: ShowDay,
): { start: ClockTime; end: ClockTime | null } | null {
  if (choice?.start !== undefined) return { start, end };
  const shift = dated ? daysBetween(day.date, dated.date) * DAY_MINUTES : 0;
  const continuesNight = dated?.by !== 'heading' && previous !== null && previous >= EVENING;
  const latest = DAY_MINUTES + (continuesNight ? NIGHT_ENDS_AT : DAY_TURNS_AT);
  const belongs =
    !dated || (shift === 0 ? start >= DAY_TURNS_AT || opensDay : shift > 0 && start + shift < latest);
  // A person has said that it is this day's, whatever its date.
  if (!belongs && choice) return { start, end };
  return belongs ? { start: start + shift, end: end === null ? null : end + shift } : null;
}
