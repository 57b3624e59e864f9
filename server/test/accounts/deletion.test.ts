import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createCast, Scene } from '../access/scene';
import { PASSWORD, Person } from '../support/person';
import { serverForTest } from '../support/vitest-server';

const NAME = { name: 'Northern Lights Touring' };
const deleteAccount = (person, currentPassword = PASSWORD) =>
  person.attempt('DELETE', '/me', { currentPassword });

async function tablesHolding(server, texts: string[]) {
  const { db } = server.context.store;
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'messageWords') continue;
    const rows = JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
    if (texts.some((text) => rows.includes(text))) holding.push(name);
  }
  return holding;
}

it('a deleted account leaves its messages and hours under its name, and nothing else', async () => {
  const server = await serverForTest({ now: '2027-03-10T12:00:00Z' });
  const scene = await new Scene(await createCast(server)).makeEverything();
  const { owner, crew } = scene;
  const { user } = await crew.patch('/me', { phone: '+1 555 0142' });
  await crew.post('/auth/code', { email: crew.email });
  const feed = await crew.post('/calendar-feed');
  const device = await crew.connect();

  expect((await deleteAccount(crew, 'a guess')).status).toBe(422);
  expect((await crew.attempt('DELETE', '/me')).status).toBe(422);
  expect((await deleteAccount(crew)).status).toBe(204);

  await device.closed;
  expect((await crew.attempt('GET', '/me')).status).toBe(401);
  expect((await fetch(feed.url)).status).toBe(404);
  expect(await tablesHolding(server, [user.id, user.email, user.phone])).toEqual([]);
  expect((await owner.get('/time-totals')).items).toMatchObject([
    { memberName: 'Sam Reyes', pendingHours: 4.5 },
  ]);
  expect((await owner.get(`/threads/${await scene.id('thread')}/messages`)).messages).toContainEqual(
    expect.objectContaining({ senderName: 'Sam Reyes', body: 'Gaffer tape' }),
  );

  const newcomer = await Person.signUp(server, 'Another Sam', crew.email);
  await newcomer.accept((await owner.post('/members', { email: crew.email, role: 'crew' })).inviteCode);
  expect((await newcomer.get('/time-entries')).items).toEqual([]);
});

it('a late repeat of an invite does not hand out the record of a deleted account', async () => {
  const server = await serverForTest();
  const [owner, sam] = [await server.owner(), await Person.signUp(server, 'Sam')];
  const invite = { clientId: randomUUID(), email: sam.email, role: 'crew' };
  await sam.accept((await owner.post('/members', invite)).inviteCode);
  await deleteAccount(sam);
  expect((await owner.attempt('POST', '/members', invite)).status).toBe(410);
});

it('an owner hands over first, and a refusal leaves their other memberships alone', async () => {
  const server = await serverForTest();
  const pat = await (await server.owner()).invite('Pat');
  await pat.createOrganisation('Side project');
  const heir = await pat.invite('Alex');
  expect(await deleteAccount(pat)).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('You own Side project') },
  });
  expect((await pat.get('/me')).memberships).toHaveLength(2);
  await pat.post(`/members/${heir.memberId}/ownership`);
  expect((await deleteAccount(pat)).status).toBe(204);
});

it('an organisation that holds only its owner is deleted with its files, and no other is touched', async () => {
  const server = await serverForTest({ now: '2027-03-10T12:00:00Z' });
  const other = await new Scene(await createCast(server)).makeEverything();
  const othersFiles = readdirSync(server.context.folder.files);
  const scene = await new Scene(await createCast(server)).makeEverything();
  const { owner, crew, spare } = scene;
  await owner.post('/calendar-feed');
  const remove = async (body) =>
    (await owner.attempt('DELETE', `/organisations/${owner.orgId}`, body)).status;

  expect(await remove(NAME)).toBe(422);
  for (const { memberId } of [crew, spare]) await owner.delete(`/members/${memberId}`);
  expect(await remove({ name: 'Southbound' })).toBe(422);
  expect(await remove(NAME)).toBe(204);

  expect(
    await tablesHolding(server, [owner.orgId, owner.memberId, crew.memberId, ...scene.kinds.keys()]),
  ).toEqual([]);
  expect(readdirSync(server.context.folder.files)).toEqual(othersFiles);
  expect((await other.crew.get('/time-entries')).items).toHaveLength(1);
  expect(await owner.get('/me')).toMatchObject({ member: null, memberships: [] });
  expect((await deleteAccount(owner)).status).toBe(204);
});

it('a deletion that was cut short is finished later', async () => {
  const server = await serverForTest();
  const [owner, other] = [await server.owner(), await server.owner()];
  const before = readdirSync(server.context.folder.files);
  await owner.upload(`/shows/${(await owner.createShow()).id}/files`, 'patch.txt', 'kick');
  const { db } = server.context.store;
  await db.updateTable('members').set({ status: 'removed' }).where('orgId', '=', owner.orgId).execute();

  await server.context.jobs.runAll();
  expect(await db.selectFrom('organisations').select('id').execute()).toEqual([{ id: other.orgId }]);
  expect(readdirSync(server.context.folder.files)).toEqual(before);
});
