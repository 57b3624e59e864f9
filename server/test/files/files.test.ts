import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { FILE_LIMIT_BYTES } from '@crew/core/files/size';
import { describe, expect, it, vi } from 'vitest';
import { openUpload } from '../support/open-upload';
import { serverForFile, serverForTest } from '../support/vitest-server';

const server = await serverForFile();
const sha256 = (bytes) => createHash('sha256').update(Buffer.from(bytes)).digest('hex');
const onDisk = (on = server) =>
  readdirSync(on.context.folder.files, { recursive: true }).filter((name) => name !== 'arriving');

async function showWithCrew(on = server) {
  const pm = await on.owner();
  const crew = await pm.invite('Sam Reyes');
  const show = await pm.createShow();
  const assignment = await pm.assign(show, crew);
  return { pm, crew, assignment, path: `/shows/${show.id}/files` };
}

describe('uploads', () => {
  it.each([
    'Main hang v3.dbpr',
    'AC/DC rider.PDF',
    'Scène à Zürich.tar.gz',
    '../../signing.key',
    '舞台図.scn',
  ])('keeps the name and bytes of %s', async (name) => {
    const { pm, crew, path } = await showWithCrew();
    const bytes = randomBytes(70_000);
    const { body: file } = await crew.upload(path, name, bytes);
    expect(file).toMatchObject({ name, sizeBytes: 70_000, status: 'ready', uploaderName: 'Sam Reyes' });
    expect((await pm.get(path)).items).toEqual([file]);
    const response = await pm.fetch('GET', `/files/${file.id}/content`);
    expect(sha256(await response.arrayBuffer())).toBe(sha256(bytes));
  });

  it('lets two files share a name, and takes an empty one', async () => {
    const { crew, path } = await showWithCrew();
    await crew.upload(path, 'plot.pdf', 'one');
    await crew.upload(path, 'plot.pdf', '');
    expect((await crew.get(path)).items.map((file) => file.sizeBytes).sort()).toEqual([0, 3]);
  });

  it('takes exactly 200 MB, and one byte more leaves nothing behind', async () => {
    const own = await serverForTest();
    const { crew, path } = await showWithCrew(own);
    const over = openUpload(crew, path);
    over.finish(Buffer.alloc(FILE_LIMIT_BYTES + 1, 1));
    expect(await over.status).toBe(413);
    expect((await crew.get(path)).items).toEqual([]);
    expect(onDisk(own)).toEqual([]);

    const exact = openUpload(crew, path);
    exact.finish(Buffer.alloc(FILE_LIMIT_BYTES, 1));
    expect(await exact.status).toBe(200);
    expect((await crew.get(path)).items).toMatchObject([{ sizeBytes: 209_715_200, status: 'ready' }]);
  });

  it('marks an interrupted upload failed, and a retry makes the same record ready once', async () => {
    const { crew, path } = await showWithCrew();
    const before = onDisk();
    const retryable = `${path}?clientId=${randomUUID()}`;
    const upload = openUpload(crew, retryable);
    upload.call.write(randomBytes(100_000));
    const listedAs = (status) =>
      vi.waitFor(async () => expect((await crew.get(path)).items).toMatchObject([{ status }]), 10_000);
    await listedAs('uploading');
    upload.call.destroy();
    await listedAs('failed');
    expect(onDisk()).toEqual(before);
    const [failed] = (await crew.get(path)).items;
    expect((await crew.attempt('GET', `/files/${failed.id}/content`)).status).toBe(422);

    const { body: retried } = await crew.upload(retryable, 'mix.wav', 'whole');
    expect(retried).toMatchObject({ id: failed.id, status: 'ready', sizeBytes: 5 });
    expect((await crew.upload(retryable, 'mix.wav', 'whole')).body).toEqual(retried);
    expect(onDisk()).toHaveLength(before.length + 1);
  });

  it('never lists a body that ends before its last boundary as ready', async () => {
    const { crew, path } = await showWithCrew();
    const upload = openUpload(crew, path);
    upload.call.end('half of a fi');
    expect(await upload.status).toBe(422);
    expect((await crew.get(path)).items.filter((file) => file.status !== 'failed')).toEqual([]);
  });

  it("stops at the organisation's storage limit until something is deleted", async () => {
    const own = await serverForTest({ env: { STORAGE_LIMIT_GB: String(1000 / 1024 ** 3) } });
    const { crew, path } = await showWithCrew(own);
    const { body: first } = await crew.upload(path, 'a.bin', randomBytes(600));
    expect(await crew.upload(path, 'b.bin', randomBytes(600))).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('storage is full') },
    });
    await crew.delete(`/files/${first.id}`);
    expect(onDisk(own)).toEqual([]);
    expect((await crew.upload(path, 'b.bin', randomBytes(600))).status).toBe(200);
  });
});

describe('downloads', () => {
  const follow = async (person, file) => {
    const { path } = await person.post(`/files/${file.id}/links`);
    return () => fetch(server.url + path);
  };

  it.each(['text/html', 'image/svg+xml', 'application/xhtml+xml', 'text/javascript'])(
    'never serves %s as something that runs',
    async (type) => {
      const { crew, path } = await showWithCrew();
      const { body: file } = await crew.upload(path, 'page', '<script>alert(1)</script>', type);
      const { headers } = await (await follow(crew, file))();
      expect(headers.get('content-type')).toBe('application/octet-stream');
      expect(headers.get('content-disposition')).toMatch(/^attachment/);
      expect(headers.get('content-security-policy')).toContain('sandbox');
      expect(headers.get('x-content-type-options')).toBe('nosniff');
    },
  );

  it('a link shows a photo, opens nothing else, and ends with unassignment or after an hour', async () => {
    const { pm, crew, assignment, path } = await showWithCrew();
    const { body: photo } = await crew.upload(path, 'dock.png', 'png', 'image/png');
    const { body: other } = await crew.upload(path, 'other.png', 'png', 'image/png');
    const [crewLink, pmLink] = [await follow(crew, photo), await follow(pm, photo)];
    const response = await crewLink();
    expect(response.headers.get('content-type')).toBe('image/png');
    expect(response.headers.get('content-disposition')).toMatch(/^inline/);

    expect((await fetch(response.url.replace(photo.id, other.id))).status).toBe(401);
    const ticket = response.url.split('/').at(-1);
    expect((await crew.fetch('GET', '/me', undefined, { authorization: `Bearer ${ticket}` })).status).toBe(
      401,
    );

    await pm.delete(`/assignments/${assignment.id}`);
    expect((await crewLink()).status).toBe(404);
    expect((await pmLink()).status).toBe(200);
    server.clock.advance({ minutes: 61 });
    expect((await pmLink()).status).toBe(401);
  });
});

it('only the uploader or a PM deletes a file', async () => {
  const { pm, crew, path } = await showWithCrew();
  const { body: pms } = await pm.upload(path, 'rider.pdf', 'a');
  const { body: crews } = await crew.upload(path, 'patch.csv', 'b');
  expect((await crew.attempt('DELETE', `/files/${pms.id}`)).status).toBe(403);
  await pm.delete(`/files/${crews.id}`);
  expect((await crew.get(path)).items).toEqual([pms]);
});
