import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { clockTimeOf, endOfDay, resolveClockTime } from '../../src/time/clock';
import { addDays, daysBetween, formatDay } from '../../src/time/dates';
import { formatCountdown, formatMinutes, formatShowTime, formatTime } from '../../src/time/format';
import { packRules, unpackRules } from '../../src/time/packed-rules';
import { periodAt } from '../../src/time/zone-rules';
import {
  dateIn,
  isKnownZone,
  zoneAbbreviation,
  zoneAtOffset,
  zoneLabel,
  zoneRules,
} from '../../src/time/zones';

const chicago = (date) => ({ date, timezone: 'America/Chicago' });
const ZONES = [
  'America/Chicago',
  'America/St_Johns',
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'UTC',
];

describe('clock times', () => {
  test.each([
    [900, '3:00 PM', '15:00'],
    [720, '12:00 PM', '12:00'],
    [0, '12:00 AM', '00:00'],
    [1440, '12:00 AM +1', '00:00 +1'],
    [1500, '1:00 AM +1', '01:00 +1'],
    [-60, '11:00 PM -1', '23:00 -1'],
  ])('%i reads back as %s and %s', (clock, twelve, twentyFour) => {
    const day = chicago('2027-03-12');
    const { instant } = resolveClockTime(clock, day);
    expect(clockTimeOf(instant, day)).toBe(clock);
    expect(formatShowTime(instant, day, 12)).toBe(twelve);
    expect(formatShowTime(instant, day, 24)).toBe(twentyFour);
  });

  test('a skipped time is refused with the reason', () => {
    expect(resolveClockTime(1590, chicago('2027-03-13'))).toEqual({
      kind: 'skipped',
      reason: '2:30 AM does not exist on Sun Mar 14 in Chicago: the clocks go forward 1 h',
      suggestion: { instant: '2027-03-14T08:30:00.000Z', label: '3:30 AM CDT' },
    });
  });

  test('a repeated time offers both', () => {
    expect(resolveClockTime(1530, chicago('2027-11-06'))).toEqual({
      kind: 'repeated',
      reason: '1:30 AM happens twice on Sun Nov 7 in Chicago: the clocks go back 1 h',
      choices: [
        { instant: '2027-11-07T06:30:00.000Z', label: '1:30 AM CDT' },
        { instant: '2027-11-07T07:30:00.000Z', label: '1:30 AM CST' },
      ],
    });
  });

  test("a time that the device's own zone skips is still right", () => {
    expect(formatTime('2027-09-26T07:30:00Z', 'America/Chicago')).toBe('2:30 AM');
  });

  test('a day whose midnight is skipped ends when the next begins', () => {
    expect(endOfDay({ date: '2027-09-04', timezone: 'America/Santiago' })).toBe('2027-09-05T04:00:00.000Z');
  });

  test('every instant agrees with Intl and is found again from its clock time', () => {
    const changes = ['03-13', '03-27', '04-03', '09-04', '09-25', '10-02', '10-30', '11-06'];
    const cases = [fc.constantFrom(...ZONES), fc.constantFrom(...changes), fc.nat(3000)];
    fc.assert(
      fc.property(...cases, (timezone, change, minutes) => {
        const day = { date: `2027-${change}`, timezone };
        const moment = new Date(Date.parse(day.date) + minutes * 60_000);
        const expected = moment.toLocaleString('sv-SE', { timeZone: timezone }).slice(0, 16);
        expect(`${dateIn(moment, timezone)} ${formatTime(moment, timezone, 24)}`).toBe(expected);
        const reading = resolveClockTime(clockTimeOf(moment, day), day);
        const found = reading.choices?.map((choice) => choice.instant) ?? [reading.instant];
        expect(found).toContain(moment.toISOString());
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('the shipped rules', () => {
  test('keep Vancouver on one clock all year, whatever the runtime believes', () => {
    const day = { date: '2027-01-20', timezone: 'America/Vancouver' };
    expect(resolveClockTime(480, day).instant).toBe('2027-01-20T15:00:00.000Z');
    expect(formatShowTime('2027-01-20T15:00:00Z', day)).toBe('8:00 AM');
  });

  test('read the same on a device as on the server', () => {
    const shipped = zoneRules();
    const sent = unpackRules(JSON.parse(JSON.stringify(packRules(shipped))));
    expect([...sent.names].sort()).toEqual([...shipped.names].sort());
    const moments = fc.integer({ min: Date.UTC(1973, 0), max: Date.UTC(2200, 0) });
    fc.assert(
      fc.property(fc.constantFrom(...shipped.names), moments, (zone, moment) => {
        const { until, ...clock } = periodAt(shipped, zone, moment);
        expect(periodAt(sent, zone, moment)).toMatchObject(clock);
        if (until < Date.UTC(2200, 0)) expect(periodAt(sent, zone, moment).until).toBe(until);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  test('decide which zones exist, and never guess at one', () => {
    expect(['america/chicago', 'Asia/Calcutta', 'UTC'].filter(isKnownZone)).toHaveLength(3);
    expect(['Mars/Olympus', 'constructor', '+02:00', ''].filter(isKnownZone)).toEqual([]);
    expect(() => formatTime(0, 'Mars/Olympus')).toThrow('no rules');
    expect(zoneAtOffset('2027-01-20', 120)).toBe('Etc/GMT-2');
    expect(formatTime('2027-01-20T00:00Z', zoneAtOffset('2027-01-20', 330))).toBe('5:30 AM');
  });
});

test('days and zones are named plainly', () => {
  expect(formatDay('2027-03-05')).toBe('Fri Mar 5');
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-03-15', '2027-03-13')).toBe(-2);
  expect(zoneAbbreviation('2027-01-05T12:00:00Z', 'America/Chicago')).toBe('CST');
  expect(zoneAbbreviation('2027-08-05T12:00:00Z', 'Europe/Madrid')).toBe('CEST');
  expect(zoneAbbreviation('2027-08-05T12:00:00Z', 'America/Sao_Paulo')).toBe('GMT-3');
  expect(zoneAbbreviation('2027-08-05T12:00:00Z', 'Asia/Kathmandu')).toBe('GMT+5:45');
  expect(zoneLabel('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
});

test('lengths and countdowns', () => {
  expect([45, 120, 90].map(formatMinutes)).toEqual(['45 min', '2 h', '1 h 30 min']);
  const from = (now) => formatCountdown('2027-03-12T14:00:00Z', `2027-03-${now}Z`);
  expect(['09T14:00:00', '12T12:55:00', '12T13:59:30', '12T14:00:30', '12T14:10:30'].map(from)).toEqual([
    'in 3 days',
    'in 1 h 5 min',
    'in 1 min',
    'now',
    '10 min ago',
  ]);
});
