import type { CallRule } from '@crew/core/party/schemas';

export interface PartyTables {
  /** The people who travel with a tour. Removing a member deletes their rows. */
  partyMembers: { tourId: string; memberId: string; role: string };
  /** Who in the party was taken off one day, and so is not put back on it. */
  partyAbsences: { showId: string; memberId: string };
  callRules: CallRule & { tourId: string; position: number };
}
