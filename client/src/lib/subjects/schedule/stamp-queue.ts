import type { StampPatch } from '@crew/core/schedule/schemas';
import { call } from '@/lib/sync/api';
import { defineQueue } from '@/lib/sync/outbox';

export interface QueuedStamp {
  showId: string;
  itemId: string;
  body: StampPatch;
  text: string;
}

/** A stamp is as true after any wait, so it never goes stale. It shares the lane of the edit that may add its item. */
export const stampQueue = defineQueue<QueuedStamp>({
  name: 'item-stamp',
  lane: ({ showId }) => `schedule/${showId}`,
  send: ({ itemId, body }) => call('PATCH /schedule-items/:id/stamps', { id: itemId, body }),
});
