import type { NewItemInput, ScheduleItem } from '@crew/core/schedule/schemas';
import type { ClockTime } from '@crew/core/time/clock';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { queryClient } from '@/lib/queries';
import { declareQuery, TRANSIENT } from '@/lib/queries/declaration';
import { addItem } from '@/lib/schedule/edits';
import { accountStorage } from '@/lib/storage';

interface Line {
  text: string;
  start: ClockTime;
  input: NewItemInput;
  /** Why it was not added. */
  failure?: string;
}

interface UnsavedLines {
  lines: Line[];
  save: (line: Line) => void;
  discard: (line: Line) => void;
}

/** Quick entry's lines until each is added or discarded. They outlast the tab and the app. */
export function useUnsavedLines(showId: string, onAdded: (item: ScheduleItem) => void): UnsavedLines {
  const [storage] = useState(accountStorage);
  const prefix = `unsaved-lines/${showId}/`;
  const keyOf = (line: Line): string => prefix + line.input.clientId;
  const declared = declareQuery(['unsaved-lines', showId], { ...TRANSIENT, showId });
  const { queryKey } = declared;
  const held = (): Line[] => queryClient.getQueryData(queryKey) ?? [];

  async function readStored(): Promise<Line[]> {
    const stored = await storage.entries(prefix).catch(() => []);
    const kept = stored
      .map(([, line]) => ({ ...(JSON.parse(line) as Line), failure: 'It was kept from earlier.' }))
      .sort((a, b) => a.start - b.start);
    // Lines can be typed while a busy store is still being read.
    return [...kept, ...held()];
  }

  function replace(line: Line, ...replacement: Line[]): void {
    // Signing out drops the query, and a late answer must not bring it back.
    if (!queryClient.getQueryState(queryKey)) return;
    const others = held().filter((other) => keyOf(other) !== keyOf(line));
    queryClient.setQueryData(queryKey, [...others, ...replacement]);
  }

  function discard(line: Line): void {
    replace(line);
    storage.remove(keyOf(line)).catch(() => undefined);
  }

  const { data = [] } = useQuery({
    ...declared,
    queryFn: readStored,
    staleTime: 'static',
  });
  const saving = useMutation({
    scope: { id: `quick entry ${showId}` },
    mutationFn: (line: Line) => addItem(showId, line.input),
    onMutate(line) {
      replace(line, { ...line, failure: undefined });
      // With a full store the line is still on screen.
      storage.set(keyOf(line), JSON.stringify(line)).catch(() => undefined);
    },
    onSuccess(item, line) {
      discard(line);
      onAdded(item);
    },
    onError: ({ message }, line) => replace(line, { ...line, failure: message }),
  });

  return { lines: data, save: saving.mutate, discard };
}
