import { keepReminders } from '@/lib/device/reminders';
import { receiveNotifications } from '@/lib/subjects/notifications';
import { keepFetchingAhead } from '@/lib/sync/fetch-ahead';
import { openOutbox } from '@/lib/sync/outbox';
import { OUTBOX_KINDS } from '@/lib/sync/outbox/kinds';
import { openSocket } from '@/lib/sync/socket';

/** The part of the open account that the first screen does without. Only `open-account.ts` calls it. */
export function connectAccount(): () => void {
  const closers = [
    openSocket(),
    receiveNotifications(),
    openOutbox(OUTBOX_KINDS),
    keepReminders(),
    keepFetchingAhead(),
  ];
  return () => closers.reverse().forEach((close) => close());
}
