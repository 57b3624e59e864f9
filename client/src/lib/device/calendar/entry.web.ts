import { saveAs } from '@/lib/subjects/files/save-as';
import { fetchText } from '@/lib/sync/api';
import type { UseCalendarEntry } from './types';

/** A browser cannot reach the calendar, so it saves a file that any calendar opens. */
export const useCalendarEntry: UseCalendarEntry = (_show, item) => ({
  state: 'offered',
  async add() {
    const text = await fetchText('GET /schedule-items/:id/calendar', { id: item.id });
    await saveAs(new Blob([text], { type: 'text/calendar' }), `${item.label}.ics`);
    return 'Open the file to add it. For times that follow changes, use the calendar feed in Settings.';
  },
});
