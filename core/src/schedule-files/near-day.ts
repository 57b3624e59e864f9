import type { Tab } from '../tables/source';
import type { ShowDay } from '../time/clock';
import { addDays } from '../time/dates';
import { noCorrections } from './corrections';
import { readingWith, type ColumnMemory } from './review';

/**
 * For a tab that holds a whole tour. It is read once, and then gives each date the tab without the items of far-off
 * days, so that listing the days does not read every line for each of them.
 */
export function narrowingOf(tab: Tab, day: ShowDay, recall: ColumnMemory): (date: string) => Tab {
  const { lineDates, table } = readingWith(tab, day, noCorrections(0), recall);
  // Columns that were found by what they hold could be found otherwise in fewer rows.
  if (table?.columns.some(({ basis, field }) => basis === 'contents' && field !== 'note')) return () => tab;
  return (date) => {
    const [from, until] = [addDays(date, -1), addDays(date, 1)];
    const isNear = (line: number): boolean => {
      const own = lineDates.get(line) ?? date;
      return own >= from && own <= until;
    };
    const lines = tab.lines.map((text, index) => (isNear(index + 1) ? text : ''));
    return { ...tab, lines, rows: tab.rows.filter(({ line }) => isNear(line)) };
  };
}
