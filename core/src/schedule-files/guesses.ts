import { DAY_TURNS_AT, type ClockTime } from '../time/clock';
import { DAY_MINUTES } from '../time/dates';
import { HALF_DAY } from '../typed-time/notation';
import { onShowDay, possibleStarts } from '../typed-time/readings';
import { EARLIEST_LIKELY_START, EVENING, OUT_OF_ORDER_MINUTES, type PlacedEntry } from './day';
import type { Entry } from './entries';
import type { Guess } from './schemas';

interface Around {
  previous: ClockTime | null;
  next: ClockTime | null;
  /** The latest start above it. */
  latest: ClockTime;
  /** The entry above it may be in the wrong half of the day. */
  followsOneBehind: boolean;
}

const halfOf = (start: ClockTime): string => (start % DAY_MINUTES < HALF_DAY ? 'AM' : 'PM');

function halfGuess({ range, typed, wasBare }: Entry, start: ClockTime, around: Around): Guess[] {
  if (!range) return [];
  const other = onShowDay((start + HALF_DAY) % DAY_MINUTES);
  const half = halfOf(start);
  if (possibleStarts(range).length > 1 || (wasBare && start < EARLIEST_LIKELY_START)) {
    return [{ about: 'half', message: `No AM or PM is written, so ${half} is a guess` }];
  }
  if (range.start.clock === 24 && !typed && !wasBare) return [];
  const { previous, next, latest, followsOneBehind } = around;
  const above =
    followsOneBehind || ((typed || wasBare) && start % DAY_MINUTES < HALF_DAY)
      ? latest
      : (previous ?? -Infinity);
  const isBehind = start < above - OUT_OF_ORDER_MINUTES && other >= above;
  const fitsBetter = next !== null && previous !== null && start > next && other <= next && other >= previous;
  if (!isBehind && !fitsBetter) return [];
  return [{ about: 'half', message: `It is out of order as ${half}, which is how it is written` }];
}

function dayGuess({ dated }: Entry, start: ClockTime, { previous, next }: Around): Guess[] {
  if (dated?.by === 'time') return [];
  const followsEvening = previous !== null && previous >= EVENING;
  const clock = start % DAY_MINUTES;
  if (start >= DAY_MINUTES) {
    const leadsToMorning = next !== null && next > clock && next <= HALF_DAY;
    const isPlain = followsEvening && clock < DAY_TURNS_AT && !leadsToMorning;
    return isPlain ? [] : [{ about: 'day', message: 'Taken as the morning after the show' }];
  }
  const isOpen = dated?.by !== 'column' && (clock < DAY_TURNS_AT || (followsEvening && clock <= HALF_DAY));
  return isOpen ? [{ about: 'day', message: 'Taken as the day of the show, not the day after' }] : [];
}

/** For each entry of a run, what its place in the day rests on that the file does not say. */
export function timeGuesses(run: PlacedEntry[]): Guess[][] {
  let latest = -Infinity;
  let latestInBlock = -Infinity;
  let followsOneBehind = false;
  // Rows that follow a guess of the day are on that day too.
  let carried: Guess | undefined;
  return run.map(({ entry, start, end }, index) => {
    if (start === null) return [];
    const around = {
      previous: run[index - 1]?.start ?? null,
      next: run[index + 1]?.start ?? null,
      latest,
      followsOneBehind,
    };
    latest = Math.max(latest, start);
    if (entry.choice?.start !== undefined) return [];
    const [ownDay] = entry.range ? dayGuess(entry, start, around) : [];
    const staysBehind = start < DAY_MINUTES && start < latest && entry.block === run[index - 1]?.entry.block;
    carried = ownDay ?? (staysBehind ? carried : undefined);
    // A new title may start the day again.
    const opensBlock = entry.block !== run[index - 1]?.entry.block;
    if (opensBlock) latestInBlock = -Infinity;
    const half = halfGuess(entry, start, {
      ...around,
      previous: opensBlock ? null : around.previous,
      latest: latestInBlock,
    });
    latestInBlock = Math.max(latestInBlock, start);
    followsOneBehind = half.length > 0;
    const isLong = end !== null && end - start > HALF_DAY;
    return [
      ...half,
      ...(carried ? [carried] : []),
      ...(isLong ? [{ about: 'time' as const, message: 'Its end makes it over 12 hours long' }] : []),
    ];
  });
}
