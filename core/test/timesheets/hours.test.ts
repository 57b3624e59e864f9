import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMinutes } from '../../src/time/instants';
import { hoursFormSchema, likeliestShow, previewHours } from '../../src/timesheets/form';
import { findSpanProblem, hoursOf } from '../../src/timesheets/hours';
import { timeContexts } from '../../src/timesheets/times';
import { onOtherDay, readField } from '../../src/typed-time/field';

const start = '2027-03-12T16:00:00.000Z';
const span = (minutes: number, breakMinutes = 0) => ({
  start,
  end: addMinutes(start, minutes),
  breakMinutes,
});

describe('hours', () => {
  test.each([
    [490, 30, 7.75],
    [7, 0, 0],
    [7.9, 0, 0],
    [8, 0, 0.25],
    [60, 60, 0],
    [1440, 0, 24],
  ])('%d minutes less a break of %d is %d', (minutes, breakMinutes, hours) => {
    expect(findSpanProblem(span(minutes, breakMinutes))).toBeNull();
    expect(hoursOf(span(minutes, breakMinutes))).toBe(hours);
  });

  test.each([
    [0, 0, 'end'],
    [-5, 0, 'end'],
    [1441, 60, 'end'],
    [60, 61, 'breakMinutes'],
  ])('%d minutes with a break of %d is refused', (minutes, breakMinutes, field) => {
    expect(findSpanProblem(span(minutes, breakMinutes))?.field).toBe(field);
  });

  test('are always the nearest quarter', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1440 }), fc.nat(1440), (minutes, rest) => {
        const breakMinutes = rest % (minutes + 1);
        const hours = hoursOf(span(minutes, breakMinutes));
        expect(Number.isInteger(hours * 4)).toBe(true);
        expect(Math.abs(hours * 60 - (minutes - breakMinutes))).toBeLessThan(7.5);
      }),
      { seed: 1 },
    );
  });
});

describe('the form', () => {
  const showOn = (date: string, myCallTime: string | null = `${date}T14:00:00.000Z`) => ({
    id: date,
    date,
    timezone: 'America/Chicago',
    venueName: 'Harbour Hall',
    city: 'Chicago',
    myCallTime,
  });
  const shows = [
    showOn('2027-11-06'),
    showOn('2027-03-13'),
    showOn('2027-03-12'),
    showOn('2027-03-01', null),
  ];
  const schema = hoursFormSchema(shows, 12);
  const typed = (showId: string, from: string, to: string, breakMinutes: number | null = null) => ({
    showId,
    start: { text: from },
    end: { text: to },
    breakMinutes,
    note: '',
  });

  test('reads times in the zone of the show, and an earlier end as the next day', () => {
    expect(schema.parse(typed('2027-03-12', '22:00', '02:00'))).toEqual({
      showId: '2027-03-12',
      start: '2027-03-13T04:00:00.000Z',
      end: '2027-03-13T08:00:00.000Z',
      breakMinutes: 0,
      note: null,
    });
  });

  test.each([
    ['17:00', '10:00', '18:10', 7.75],
    ['17:00', '10', '6:10pm', 7.75],
    ['17:00', '9:00', '17:10', 7.75],
    ['17:00', '22:00', '10:30', 12],
    ['17:00', '22:00', '2', 3.5],
    ['17:00', '5', '11', 5.5],
    ['17:00', '5:00', '23:00', 5.5],
    ['17:00', '9:00', '22:00', 12.5],
    ['17:00', '8', '24:00', 15.5],
    [null, '7:30', '22:00', 14],
    [null, '2:00', '18:00', 3.5],
    ['21:00', '9:00', '17:00', 7.5],
    ['08:00', '8', '11pm', 14.5],
    ['08:00', '8', '2am', 17.5],
    ['08:00', '10:00', '02:00', 15.5],
    ['08:00', '13:00', '5:30', 4],
    ['08:00', '11pm', '9am', 9.5],
    [null, '10', '2pm', 3.5],
  ])('with a call at %s, %s to %s less 30 minutes is %d hours', (call, from, to, hours) => {
    const show = showOn('2027-03-12', call && new Date(`2027-03-12T${call}-06:00`).toISOString());
    expect(previewHours(hoursFormSchema([show], 12), typed(show.id, from, to, 30))).toBe(hours);
  });

  test("switches an end's day, and back", () => {
    const form = typed('2027-03-12', '10pm', '10:30');
    const switched = (values) => ({
      ...values,
      end: onOtherDay(values.end, timeContexts(shows[2], values, 12).end),
    });
    expect(
      [form, switched(form), switched(switched(form))].map((each) => previewHours(schema, each)),
    ).toEqual([0.5, 12.5, 0.5]);
  });

  test('takes an end that reads earlier than its start once the clocks have gone back', () => {
    const start = { text: '1:45 AM', instant: '2027-11-07T06:45:00.000Z' };
    const form = { ...typed('2027-11-06', '', '1:15am'), start };
    const { choices } = readField(form.end, timeContexts(shows[0], form, 12).end);
    expect(previewHours(schema, { ...form, end: choices.at(-1).value })).toBe(0.5);
  });

  test('counts elapsed time across a clock change', () => {
    expect(previewHours(schema, typed('2027-03-13', '22:00', '4am'))).toBe(5);
    expect(previewHours(schema, typed('2027-11-06', '22:00', '4am'))).toBe(7);
  });

  test.each([
    [typed('', '10:00', '18:00'), 'showId', /Choose a show/],
    [typed('2027-03-01', '10:00', '6:00'), 'start', /AM or PM/],
    [typed('2027-03-12', '10:00', ''), 'end', /Type a time/],
    [typed('2027-11-06', '10am', '10am'), 'end', /24 hours/],
    [typed('2027-03-12', '10:00', '11:00', 90), 'breakMinutes', /longer than/],
    [typed('2027-03-12', '10:00', '11:00', NaN), 'breakMinutes', /whole number/],
  ])('puts a problem on its field: %#', (form, field, message) => {
    expect(schema.safeParse(form).error?.issues).toMatchObject([
      { path: [field], message: expect.stringMatching(message) },
    ]);
    expect(previewHours(schema, form)).toBeNull();
  });

  test('offers the show just worked, although the next one is dated today', () => {
    expect(likeliestShow(shows, '2027-03-13T08:00:00.000Z')?.date).toBe('2027-03-12');
    expect(likeliestShow(shows, '2027-01-01T00:00:00.000Z')?.date).toBe('2027-03-01');
  });
});
