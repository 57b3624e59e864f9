import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startMailServer } from '../support/mail-server';
import { serverForFile, serverForTest } from '../support/vitest-server';
import { received, settle } from '../talkback/support';
import { NOW, ShowDay } from './show-day';

const server = await serverForFile({ now: NOW });
const reason = 'Storm overhead';
const POST = 'Doors moved 7:00 PM to 7:20 PM\nHeadliner moved 9:00 PM to 9:20 PM';
const ANNOUNCED = 'Doors pushed 20 min: Storm overhead';
const UNDONE = 'Push undone: Doors moved back to 7:00 PM';

const undo = (day, shift) => day.pm.post(`/schedule-shifts/${shift.shiftId}/undo`);
const said = async (day) => (await day.thread()).messages.map(({ kind, body }) => [kind, body]);

async function evening(on = server) {
  const day = await ShowDay.create(on);
  const doors = await day.add('Doors', '19:00');
  await day.add('Headliner', '21:00');
  return { day, doors, sam: await day.join('Sam') };
}

test('the post keeps its wording, and the reason follows as an announcement that crew confirm', async () => {
  const { day, doors, sam } = await evening();
  const clientId = randomUUID();
  await Promise.all([1, 2, 3].map(() => day.push(doors, 20, { reason, clientId })));
  expect(await said(day)).toEqual([
    ['system', POST],
    ['announcement', ANNOUNCED],
  ]);
  const announcement = (await day.thread()).messages[1];
  expect(announcement).toMatchObject({ senderName: 'Pat Morgan', confirmedCount: 0, assignedCount: 1 });
  await sam.put(`/messages/${announcement.id}/confirmation`);
  expect((await day.thread()).messages[1]).toMatchObject({ confirmedCount: 1, assignedCount: 1 });
});

test('a blank reason is none, and a push that is refused announces nothing', async () => {
  const { day, doors } = await evening();
  await expect(day.push(doors, 20, { reason, revision: 0 })).rejects.toThrow(': 409 ');
  await expect(day.push(doors, 20, { reason: 'x'.repeat(201) })).rejects.toThrow(': 422 ');
  await day.push(doors, 20, { reason: '  ' });
  expect(await said(day)).toEqual([['system', POST]]);
});

test('a device is alerted once, with the reason and the times, in place of a merged post', async () => {
  const { day, doors, sam } = await evening();
  const pocket = await sam.connect();
  await day.push(doors, 5);
  await day.push(doors, 15, { reason });
  await settle(server, pocket, sam);
  const [plain, ...others] = received(pocket, 'notification');
  expect(others).toMatchObject([
    {
      id: (await day.thread()).messages[1].id,
      kind: 'announcement',
      alsoKind: 'time-change',
      replacesId: plain.id,
      body: `Pat Morgan: Doors pushed 15 min: Storm overhead\n${POST}`,
    },
  ]);
});

test('someone who is away gets one mail for the push, and one for its undoing', async () => {
  const mail = await startMailServer();
  onTestFinished(() => mail.stop());
  const own = await serverForTest({ now: '2027-03-12T12:00:00Z', env: { SMTP_URL: mail.url } });
  async function mailAfter(seconds: number) {
    own.clock.advance({ seconds });
    await own.context.mailSender.flush();
    return mail.received.splice(0).map(({ text }) => text.replaceAll('\r', ''));
  }
  const { day, doors } = await evening(own);
  await mailAfter(60);
  const shift = await day.push(doors, 20, { reason });
  expect(await mailAfter(30)).toEqual([expect.stringContaining(`${ANNOUNCED}\n${POST}`)]);
  await undo(day, shift);
  expect(await mailAfter(60)).toEqual([expect.stringContaining(UNDONE)]);
});

test.each([
  ['at once', 0, []],
  ['later', 60, [POST, 'Doors moved 7:20 PM to 7:00 PM\nHeadliner moved 9:20 PM to 9:00 PM']],
])('undoing it %s withdraws the reason, and announces that once', async (_when, seconds, posts) => {
  const { day, doors } = await evening();
  const shift = await day.push(doors, 20, { reason });
  server.clock.advance({ seconds });
  await undo(day, shift);
  await undo(day, shift);
  expect(await said(day)).toEqual([...posts.map((post) => ['system', post]), ['announcement', UNDONE]]);
});

test('putting the times back by hand withdraws it too, and a further push does not', async () => {
  const { day, doors } = await evening();
  await day.push(doors, 20, { reason });
  await day.push(doors, 10);
  expect(await said(day)).toContainEqual(['announcement', ANNOUNCED]);
  await day.push(doors, -30);
  expect(await said(day)).toEqual([['announcement', UNDONE]]);

  await day.push(doors, 20, { reason });
  await day.push(doors, -20, { reason: 'It has passed' });
  expect((await said(day)).slice(1)).toEqual([
    ['announcement', 'Doors pushed 20 min earlier: It has passed'],
  ]);
});
