import type { Venue, VenueNote } from '@crew/core/venues/schemas';

export interface VenueTables {
  /** `searchText` is the folded name, then city, so it also sorts the list. */
  venues: Venue & { searchText: string };
  venueNotes: Omit<VenueNote, 'authorName'>;
}
