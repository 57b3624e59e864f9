import { expect, test } from 'vitest';
import { crewWarning, warningsOf } from '../../src/crew/warnings';
import { at } from '../schedule/day';

function duty(venueName, date, call, end) {
  const day = { date, timezone: 'America/Chicago' };
  const times = { callTime: at(call, day), scheduleEndsAt: end ? at(end, day) : null };
  return { memberId: 'sam', displayName: 'Sam', showId: venueName, venueName, date, ...times };
}

const friday = duty('Harbour Hall', '2027-03-12', '8:00', '25:00');

test('under eight hours between one day and the next call warns on both shows', () => {
  const saturday = duty('The Foundry', '2027-03-13', '8:30', '23:00');
  expect(crewWarning(friday, saturday).message).toBe(
    'Sam has only 7 h 30 min of rest before their call at The Foundry on Sat Mar 13',
  );
  expect(crewWarning(saturday, friday).message).toBe(
    'Sam has only 7 h 30 min of rest after Harbour Hall on Fri Mar 12',
  );
  expect(crewWarning(friday, duty('The Foundry', '2027-03-13', '9:00'))).toBeNull();
});

test('rest is elapsed time, so a night that the clocks shorten counts', () => {
  const warning = crewWarning(duty('A', '2027-03-13', '8:00', '25:00'), duty('B', '2027-03-14', '9:00'));
  expect(warning.message).toContain('only 7 h of rest');
});

test('two shows at once warn, and a matinee before an evening does not', () => {
  expect(crewWarning(friday, duty('B', '2027-03-12', '18:00', '22:00')).kind).toBe('double-booked');
  expect(crewWarning(duty('A', '2027-03-12', '8:00'), duty('B', '2027-03-12', '18:00')).kind).toBe(
    'double-booked',
  );
  expect(crewWarning(duty('A', '2027-03-12', '8:00', '15:00'), duty('B', '2027-03-12', '18:00'))).toBeNull();
});

test('a long day is found behind many short ones, and the work grows only with the number of shows', () => {
  let looks = 0;
  const short = Array.from({ length: 600 }, (_, index) => {
    const time = (minutes: number) => `${9 + Math.floor(minutes / 60)}:${minutes % 60}`;
    const each = duty(`Room ${index}`, '2027-03-12', time(index), time(index + 1));
    return new Proxy(each, { get: (target, key) => ((looks += 1), target[key]) });
  });
  const warnings = warningsOf([friday, ...short], () => true);
  expect(warnings.filter(({ otherShowId }) => otherShowId === 'Harbour Hall')).toHaveLength(600);
  expect(looks).toBeLessThan(600 * 200);
});
