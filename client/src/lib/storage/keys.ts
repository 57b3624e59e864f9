import { OUTBOX_KEY_PREFIX } from '@crew/core/outbox/queue';

/** Followed by a thread's id. */
export const DRAFT_PREFIX = 'draft/';
/** Followed by a show's id, a slash and the line's own. */
export const UNSAVED_LINE_PREFIX = 'unsaved-lines/';
/** The names of the shows that unsent work is for. */
export const UNSENT_PLACES_KEY = 'unsent-places';

/** Whether a key holds what a person wrote and the server lacks. It outlasts their membership. */
export function holdsUnsentWork(key: string): boolean {
  return [OUTBOX_KEY_PREFIX, DRAFT_PREFIX, UNSAVED_LINE_PREFIX].some((prefix) => key.startsWith(prefix));
}
