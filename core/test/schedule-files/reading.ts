import { readScheduleFile } from '../../src/schedule-files/read';

export const day = { date: '2027-03-12', timezone: 'America/Chicago' };

/** Text as a tab whose cells are parted by bars, or by tabs where it has any. */
export function tabOf(text: string) {
  const lines = text.split('\n');
  const between = text.includes('\t') ? '\t' : '|';
  return { lines, rows: lines.map((line, index) => ({ line: index + 1, cells: line.split(between) })) };
}

export const readText = (text: string, choices?) => readScheduleFile(tabOf(text), day, choices);
