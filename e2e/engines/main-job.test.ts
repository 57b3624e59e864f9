// The flows that the crew depend on most, in WebKit and in Firefox. WebKit runs as private browsing, with no
// storage manager, which is the least that it offers.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { root } from '../../scripts/lib/run';
import { PASSWORD } from '../../server/test/support/person';
import { hasLaterFiles, pdfOf, sha256 } from '../support/files';
import { bodiesOnServer, crewOn, say } from '../support/talkback';
import { eventually, type Tab } from './support/tab';
import { test } from './support/test';

const PHOTO = join(root, 'client/public/icons/icon-512.png');

/** How far the open sheet's lower edge is above the window's. */
const gapUnderSheet = (tab: Tab) =>
  tab.run(() => {
    let footer = [...document.querySelectorAll('[aria-modal] button')].at(-1);
    while (footer.clientWidth < innerWidth) footer = footer.parentElement;
    return Math.round(innerHeight - footer.getBoundingClientRect().bottom);
  });

const untilWorkerControls = (tab: Tab) =>
  eventually(async () =>
    expect(await tab.run(() => navigator.serviceWorker.controller?.state)).toBe('activated'),
  );

async function upload(tab: Tab, path: string) {
  await tab.tap('Upload');
  await tab.tap('Choose files');
  await tab.pick(path);
}

test('a PM signs in, adds Load In and moves it, and talkback says so', async ({ server, tab }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  await tab.open(null, '/');
  await tab.type('Email', pm.email);
  await tab.picture('sign-in');
  await tab.enter('Password', PASSWORD);
  await tab.sees('Harbour Hall');
  await tab.picture('shows');

  await tab.tap(/Harbour Hall/);
  await tab.enter('Quick entry', '9a Load In');
  await tab.sees('9:00 AM Load In');
  await tab.tap(/change the time of Load In$/);
  await eventually(() => tab.find('button', 'Save'));
  await tab.picture('sheet');
  await eventually(async () => expect(await gapUnderSheet(tab)).toBe(0));
  await tab.type('Start', '8:00 AM');
  expect(await gapUnderSheet(tab)).toBe(0);
  await tab.tap('Save');
  await tab.sees('8:00 AM Load In');
  await tab.picture('schedule');

  await tab.tap(/^Talkback/);
  await tab.sees('Load In moved 9:00 AM to 8:00 AM');
  await say(crew[0], show, 'On my way');
  await tab.sees('On my way');
  await tab.type('Message', 'Thanks @Sam Lee, dock B');
  await tab.tap('Send');
  await eventually(async () =>
    expect(await bodiesOnServer(crew[0], show)).toContain('Thanks @Sam Lee, dock B'),
  );
  await tab.picture('talkback');
});

test('a PDF is uploaded whole, and drawn from the copy on the device', async ({ server, tab, folder }) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee');
  const rider = join(folder, 'Rider [v2].pdf');
  writeFileSync(rider, pdfOf(['Four towels']));
  await tab.open(crew[0], `/shows/${show.id}/files`);

  await upload(tab, rider);
  await tab.sees('bytes · Sam Lee');
  const [file] = (await pm.get(`/shows/${show.id}/files`)).items;
  expect(file.name).toBe('Rider [v2].pdf');
  expect(await (await pm.fetch('GET', `/files/${file.id}/content`)).text()).toBe(pdfOf(['Four towels']));
  await tab.picture('files');

  await tab.tap(/Rider/);
  const hasInk = () => {
    const page = document.querySelector<HTMLCanvasElement>('canvas[aria-label="Page 1 of 1"]');
    const { data } = page.getContext('2d').getImageData(0, 0, page.width, page.height / 4);
    return data.some((red, at) => at % 4 === 0 && red < 50 && data[at + 3] === 255);
  };
  await eventually(async () => expect(await tab.run(hasInk)).toBe(true));
  await tab.picture('pdf');

  await tab.tap('Close');
  await untilWorkerControls(tab);
  await eventually(async () => expect(await tab.run(hasLaterFiles)).toBe(true));
  await server.pause();
  await tab.tap(/Rider/);
  await eventually(async () => expect(await tab.run(hasInk)).toBe(true));
});

test('the app starts with no server, and what was queued outlasts a restart and arrives once', async ({
  server,
  tab,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  await say(pm, show, 'Pyro test at 5:00');
  await tab.open(crew[0], path);
  await tab.sees('Pyro test at 5:00');
  await untilWorkerControls(tab);
  await tab.hasStored('Pyro test at 5:00');

  await server.pause();
  await tab.reload();
  await tab.sees('Pyro test at 5:00');
  await tab.type('Message', 'In the basement');
  await tab.tap('Send');
  await tab.sees('sending');
  await tab.tap(/^Files/);
  await upload(tab, PHOTO);
  await tab.sees('Waiting for a connection');
  await tab.hasStored('icon-512.png');
  await tab.reload();
  await tab.sees('icon-512.png');
  await tab.picture('offline');

  await server.resume();
  await tab.sees('KB · Sam Lee');
  const files = (await pm.get(`/shows/${show.id}/files`)).items;
  expect(files.map(({ name }) => name)).toEqual(['icon-512.png']);
  const content = await (await pm.fetch('GET', `/files/${files[0].id}/content`)).arrayBuffer();
  expect(sha256(new Uint8Array(content))).toBe(sha256(readFileSync(PHOTO)));
  await eventually(async () =>
    expect(await bodiesOnServer(pm, show)).toEqual(['Pyro test at 5:00', 'In the basement']),
  );
});

test('a link opens though the page before it was left in the middle of a write', async ({ server, tab }) => {
  const { crew, path } = await crewOn(server, 'Sam Lee');
  await tab.open(crew[0], path);
  await tab.sees('No messages yet');
  await tab.run(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...parts) {
      const keepBusy = () =>
        (this.count('').onsuccess = () => {
          document.body.dataset.writing = 'yes';
          try {
            keepBusy();
          } catch {
            // The page has let go of it.
          }
        });
      keepBusy();
      return put.apply(this, parts);
    };
  });
  await tab.type('Message', 'A');
  await eventually(async () => expect(await tab.run(() => document.body.dataset.writing)).toBe('yes'));

  await tab.open(null, '/shows');
  await tab.sees('Upcoming');
  await tab.sees('Harbour Hall');
});
