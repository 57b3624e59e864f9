import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { idsOf, startGroup } from './kinds';
import { onlinePhone, until } from './phone';
import {
  announce,
  bodiesOf,
  draft,
  fetchThread,
  received,
  refused,
  say,
  settle,
  showWithCrew,
  watch,
} from './support';

const server = await serverForFile();
const add = (adder, group, people, clientId = randomUUID()) =>
  adder.attempt('POST', `/threads/${group.id}/people`, { clientId, memberIds: idsOf(people) });
const leave = (person, group) => person.attempt('DELETE', `/threads/${group.id}/membership`);
const itemsOf = async (person, path) => (await person.get(path)).items;

async function sendFile(person, group, name) {
  const { body: file } = await person.upload(`/threads/${group.id}/files`, name, 'contents');
  return say(person, group, '', { kind: 'file', fileId: file.id, clientId: file.clientId });
}

test('two people have one thread, even when both start it at once, and each sees the other’s name', async () => {
  const { crew } = await showWithCrew(server, ['Sam', 'Lee']);
  const [sam, lee] = crew;
  const [his, hers] = await Promise.all([startGroup(sam, [lee, lee, sam]), startGroup(lee, [sam])]);
  expect([his, hers]).toMatchObject([
    { kind: 'direct', title: 'Lee' },
    { id: his.id, title: 'Sam' },
  ]);
  expect((await startGroup(sam, [lee], 'Rigging')).id).not.toBe(his.id);

  await say(sam, his, 'Spare batteries?');
  expect((await itemsOf(lee, '/inbox'))[0]).toMatchObject({
    show: null,
    thread: { id: his.id, kind: 'direct', title: 'Sam' },
    unreadCount: 1,
    lastMessage: { body: 'Spare batteries?' },
  });
  expect(await add(sam, his, [lee])).toMatchObject(refused(422));
  expect(await leave(sam, his)).toMatchObject(refused(422));
});

test('crew write to managers and to those who share a day with them, and to nobody else', async () => {
  const { pm, crew } = await showWithCrew(server, ['Sam', 'Lee']);
  const [[sam, lee], stranger] = [crew, await pm.invite('Robin')];
  expect(idsOf(await itemsOf(sam, '/me/contacts')).sort()).toEqual(idsOf([pm, lee]).sort());
  expect(await sam.attempt('POST', '/threads', { memberIds: idsOf([lee, stranger]) })).toMatchObject(
    refused(404),
  );
  expect(await sam.attempt('POST', '/threads', { memberIds: idsOf([sam]) })).toMatchObject(refused(422));
  const group = await startGroup(sam, [lee, pm]);
  expect(await add(sam, group, [stranger])).toMatchObject(refused(404));
  expect((await add(pm, group, [stranger])).body.title).toBe('Lee, Robin and Sam');
});

test('the owner’s device hears nothing of a group that they are not in', async () => {
  const { pm: owner, crew } = await showWithCrew(server, ['Sam', 'Lee']);
  const [[sam, lee], ana] = [crew, await owner.invite('Ana', { role: 'pm' })];
  const [office, pocket] = [await owner.connect(), await sam.connect()];
  await settle(server, office, owner);
  office.events.length = 0;

  const group = await startGroup(ana, [sam], 'Surprise');
  await add(ana, group, [lee]);
  await say(lee, group, `@everyone @${owner.name} cake at six`);
  await say(lee, group, 'On my way', { kind: 'quick' });
  const notice = await announce(ana, group);
  await sam.put(`/messages/${notice.id}/confirmation`);
  await ana.post(`/messages/${notice.id}/nudges`);
  await lee.delete(`/messages/${(await sendFile(lee, group, 'card.png')).id}`);
  await leave(lee, group);

  await settle(server, office, owner);
  await settle(server, pocket, sam);
  expect(office.events.filter(({ name }) => name !== 'settled')).toEqual([]);
  expect(received(pocket, 'notification')[0]).toMatchObject({
    kind: 'mention',
    threadId: group.id,
    title: 'Surprise',
  });
  expect(received(pocket, 'notification')[0].showId).toBeUndefined();
});

