import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findClashes } from '../../src/schedule/clashes';
import { editedItem, stagesOf } from '../../src/schedule/items';
import { nowAndNext } from '../../src/schedule/now-next';
import { isInTimeOrder, placedByTime, sortedByTime } from '../../src/schedule/order';
import { describeTimeChange } from '../../src/schedule/posts';
import { planPush } from '../../src/schedule/push';
import { at, item, labels, messages } from './day';

describe('overlaps', () => {
  test('10:00 to 10:30, then 10:25 to 11:00, is five minutes on the same day', () => {
    const clashes = findClashes([item('A', '10:00-10:30'), item('B', '10:25-11:00')]);
    expect(messages(clashes)).toEqual(['B overlaps A by 5 min']);
  });

  test('items that touch, have no length or are on other stages do not overlap', () => {
    const items = [
      item('A', '10:00-11:00', { stage: 'Main' }),
      item('B', '11:00-12:00', { stage: 'Main' }),
      item('C', '10:30', { stage: 'Main' }),
      item('D', '10:00-12:00', { stage: 'Tent' }),
      item('E', '10:00-12:00'),
    ];
    expect(findClashes(items)).toEqual([]);
  });

  test('a stage is the same in any letter case, and a long item overlaps all inside it', () => {
    const items = [
      item('A', '10:00-14:00', { stage: 'Main' }),
      item('B', '11:00-11:30', { stage: 'MAIN' }),
      item('C', '13:00-15:00', { stage: 'main' }),
    ];
    expect(messages(findClashes(items))).toEqual(['B overlaps A by 30 min', 'C overlaps A by 1 h']);
    expect(stagesOf(items)).toEqual(['Main']);
  });

  test('a set that runs past the curfew shows on any stage', () => {
    const items = [item('Set', '22:00-23:05', { stage: 'Tent' }), item('Curfew', '23:00', { locked: true })];
    expect(messages(findClashes(items))).toEqual(['Set ends 5 min past Curfew']);
  });
});

describe('a push', () => {
  const evening = [
    item('Dinner', '17:00-18:50', { locked: true }),
    item('Doors', '19:00-20:00'),
    item('Headliner', '21:15-22:45'),
    item('Curfew', '23:00', { locked: true }),
    item('Load Out', '24:30'),
  ];
  const moved = (plan) => labels(plan.moves.map(({ after }) => after));

  test('leaves a locked item and shows the overrun', () => {
    const plan = planPush(evening, { fromItemId: 'Doors', minutes: 20 });
    expect(moved(plan)).toEqual(['Doors', 'Headliner', 'Load Out']);
    expect(plan.rows[2].after.startsAt).toBe(at('23:00'));
    expect(messages(plan.clashes)).toEqual(['Headliner would end 5 min past Curfew']);
  });

  test('warns when an item jumps clean over a locked one, or is pulled into one', () => {
    const clashes = (minutes) => messages(planPush(evening, { fromItemId: 'Doors', minutes }).clashes);
    expect(clashes(120)).toEqual(['Headliner would end 1 h 45 min past Curfew']);
    expect(clashes(-15)).toEqual(['Doors would start 5 min before Dinner ends']);
  });

  test('of one item reports the overlap it makes', () => {
    const plan = planPush(evening, { fromItemId: 'Doors', minutes: 90, onlyThisItem: true });
    expect(moved(plan)).toEqual(['Doors']);
    expect(messages(plan.clashes)).toEqual(['Headliner would overlap Doors by 15 min']);
  });

  test('goes by time, not by place in the list, and keeps to its stage unless widened', () => {
    const items = [
      item('Late', '20:00', { stage: 'main' }),
      item('First', '18:00', { stage: 'Main' }),
      item('Early', '12:00', { stage: 'Main' }),
      item('Tent', '18:00', { stage: 'Tent' }),
      item('Bus', '23:00'),
    ];
    const push = { fromItemId: 'First', minutes: 20 };
    expect(moved(planPush(items, push))).toEqual(['Late', 'First']);
    expect(moved(planPush(items, { ...push, allStages: true }))).toEqual(['Late', 'First', 'Tent', 'Bus']);
  });
});

