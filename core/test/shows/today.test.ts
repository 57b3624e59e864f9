import { describe, expect, it } from 'vitest';
import { dateOnTour, showOverAt } from '../../src/shows/over';
import { daysAtHand, nightOf, todayAndNext } from '../../src/shows/today';

const [EAST, WEST] = ['America/New_York', 'America/Los_Angeles'];
const OFFSETS = { [EAST]: '-05:00', [WEST]: '-08:00' };
/** `at('5 19:00')` is that time on Feb 5. */
const at = (when: string, zone = EAST) =>
  new Date(`2027-02-0${when.replace(' ', 'T')}${OFFSETS[zone]}`).toISOString();

function plan(id: string, date: number, spans: string[], { call = '', timezone = EAST, ...fields } = {}) {
  const items = spans.map((span) => {
    const [startsAt, endsAt = null] = span.split('-').map((when) => at(when, timezone));
    return { id: span, startsAt, endsAt, stage: null };
  });
  const day = { id, date: `2027-02-0${date}`, timezone, kind: 'show', status: 'confirmed', tourId: 'tour' };
  const overAt = showOverAt(day, items.at(-1)?.endsAt ?? null);
  const myCallTime = call ? at(call, timezone) : null;
  return { items, day: { ...day, overAt, myCallTime, following: false, ...fields } };
}

function opensOn(plans, now: string, seesAll = false) {
  const days = daysAtHand(
    plans.map(({ day }) => day),
    now,
    seesAll,
  );
  const { today, next } = todayAndNext(
    days.map((day) => plans.find((each) => each.day === day)),
    now,
  );
  return [today?.day.id, next?.day.id];
}

describe('the day that Shows opens on', () => {
  const show = plan('show', 5, ['5 09:00-5 12:00', '5 23:00-6 01:00'], { call: '5 08:30' });
  const flight = plan('flight', 4, ['4 08:00', '4 10:15-4 13:00'], { kind: 'travel', call: '4 08:00' });
  const off = plan('off', 6, [], { kind: 'off' });
  const sunday = plan('sunday', 7, ['7 09:00'], { call: '7 09:00' });

  it.each([
    ['3 11:00', [undefined, undefined]],
    ['3 13:00', ['flight', 'show']],
    ['4 07:00', ['flight', 'show']],
    ['4 22:00', ['flight', 'show']],
    ['5 07:00', ['show', 'off']],
    ['6 00:30', ['show', 'off']],
    ['6 01:00', ['off', 'sunday']],
    ['6 20:00', ['off', 'sunday']],
    ['7 20:00', ['sunday', undefined]],
  ])('at %s is %j, for crew and for a manager', (now, expected) => {
    for (const seesAll of [false, true])
      expect(opensOn([sunday, off, show, flight], at(now), seesAll)).toEqual(expected);
  });

  it('takes two days of one date in the order of my calls', () => {
    const evening = plan('show', 4, ['4 06:00-4 09:00', '4 20:00-4 22:00'], { call: '4 15:00' });
    const bus = plan('bus', 4, ['4 23:30'], { kind: 'travel', call: '4 23:30' });
    const plans = [bus, evening, flight];
    expect(opensOn(plans, at('4 07:00'))).toEqual(['flight', 'show']);
    expect(opensOn(plans, at('4 13:00'))).toEqual(['show', 'bus']);
    expect(opensOn(plans, at('4 22:30'))).toEqual(['bus', undefined]);
  });

  it('keeps an evening in the west, until a call in the east is near', () => {
    const plans = [
      plan('west', 4, [], { kind: 'off', timezone: WEST }),
      plan('east', 5, [], { call: '5 05:00' }),
    ];
    expect(opensOn(plans, at('4 21:30', WEST))).toEqual(['west', 'east']);
    expect(opensOn(plans, at('4 23:30', WEST))).toEqual(['east', undefined]);
  });

  it("leaves out a cancelled day, and for a manager another's tour", () => {
    const theirs = plan('theirs', 6, ['6 09:00'], { tourId: 'other' });
    const cancelled = plan('cancelled', 6, ['6 09:00'], { status: 'cancelled' });
    expect(opensOn([theirs, cancelled, off, sunday], at('6 08:00'), true)).toEqual(['off', 'sunday']);
    expect(opensOn([theirs, sunday], at('6 08:00'), true)).toEqual(['theirs', 'sunday']);
  });

  it('counts the small hours as the night before', () => {
    expect(['6 04:59', '6 05:00'].map((now) => nightOf(at(now), EAST))).toEqual(['2027-02-05', '2027-02-06']);
  });
});

it.each([
  ['2027-03-10T20:00:00Z', '2027-03-10'],
  ['2027-03-13T05:30:00Z', '2027-03-12'],
  ['2027-03-13T08:30:00Z', '2027-03-12'],
  ['2027-03-13T09:30:00Z', '2027-03-13'],
  ['2027-03-15T12:00:00Z', undefined],
])('at %s a tour in Los Angeles, with a late load out, is on %s', (now, expected) => {
  const days = ['2027-03-12', '2027-03-13'].map((date, index) => {
    const day = { date, timezone: 'America/Los_Angeles' };
    return { ...day, overAt: showOverAt(day, index === 0 ? '2027-03-13T09:00:00.000Z' : null) };
  });
  expect(dateOnTour(days, now)).toBe(expected);
});
