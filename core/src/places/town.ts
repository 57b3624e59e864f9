import { placeKey } from './names';

/** The town and then its areas, as they are compared. */
export const cityParts = (city: string): string[] => city.split(/[,(]/).map(placeKey).filter(Boolean);

/** "Clearwater, FL", "Clearwater FL" and "clearwater" are one town. */
export const townOf = (city: string | null): string =>
  cityParts(city?.replace(/ [A-Z]{2}$/, '') ?? '')[0] ?? '';
