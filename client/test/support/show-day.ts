import { randomUUID } from 'node:crypto';
import { addDays } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import { owner } from './app';

export function say(person, show, kind: string, body: string, extras = {}) {
  return person.post(`/threads/${show.threadId}/messages`, { clientId: randomUUID(), kind, body, ...extras });
}

/** Tomorrow's show on a tour, with Load In at 9:00 AM and Sam on the crew. Phoenix has no clock changes. */
export async function showDay() {
  const timezone = 'America/Phoenix';
  const date = addDays(dateIn(Date.now(), timezone), 1);
  const pm = await owner();
  const sam = await pm.invite('Sam Okafor');
  const tour = await pm.post('/tours', {
    name: 'Paper Lanterns',
    startDate: date,
    endDate: addDays(date, 3),
  });
  const show = await pm.createShow({ date, tourId: tour.id }, { city: 'Phoenix', timezone });
  await pm.assign(show, sam);
  const items = `/shows/${show.id}/schedule-items`;
  await pm.post(items, { label: 'Load In', startsAt: `${date}T16:00:00Z`, endsAt: `${date}T18:00:00Z` });

  async function moveLoadIn(utcTime: string) {
    const { id, version } = (await pm.get(items)).items[0];
    await pm.patch(`/schedule-items/${id}`, { startsAt: `${date}T${utcTime}:00Z`, version });
  }
  return { pm, sam, tour, show, moveLoadIn };
}
