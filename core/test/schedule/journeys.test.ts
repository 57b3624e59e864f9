import { expect, test } from 'vitest';
import { describeAudience, isMeantFor, singlesOut } from '../../src/schedule/audience';
import { formatItemTimes } from '../../src/schedule/journeys';
import { formatLocalStart, landingsOf } from '../../src/schedule/landings';

test.each([
  ['America/Chicago', '2027-07-01T17:32:00Z', '10:15 AM ET to 12:32 PM CT, 3 h 17 min'],
  ['America/Detroit', '2027-07-01T16:15:00Z', '10:15 AM ET to 12:15 PM ET, 2 h'],
  ['America/Phoenix', '2027-07-01T19:15:00Z', '10:15 AM ET to 12:15 PM MST, 5 h'],
  ['Asia/Shanghai', '2027-07-02T05:15:00Z', '10:15 AM ET to 1:15 PM +1 CST, 15 h'],
  ['Europe/London', null, '10:15 AM ET'],
])('a journey from New York that ends in %s', (endTimezone, endsAt, text) => {
  const item = { from: 'JFK', startsAt: '2027-07-01T14:15:00Z', endsAt, endTimezone };
  expect(formatItemTimes(item, { date: '2027-07-01', timezone: 'America/New_York' }, 12)).toBe(text);
});

test('an arrival in an hour that happens twice says which', () => {
  const item = {
    to: 'Chicago',
    startsAt: '2027-11-07T03:00:00Z',
    endsAt: '2027-11-07T07:30:00Z',
    endTimezone: 'America/Chicago',
  };
  expect(formatItemTimes(item, { date: '2027-11-06', timezone: 'America/New_York' }, 12)).toBe(
    '11:00 PM ET to 1:30 AM +1 CST, 4 h 30 min',
  );
});

test('what follows a landing in another zone also gives its start on the clocks there', () => {
  const day = { kind: 'work', date: '2027-03-14', timezone: 'America/New_York' };
  const at = (time) => `2027-03-14T${time}:00.000Z`;
  const items = [
    { startsAt: at('12:30') },
    { to: 'ORD', startsAt: at('14:15'), endsAt: at('15:50'), endTimezone: 'America/Chicago' },
    { to: 'DEN', startsAt: at('17:00'), endsAt: at('19:40'), endTimezone: 'America/Denver' },
    {
      to: 'LAX',
      startsAt: at('20:00'),
      endsAt: at('22:30'),
      endTimezone: 'America/Los_Angeles',
      memberIds: ['sam'],
    },
    { to: 'Home', startsAt: at('22:40'), endsAt: at('23:30') },
    { startsAt: at('23:45') },
  ];
  expect(items.map((item) => formatLocalStart(item, landingsOf(items, day), day, 12))).toEqual([
    '',
    '',
    'Starts 12:00 PM CT local time',
    'Starts 2:00 PM MT local time',
    'Starts 4:40 PM MT local time',
    '',
  ]);
  const oneWay = landingsOf(items, { ...day, kind: 'travel' });
  expect(formatLocalStart(items.at(-1), oneWay, day, 12)).toBe('Starts 5:45 PM MT local time');
});

test('Mine is what names me or my department, and what is for everyone', () => {
  const sam = { memberId: 'sam', department: 'audio', displayName: 'Sam' };
  const items = [{}, { departments: ['Audio'] }, { memberIds: ['sam'] }, { departments: ['Video'] }];
  expect(items.map((item) => isMeantFor(item, sam))).toEqual([true, true, true, false]);
  expect(items.map((item) => singlesOut(item, sam))).toEqual([false, true, true, false]);
  expect(describeAudience({ departments: ['Video'], memberIds: ['sam', 'ana'] }, [sam])).toBe(
    'Video, Sam and 1 person',
  );
});
