import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { createTour, setParty } from './kinds';
import { announce, bodiesOf, fetchThread, received, refused, say, settle, watch } from './support';

const server = await serverForFile({ now: '2027-03-10T12:00:00Z' });

async function onTour() {
  const pm = await server.owner();
  const [sam, lee, tour] = [await pm.invite('Sam'), await pm.invite('Lee'), await createTour(pm)];
  const show = await pm.createShow({ tourId: tour.id });
  await setParty(pm, tour, [sam, lee]);
  return { pm, sam, lee, tour, show };
}

test('a tour’s thread is for its party and the managers, and a local hand gets neither it nor its files', async () => {
  const { pm, sam, tour, show } = await onTour();
  const local = await pm.invite('Robin');
  await pm.assign(show, local);
  expect((await sam.get(`/tours/${tour.id}`)).threadId).toBe(tour.threadId);
  expect(await local.get(`/tours/${tour.id}`)).not.toHaveProperty('threadId');
  expect((await sam.get('/threads')).items).toMatchObject([
    { id: tour.threadId, kind: 'tour', title: 'Spring' },
  ]);

  const office = await pm.connect();
  const { body: file } = await sam.upload(`/threads/${tour.threadId}/files`, 'passport.jpg', 'scan');
  await say(sam, tour, 'Mine', { kind: 'file', fileId: file.id });
  await settle(server, office, pm);
  expect(received(office, 'notification')).toMatchObject([{ title: 'Spring', body: 'Sam: Mine' }]);
  expect((await pm.get('/inbox/unread')).items).toMatchObject([{ threadId: tour.threadId, unreadCount: 1 }]);
  expect((await pm.get('/search?q=passport')).items).toMatchObject([
    { show: null, thread: { title: 'Spring' } },
  ]);
  expect((await pm.get(`/shows/${show.id}/files`)).items).toEqual([]);
  expect(await local.attempt('GET', `/files/${file.id}/content`)).toMatchObject(refused(404));
  const widened = await pm.attempt('PUT', `/files/${file.id}/home`, { showId: show.id, wholeTour: true });
  expect(widened).toMatchObject(refused(422));
});

test('the thread follows the party: its counts, what is owed and who hears it', async () => {
  const { pm, sam, lee, tour } = await onTour();
  const notice = await announce(pm, tour, 'Passports tomorrow');
  expect(notice.assignedCount).toBe(2);
  expect((await lee.get('/inbox/owed')).items).toMatchObject([{ message: { id: notice.id } }]);
  const device = await watch(lee, tour);

  await setParty(pm, tour, [sam]);
  await say(sam, tour, 'Room 412');
  await settle(server, device, lee);
  expect(JSON.stringify(device.events)).not.toContain('Room 412');
  expect((await lee.get('/inbox/owed')).items).toEqual([]);
  expect((await pm.get(`/messages/${notice.id}`)).assignedCount).toBe(1);

  await setParty(pm, tour, [sam, lee]);
  expect(bodiesOf((await fetchThread(lee, tour)).messages)).toEqual(['Passports tomorrow', 'Room 412']);
});

test('deleting a tour keeps what was written, as a group, and takes an unused thread with it', async () => {
  const [used, unused] = [await onTour(), await onTour()];
  await say(used.sam, used.tour, 'Thanks, all');
  for (const { pm, tour } of [used, unused]) await pm.delete(`/tours/${tour.id}`);
  expect((await used.lee.get('/threads')).items).toMatchObject([
    { kind: 'group', title: 'Spring', people: [{}, {}] },
  ]);
  expect(bodiesOf((await fetchThread(used.lee, used.tour)).messages)).toEqual(['Thanks, all']);
  expect(await unused.pm.attempt('GET', `/threads/${unused.tour.threadId}`)).toMatchObject(refused(404));
});

test('deleting a tour leaves its announcements with the party, so that no manager comes to owe them', async () => {
  const { pm, sam, lee, tour } = await onTour();
  const { id } = await announce(pm, tour, 'Passports tomorrow');
  await sam.put(`/messages/${id}/confirmation`);
  await pm.delete(`/tours/${tour.id}`);
  expect(await pm.get(`/messages/${id}`)).toMatchObject({ confirmedCount: 1, assignedCount: 2 });
  expect((await pm.get('/inbox/owed')).items).toEqual([]);
  expect((await lee.get('/inbox/owed')).items).toMatchObject([{ message: { id } }]);
});
