import type { VenueNoteInput } from '@crew/core/venues/schemas';
import { newId } from '@/lib/helpers/ids';
import { call } from '@/lib/sync/api';
import { defineQueue } from '@/lib/sync/outbox';

export interface QueuedNote {
  venueId: string;
  input: VenueNoteInput & { clientId: string };
}

export const venueNoteQueue = defineQueue<QueuedNote>({
  name: 'venue-note',
  lane: () => 'venue-notes',
  send: ({ venueId, input }) => call('POST /venues/:id/notes', { id: venueId, body: input }),
});

export function queueVenueNote(venueId: string, input: VenueNoteInput): Promise<void> {
  const clientId = newId();
  return venueNoteQueue.add(clientId, { venueId, input: { ...input, clientId } });
}
