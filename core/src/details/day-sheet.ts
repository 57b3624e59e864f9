import type { Audience } from './audience';

export const SECTION_NAMES = {
  schedule: 'Schedule',
  calls: 'Calls',
  details: 'Details',
  venue: 'Venue facts',
};
export type Section = keyof typeof SECTION_NAMES;
export const SECTIONS = Object.keys(SECTION_NAMES) as Section[];

/** Calls have the crew's phone numbers, so a sheet for guests starts without them. */
export function usualSections(audience: Audience): Section[] {
  return SECTIONS.filter((section) => audience !== 'guests' || section !== 'calls');
}

/** Who a day sheet is for, which decides its details, and what it has. */
export interface SheetChoice {
  audience: Audience;
  sections: Section[];
}
