import { randomUUID } from 'node:crypto';
import { addMinutes, toInstant } from '@crew/core/time/instants';
import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { isUpload, pick, textFile, uploadCard } from './support/files';
import { act, bodiesOnServer, composer, crewOn, row, say, write } from './support/talkback';
import { expect, test } from './support/test';

async function attach(page: Page, name: string) {
  await button(page, 'Attach a file or photo').click();
  await pick(
    page,
    () => page.getByRole('menuitem', { name: 'Choose files' }).click(),
    textFile(name, 'Kick'),
  );
}

const messagesOf = async (person, show) => (await person.get(`/threads/${show.threadId}/messages`)).messages;

test('Reply and Announce outlast another tab and a restart, and apply to files and quick replies', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const { id: replyToId } = await say(crew[0], show, 'Which dock?');
  const page = await open(pm, path);
  await act(page, 'Which dock?', 'Reply');
  await button(page, 'Make it an announcement').click();
  await composer(page).fill('Dock B for everyone');
  await page.getByRole('tab', { name: 'Crew' }).click();
  await page.getByRole('tab', { name: /Talkback/ }).click();
  await expect(page.getByText('Replying to Sam Lee')).toBeVisible();
  await page.goto(path);
  await expect(button(page, 'Make it a plain message')).toBeVisible();
  await expect(composer(page)).toHaveValue('Dock B for everyone');
  await button(page, 'Send').click();
  await expect(button(page, '0/1 confirmed')).toBeVisible();

  async function replyToQuestion() {
    await button(
      page.getByRole('article').filter({ hasText: 'Which dock?', hasNotText: /Announcement/i }),
      'Message actions',
    ).click();
    await page.getByRole('menuitem', { name: 'Reply' }).click();
  }
  await replyToQuestion();
  await button(page, 'Make it an announcement').click();
  await attach(page, 'Docks.txt');
  await expect(row(page, 'Docks.txt')).toContainText('0/1 confirmed');
  await expect(page.getByText('Replying to')).toHaveCount(0);
  await replyToQuestion();
  await button(page, 'On my way').click();
  await expect
    .poll(async () => (await messagesOf(pm, show)).slice(1))
    .toMatchObject([
      { kind: 'announcement', body: 'Dock B for everyone', replyToId },
      { kind: 'announcement', file: { name: 'Docks.txt' }, replyToId },
      { kind: 'quick', body: 'On my way', replyToId },
    ]);
  await expect(page.getByText('Replying to')).toHaveCount(0);
});

test('a file keeps its place among queued messages and says when it was written, by any clock', async ({
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const page = await open(crew[0], path, { now: addMinutes(server.clock.now(), -60) });
  await write(page, 'Live');
  await expect.poll(() => bodiesOnServer(pm, show)).toEqual(['Live']);
  await expect(row(page, 'Live')).not.toContainText(/sending|written/);

  await page.context().setOffline(true);
  await write(page, 'Before');
  await attach(page, 'Damage.txt');
  await expect(uploadCard(page, 'Damage.txt')).toBeVisible();
  await write(page, 'Look at that');
  await write(page, 'Who signs?');
  await page.clock.fastForward(600_000);
  await page.context().setOffline(false);
  await expect
    .poll(() => bodiesOnServer(pm, show))
    .toEqual(['Live', 'Before', '', 'Look at that', 'Who signs?']);
  await expect(row(page, 'Damage.txt')).toContainText(/written .*M, delivered .*M/);
});

test('an upload that hangs holds messages up only briefly', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const page = await open(crew[0], path, { serviceWorkers: 'block' });
  await page.route(isUpload, () => undefined);
  await attach(page, 'Damage.txt');
  await expect(uploadCard(page, 'Damage.txt')).toContainText('Uploading');
  await write(page, 'Medic to the dock');
  await expect(row(page, 'Medic')).toContainText('sending');
  await page.clock.runFor(16_000);
  await expect.poll(() => bodiesOnServer(pm, show)).toEqual(['Medic to the dock']);
});

test('the composer says who will be called', async ({ server, open }) => {
  const { pm, show, path } = await crewOn(server, 'Sam', 'Sam Lee', 'Ana Ruiz', 'Jo Park', 'Jo Diaz');
  const page = await open(pm, path);
  await composer(page).pressSequentially('@Sam');
  await expect(button(page, 'Sam Lee')).toBeVisible();
  await composer(page).pressSequentially(' and @Jo and 搬入は@Anaさん');
  await expect(page.getByText('Calls Sam, Ana Ruiz')).toBeVisible();
  await expect(page.getByText('@Jo fits several people')).toBeVisible();
  await button(page, 'Send').click();
  await expect
    .poll(() => messagesOf(pm, show))
    .toMatchObject([{ mentions: [{ name: 'Sam' }, { name: 'Ana Ruiz' }] }]);
});

test('a draft, a reply and an upload stored by version 1 open and send', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const { id: replyToId, position } = await say(pm, show, 'Which dock?');
  const page = await open(crew[0], path);
  await attach(page, 'Opens the store.txt');
  await expect(row(page, 'Opens the store.txt')).toBeVisible();
  const { user } = await crew[0].get('/me');
  const scope = `${user.id}/${crew[0].orgId}/`;
  const { id: showId, threadId } = show;
  const order = server.clock.now().getTime() - 600_000;
  const upload = {
    clientId: randomUUID(),
    scope,
    showId,
    threadId,
    name: 'Old.txt',
    mimeType: 'text/plain',
    sizeBytes: 4,
  };
  const quote = { senderName: 'Pat Morgan', body: 'Which dock?', position };
  const reply = {
    clientId: randomUUID(),
    kind: 'text',
    body: 'Dock B',
    threadId,
    replyToId,
    quote,
    writtenAt: toInstant(order),
  };
  const entries = [
    { id: `upload-${upload.clientId}`, kind: 'upload', lane: `uploads/${threadId}`, order, payload: upload },
    { id: reply.clientId, kind: 'message', lane: `thread:${threadId}`, order: order + 1, payload: reply },
  ].map((entry) => [`outbox/${entry.id}`, JSON.stringify({ version: 1, ...entry, refusal: null })]);
  await page.evaluate(
    async ({ scope, fileKey, stored }) => {
      async function put(database, store, key, value) {
        const opening = indexedDB.open(database);
        await new Promise((resolve) => (opening.onsuccess = resolve));
        const writing = opening.result.transaction(store, 'readwrite');
        writing.objectStore(store).put(value, key);
        await new Promise((resolve) => (writing.oncomplete = resolve));
      }
      await put('crew-manager-uploads', 'files', fileKey, new Blob(['Kick']));
      for (const [key, value] of stored)
        await put('crew-manager', 'entries', `account/${scope}${key}`, value);
    },
    {
      scope,
      fileKey: scope + upload.clientId,
      stored: [...entries, [`draft/${threadId}`, '{"half written']],
    },
  );

  await page.goto(path);
  await expect(composer(page)).toHaveValue('{"half written');
  await expect
    .poll(async () => (await messagesOf(pm, show)).slice(2))
    .toMatchObject([
      { kind: 'file', file: { name: 'Old.txt', sizeBytes: 4 } },
      { body: 'Dock B', replyToId },
    ]);
  await expect(row(page, 'Old.txt')).toContainText('written');
});
