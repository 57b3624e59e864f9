import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MINUTES } from '../../src/time/dates';
import { addMinutes } from '../../src/time/instants';
import { instantOf, onOtherDay, readField, typedSpan, typedTimeOf } from '../../src/typed-time/field';

const day = { date: '2027-03-12', timezone: 'America/Chicago' };
const autumn = { ...day, date: '2027-11-06' };

function choicesOf(reading) {
  return Object.fromEntries(reading.choices.map(({ label, value }) => [label, value]));
}

test('a saved time reads back as itself, in any zone and across clock changes', () => {
  const zones = fc.constantFrom('America/Chicago', 'Europe/Madrid', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  const dates = fc.constantFrom('2027-03-13', '2027-03-27', '2027-04-03', '2027-10-30', '2027-11-06');
  const minutes = fc.integer({ min: -DAY_MINUTES, max: 2 * DAY_MINUTES });
  fc.assert(
    fc.property(zones, dates, minutes, fc.constantFrom(12, 24), (timezone, date, offset, cycle) => {
      const instant = addMinutes(date, offset);
      const context = { day: { date, timezone }, cycle };
      expect(instantOf(readField(typedTimeOf(instant, context.day, cycle), context))).toBe(instant);
    }),
    { seed: 4 },
  );
});

test('answering AM or PM keeps the end of a range', () => {
  const context = { day, takesRange: true };
  const evening = choicesOf(readField({ text: '8-8:45' }, context))['8:00 PM'];
  expect(readField(evening, context)).toMatchObject({ clock: 20 * 60, rangeEnd: 20 * 60 + 45 });
  expect(readField(evening, { day })).toEqual({ kind: 'unreadable', message: 'Type one time here' });
});

test('choosing one of a repeated time keeps the end of a range', () => {
  const context = { day: autumn, takesRange: true };
  const second = choicesOf(readField({ text: '1:30-3am' }, context))['1:30 AM CST'];
  expect(readField(second, context)).toMatchObject({
    instant: '2027-11-07T07:30:00.000Z',
    rangeEnd: 27 * 60,
  });
});

test.each(['2027-03-12T08:00:00.000Z', '2027-03-13T08:00:00.000Z', '2027-03-13T01:00:00.000Z'])(
  'the day switch moves the saved time %s by a day, and back',
  (instant) => {
    const context = { day };
    const switched = onOtherDay(typedTimeOf(instant, day), context);
    expect([addMinutes(instant, DAY_MINUTES), addMinutes(instant, -DAY_MINUTES)]).toContain(
      instantOf(readField(switched, context)),
    );
    expect(instantOf(readField(onOtherDay(switched, context), context))).toBe(instant);
  },
);

test('an end is the first such time after its start', () => {
  const context = { day, endOf: '2027-03-13T04:00:00.000Z' };
  expect(instantOf(readField({ text: '02:00' }, context))).toBe('2027-03-13T08:00:00.000Z');
  expect(readField(typedTimeOf(context.endOf, day), context).kind).toBe('unreadable');
});

test('a start and an end that name another zone are converted', () => {
  expect(instantOf(readField({ text: '7pm ET' }, { day }))).toBe('2027-03-13T00:00:00.000Z');
  const context = { day, endOf: '2027-03-13T00:00:00.000Z' };
  expect(instantOf(readField({ text: '5pm PT' }, context))).toBe('2027-03-13T01:00:00.000Z');
});

test.each([150, 1590, 270, 1710])('a span from minute %i keeps its day in a field', (start) => {
  const context = { day, after: 1560 };
  expect(readField(typedSpan({ start, end: null }, context), context)).toMatchObject({ clock: start });
});

test('an end can read earlier than its start once the clocks go back', () => {
  const reading = readField({ text: '1:15' }, { day: autumn, endOf: '2027-11-07T06:30:00.000Z' });
  expect(Object.keys(choicesOf(reading))).toEqual(['1:15 AM CST']);
});
