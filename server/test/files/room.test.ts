import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { PARALLEL_UPLOAD_LIMIT } from '../../src/features/files/room';
import { openUpload } from '../support/open-upload';
import { serverForFile } from '../support/vitest-server';

const MB = 1024 * 1024;
const server = await serverForFile({ env: { STORAGE_LIMIT_GB: String(10 / 1024) } });

async function emptyStorage() {
  const pm = await server.owner();
  const path = `/shows/${(await pm.createShow()).id}/files`;
  const { db } = server.context.store;
  const held = () => db.selectFrom('uploads').select('sizeBytes').where('orgId', '=', pm.orgId).execute();
  function start(sizeBytes?: number, query = '') {
    const upload = openUpload(pm, path + query, sizeBytes);
    onTestFinished(() => void upload.call.destroy());
    upload.call.write('a');
    return upload;
  }
  return {
    pm,
    path,
    start,
    holding: (count) => vi.waitFor(async () => expect(await held()).toHaveLength(count), 10_000),
    upload: async (size) => (await pm.upload(path, 'mix.wav', Buffer.alloc(size))).status,
  };
}

it('an unfinished upload holds its room, also once its record is deleted, until it ends', async () => {
  const { pm, path, start, holding, upload } = await emptyStorage();
  const unfinished = start(8 * MB);
  await holding(1);
  expect(await upload(3 * MB)).toBe(413);
  await pm.delete(`/files/${(await pm.get(path)).items[0].id}`);
  expect(await upload(3 * MB)).toBe(413);
  unfinished.call.destroy();
  await holding(0);
  expect(await upload(10 * MB)).toBe(200);
  expect(await upload(1)).toBe(413);
});

it('each attempt at one file holds its own room', async () => {
  const { start, holding } = await emptyStorage();
  const query = `?clientId=${randomUUID()}`;
  start(6 * MB, query);
  await holding(1);
  expect(await start(6 * MB, query).status).toBe(413);
});

it('an upload that states no length is stopped at the limit, and the sender can finish to hear why', async () => {
  const { pm, path, start, holding } = await emptyStorage();
  const endless = start();
  endless.call.write(Buffer.alloc(11 * MB));
  expect(await endless.status).toBe(413);
  await once(endless.finish(Buffer.alloc(30 * MB)), 'finish');
  await holding(0);
  expect((await pm.get(path)).items).toEqual([]);
});

it.each([
  [3 * MB, 0],
  [30_000, 10 * MB - 100_000],
])('parallel uploads of %i bytes fill the storage and never pass it', async (size, used) => {
  const { upload } = await emptyStorage();
  await upload(used);
  const statuses = await Promise.all(Array.from({ length: 12 }, () => upload(size)));
  expect(statuses.sort()).toEqual([200, 200, 200, ...Array(9).fill(413)]);
});

it('a finished file can be sent again when the storage is full', async () => {
  const { pm, path } = await emptyStorage();
  const query = `?clientId=${randomUUID()}`;
  const send = () => pm.upload(path + query, 'mix.wav', Buffer.alloc(10 * MB));
  const first = await send();
  expect(first.status).toBe(200);
  expect(await send()).toEqual(first);
});

it("limits one member's uploads under way", async () => {
  const { start, holding, upload } = await emptyStorage();
  for (let count = 0; count < PARALLEL_UPLOAD_LIMIT; count += 1) start();
  await holding(PARALLEL_UPLOAD_LIMIT);
  expect(await upload(1)).toBe(429);
});

it('frees the room that a stopped process held', async () => {
  const { pm, upload } = await emptyStorage();
  const left = { storageKey: randomUUID(), orgId: pm.orgId, uploadedBy: pm.memberId, sizeBytes: 10 * MB };
  await server.context.store.db
    .insertInto('uploads')
    .values({ ...left, startedAt: '2027-01-01T00:00:00.000Z' })
    .execute();
  await server.context.jobs.runAll();
  expect(await upload(MB)).toBe(200);
});
