import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatClock, formatMarkedClock } from '../../src/time/format';
import { readQuickEntry } from '../../src/typed-time/line';
import { readTypedEnd, readTypedTime, type TimeContext } from '../../src/typed-time/read';
import { switchDay } from '../../src/typed-time/readings';

const at = (hour: number, minute = 0) => hour * 60 + minute;

function read(text: string, context?: TimeContext) {
  const reading = readTypedTime(text, context);
  if (reading.kind !== 'read') return reading.kind;
  const clocks = reading.end === null ? [reading.start] : [reading.start, reading.end];
  return clocks.map((clock) => formatMarkedClock(clock)).join(' to ');
}

describe('a typed time', () => {
  test.each([
    ['8a', '8:00 AM'],
    ['7p', '7:00 PM'],
    ['8.30pm', '8:30 PM'],
    [' 8:30\u202fP.M. ', '8:30 PM'],
    ['730p', '7:30 PM'],
    ['20:00', '8:00 PM'],
    ['2000', '8:00 PM'],
    ['0800', '8:00 AM'],
    ['19', '7:00 PM'],
    ['21h30', '9:30 PM'],
    ['9h', '9:00 AM'],
    ['noon', '12:00 PM'],
    ['midnight', '12:00 AM +1'],
    ['12a', '12:00 AM +1'],
    ['25:00', '1:00 AM +1'],
    ['3:59am', '3:59 AM +1'],
    ['4am', '4:00 AM'],
    ['4:30 AM +1', '4:30 AM +1'],
    ['10-2pm', '10:00 AM to 2:00 PM'],
    ['8p-8:45', '8:00 PM to 8:45 PM'],
    ['11 to 1am', '11:00 PM to 1:00 AM +1'],
    ['23:30 – 00:30', '11:30 PM to 12:30 AM +1'],
    ['8', 'ask'],
    ['4-5:30', 'ask'],
  ])('%s reads as %s', (text, expected) => expect(read(text)).toBe(expected));

  test.each(['', 'soon', '8:60', '13am', '99', '45:00', '8:5', '8-', '1-2-3'])('%j is unreadable', (text) =>
    expect(read(text)).toBe('unreadable'),
  );

  test('with nothing to go by it offers both readings', () => {
    expect(readTypedTime('1-2')).toEqual({
      kind: 'ask',
      choices: [
        { start: at(25), end: at(26) },
        { start: at(13), end: at(14) },
      ],
    });
  });

  test('Doors at 7:00 PM retyped as 7:30 stays in the evening', () => {
    expect(read('7:30', { near: at(19) })).toBe('7:30 PM');
    expect(read('7:30', { near: at(19), cycle: 24 })).toBe('7:30 PM');
  });

  test('an edit keeps a day that was switched', () => {
    expect(read('4:45', { near: at(28, 30) })).toBe('4:45 AM +1');
    expect(read('3:15am', { near: at(3) })).toBe('3:15 AM');
    expect(read('7pm', { near: at(28, 30) })).toBe('7:00 PM');
  });

  test('a new item runs forward, and asks when the day has no such time left', () => {
    expect(read('4', { after: at(12, 30) })).toBe('4:00 PM');
    expect(read('1', { after: at(23) })).toBe('1:00 AM +1');
    expect(read('12', { after: at(23) })).toBe('12:00 AM +1');
    expect(read('7:30', { after: at(23) })).toBe('ask');
  });

  test('an early morning after an item that is past midnight continues the night', () => {
    expect(read('4:30am', { after: at(26) })).toBe('4:30 AM +1');
    expect(read('4:30-6am', { after: at(26) })).toBe('4:30 AM +1 to 6:00 AM +1');
    expect(read('9am', { after: at(26) })).toBe('9:00 AM');
    expect(read('5am', { after: at(23) })).toBe('5:00 AM');
    expect(readTypedTime('4:30', { after: at(26) })).toMatchObject({
      choices: [{ start: at(28, 30) }, { start: at(16, 30) }],
    });
  });

  test.each([
    ['7pm ET', '2027-03-12', 'America/Chicago', '6:00 PM'],
    ['7-8pm (et)', '2027-03-12', 'America/Chicago', '6:00 PM to 7:00 PM'],
    ['7pm CT', '2027-03-12', 'America/Chicago', '7:00 PM'],
    ['7pm EST', '2027-07-09', 'America/Chicago', '6:00 PM'],
    ['7pm MST', '2027-07-09', 'America/Phoenix', '7:00 PM'],
    ['7pm MT', '2027-07-09', 'America/Phoenix', '6:00 PM'],
    ['7pm Eastern time', '2027-03-12', 'America/Chicago', '6:00 PM'],
    ['7pm PT', '2027-01-20', 'America/Vancouver', '7:00 PM'],
    ['7pm PST', '2027-01-20', 'America/Vancouver', '7:00 PM'],
    ['7pm ET', '2027-01-20', 'America/Vancouver', '5:00 PM'],
    ['7pm MT', '2027-07-09', 'America/Vancouver', '6:00 PM'],
    ['7pm MST', '2027-01-20', 'America/Edmonton', '7:00 PM'],
    ['7pm CT', '2027-01-20', 'America/Winnipeg', '7:00 PM'],
    ['7pm CDT', '2027-07-09', 'America/Havana', '7:00 PM'],
    ['7pm CT', '2027-07-09', 'America/Havana', '8:00 PM'],
    ['7pm IST', '2027-07-09', 'Europe/Dublin', '7:00 PM'],
    ['7pm AEDT', '2027-03-12', 'Australia/Sydney', '7:00 PM'],
    ['7pm BRT', '2027-03-12', 'America/Sao_Paulo', '7:00 PM'],
    ['19:00 MEZ', '2027-03-12', 'Europe/Vienna', '7:00 PM'],
    ['1am ET', '2027-03-12', 'America/Los_Angeles', '10:00 PM'],
    ['10pm PT', '2027-03-12', 'America/New_York', '1:00 AM +1'],
    ['20:00 CET', '2027-03-20', 'America/Chicago', '2:00 PM'],
    ['19:00 GMT', '2027-07-09', 'Europe/London', '7:00 PM'],
    ['19:00 UTC', '2027-07-09', 'Europe/London', '8:00 PM'],
    ['19:00 GMT+2', '2027-07-09', 'Europe/London', 'unreadable'],
    ['7pm AEST', '2027-03-12', 'America/Chicago', 'unreadable'],
    ['1:30am PT', '2027-03-13', 'America/Chicago', 'unreadable'],
  ])('%s on %s in %s is %s', (text, date, timezone, expected) => {
    expect(read(text, { day: { date, timezone } })).toBe(expected);
  });

  test.each([12, 24] as const)(
    '15:00, 00:00 and 12:00 in turn are as typed on the %i-hour clock',
    (cycle) => {
      expect(read('15:00', { cycle })).toBe('3:00 PM');
      expect(read('00:00', { after: at(15), cycle })).toBe('12:00 AM +1');
      expect(read('12:00', { after: at(24), cycle })).toBe('12:00 PM');
    },
  );

  test('an end is the first such time after the start', () => {
    expect(readTypedEnd('2:00', at(22))).toEqual({ kind: 'read', end: at(26) });
    expect(readTypedEnd('11:00', at(12), 24)).toEqual({ kind: 'read', end: at(35) });
    expect(readTypedEnd('1-2', at(12)).kind).toBe('unreadable');
  });

  test('switching the day moves both ends, and back', () => {
    const span = { start: at(25), end: at(26) };
    expect(switchDay(span)).toEqual({ start: at(1), end: at(2) });
    expect(switchDay(switchDay(span))).toEqual(span);
  });
});

