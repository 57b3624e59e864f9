import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/time/dates';
import { BY_ENTRY, BY_PERSON } from '../../src/timesheets/export-tables';
import { splitOvertime, sumOf, weekOf } from '../../src/timesheets/overtime';
import { lineOf } from '../../src/timesheets/sheet';

const MONDAY = '2027-03-08';
const NOW = '2028-01-01T00:00:00.000Z';
const SEEDED = { seed: 20270308, numRuns: 300 };

const quarters = (most: number) => fc.integer({ min: 1, max: most * 4 }).map((count) => count / 4);
const anyRules = fc.record({
  weekStartsOn: fc.integer({ min: 0, max: 6 }),
  dailyHours: fc.option(quarters(14)),
  weeklyHours: fc.option(quarters(70)),
});

function entry(day: number, hours: number, index = 0, status = 'pending'): any {
  const showDate = addDays(MONDAY, day);
  const start = `${showDate}T10:${String(index).padStart(2, '0')}:00.000Z`;
  return { showDate, start, end: start, hours, status, showId: 'a', kind: 'show', timezone: 'UTC' };
}

const anyEntries = fc
  .array(fc.tuple(fc.nat(20), quarters(16), fc.constantFrom('pending', 'approved', 'rejected')), {
    maxLength: 40,
    size: 'max',
  })
  .map((all) => all.map(([day, hours, status], index) => entry(day, hours, index, status)));

test('six days of 10 hours, past 8 a day and 40 a week, have 20 hours of overtime and not 32', () => {
  const week = [0, 1, 2, 3, 4, 5, 7].map((day) => entry(day, 10));
  const split = splitOvertime(week, { weekStartsOn: 1, dailyHours: 8, weeklyHours: 40 });
  expect(split.map(({ overtime }) => overtime)).toEqual([2, 2, 2, 2, 2, 10, 2]);
});

test('a week runs from the chosen weekday', () => {
  const starts = [0, 1, 2, 6].map((weekStartsOn) => weekOf(MONDAY, { weekStartsOn } as any));
  expect(starts.map(({ from }) => from)).toEqual(['2027-03-07', MONDAY, '2027-03-02', '2027-03-06']);
  expect(starts[1].to).toBe('2027-03-14');
});

test('a week has the greater of its daily and its weekly overtime, never both', () => {
  fc.assert(
    fc.property(anyEntries, anyRules, (entries, rules) => {
      const split = splitOvertime(entries, rules);
      for (const { hours, overtime } of split) expect(overtime >= 0 && overtime <= hours).toBe(true);
      for (const from of new Set(entries.map(({ showDate }) => weekOf(showDate, rules).from))) {
        const days = [0, 1, 2, 3, 4, 5, 6].map((day) =>
          split.filter((e) => e.showDate === addDays(from, day)),
        );
        const hours = days.map((day) => sumOf(day, (each) => each.hours));
        const daily = sumOf(hours, (each) => Math.max(0, each - (rules.dailyHours ?? Infinity)));
        const weekly = sumOf(hours, (each) => each) - (rules.weeklyHours ?? Infinity);
        expect(sumOf(days.flat(), (each) => each.overtime)).toBe(Math.max(daily, weekly));
      }
    }),
    SEEDED,
  );
});

test('two ranges that meet on any day add up to the whole, and so do the rows of the exports', () => {
  fc.assert(
    fc.property(anyEntries, anyRules, fc.nat(20), (entries, rules, day) => {
      const line = (from: string, to: string) => {
        const read = entries.filter(({ showDate }) => showDate >= weekOf(from, rules).from && showDate <= to);
        return lineOf([], read, { from, rules, now: NOW });
      };
      const [cut, last] = [addDays(MONDAY, day), addDays(MONDAY, 20)];
      const [whole, early, late] = [line(MONDAY, last), line(MONDAY, addDays(cut, -1)), line(cut, last)];
      for (const name of Object.keys(whole.totals))
        expect(early.totals[name] + late.totals[name]).toBe(whole.totals[name]);

      const person: any = late;
      for (const title of ['Hours', 'Ordinary', 'Overtime']) {
        const { cell } = BY_ENTRY.find((column) => column.title === title);
        const counted = late.entries.filter(({ status }) => status !== 'rejected');
        const onScreen = late.totals[title.toLowerCase()];
        expect(sumOf(counted, (each) => cell({ person, entry: each }) as number)).toBe(onScreen);
        expect(BY_PERSON.find((column) => column.title === title).cell({ person })).toBe(onScreen);
      }
    }),
    SEEDED,
  );
});
