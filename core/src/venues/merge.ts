import { VENUE_FIELDS, type Venue } from './schemas';

type Facts = Pick<Venue, 'addressText' | 'capacity' | 'loadingInfo' | 'powerInfo' | 'contacts'>;

function both(kept: string | null, other: string | null): string | null {
  if (!kept || !other) return kept || other;
  return kept.includes(other) ? kept : `${kept}\n\n${other}`;
}

/** Blanks are filled in, and of two paragraphs both are kept. */
export function mergedFacts(kept: Venue, other: Venue): Facts {
  return {
    addressText: kept.addressText || other.addressText,
    capacity: kept.capacity ?? other.capacity,
    loadingInfo: both(kept.loadingInfo, other.loadingInfo),
    powerInfo: both(kept.powerInfo, other.powerInfo),
    contacts: both(kept.contacts, other.contacts),
  };
}

/** What a venue has only one of, where the two disagree: "capacity 900". */
export function factsGivenUp(kept: Venue, other: Venue): string[] {
  const merged = mergedFacts(kept, other);
  return (['addressText', 'capacity'] as const)
    .filter((field) => other[field] && other[field] !== merged[field])
    .map((field) => `${VENUE_FIELDS[field]} “${other[field]}”`);
}