describe('editing', () => {
  test('a new start keeps the length unless the end is given too', () => {
    const doors = item('Doors', '19:00-20:00');
    expect(editedItem(doors, { startsAt: at('19:30') }).endsAt).toBe(at('20:30'));
    expect(editedItem(doors, { startsAt: at('19:30'), endsAt: at('20:00') }).endsAt).toBe(at('20:00'));
    expect(editedItem(doors, { startsAt: at('19:30'), endsAt: null }).endsAt).toBeNull();
    expect(() => editedItem(doors, { endsAt: at('18:00') })).toThrow('Doors must end after it starts');
  });

  test('re-timed items take their place by time and the rest keep their order', () => {
    const entries = fc.array(fc.tuple(fc.nat(23), fc.boolean()), { maxLength: 12 });
    fc.assert(
      fc.property(entries, (list) => {
        const items = list.map(([hour], index) => item(`#${index}`, `${hour}:00`));
        const retimed = new Set(labels(items.filter((_, index) => list[index][1])));
        const others = (all) => all.filter(({ id }) => !retimed.has(id));
        expect(others(placedByTime(items, retimed))).toEqual(others(items));

        const orderly = [...items.filter(({ id }) => retimed.has(id)), ...sortedByTime(others(items))];
        expect(placedByTime(orderly, retimed)).toHaveLength(items.length);
        expect(isInTimeOrder(placedByTime(orderly, retimed))).toBe(true);
      }),
      { seed: 7 },
    );
  });
});

describe('now and next', () => {
  const items = [item('Load In', '9:00'), item('Encore', '23:30-24:30'), item('Bus', '26:00')];
  const seenAt = (time) => Object.values(nowAndNext(items, at(time))).map(labels);

  test('23:30 to 00:30 is Now at 00:10', () => {
    expect(seenAt('24:10')).toEqual([['Encore'], ['Bus']]);
  });

  test('an item without an end lasts until the next, or an hour if it is the last', () => {
    expect(seenAt('8:59')).toEqual([[], ['Load In']]);
    expect(seenAt('23:29')).toEqual([['Load In'], ['Encore']]);
    expect(seenAt('24:30')).toEqual([[], ['Bus']]);
    expect(seenAt('26:59')).toEqual([['Bus'], []]);
    expect(seenAt('27:00')).toEqual([[], []]);
  });
});

test.each([
  ['2027-03-12T15:00Z', '2027-03-12T14:00Z', 'America/Chicago', '9:00 AM to 8:00 AM'],
  ['2027-03-13T05:45Z', '2027-03-13T06:15Z', 'America/Chicago', '11:45 PM to 12:15 AM'],
  ['2027-03-13T03:00Z', '2027-03-13T14:59Z', 'America/Chicago', '9:00 PM to 8:59 AM'],
  [
    '2027-03-13T03:00Z',
    '2027-03-13T15:00Z',
    'America/Chicago',
    '9:00 PM to 9:00 AM (Fri Mar 12 to Sat Mar 13)',
  ],
  ['2027-03-12T12:00Z', '2027-03-13T03:00Z', 'America/Chicago', '6:00 AM to 9:00 PM'],
  ['2027-11-07T06:30Z', '2027-11-07T07:30Z', 'America/Chicago', '1:30 AM to 1:30 AM (CDT to CST)'],
  [
    '2027-10-30T08:00Z',
    '2027-11-01T09:00Z',
    'Europe/Madrid',
    '10:00 AM to 10:00 AM (Sat Oct 30 to Mon Nov 1) (CEST to CET)',
  ],
])('%s to %s in %s reads "%s"', (from, to, zone, wording) => {
  expect(describeTimeChange(from, to, zone)).toBe(wording);
});
