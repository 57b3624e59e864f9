import { randomUUID } from 'node:crypto';
import { applyChanges, applyReceipt, threadFrom } from '@crew/core/talkback/thread';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { threadOfKind } from './kinds';
import { cancel, fetchThread, received, say, settle, showWithCrew, watch } from './support';

const server = await serverForFile({ now: '2027-03-12T16:00:00Z' });
const ANSWERS = ['Aboard', 'On my way'];
const ask = (pm, show, fields) => say(pm, show, 'Bus call: aboard?', { kind: 'announcement', ...fields });
const owedBy = async (person) => (await person.get('/inbox/owed')).items.map(({ message }) => message.id);

test('an addressed announcement is read by all, and owed by whoever is in the department now', async () => {
  const { pm, show, crew } = await showWithCrew(server, ['Sam/Audio', 'Jo/Lighting', 'Kit/Video']);
  const [sam, jo, kit] = crew;
  const devices = await Promise.all(crew.map((person) => person.connect()));
  const to = { departments: ['audio'], memberIds: [jo.memberId] };
  const { id, ...sent } = await ask(pm, show, { to });
  expect(sent).toMatchObject({ to, assignedCount: 2, confirmedCount: 0 });
  expect((await fetchThread(kit, show)).messages).toMatchObject([{ id, to }]);
  expect(await Promise.all(crew.map(owedBy))).toEqual([[id], [id], []]);
  await Promise.all(devices.map((device, at) => settle(server, device, crew[at])));
  const kinds = devices.map((device) => received(device, 'notification').map(({ kind }) => kind));
  expect(kinds).toEqual([['announcement'], ['announcement'], ['message']]);

  await expect(kit.put(`/messages/${id}/confirmation`)).rejects.toThrow(
    '422 This announcement is not addressed to you',
  );
  expect(await sam.put(`/messages/${id}/confirmation`)).toMatchObject({
    confirmedCount: 1,
    assignedCount: 2,
  });
  const listed = async () =>
    (await pm.get(`/messages/${id}/confirmations`)).items.map((one) => one.displayName);
  expect(await listed()).toEqual(['Jo', 'Sam']);

  await pm.assign(show, await pm.invite('Lee', { department: 'Audio' }));
  await pm.patch(`/members/${kit.memberId}`, { department: 'Audio' });
  await pm.patch(`/members/${sam.memberId}`, { department: 'Stage' });
  expect(await pm.get(`/messages/${id}`)).toMatchObject({ confirmedCount: 0, assignedCount: 3 });
  expect(await listed()).toEqual(['Jo', 'Kit', 'Lee']);
  expect(await owedBy(kit)).toEqual([id]);
});

test('any answer confirms a check and can be changed, and a late repeat undoes nothing', async () => {
  const { pm, show, crew, assignments } = await showWithCrew(server, ['Sam', 'Jo', 'Kit']);
  const [sam, jo, kit] = crew;
  const { id, ...sent } = await ask(pm, show, { answers: ANSWERS });
  expect(sent).toMatchObject({ answers: ANSWERS, answerCounts: [0, 0] });
  const before = threadFrom(await fetchThread(sam, show));
  const [phone, desk] = [await watch(sam, show), await watch(pm, show)];

  const first = { messageId: id, clientId: randomUUID(), answer: 'On my way' };
  expect((await phone.ask('confirm', first)).message).toMatchObject({
    confirmedCount: 1,
    answerCounts: [0, 1],
  });
  expect(await owedBy(sam)).toEqual([]);
  await sam.put(`/messages/${id}/answer`, { answer: 'aboard' });
  const settled = { answer: 'Aboard', confirmedCount: 1, answerCounts: [1, 0] };
  expect((await phone.ask('confirm', first)).message).toMatchObject(settled);
  expect(await sam.put(`/messages/${id}/confirmation`)).toMatchObject(settled);

  await settle(server, phone, sam);
  await settle(server, desk, pm);
  const live = received(phone, 'confirmation').reduce(applyChanges, before);
  const outOfOrder = received(phone, 'receipt').toReversed().reduce(applyReceipt, live);
  expect(outOfOrder.messages).toEqual((await fetchThread(sam, show)).messages);
  expect(received(desk, 'confirmation').at(-1).messages).toMatchObject([{ answerCounts: [1, 0] }]);
  expect(JSON.stringify(received(desk, 'confirmation', 'receipt'))).not.toContain('answeredAt');

  // What an app that knows no checks sends. It must not count as aboard.
  const plain = await (await jo.connect()).ask('confirm', { messageId: id, clientId: randomUUID() });
  expect(plain.message).toMatchObject({ confirmedCount: 2, answerCounts: [1, 0] });
  const { items } = await pm.get(`/messages/${id}/confirmations`);
  expect(items.map(({ answer }) => answer)).toEqual([undefined, undefined, 'Aboard']);

  await pm.delete(`/assignments/${assignments[0].id}`);
  expect(await pm.get(`/messages/${id}`)).toMatchObject({ assignedCount: 2, answerCounts: [0, 0] });
  await cancel(pm, show);
  await expect(kit.put(`/messages/${id}/answer`, { answer: 'Aboard' })).rejects.toThrow(
    '422 This show is cancelled',
  );
});

test('a mistake in the addressees or the answers is refused by name', async () => {
  const { pm, show, sam } = await showWithCrew(server, ['Sam/Audio']);
  for (const [fields, reason] of [
    [{ to: {} }, /Name a department or a person/],
    [{ to: { departments: ['Audoi'] } }, /Nobody is in a department named Audoi/],
    [{ to: { memberIds: [pm.memberId] } }, /not on this crew/],
    [{ answers: ['A', 'B', 'C', 'D'] }, /at most 3 answers/],
    [{ answers: ['Yes', 'yes'] }, /Two answers are the same/],
    [{ kind: 'text', to: { memberIds: [sam.memberId] } }, /Only an announcement is addressed/],
  ] as const) {
    await expect(ask(pm, show, fields)).rejects.toThrow(reason);
  }
  const answer = async (fields) =>
    sam.put(`/messages/${(await ask(pm, show, fields)).id}/answer`, { answer: 'No' });
  await expect(answer({ answers: ANSWERS })).rejects.toThrow('422 The answer is one of Aboard, On my way');
  await expect(answer({})).rejects.toThrow(/Only a check/);
});

test.each(['tour', 'group'] as const)('an addressed check works in the thread of a %s', async (kind) => {
  const { pm, crew } = await showWithCrew(server, ['Sam/Audio', 'Jo/Video']);
  const thread = await threadOfKind(kind, pm, crew);
  const { id } = await ask(pm, thread, { answers: ANSWERS, to: { departments: ['Audio'] } });
  expect(await Promise.all(crew.map(owedBy))).toEqual([[id], []]);
  await crew[0].put(`/messages/${id}/answer`, { answer: 'Aboard' });
  await pm.patch(`/members/${crew[1].memberId}`, { department: 'Audio' });
  expect(await pm.get(`/messages/${id}`)).toMatchObject({ answerCounts: [1, 0], assignedCount: 2 });
  const { items } = await pm.get(`/messages/${id}/confirmations`);
  expect(items.map(({ displayName, answer }) => [displayName, answer])).toEqual([
    ['Jo', undefined],
    ['Sam', 'Aboard'],
  ]);
});
