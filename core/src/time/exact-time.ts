import { clockTimeOf, resolveClockTime, type ShowDay } from './clock';
import { formatShowTime, type HourCycle } from './format';
import { zoneAbbreviation } from './zones';

/** As `formatShowTime`, but a time that happens twice that night says which: "1:30 AM +1 CST". */
export function formatExactTime(instant: string, day: ShowDay, cycle: HourCycle): string {
  const time = formatShowTime(instant, day, cycle);
  const repeated = resolveClockTime(clockTimeOf(instant, day), day).kind === 'repeated';
  return repeated ? `${time} ${zoneAbbreviation(instant, day.timezone)}` : time;
}
