import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const DISGUISED = 'rider\u202E\u2067\u200F\u0007fdp.exe';
const disposition = async (person, path) =>
  decodeURIComponent((await person.fetch('GET', path)).headers.get('content-disposition'));

it('a name cannot hide its extension, also one that was stored that way', async () => {
  const pm = await server.owner();
  const show = await pm.createShow();
  const path = `/shows/${show.id}/files`;
  const { body: file } = await pm.upload(`${path}?name=${encodeURIComponent(DISGUISED)}`, 'a', 'MZ');
  expect(file.name).toBe('riderfdp.exe');

  const files = server.context.store.db.updateTable('files').where('id', '=', file.id);
  await files.set({ name: DISGUISED }).execute();
  const device = await pm.connect();
  const shared = { threadId: show.threadId, clientId: randomUUID(), kind: 'file', body: '', fileId: file.id };
  expect((await device.ask('message', shared)).message.file.name).toBe('riderfdp.exe');
  expect((await pm.get(path)).items[0].name).toBe('riderfdp.exe');
  expect(await disposition(pm, `/files/${file.id}/content`)).toMatch(
    /^attachment; filename="?riderfdp\.exe"?$/,
  );
});

it('keeps right-to-left names and the joiners that some scripts need', async () => {
  const pm = await server.owner();
  const name = 'برنامه\u200Cها 👩\u200D🎤.pdf';
  expect((await pm.upload(`/shows/${(await pm.createShow()).id}/files`, name, 'a')).body.name).toBe(name);
});

it('no control character reaches a calendar or its file name', async () => {
  const controls = '\u0001\u0008\u000B\u000C\u001B\u007F\u0085';
  const pm = await server.owner();
  await pm.createOrganisation(`North${controls}ern`);
  const show = await pm.createShow({}, { name: `Ha${controls}ll` });
  const item = await pm.post(`/shows/${show.id}/schedule-items`, {
    label: `Lo${controls}ad\u202E`,
    note: `One${controls}\rTwo`,
    startsAt: '2027-03-12T15:00:00Z',
  });
  const path = `/schedule-items/${item.id}/calendar`;
  const feed = await (await fetch((await pm.post('/calendar-feed')).url)).text();
  expect(feed).toContain('NAME:Northern');
  for (const text of [feed, await pm.get(path)]) {
    expect(text.replaceAll('\r\n', '')).not.toMatch(/\p{Cc}/u);
    expect(text).toContain('DESCRIPTION:One\\nTwo');
  }
  expect(await disposition(pm, path)).toMatch(/^attachment; filename="?Load\.ics"?$/);
});
