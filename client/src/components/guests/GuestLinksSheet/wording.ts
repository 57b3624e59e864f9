import { counted } from '@crew/core/counted';
import { SECTION_NAMES, type Section } from '@crew/core/details/day-sheet';
import type { GuestLink } from '@crew/core/guests/schemas';
import { formatDayAndTime, type HourCycle } from '@crew/core/time/format';
import { deviceZone } from '@crew/core/time/zones';

export const GUEST_SECTION_NAMES: Record<Section, string> = { ...SECTION_NAMES, details: 'Guest details' };

export const nameOfLink = ({ name }: GuestLink): string => name ?? 'Guest link';

export const hasEnded = ({ endsAt }: GuestLink, now: number): boolean => Date.parse(endsAt) <= now;

export function describeContents({ sections, stage, phones, fileIds, plotIds }: GuestLink): string {
  return [
    ...sections.map((section) =>
      section === 'schedule' && stage ? `Schedule for ${stage}` : GUEST_SECTION_NAMES[section],
    ),
    fileIds.length > 0 && counted(fileIds.length, 'file'),
    plotIds.length > 0 && counted(plotIds.length, 'plot'),
    phones ? 'Phone numbers' : 'No phone numbers',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeOpening({ lastOpenedAt }: GuestLink, cycle: HourCycle): string {
  return lastOpenedAt
    ? `Last opened ${formatDayAndTime(lastOpenedAt, deviceZone(), cycle)}`
    : 'Not opened yet';
}
