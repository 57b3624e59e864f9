import { dismissNotifications, raiseNotification } from '@/lib/device/notifications';
import { keepFetchingAhead } from '@/lib/sync/fetch-ahead';
import { openOutbox } from '@/lib/sync/outbox';
import { OUTBOX_KINDS } from '@/lib/sync/outbox/kinds';
import { listenTo, openSocket } from '@/lib/sync/socket';

/** For as long as the socket is open, since the server counts it as reached even behind an invite or password prompt. */
function raiseNotifications(): () => void {
  const stopListening = listenTo<'notification'>({ notification: raiseNotification });
  return () => {
    stopListening();
    // They would lead into an account or organisation that has been left.
    dismissNotifications(() => true);
  };
}

/** The part of the open account that the first screen does without. Only `open-account.ts` calls it. */
export function connectAccount(): () => void {
  const closers = [openSocket(), raiseNotifications(), openOutbox(OUTBOX_KINDS), keepFetchingAhead()];
  return () => closers.reverse().forEach((close) => close());
}
