import { expect, test } from 'vitest';
import { describeStamp, dueStamps, pushOfferFor } from '../../src/schedule/stamps';
import { addMinutes } from '../../src/time/instants';
import { at, item, labels } from './day';

const DAY = { date: '2027-03-12', timezone: 'America/Chicago' };
const curfew = item('Curfew', '23:00', { locked: true });
const headliner = item('Headliner', '21:15-22:45');
const support = (fields = {}) => item('Support', '20:00-20:45', fields);

function offer(first, now: string, revisedAt?: string, later = [headliner, curfew]) {
  const push = pushOfferFor(first, [first, ...later], at(now), revisedAt);
  return push && `${push.from.label} ${push.minutes}`;
}

test('a stamp reads as the clock did, against the plan', () => {
  const played = support({ happenedAt: addMinutes(at('20:12'), 0.75), endedAt: at('20:42') });
  expect(describeStamp(played, 'happenedAt', DAY, 12)).toBe('started 8:12 PM, 12 min late');
  expect(describeStamp(played, 'endedAt', DAY, 24)).toBe('ended 20:42, 3 min early');
  expect(describeStamp(support(), 'happenedAt', DAY, 12)).toBe('');
});

test('a late start offers a push from its item, until that push is made', () => {
  const happenedAt = at('20:12');
  expect(offer(support({ happenedAt }), '20:13')).toBe('Support 12');
  expect(offer(support({ happenedAt, locked: true }), '20:13')).toBe('Headliner 12');
  expect(offer(item('Support', '20:12-20:57', { happenedAt }), '20:13')).toBeUndefined();
  expect(offer(support({ happenedAt: at('20:04') }), '20:13')).toBeUndefined();
  expect(offer(support({ happenedAt }), '22:30')).toBeUndefined();
});

test('a late end offers a push from the next item of its stage that can still move', () => {
  const overran = support({ happenedAt: at('20:00'), endedAt: at('21:05'), stage: 'Main' });
  const later = [item('DJ', '21:00', { stage: 'Tent' }), { ...headliner, stage: 'Main' }];
  expect(offer(overran, '21:05', at('12:00'), later)).toBe('Headliner 20');
  expect(offer(overran, '21:07', at('21:06'), later)).toBeUndefined();
  expect(offer(overran, '21:20', undefined, [{ ...later[1], happenedAt: at('21:15') }])).toBeUndefined();
  expect(offer({ ...overran, stage: null }, '21:05', undefined, [curfew])).toBeUndefined();
});

test('one tap is offered for the item under way and the one that is due', () => {
  const due = (first, now: string) => labels(dueStamps([first, headliner, curfew], at(now)));
  expect(due(support(), '19:00')).toEqual([]);
  expect(due(support(), '20:20')).toEqual(['Support']);
  expect(due(support({ happenedAt: at('20:20') }), '20:20')).toEqual([]);
  expect(due(support({ happenedAt: at('20:20') }), '21:00')).toEqual(['Support', 'Headliner']);
  expect(due(item('Doors', '19:00', { happenedAt: at('19:00') }), '21:00')).toEqual(['Headliner']);
  expect(labels(dueStamps([support(), { ...curfew, happenedAt: at('20:30') }], at('20:31')))).toEqual([]);
});
