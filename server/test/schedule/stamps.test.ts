import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { ShowDay } from './show-day';

// The morning after the default show.
const server = await serverForFile({ now: '2027-03-13T15:00:00Z' });

const stamp = (day, item, fields) => day.pm.patch(`/schedule-items/${item.id}/stamps`, fields);
const ran = (day, item, from: string, to: string) =>
  stamp(day, item, { happenedAt: day.at(from), endedAt: day.at(to) });
const visitsTo = async (person, venueId) => (await person.get(`/venues/${venueId}/timings`)).items;

test('a stamp changes no planned time, version or revision, and tells nobody', async () => {
  const day = await ShowDay.create(server);
  const item = await day.add('Load In', '9:00-11:00');
  const before = await day.pm.get(`${day.path}/schedule-items`);
  const stamped = await stamp(day, item, { happenedAt: day.at('9:12') });
  expect(stamped).toEqual({ ...item, happenedAt: day.at('9:12'), endedAt: null });
  expect(await day.pm.get(`${day.path}/schedule-items`)).toEqual({ ...before, items: [stamped] });
  expect((await day.thread()).messages).toEqual([]);

  await day.push(item, 30);
  expect(await day.items()).toMatchObject([{ startsAt: day.at('9:30'), happenedAt: day.at('9:12') }]);
});

test('it can be corrected or taken back, and a late repeat of the tap undoes neither', async () => {
  const day = await ShowDay.create(server);
  const item = await day.add('Doors', '19:00');
  const tap = { happenedAt: day.at('19:12'), clientId: randomUUID() };
  await stamp(day, item, tap);
  await stamp(day, item, { happenedAt: day.at('19:05') });
  expect(await stamp(day, item, tap)).toMatchObject({ happenedAt: day.at('19:05') });
  await stamp(day, item, { happenedAt: null });
  expect(await stamp(day, item, tap)).toEqual(item);
});

test('it refuses the future, an end before the start, and overwriting a stamp unseen', async () => {
  const day = await ShowDay.create(server);
  const item = await day.add('Doors', '19:00');
  await stamp(day, item, { happenedAt: day.at('19:12') });
  await expect(stamp(day, item, { endedAt: '2027-03-13T16:00:00Z' })).rejects.toThrow('in the future');
  await expect(stamp(day, item, { endedAt: day.at('19:00') })).rejects.toThrow('before the real start');
  await expect(
    stamp(day, item, { happenedAt: day.at('19:14'), basedOn: { happenedAt: null } }),
  ).rejects.toThrow(': 409 ');
  expect(await day.items()).toMatchObject([{ happenedAt: day.at('19:12'), endedAt: null }]);
});

test('any member reads how long loads took at a venue, and a copy of the show has no stamps', async () => {
  const day = await ShowDay.create(server);
  const { venueId } = day.show;
  await ran(day, await day.add('Load-in', '9:00-11:00'), '9:10', '11:50');
  await ran(day, await day.add('Unloading merch', '12:00'), '12:00', '12:30');
  await ran(day, await day.add('Load Out', '23:00'), '23:20', '24:55');
  await stamp(day, await day.add('Video load in', '10:00'), { happenedAt: day.at('10:00') });
  const copy = await day.pm.post(`${day.path}/duplicates`, { venueId, date: '2027-03-20', status: 'draft' });
  const copied = await new ShowDay(day.pm, copy).items();
  expect(copied.map(({ happenedAt }) => happenedAt)).toEqual([null, null, null, null]);

  const visits = [
    {
      showId: day.show.id,
      date: day.show.date,
      timings: [
        { label: 'Load-in', minutes: 160, plannedMinutes: 120 },
        { label: 'Load Out', minutes: 95, plannedMinutes: null },
      ],
    },
  ];
  expect(await visitsTo(await day.pm.invite('Sam'), venueId)).toEqual(visits);
  expect((await day.pm.get(`/venues/${venueId}/notes`)).items).toEqual([]);

  const elsewhere = (await day.pm.createShow({}, { name: 'Annex' })).venueId;
  await day.change({ venueId: elsewhere, date: '2027-04-02' });
  expect([await visitsTo(day.pm, venueId), await visitsTo(day.pm, elsewhere)]).toEqual([visits, []]);
});