test('someone who is added later gets nothing from before, by any route or event', async () => {
  const { pm, crew } = await showWithCrew(server, ['Sam', 'Lee']);
  const [sam, lee] = crew;
  const group = await startGroup(pm, [sam], 'Heads');
  const [secret, notice] = [await say(sam, group, 'Secret one'), await announce(pm, group, 'Secret two')];
  const carrier = await sendFile(sam, group, 'Secret.txt');
  await pm.put(`/messages/${secret.id}/pin`);
  await add(sam, group, [lee]);
  const [device, phone, samsPhone] = [
    await watch(lee, group),
    await onlinePhone(lee, group),
    await onlinePhone(sam, group),
  ];

  const reply = await say(sam, group, 'As I said', { replyToId: secret.id });
  await pm.put(`/messages/${carrier.id}/pin`);
  expect(await sam.put(`/messages/${notice.id}/confirmation`)).toMatchObject({
    confirmedCount: 1,
    assignedCount: 2,
  });
  expect(await announce(pm, group, 'For all')).toMatchObject({ assignedCount: 3 });
  await settle(server, device, lee);

  const thread = `/threads/${group.id}`;
  const lists = ['/inbox', '/inbox/owed', '/notifications', `/messages/${reply.id}`, `${thread}/files`];
  const pages = ['messages', 'messages?around=1', 'messages?after=0', 'changes?since=0'].map(
    (path) => `${thread}/${path}`,
  );
  const answers = await Promise.all([...lists, ...pages].map(lee.get));
  expect(JSON.stringify([answers, device.events])).not.toContain('Secret');
  expect(await lee.get('/search?q=secret&limit=1')).toEqual({ items: [], nextCursor: null });
  expect(await lee.get(thread)).toMatchObject({ unreadCount: 3 });
  expect(idsOf(await itemsOf(pm, `/messages/${notice.id}/confirmations`))).not.toContain(lee.memberId);
  for (const [method, path, body] of [
    ['GET', `/messages/${secret.id}`],
    ['GET', `/files/${carrier.fileId}/content`],
    ['PUT', `/messages/${notice.id}/confirmation`],
    ['POST', `${thread}/messages`, draft('What?', { replyToId: secret.id })],
    ['POST', `${thread}/messages`, draft('', { kind: 'file', fileId: carrier.fileId })],
  ]) {
    expect(await lee.attempt(method, path, body), path).toMatchObject(refused(404));
  }

  for (const each of [phone, samsPhone]) await each.expectUpToDate();
  expect(phone.bodies).toEqual(['Sam added Lee', 'As I said', 'For all']);
  expect(samsPhone.sync.thread.messages.at(-2).quote.body).toBe('Secret one');
});

test('leaving shuts the thread at once, a late repeat adds nobody back, and coming back starts afresh', async () => {
  const { pm, crew } = await showWithCrew(server, ['Sam', 'Lee']);
  const [sam, lee] = crew;
  const [group, clientId] = [await startGroup(pm, [sam], 'Bus'), randomUUID()];
  await add(pm, group, [lee], clientId);
  const notice = await announce(pm, group);
  const [device, phone] = [await watch(lee, group), await onlinePhone(lee, group)];
  phone.goOffline();
  await leave(lee, group);
  await add(pm, group, [lee], clientId);
  await say(sam, group, 'Behind her back');
  await settle(server, device, lee);
  expect(JSON.stringify(device.events)).not.toContain('Behind');
  expect(await lee.attempt('GET', `/threads/${group.id}`)).toMatchObject(refused(404));
  expect(await pm.get(`/messages/${notice.id}`)).toMatchObject({ assignedCount: 2 });
  expect(bodiesOf((await fetchThread(sam, group)).messages).at(-2)).toBe('Lee left');

  await add(sam, group, [lee]);
  await phone.goOnline();
  await until(() => expect(phone.bodies).toEqual(['Sam added Lee']));
});

