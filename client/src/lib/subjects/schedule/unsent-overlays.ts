import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { create } from 'zustand';

/** Gives a saved schedule as it will be once my queued edits are saved. */
type Overlay = (saved: ScheduleItem[]) => ScheduleItem[];

/** By day. The first screen reads these, since the queue and its rules are not in the first download. */
export const useUnsentOverlays = create<{ overlays: ReadonlyMap<string, Overlay> }>(() => ({
  overlays: new Map(),
}));
