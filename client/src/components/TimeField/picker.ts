import type { ClockTime } from '@crew/core/time/clock';
import { DAY_MINUTES } from '@crew/core/time/dates';
import type { HourCycle } from '@crew/core/time/format';

export interface TimePickerProps {
  clock: ClockTime;
  cycle: HourCycle;
  onPick: (minutes: number) => void;
  onClose: () => void;
}

/** Pickers work in the device's zone, so they get the clock reading on a day when its clocks stay put. */
export function toPickerTime(clock: ClockTime): Date {
  return new Date(2001, 0, 10, 0, ((clock % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES);
}

export function fromPickerTime(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}