test('a group’s starter and its managers remove people, and a late repeat removes nobody again', async () => {
  const { pm, crew } = await showWithCrew(server, ['Sam', 'Lee', 'Kit']);
  const [[sam, lee, kit], clientId] = [crew, randomUUID()];
  const remove = (remover, thread, { memberId }, clientId?) =>
    remover.attempt('POST', `/threads/${thread.id}/removals`, { clientId, memberId });
  const group = await startGroup(sam, [pm, lee, kit], 'Bus');
  const device = await watch(lee, group);

  expect(await remove(kit, group, lee)).toMatchObject(refused(403));
  expect(await remove(sam, group, sam)).toMatchObject(refused(422));
  expect(await remove(pm, await startGroup(pm, [sam]), sam)).toMatchObject(refused(422));
  await remove(sam, group, lee, clientId);
  await say(sam, group, 'Behind her back');
  await settle(server, device, lee);
  expect(JSON.stringify(device.events)).not.toContain('Behind');
  expect(await lee.attempt('GET', `/threads/${group.id}`)).toMatchObject(refused(404));

  await add(kit, group, [lee]);
  await remove(sam, group, lee, clientId);
  const { body } = await remove(pm, group, sam);
  expect(body.people).toMatchObject([{ displayName: 'Kit' }, { displayName: 'Lee' }]);
  expect(bodiesOf((await fetchThread(kit, group)).messages)).toEqual([
    'Sam removed Lee',
    'Behind her back',
    'Kit added Lee',
    expect.stringMatching(/ removed Sam$/),
  ]);
});

test('anyone in a group renames it, the thread says so, and a late repeat undoes nothing', async () => {
  const { pm, crew, show } = await showWithCrew(server, ['Sam', 'Lee']);
  const [[sam, lee], group, clientId] = [crew, await startGroup(pm, crew), randomUUID()];
  const rename = (person, { threadId }, body) => person.attempt('PUT', `/threads/${threadId}/title`, body);
  await rename(sam, group, { clientId, title: 'Bus 1' });
  await rename(lee, group, { title: ' Bus 2 ' });
  await rename(lee, group, { title: 'Bus 2' });
  expect((await rename(sam, group, { clientId, title: 'Bus 1' })).body.title).toBe('Bus 2');
  await rename(sam, group, { title: '' });
  expect((await pm.get(`/threads/${group.id}`)).thread.title).toBe('Lee and Sam');
  expect(bodiesOf((await fetchThread(pm, group)).messages)).toEqual([
    'Sam named the group Bus 1',
    'Lee named the group Bus 2',
    "Sam removed the group's name",
  ]);
  for (const other of [show, await startGroup(sam, [lee])])
    expect(await rename(sam, other, { title: 'Ours' })).toMatchObject(refused(422));
});

test('a group goes, with its files, when the last person leaves', async () => {
  const { pm, sam } = await showWithCrew(server);
  const group = await startGroup(pm, [sam], 'Short-lived');
  const { fileId } = await sendFile(sam, group, 'note.txt');
  for (const person of [pm, sam]) await leave(person, group);
  const { db } = server.context.store;
  expect(await db.selectFrom('files').select('id').where('id', '=', fileId).execute()).toEqual([]);
  expect(await db.selectFrom('threads').select('id').where('id', '=', group.id).execute()).toEqual([]);
});

test('someone who is removed is out of their groups, and their thread for two becomes read-only', async () => {
  const { pm, crew } = await showWithCrew(server, ['Sam', 'Lee']);
  const [sam, lee] = crew;
  const [group, pair] = [await startGroup(pm, crew), await startGroup(pm, [lee])];
  const notice = await announce(pm, group);
  await sendFile(lee, pair, 'invoice.pdf');
  await pm.delete(`/members/${lee.memberId}`);
  expect((await pm.get(`/threads/${group.id}`)).thread.title).toBe('Sam');
  expect(await pm.get(`/messages/${notice.id}`)).toMatchObject({ assignedCount: 2 });
  const { title, readOnlyReason } = (await pm.get(`/threads/${pair.id}`)).thread;
  expect(title).toBe('Lee');
  expect(await pm.attempt('POST', `/threads/${pair.id}/messages`, draft('Hello?'))).toMatchObject(
    refused(422, readOnlyReason),
  );

  await pm.delete(`/members/${sam.memberId}`);
  await pm.delete(`/organisations/${pm.orgId}`, { name: 'Northern Lights Touring' });
  const left = server.context.store.db.selectFrom('threads').select('id').where('orgId', '=', pm.orgId);
  expect(await left.execute()).toEqual([]);
});
