import { OUTBOX_KEY_PREFIX } from '@crew/core/outbox/queue';

/** Followed by a thread's id. */
const DRAFT_PREFIX = 'draft/';
/** Followed by a show's id. */
const QUICK_ENTRY_DRAFT_PREFIX = `${DRAFT_PREFIX}quick-entry/`;
/** Format 1's quick-entry lines. Followed by a show's id, a slash and the line's own. */
export const UNSAVED_LINE_PREFIX = 'unsaved-lines/';
/** Followed by an id of its own. */
export const INTERRUPTED_FORM_PREFIX = 'interrupted-forms/';
/** The names of the shows that unsent work is for. */
export const UNSENT_PLACES_KEY = 'unsent-places';

/** Where text is kept that nobody has asked to send. */
export const TYPED_PREFIXES = [DRAFT_PREFIX, UNSAVED_LINE_PREFIX, INTERRUPTED_FORM_PREFIX];

/** Whether a draft or line was typed into a schedule, and not into a thread. */
export function isForSchedule(key: string): boolean {
  return key.startsWith(QUICK_ENTRY_DRAFT_PREFIX) || key.startsWith(UNSAVED_LINE_PREFIX);
}

/** The show or thread that a draft or line was typed into. */
export function placeIdIn(key: string): string | undefined {
  return key.split('/')[key.startsWith(QUICK_ENTRY_DRAFT_PREFIX) ? 2 : 1];
}

/** Whether a key holds what a person wrote and the server lacks. It outlasts their membership. */
export function holdsUnsentWork(key: string): boolean {
  return [OUTBOX_KEY_PREFIX, ...TYPED_PREFIXES].some((prefix) => key.startsWith(prefix));
}
