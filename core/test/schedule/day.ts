import { resolveClockTime } from '../../src/time/clock';

const DAY = { date: '2027-03-12', timezone: 'America/Chicago' };

/** `at('25:00')` is 1:00 AM the morning after. */
export function at(time, day = DAY) {
  const [hours, minutes] = time.split(':').map(Number);
  return resolveClockTime(hours * 60 + minutes, day).instant;
}

/** `item('Doors', '19:00-20:00')`, whose id is its label. */
export function item(label, times, fields = {}) {
  const [start, end] = times.split('-');
  const plain = {
    showId: 'show',
    sortIndex: 0,
    version: 1,
    locked: false,
    tbc: false,
    stage: null,
    note: null,
  };
  return { ...plain, id: label, label, startsAt: at(start), endsAt: end ? at(end) : null, ...fields };
}

export const labels = (items) => items.map(({ label }) => label);
export const messages = (clashes) => clashes.map(({ message }) => message);
