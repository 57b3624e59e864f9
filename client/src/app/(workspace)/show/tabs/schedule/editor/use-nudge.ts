import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { addMinutes } from '@crew/core/time/instants';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { messageOf, showToast } from '@/lib/overlays';
import { editItem } from '@/lib/schedule/edits';

const BURST_ENDS_MS = 900;

interface Nudge {
  /** Where my taps have put the start, until that is saved. */
  unsavedStart: string | undefined;
  nudge: (minutes: number) => void;
}

/** A burst of taps becomes one edit, sent when the taps stop or the sheet closes. */
export function useNudge(item: ScheduleItem): Nudge {
  const [unsavedStart, setUnsavedStart] = useState<string>();
  // The version on screen at the first tap, so that a change made by someone else meanwhile is not overwritten.
  const version = useRef(item.version);

  const saving = useMutation({
    scope: { id: `nudge ${item.id}` },
    async mutationFn(startsAt: string) {
      version.current = (await editItem(item, { startsAt, version: version.current })).version;
    },
    onError: (error) => showToast(`${item.label} was not moved. ${messageOf(error)}`),
    onSettled: (_result, _error, sent) => setUnsavedStart((start) => (start === sent ? undefined : start)),
  });
  const saveSoon = useDebouncedCallback((startsAt: string) => saving.mutate(startsAt), BURST_ENDS_MS, {
    flushOnExit: true,
  });

  function nudge(minutes: number): void {
    if (!unsavedStart) version.current = item.version;
    const startsAt = addMinutes(unsavedStart ?? item.startsAt, minutes);
    setUnsavedStart(startsAt);
    saveSoon(startsAt);
  }
  return { unsavedStart, nudge };
}
