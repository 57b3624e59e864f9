import { expect, test } from 'vitest';
import { pastItems } from '../../src/schedule/now-next';
import { changeovers, nowAndNextByStage, runningOrders } from '../../src/schedule/stages';

const at = (time) => `2027-07-01T${time}:00.000Z`;
function item(label, times, stage = null) {
  const [startsAt, endsAt = null] = times.split('-').map(at);
  return { id: label, label, startsAt, endsAt, stage };
}
const labels = (items) => items.map(({ label }) => label).join();

const FESTIVAL = [
  item('Line check', '09:00-10:00', 'Main'),
  item('Gates', '12:00'),
  item('Lunch', '12:00-14:30', 'Catering'),
  item('Opener', '13:00-13:45', 'Main'),
  item('Duo', '13:30-14:15', 'Tent'),
  item('Second', '14:05-15:00', 'main'),
  item('Change-over', '14:15', 'Tent'),
  item('Trio', '14:45', 'Tent'),
  item('Curfew', '23:00'),
];

test('each stage has its own Now and Next, and all else shares one', () => {
  const stages = nowAndNextByStage(FESTIVAL, at('13:50'));
  expect(stages.map(({ stage, now, next }) => [stage, labels(now), labels(next)])).toEqual([
    ['Main', '', 'Second'],
    ['Tent', 'Duo', 'Change-over'],
    [null, 'Lunch', 'Curfew'],
  ]);
  expect(nowAndNextByStage(FESTIVAL, at('18:00')).map(({ stage }) => stage)).toEqual([null]);
});

test('one stage and a few places are one running order', () => {
  const club = FESTIVAL.filter(({ stage }) => stage !== 'Tent');
  expect(runningOrders(club)).toEqual([{ stage: null, items: club }]);
  expect(changeovers(club).size).toBe(0);
});

test('a changeover is a short gap on one stage, or an item of that name', () => {
  expect(Object.fromEntries(changeovers(FESTIVAL))).toEqual({
    Second: { kind: 'gap', minutes: 20 },
    'Change-over': { kind: 'item', minutes: 30 },
  });
});

test('an item is past once it is over, however long ago it began', () => {
  expect(labels(pastItems(FESTIVAL, at('13:45')))).toBe('Line check,Gates,Opener');
});
