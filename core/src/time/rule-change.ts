import { resolveClockTime } from './clock';
import { MINUTE_MS, utcDate } from './dates';
import { addMinutes, millisecondsOf, minutesBetween } from './instants';
import type { ZoneRules } from './zone-rules';
import { offsetMinutes } from './zones';

export interface CarriedTime {
  instant: string;
  /** Where the present rules skip or repeat that reading, the other instant that may be meant. */
  alternative?: string;
}

/** The instant at which a zone's clocks now read what they read at `instant` under former rules. */
export function carriedTime(instant: string, timezone: string, former: ZoneRules): CarriedTime {
  const formerOffset = offsetMinutes(instant, timezone, former);
  if (formerOffset === offsetMinutes(instant, timezone)) return { instant };

  const wall = millisecondsOf(instant) + formerOffset * MINUTE_MS;
  const date = utcDate(wall);
  const reading = resolveClockTime(minutesBetween(date, wall), { date, timezone });
  if (reading.kind === 'exact') return { instant: reading.instant };
  if (reading.kind === 'repeated') {
    return { instant: reading.choices[0].instant, alternative: reading.choices[1].instant };
  }
  const after = reading.suggestion.instant;
  return { instant: after, alternative: addMinutes(wall, -offsetMinutes(after, timezone)) };
}
