import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';

// A form that gets no answer is sent again with the same clientId, perhaps after a correction.

const server = await serverForFile({ now: NOW });
const day = await ShowDay.create(server);
const { pm, show } = day;
const ana = await pm.invite('Ana', { role: 'pm' });
const DATES = { startDate: '2027-03-12', endDate: '2027-04-18' };
const tour = await pm.post('/tours', { name: 'Spring', ...DATES });
await day.add('Load In', '9:00');

const countOf = async (list: string) => (await pm.get(list)).items.length;

test.each([
  { name: 'venue', path: '/venues', field: 'name', rest: { city: 'Oslo', timezone: 'Europe/Oslo' } },
  { name: 'note', path: `/venues/${show.venueId}/notes`, field: 'body', rest: { showId: show.id } },
  { name: 'tour', path: '/tours', field: 'name', rest: DATES },
  {
    name: 'tour day',
    path: `/tours/${tour.id}/days`,
    list: '/tour-days',
    field: 'city',
    rest: { kind: 'off', date: '2027-03-13' },
  },
  { name: 'plot', path: `${day.path}/plots`, field: 'title' },
  { name: 'template', path: '/templates', field: 'name', rest: { showId: show.id } },
  { name: 'invite', path: '/members', field: 'email', rest: { role: 'crew' } },
])(
  'a repeated $name is one record for each sender, as last typed',
  async ({ path, list = path, field, rest }) => {
    const clientId = randomUUID();
    const send = (person, text) => person.post(path, { ...rest, clientId, [field]: `${text}@example.com` });
    const before = await countOf(list);
    const { id } = await send(pm, 'first');
    expect((await send(pm, 'first')).id).toBe(id);
    expect(await send(pm, 'corrected')).toMatchObject({ id, [field]: 'corrected@example.com' });
    expect((await send(ana, 'hers')).id).not.toBe(id);
    expect(await countOf(list)).toBe(before + 2);
  },
);

test("one manager's clientId does not replay another's schedule item", async () => {
  const fields = { clientId: randomUUID(), startsAt: day.at('19:00') };
  const mine = await pm.post(`${day.path}/schedule-items`, { ...fields, label: 'Doors' });
  const hers = await ana.post(`${day.path}/schedule-items`, { ...fields, label: 'Bar opens' });
  expect([mine.label, hers.label]).toEqual(['Doors', 'Bar opens']);
});

test('a late repeat undoes neither a drawing nor an accepted invite', async () => {
  const blank = { clientId: randomUUID(), title: 'Band' };
  const items = [{ type: 'mic', label: '', x: 0.5, y: 0.5, rotation: 0 }];
  await ana.patch(`/plots/${(await pm.post(`${day.path}/plots`, blank)).id}`, { items, version: 1 });
  expect((await pm.post(`${day.path}/plots`, blank)).items).toEqual(items);

  const sam = await Person.signUp(server, 'Sam');
  const invite = { clientId: randomUUID(), email: sam.email, role: 'crew' };
  await sam.accept((await pm.post('/members', invite)).inviteCode);
  expect((await pm.attempt('POST', '/members', { ...invite, role: 'pm' })).status).toBe(422);
  expect((await sam.get('/me')).member).toMatchObject({ status: 'active', role: 'crew' });
});

test('a repeated organisation is one, as last typed', async () => {
  const person = await Person.signUp(server, 'Noor');
  const clientId = randomUUID();
  const { organisation } = await person.post('/organisations', { clientId, name: 'Norther Lights' });
  await person.post('/organisations', { clientId, name: 'Northern Lights' });
  expect((await person.get('/me')).memberships).toEqual([
    { orgId: organisation.id, name: 'Northern Lights', role: 'owner' },
  ]);
});
