import { foldQuickReplies } from '@crew/core/talkback/reply-runs';
import { dateIn } from '@crew/core/time/zones';
import { useCallback, useMemo, useState } from 'react';
import { useMe } from '@/lib/session';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { useThreadTools } from './context';

export interface ThreadRow {
  message: ListedMessage;
  /** The message alone, or the run of quick replies that it starts. */
  all: ListedMessage[];
  previous: ListedMessage | undefined;
  /** The line above names several people, so this one must name its own sender. */
  afterRun: boolean;
}

interface Marks {
  firstUnread: ListedMessage | undefined;
  /** The position that was jumped to. */
  highlighted: number | undefined;
}

const isSame = (row: ThreadRow, fresh: ThreadRow): boolean =>
  row.previous === fresh.previous &&
  row.afterRun === fresh.afterRun &&
  row.all.length === fresh.all.length &&
  row.all.every((message, at) => message === fresh.all[at]);

/** The list's rows. A row stays the same object while what it shows does, so the list skips its cell. */
export function useThreadRows(
  messages: ListedMessage[],
  { firstUnread, highlighted }: Marks,
): [rows: ThreadRow[], unfold: (run: ListedMessage[]) => void] {
  const { timezone } = useThreadTools().description;
  const myId = useMe().member.id;
  const [known] = useState(() => new WeakMap<ListedMessage, ThreadRow>());
  const [unfolded, setUnfolded] = useState(new Set<string>());
  const unfold = useCallback((run: ListedMessage[]) => {
    setUnfolded((before) => new Set([...before, ...run.map(({ id }) => id)]));
  }, []);

  const rows = useMemo(() => {
    const lines = foldQuickReplies(messages, {
      isOwn: ({ senderId }) => senderId === myId,
      standsAlone: ({ id, position }) => unfolded.has(id) || position === highlighted,
      startsAfresh: (message, first) =>
        message === firstUnread || dateIn(message.createdAt, timezone) !== dateIn(first.createdAt, timezone),
    });
    return lines.map((all, index) => {
      const [[message], above = []] = [all, lines[index - 1]];
      const fresh = { message, all, previous: above[0], afterRun: above.length > 1 };
      const row = known.get(message);
      if (row && isSame(row, fresh)) return row;
      known.set(message, fresh);
      return fresh;
    });
  }, [messages, known, myId, unfolded, highlighted, firstUnread, timezone]);
  return [rows, unfold];
}
