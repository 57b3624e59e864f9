import { useMemo, useState } from 'react';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';

export interface ThreadRow {
  message: ListedMessage;
  previous: ListedMessage | undefined;
}

/** Each message with the one before it. A row stays the same object while both do, so the list skips its cell. */
export function useThreadRows(messages: ListedMessage[]): ThreadRow[] {
  const [known] = useState(() => new WeakMap<ListedMessage, ThreadRow>());
  return useMemo(
    () =>
      messages.map((message, index) => {
        const [row, previous] = [known.get(message), messages[index - 1]];
        if (row && row.previous === previous) return row;
        const fresh = { message, previous };
        known.set(message, fresh);
        return fresh;
      }),
    [messages, known],
  );
}
