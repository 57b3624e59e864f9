import type { Audience } from '@crew/core/details/audience';
import type { Section } from '@crew/core/details/day-sheet';
import type { ColumnChoice } from '@crew/core/tables/schemas';
import { create } from 'zustand';
import { deviceStorage } from '@/lib/device/storage/device';

const KEY = 'preferences';

/** What suits this device, whoever is signed in. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  clock: '12h' | '24h';
  /** By kind of notification. A kind that is not listed has its default. */
  notifications: Record<string, boolean>;
  /** How long before a call its reminder sounds. Zero is never. */
  reminderMinutes?: number;
  /** As last chosen for each audience. */
  daySheetSections?: Partial<Record<Audience, Section[]>>;
  /** For imported tables, by their headings. */
  columnChoices?: Record<string, ColumnChoice[]>;
}

export const usePreferences = create<Preferences>(() => ({
  theme: 'system',
  clock: '12h',
  notifications: {},
}));

export function setPreferences(patch: Partial<Preferences>): void {
  usePreferences.setState(patch);
  // If the store is full, the choice still holds until the app closes.
  deviceStorage.set(KEY, JSON.stringify(usePreferences.getState())).catch(() => undefined);
}

export async function restorePreferences(): Promise<void> {
  const stored = await deviceStorage.get(KEY);
  if (stored) usePreferences.setState(JSON.parse(stored) as Preferences);
}

/** The clock preference as core's time formatters take it. */
export const hourCycleOf = ({ clock }: Preferences): 12 | 24 => (clock === '24h' ? 24 : 12);

export function useHourCycle(): 12 | 24 {
  return usePreferences(hourCycleOf);
}
