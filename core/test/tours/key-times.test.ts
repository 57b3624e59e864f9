import { expect, test } from 'vitest';
import { keyTimesOf } from '../../src/tours/key-times';

const day = { date: '2027-03-12', timezone: 'UTC' };
const show = (hours: Record<string, number>) => ({
  day,
  items: Object.entries(hours).map(([label, hour]) => ({
    label,
    startsAt: `${day.date}T${hour}:00:00.000Z`,
  })),
});
const columns = (shows, count) => keyTimesOf(shows, count).map(({ label }) => label);

test('the well-known names come first, then the commonest, in the order of the day', () => {
  const shows = [
    show({ 'Get-in': 10, Lunch: 13, Press: 15, Lanterns: 21 }),
    show({ Doors: 19, lanterns: 21, Curfew: 23 }),
  ];
  expect(columns(shows, 4)).toEqual(['Get-in', 'Doors', 'Lanterns', 'Curfew']);
});

test('starters fill the room that is left, but never beside their own synonym', () => {
  expect(columns([], 5)).toEqual(['Load In', 'Doors', 'Show', 'Curfew']);
  expect(columns([show({ Headliner: 22 })], 5)).toEqual(['Load In', 'Doors', 'Headliner', 'Curfew']);
});
