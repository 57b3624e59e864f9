import { isKnownZone, zoneAtOffset } from '@crew/core/time/zones';
import moment from 'moment-timezone';

/** Version 0.1 also stored names that only the runtime has, such as "PST". */
export function ianaNameOf(runtimeName: string, now: string): string {
  if (isKnownZone(runtimeName)) return runtimeName;
  // eslint-disable-next-line no-restricted-syntax -- Only the runtime knows what its own names mean.
  const format = new Intl.DateTimeFormat('en-US', { timeZone: runtimeName, timeZoneName: 'longOffset' });
  const resolved = format.resolvedOptions().timeZone.replace('SystemV/', '');
  if (isKnownZone(resolved)) return resolved;
  return zoneAtOffset(
    now,
    moment()
      .utcOffset(format.format(new Date(now)))
      .utcOffset(),
  );
}
