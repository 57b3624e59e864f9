import type { ThreadDescription } from '@crew/core/talkback/description';
import type { Message } from '@crew/core/talkback/schemas';
import { formatTime } from '@crew/core/time/format';
import { createContext, use } from 'react';
import { useHourCycle } from '@/lib/device/preferences';
import type { FileSummary } from '@/lib/subjects/files';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';

/** What every row needs. It stays the same while messages arrive, so that rows are not drawn again. */
export interface ThreadTools {
  description: ThreadDescription;
  readOnly: boolean;
  openActions(message: ListedMessage): void;
  openConfirmations(message: Message): void;
  openFile(file: FileSummary): void;
  nudge(message: Message): void;
  jumpTo(position: number): void;
}

export const ThreadContext = createContext<ThreadTools | null>(null);

export function useThreadTools(): ThreadTools {
  const tools = use(ThreadContext);
  if (!tools) throw new Error('This belongs inside a thread.');
  return tools;
}

/** Writes a moment as the clocks of the thread's zone read it. */
export function useThreadClock(): (moment: string) => string {
  const { timezone } = useThreadTools().description;
  const cycle = useHourCycle();
  return (moment) => formatTime(moment, timezone, cycle);
}
