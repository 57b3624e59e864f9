import { expect, test } from 'vitest';
import { formatTourDates } from '../../src/tours/groups';
import { readRouting } from '../../src/tours/routing';

const venues = [
  { id: 'hall', name: 'Harbour Hall', city: 'Chicago' },
  { id: 'detroit', name: 'The Foundry', city: 'Detroit' },
  { id: 'philly', name: 'The Foundry', city: 'Philadelphia' },
  { id: 'off', name: 'Off Broadway', city: 'St. Louis' },
];
const read = (text: string, tourStart = '2027-03-12') => readRouting(text, venues, tourStart);

test.each([
  'Mar 12 Harbour Hall',
  'Fri 12 March: harbour hall',
  'March 12, 2027, Harbour Hall, Chicago',
  '2027-03-12\tChicago\tHarbour Hall',
  '3/12 Harbour Hall',
  '12/03/2027;Harbour Hall',
])('%j is a show', (text) => {
  expect(read(text)).toMatchObject([{ kind: 'show', date: '2027-03-12', venue: { id: 'hall' } }]);
});

test('a work day is read with or without its city', () => {
  expect(read('Mar 13 Work day in Leeds\nMar 14 work day')).toMatchObject([
    { day: { kind: 'work', city: 'Leeds' } },
    { day: { kind: 'work', city: null } },
  ]);
});

test('travel days and days off keep their city, and a venue may start with Off', () => {
  expect(
    read('Mar 13 Travel to Toronto\n\nMar 14 off\nMar 15 Day off, Austin\nMar 16 Off Broadway'),
  ).toMatchObject([
    { line: 1, day: { kind: 'travel', city: 'Toronto' } },
    { line: 3, day: { kind: 'off', city: null } },
    { line: 4, day: { kind: 'off', city: 'Austin' } },
    { line: 5, venue: { id: 'off' } },
  ]);
});

test('a line that is not clear says why', () => {
  expect(
    read('Harbour Hall\nMar 12\nMar 13 The Foundry\nMar 14 The Foundry, Detroit\nMar 15 Roxy, Boston'),
  ).toMatchObject([
    { message: expect.stringContaining('date') },
    { message: expect.stringContaining('venue') },
    { message: expect.stringContaining('Add the city') },
    { venue: { id: 'detroit' } },
    { kind: 'unknown-venue', name: 'Roxy', city: 'Boston' },
  ]);
});

test('years follow on from line to line', () => {
  const lines = read('Jul 1 Harbour Hall\nDec 30 Harbour Hall\nJan 2 Harbour Hall');
  expect(lines).toMatchObject([{ date: '2027-07-01' }, { date: '2027-12-30' }, { date: '2028-01-02' }]);
});

test("a tour's dates name the year only when it is not this one", () => {
  const spring = { startDate: '2027-03-12', endDate: '2027-04-18' };
  expect(formatTourDates(spring, '2027-01-06')).toBe('Mar 12 to Apr 18');
  expect(formatTourDates(spring, '2028-01-06')).toBe('Mar 12 to Apr 18, 2027');
  expect(formatTourDates({ ...spring, endDate: '2028-01-02' }, '2027-01-06')).toBe(
    'Mar 12, 2027 to Jan 2, 2028',
  );
});
