import { expect, test } from 'vitest';
import { atWorkplace, captionOfDay, nameOfDay } from '../../src/shows/names';

test.each([
  ['show', null, 'Harbour Hall', 'Chicago', 'Harbour Hall', 'Chicago'],
  ['show', 'Album launch', 'Harbour Hall', 'Chicago', 'Album launch', 'Harbour Hall, Chicago'],
  ['travel', null, null, 'Denver', 'Travel day', 'Denver'],
  ['off', null, null, null, 'Day off', ''],
  ['work', 'Press', null, null, 'Press', 'Work day'],
  ['work', 'Rehearsal', 'The Shed', 'Leeds', 'Rehearsal', 'Work day · The Shed, Leeds'],
] as const)('a %s day titled %s at %s in %s', (kind, title, venueName, city, name, caption) => {
  const day = { kind, title, venueName, city };
  expect([nameOfDay(day), captionOfDay(day)]).toEqual([name, caption]);
});

test('a day with no venue is not a place in a sentence', () => {
  expect(['Harbour Hall', 'Travel day'].map((name) => atWorkplace(name, '2027-03-13'))).toEqual([
    'at Harbour Hall on Sat Mar 13',
    'for the travel day on Sat Mar 13',
  ]);
});