describe('quick entry', () => {
  test.each([
    ['8p-8:45 Support', { label: 'Support', start: at(20), end: at(20, 45), stage: null, tbc: false }],
    ['Doors @ 7', { label: 'Doors', start: at(19), stage: null }],
    ['Dinner at 5:30', { label: 'Dinner', start: at(17, 30) }],
    ['9:15 Headliner @ Main TBC', { label: 'Headliner', stage: 'Main', tbc: true }],
    ['2 Chainz 9pm', { label: '2 Chainz', start: at(21) }],
    ['9pm Maroon 5', { label: 'Maroon 5', start: at(21) }],
    ['8 A Flock of Seagulls', { label: 'A Flock of Seagulls', start: at(20) }],
    ['Set 1 - 8pm', { label: 'Set 1', start: at(20), end: null }],
    ['Doors (7pm)', { label: 'Doors', start: at(19) }],
    ['7pm Amber', { label: 'Amber', start: at(19) }],
    ['7 Amber', { label: 'Amber', start: at(19) }],
  ])('%s', (text, expected) => expect(readQuickEntry(text, { after: at(16) })).toMatchObject(expected));

  test.each([
    ['7pm ET Stream', { label: 'Stream', start: at(18), zoneName: 'ET' }],
    ['Stream 7-8pm (ET) @ Main', { label: 'Stream', stage: 'Main', start: at(18), end: at(19) }],
    ['Stream 7pm et', { label: 'Stream', start: at(18) }],
    ['Stream 7pm Eastern', { label: 'Stream', start: at(18) }],
    ['5pm Pacific Standard Time Stream', { label: 'Stream', start: at(19) }],
    ['9pm Mountain', { label: 'Mountain', start: at(21) }],
    ['9pm Pacific Dub', { label: 'Pacific Dub', start: at(21) }],
    ['9pm Mt Joy', { label: 'Mt Joy', start: at(21) }],
    ['9PM MT. JOY', { label: 'MT. JOY', start: at(21) }],
    ['19h et plus', { label: 'et plus', start: at(19) }],
    ['7pm Etta', { label: 'Etta', start: at(19) }],
    ['7pm BRT Stream', { message: 'Leave out “BRT”. Use Chicago time' }],
    ['Stream 7pm WET', { message: 'Leave out “WET”. Use Chicago time' }],
    ['9PM WET LEG', { label: 'WET LEG', start: at(21) }],
    ['6pm eat', { label: 'eat', start: at(18) }],
    ['7pm JST Stream', { message: 'Leave out “JST”. Use Chicago time' }],
  ])('%s, in Chicago', (text, expected) => {
    const day = { date: '2027-03-12', timezone: 'America/Chicago' };
    expect(readQuickEntry(text, { day })).toMatchObject(expected);
  });

  test('says which half is missing', () => {
    expect(readQuickEntry('Support')).toMatchObject({ message: expect.stringContaining('Add a time') });
    expect(readQuickEntry('8pm')).toMatchObject({ message: expect.stringContaining('Add a name') });
  });
});

