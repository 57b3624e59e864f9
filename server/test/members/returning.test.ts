import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';
import { shift } from '../timesheets/support';

const server = await serverForFile({ now: '2027-03-14T12:00:00Z' });
const crewOf = async (pm, show) => (await pm.get(`/shows/${show.id}/assignments`)).items;

/** Sam worked a show that is over, and was due on one to come. */
async function afterRemoval() {
  const pm = await server.owner();
  const sam = await pm.invite('Sam Okafor', { department: 'Audio' });
  await sam.patch('/me', { phone: '555 0142' });
  const [past, coming] = [await pm.createShow(), await pm.createShow({ date: '2027-03-20' })];
  for (const show of [past, coming]) await pm.assign(show, sam);
  const entry = await sam.post('/time-entries', shift(past));
  const feed = await sam.post('/calendar-feed');
  await pm.delete(`/members/${sam.memberId}`);
  return { pm, sam, past, coming, entry, feed };
}

it('a removed member stays on past crew lists, with no access, number or confirmation owed', async () => {
  const { pm, sam, past, coming } = await afterRemoval();
  expect(await crewOf(pm, past)).toMatchObject([
    {
      displayName: 'Sam Okafor',
      role: 'Stagehand',
      callTime: '2027-03-12T14:00:00.000Z',
      removed: true,
      phone: null,
    },
  ]);
  expect(await crewOf(pm, coming)).toEqual([]);
  expect((await sam.attempt('GET', `/shows/${past.id}`)).status).toBe(403);

  const announcement = { clientId: randomUUID(), kind: 'announcement', body: 'Send your hours' };
  expect(await pm.post(`/threads/${past.threadId}/messages`, announcement)).toMatchObject({
    assignedCount: 0,
  });
  const copy = await pm.post(`/shows/${past.id}/duplicates`, {
    date: '2027-04-01',
    venueId: past.venueId,
    status: 'draft',
    withCrew: true,
  });
  expect(await crewOf(pm, copy)).toEqual([]);
});

it('someone invited back is one person, with their hours, past shows and the invite’s role and calls', async () => {
  const { pm, sam, past, coming, entry, feed } = await afterRemoval();
  const { memberId } = sam;
  const invite = await pm.post('/members', { email: 'sams.other@example.com', role: 'pm' });
  await pm.assign(coming, { memberId: invite.id });
  await sam.accept(invite.inviteCode);

  expect((await pm.get('/members')).items).toMatchObject([
    { role: 'owner' },
    { id: memberId, role: 'pm', department: 'Audio', email: sam.email, status: 'active' },
  ]);
  expect((await sam.get('/time-entries?mine=true')).items).toMatchObject([{ id: entry.id }]);
  await sam.post(
    '/time-entries',
    shift(past, { start: '2027-03-13T01:00:00Z', end: '2027-03-13T03:00:00Z' }),
  );
  expect((await pm.get('/time-totals')).items).toMatchObject([{ memberId, pendingHours: 9.25 }]);
  for (const show of [past, coming]) {
    expect((await crewOf(pm, show)).map((call) => [call.memberId, call.removed])).toEqual([
      [memberId, undefined],
    ]);
  }
  expect((await fetch(feed.url)).status).toBe(404);
});

it('whoever else uses an invite made for a removed member gets nothing of theirs', async () => {
  const { pm, sam } = await afterRemoval();
  const lee = await Person.signUp(server, 'Lee');
  await lee.accept((await pm.post('/members', { email: sam.email, role: 'crew' })).inviteCode);
  expect((await lee.get('/time-entries')).items).toEqual([]);
});

it('a pending invite says whose it is, and a used one is known to its member alone', async () => {
  const pm = await server.owner();
  const sam = await Person.signUp(server, 'Sam');
  const { inviteCode: code } = await pm.post('/members', { email: sam.email, role: 'pm' });
  const preview = () => new Person(server).attempt('POST', '/invites/preview', { code: code.toLowerCase() });
  expect((await preview()).body).toEqual({
    organisationName: 'Northern Lights Touring',
    role: 'pm',
    email: sam.email,
  });
  await sam.accept(code);
  expect((await preview()).status).toBe(422);
  expect((await sam.get('/me')).memberships).toMatchObject([{ orgId: pm.orgId, usedInviteCode: code }]);
});
