import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { formatTime } from '@crew/core/time/format';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Command, installationForTest } from '../support/process';
import { threadOfKind } from '../talkback/kinds';

const FILE = Buffer.alloc(400_000, 'mix');

async function everything(person, path, nextPage) {
  const pages = [await person.get(path)];
  for (let query; (query = nextPage(pages.at(-1)));) pages.push(await person.get(`${path}?${query}`));
  return pages;
}

it('after kill -9 at 20 moments, every acknowledged write is there once and nothing is half done', async () => {
  const { env } = await installationForTest();
  let server = await Command.serve(env);
  const pm = await server.owner();
  const show = await pm.createShow();
  const itemsPath = `/shows/${show.id}/schedule-items`;
  await pm.post(itemsPath, { label: 'Load In', startsAt: '2027-03-12T15:00:00Z' });
  const sam = await pm.invite('Sam');
  const threads = [show];
  for (const kind of ['tour', 'group', 'direct'] as const) threads.push(await threadOfKind(kind, pm, [sam]));
  const sent = threads.map(({ threadId }) => ({ threadId, messages: [], files: [] }));
  const acknowledged = { version: 0 };

  for (const killAfterMs of fc.sample(fc.integer({ min: 0, max: 150 }), { seed: 9, numRuns: 20 })) {
    const person = server.as(pm);
    const device = await person.connect();
    let [item] = (await person.get(itemsPath)).items;
    const writers = [
      ...sent.map(({ threadId, messages }) => async () => {
        const send = { threadId, clientId: randomUUID(), kind: 'text', body: 'Check' };
        messages.push((await device.ask('message', send)).message.clientId);
      }),
      async () => {
        const startsAt = new Date(
          Date.parse('2027-03-12T16:00:00Z') + (item.version % 600) * 60_000,
        ).toISOString();
        item = await person.patch(`/schedule-items/${item.id}`, { startsAt, version: item.version });
        acknowledged.version = item.version;
      },
      async () => {
        for (const { threadId, files } of sent)
          files.push((await person.upload(`/threads/${threadId}/files`, 'mix.wav', FILE)).body.id);
      },
    ];
    await Promise.all(writers.map((write) => write()));
    const writing = Promise.allSettled(
      writers.map(async (write) => {
        for (;;) await write();
      }),
    );
    await pause(killAfterMs);
    await server.end('SIGKILL');
    await writing;

    server = await Command.serve(env);
    const [saved] = (await server.as(pm).get(itemsPath)).items;
    expect(saved.version).toBeGreaterThanOrEqual(acknowledged.version);
    const { messages } = await server.as(pm).get(`/threads/${show.threadId}/messages?limit=200`);
    const post = messages.findLast(({ kind }) => kind === 'system').body;
    expect(post).toMatch(new RegExp(`to ${formatTime(saved.startsAt, show.timezone, 12)}$`));
  }

  const reader = server.as(pm);
  for (const { threadId, messages, files } of sent) {
    const threadPages = await everything(
      reader,
      `/threads/${threadId}/messages`,
      (page) => page.hasOlder && `limit=200&before=${page.messages[0].position}`,
    );
    const stored = threadPages.reverse().flatMap((page) => page.messages.map(({ clientId }) => clientId));
    expect(stored.filter((clientId) => messages.includes(clientId))).toEqual(messages);

    const filePages = await everything(
      reader,
      `/threads/${threadId}/files`,
      (page) => page.nextCursor && `cursor=${page.nextCursor}`,
    );
    const ready = filePages.flatMap((page) => page.items).filter(({ status }) => status === 'ready');
    expect(ready.map(({ id }) => id)).toEqual(expect.arrayContaining(files));
    for (const { id } of ready) {
      expect(
        FILE.equals(Buffer.from(await (await reader.fetch('GET', `/files/${id}/content`)).arrayBuffer())),
      ).toBe(true);
    }
  }
}, 240_000);
