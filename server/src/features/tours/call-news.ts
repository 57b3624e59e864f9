import { counted } from '@crew/core/counted';
import { groupedBy } from '@crew/core/grouped-by';
import type { Notification } from '@crew/core/talkback/notifications';
import type { Signal } from '../../realtime/signals';
import type { Tx } from '../../store/store';

/** What one member would be told of their call on one day. */
export interface CallNews {
  room: string;
  notification: Notification;
}

/** Empty for any other signal. */
export function callNewsIn(signal: Signal): CallNews[] {
  if (signal.type !== 'emit-each' || signal.event !== 'notification') return [];
  if (!signal.each.every(({ payload }) => payload.kind === 'call-change')) return [];
  return signal.each.flatMap(({ payload, except }) =>
    signal.to.filter((room) => !except.includes(room)).map((room) => ({ room, notification: payload })),
  );
}

/** A change to a whole tour is one notification for each member: their first day, and how many others. */
export function tellCallNews(tx: Tx, news: CallNews[]): void {
  for (const [room, own] of groupedBy(news, (each) => each.room)) {
    const [first, ...others] = new Map(
      own.map(({ notification }) => [notification.id, notification]),
    ).values();
    if (!first) continue;
    const more = others.length > 0 ? `. ${counted(others.length, 'other day')} changed too` : '';
    tx.signal({
      type: 'emit',
      to: [room],
      event: 'notification',
      payload: { ...first, body: first.body + more },
    });
  }
}