describe('properties', () => {
  const seeded = { seed: 20270312, numRuns: 1_000 };
  const showDayClock = fc.integer({ min: at(4), max: at(28) - 1 });
  const cycle = fc.constantFrom(12 as const, 24 as const);
  const bare = (clock: number) => formatClock(clock).slice(0, -3);

  test('what a field shows reads back as the same time', () => {
    const property = fc.property(fc.integer({ min: 0, max: at(48) - 1 }), cycle, (start, cycle) => {
      const reading = readTypedTime(formatMarkedClock(start, cycle), { near: start, cycle });
      expect(reading).toEqual({ kind: 'read', start, end: null });
    });
    fc.assert(property, seeded);
  });

  test('an edit of under six hours needs no AM or PM', () => {
    const property = fc.property(showDayClock, showDayClock, (near, start) => {
      fc.pre(Math.abs(near - start) < at(6));
      expect(readTypedTime(bare(start), { near })).toMatchObject({ start });
    });
    fc.assert(property, seeded);
  });

  test('a range under twelve hours needs AM or PM on one end only', () => {
    const property = fc.property(showDayClock, fc.integer({ min: 1, max: at(12) - 1 }), (start, length) => {
      const end = start + length;
      expect(readTypedTime(`${bare(start)}-${formatClock(end)}`)).toMatchObject({ start, end });
      expect(readTypedTime(`${formatClock(start)}-${bare(end)}`)).toMatchObject({ start, end });
    });
    fc.assert(property, seeded);
  });

  test('any text is read as a forward span, asked about or refused', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789:.-hapm +x'), maxLength: 12 });
    const property = fc.property(text, fc.option(showDayClock), (text, after) => {
      const reading = readQuickEntry(`${text} Doors`, { after });
      if (reading.kind === 'unreadable') return reading.message.length > 0;
      const spans = reading.kind === 'ask' ? reading.choices : [reading];
      return spans.every(({ start, end }) => Number.isInteger(start) && (end === null || end > start));
    });
    fc.assert(property, seeded);
  });
});
