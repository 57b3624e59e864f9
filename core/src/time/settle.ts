import { z } from 'zod';
import { instant } from '../fields';
import { invalid, Refusal } from '../refusal';
import { resolveClockTime, type ClockChoice, type ClockTime, type ShowDay } from './clock';

const SETTLED_LIMIT = 5_000;
const NAMED_IN_REFUSAL = 3;

/** The instants that a production manager chose for times that land in a clock change. */
export const settledTimes = z.array(z.object({ key: z.string().max(200), instant })).max(SETTLED_LIMIT);
export type SettledTimes = z.infer<typeof settledTimes>;

export interface UnsettledTime {
  /** Sent back with the chosen instant. */
  key: string;
  /** "Load Out", "End of Headliner" or "Sam's call" */
  name: string;
  reason: string;
  /** Both readings of a repeated time, or the nearest that exists to a skipped one. Any instant will do. */
  choices: ClockChoice[];
  /** The reading that is open, and its day, by which another time is read if one is typed. */
  clock: ClockTime;
  day: ShowDay;
}

interface NamedClockTime {
  key: string;
  name: string;
  clock: ClockTime;
  day: ShowDay;
  /** Makes this an end. */
  startsAt?: string;
}

/** A 422 that names the times, and lists them as `unsettled` for the screen. */
function unsettledRefusal(unsettled: UnsettledTime[]): Refusal {
  const sentences = unsettled.slice(0, NAMED_IN_REFUSAL).map(({ name, reason }) => `${name}: ${reason}.`);
  const others = unsettled.slice(NAMED_IN_REFUSAL).map(({ name }) => name);
  if (others.length > 0) sentences.push(`Also affected: ${others.join(', ')}.`);
  return new Refusal(422, `${sentences.join(' ')} Choose the time to use.`, { unsettled });
}

/** The times that a refused move, template or import wants settled; none for any other error. */
export function unsettledTimesOf(error: unknown): UnsettledTime[] {
  const unsettled = error instanceof Refusal ? error.details.unsettled : undefined;
  return Array.isArray(unsettled) ? (unsettled as UnsettledTime[]) : [];
}

/** Turns clock times into instants one by one, and collects those that a clock change leaves open. */
export class TimeSettler {
  readonly unsettled: UnsettledTime[] = [];
  private readonly chosen: Map<string, string>;

  constructor(settled: SettledTimes = []) {
    this.chosen = new Map(settled.map((time) => [time.key, time.instant]));
  }

  /** An open time gets a provisional instant, so call `refuseUnsettled` before saving any. */
  instantOf({ key, name, clock, day, startsAt }: NamedClockTime): string {
    const reading = resolveClockTime(clock, day);
    if (reading.kind === 'exact') return reading.instant;
    const choices = reading.kind === 'skipped' ? ([reading.suggestion] as const) : reading.choices;
    const chosen = this.chosen.get(key);
    if (chosen) {
      const wasTyped = !choices.some(({ instant }) => instant === chosen);
      if (wasTyped && startsAt && chosen <= startsAt) throw invalid(`${name} must come after its start`);
      return chosen;
    }
    const { date, timezone } = day;
    this.unsettled.push({
      key,
      name,
      reason: reading.reason,
      choices: [...choices],
      clock,
      day: { date, timezone },
    });
    return choices[0].instant;
  }

  refuseUnsettled(): void {
    if (this.unsettled.length > 0) throw unsettledRefusal(this.unsettled);
  }
}
