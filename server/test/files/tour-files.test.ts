import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { createTour } from '../details/tour';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: '2027-03-01T12:00:00Z' });
const upload = (person, day, wholeTour) =>
  person.upload(`/shows/${day.id}/files?wholeTour=${wholeTour}`, 'rider.txt', 'Towels');
const draw = (person, day, wholeTour) =>
  person.attempt('POST', `/shows/${day.id}/plots`, { title: 'Band', wholeTour });

describe.each([
  { kind: 'files', add: upload, opened: '/content' },
  { kind: 'plots', add: draw, opened: '' },
])("a tour's $kind", ({ kind, add, opened }) => {
  const idsOn = async (person, day) =>
    (await person.get(`/shows/${day.id}/${kind}`)).items.map(({ id }) => id);
  const statusOf = async (person, { id }) => (await person.attempt('GET', `/${kind}/${id}${opened}`)).status;

  test('are on every day, also for a local hand, until they are taken off it', async () => {
    const { pm, local, localCall, tour, days } = await createTour(server);
    const phone = await local.connect();
    const { body: shared } = await add(pm, days[0], true);
    const { body: own } = await add(pm, days[0], false);
    await phone.next('changed', ({ subject }) => subject === kind);

    expect(shared).toMatchObject({ showId: null, tourId: tour.id });
    expect(await idsOn(local, days[1])).toEqual([shared.id]);
    expect(await idsOn(pm, await pm.createShow({ tourId: tour.id, date: '2027-03-20' }))).toEqual([
      shared.id,
    ]);
    expect(await idsOn(pm, await pm.createShow())).toEqual([]);
    expect([await statusOf(local, shared), await statusOf(local, own)]).toEqual([200, 404]);
    expect(await statusOf(await server.owner(), shared)).toBe(404);
    expect((await add(local, days[1], true)).status).toBe(403);

    await pm.delete(`/assignments/${localCall.id}`);
    expect(await statusOf(local, shared)).toBe(404);
  });

  test('outlive the day that they were added on, and move between a day and its tour', async () => {
    const { pm, local, days } = await createTour(server);
    const { body: added } = await add(pm, days[0], false);
    const move = (day, wholeTour) =>
      pm.attempt('PUT', `/${kind}/${added.id}/home`, { showId: day.id, wholeTour });
    expect((await move(days[1], true)).status).toBe(422);
    await move(days[0], true);
    await pm.delete(`/shows/${days[0].id}`);
    expect(await statusOf(local, added)).toBe(200);

    await move(days[2], false);
    expect([await idsOn(pm, days[1]), await idsOn(pm, days[2])]).toEqual([[], [added.id]]);
    expect(await statusOf(local, added)).toBe(404);
    expect((await add(pm, await pm.createShow(), true)).status).toBe(422);
  });

  test('leave a day that leaves the tour', async () => {
    const { pm, local, days } = await createTour(server);
    const { body: shared } = await add(pm, days[1], true);
    const phone = await local.connect();
    await pm.patch(`/shows/${days[1].id}`, { tourId: null });
    await phone.next('changed', ({ subject }) => subject === kind);
    expect([await idsOn(local, days[1]), await statusOf(local, shared)]).toEqual([[], 404]);
  });

  test('go to its first show when the tour is deleted', async () => {
    const { pm, local, tour, days } = await createTour(server);
    const { body: shared } = await add(pm, days[2], true);
    const phone = await local.connect();
    await pm.delete(`/tours/${tour.id}`);
    await phone.next('changed', ({ subject }) => subject === kind);
    expect([await idsOn(pm, days[0]), await idsOn(pm, days[2])]).toEqual([[shared.id], []]);
  });
});

test("a link to a tour's file stops with its holder's place on the tour", async () => {
  const { pm, local, localCall, days } = await createTour(server);
  const { body: rider } = await upload(pm, days[0], true);
  const { path } = await local.post(`/files/${rider.id}/links`);
  expect(await (await fetch(server.url + path)).text()).toBe('Towels');
  await pm.delete(`/assignments/${localCall.id}`);
  expect((await fetch(server.url + path)).status).toBe(404);
});

test("a message's file that is given to the tour is the managers' to delete, and then leaves the message", async () => {
  const { pm, local, days } = await createTour(server);
  const { body: file } = await upload(local, days[1], false);
  const messages = `/threads/${days[1].threadId}/messages`;
  await local.post(messages, { clientId: randomUUID(), kind: 'file', body: 'Rider', fileId: file.id });
  await pm.put(`/files/${file.id}/home`, { showId: days[1].id, wholeTour: true });
  expect((await local.attempt('DELETE', `/files/${file.id}`)).status).toBe(403);
  await pm.delete(`/files/${file.id}`);
  expect((await local.get(messages)).messages).toContainEqual(
    expect.objectContaining({ body: 'Rider', fileId: null }),
  );
});

test("deleting an organisation erases its tours' files", async () => {
  const { pm, traveller, local, days } = await createTour(server);
  const { body: rider } = await upload(pm, days[0], true);
  const stored = () => readdirSync(server.context.folder.files, { recursive: true }).join();
  expect(stored()).toContain(rider.storageKey);
  for (const { memberId } of [traveller, local]) await pm.delete(`/members/${memberId}`);
  await pm.delete(`/organisations/${pm.orgId}`, { name: 'Northern Lights Touring' });
  expect(stored()).not.toContain(rider.storageKey);
});
