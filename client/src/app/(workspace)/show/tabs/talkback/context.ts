import type { Show } from '@crew/core/shows/schemas';
import type { Message } from '@crew/core/talkback/schemas';
import { formatTime } from '@crew/core/time/format';
import { createContext, use } from 'react';
import type { FileSummary } from '@/lib/files';
import { useHourCycle } from '@/lib/preferences';
import type { ListedMessage } from '@/lib/talkback/outgoing';

/** What every row needs. It stays the same while messages arrive, so that rows are not drawn again. */
export interface ThreadTools {
  show: Show;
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

/** Writes a moment as the show's clocks read it. */
export function useShowClock(): (moment: string) => string {
  const { timezone } = useThreadTools().show;
  const cycle = useHourCycle();
  return (moment) => formatTime(moment, timezone, cycle);
}
