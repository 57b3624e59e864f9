import { once } from 'node:events';
import { createServer } from 'node:http';
import { ANSWER_HEADER } from '@crew/core/answer-header';
import { crewedShow } from '../server/test/timesheets/support';
import { button } from './support/controls';
import { expectStored, storedKeys } from './support/device-storage';
import { fileCard, isUpload, pdfOf, photo, textFile, upload } from './support/files';
import { closeSheets } from './support/steps';
import { bodiesOnServer, composer, crewOn, row, write } from './support/talkback';
import { pathsRead } from './support/reads';
import { expect, test } from './support/test';

const PAGE = '<!doctype html><title>Guest Wi-Fi</title>Accept the terms';
const HTML = { 'content-type': 'text/html' };
const JSON_TYPE = { 'content-type': 'application/json' };

const IMPOSTORS: Record<string, [status: number, headers: object, body: string]> = {
  portal: [200, HTML, PAGE],
  'empty JSON': [200, JSON_TYPE, '{}'],
  'no content': [204, {}, ''],
  redirect: [302, { location: '/terms' }, ''],
  '401': [401, JSON_TYPE, '{"message":"Unauthorized"}'],
  '403': [403, JSON_TYPE, '{"message":"Forbidden","reason":"not-a-member"}'],
  '404': [404, HTML, PAGE],
  '413': [413, HTML, PAGE],
  'cut short': [200, { ...JSON_TYPE, [ANSWER_HEADER]: 'GET' }, '{"user":{"id":'],
};

test('whatever answers in the server’s place means Offline, and changes nothing', async ({
  server,
  open,
  errors,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Okafor');
  const page = await open(crew[0], path);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  await expect.poll(() => storedKeys(page, 'time-entries')).not.toEqual([]);
  await server.pause();
  await write(page, 'On the bus');
  await expectStored(page, '"body":"On the bus"');
  await composer(page).fill('Half a thought');
  await expectStored(page, 'Half a thought');
  const held = await storedKeys(page, 'account/');

  let reply = IMPOSTORS.portal;
  const impostor = createServer((request, response) => {
    const [status, headers, body] = request.url === '/terms' ? IMPOSTORS.portal : reply;
    response.writeHead(status, { ...headers }).end(body);
  });
  await once(impostor.listen(Number(new URL(server.url).port), '127.0.0.1'), 'listening');
  try {
    for (const name of Object.keys(IMPOSTORS)) {
      reply = IMPOSTORS[name];
      await Promise.all([
        page.waitForResponse((answer) => pathsRead(answer.request()).includes('/me')),
        page.reload(),
      ]);
      await expect(page.getByText('Offline · last synced'), name).toBeVisible();
      await expect(row(page, 'On the bus'), name).toBeVisible();
      await expect(composer(page), name).toHaveValue('Half a thought');
      expect(await storedKeys(page, 'account/'), name).toEqual(expect.arrayContaining(held));
    }
  } finally {
    impostor.closeAllConnections();
    await once(impostor.close(), 'close');
  }

  await server.resume();
  await expect.poll(() => bodiesOnServer(pm, show), { timeout: 20_000 }).toEqual(['On the bus']);
  // Chromium logs that it turned down what was offered as the service worker.
  errors.splice(0, Infinity, ...errors.filter((error) => !/script/i.test(error)));
});

test('a write that a portal takes, or that a redirect turns into a read, stays queued', async ({
  server,
  open,
}) => {
  const { sam } = await crewedShow(server);
  const page = await open(sam, '/timesheets', { serviceWorkers: 'block' });
  const detours = [
    { status: 200, contentType: 'text/html', body: PAGE },
    { status: 302, headers: { location: '/api/time-entries' } },
    { status: 413, json: { message: 'Too large' } },
  ];
  await page.route('**/api/time-entries', (route) => {
    const detour = route.request().method() === 'POST' && detours.shift();
    return detour ? route.fulfill(detour) : route.fallback();
  });
  await button(page, 'Log hours').click();
  await page.getByLabel('Start', { exact: true }).fill('10:00am');
  await page.getByLabel('End', { exact: true }).fill('2:00pm');
  await button(page, 'Submit').click();
  await button(page, 'Submit anyway').click();
  await expect
    .poll(async () => (await sam.get('/time-entries')).items, { timeout: 30_000 })
    .toMatchObject([{ hours: 4 }]);
  expect(detours).toEqual([]);
});

test('a portal’s page is not taken for an upload’s answer, or shown as a file', async ({ server, open }) => {
  const { pm, show } = await crewOn(server);
  const page = await open(pm, `/shows/${show.id}/files`, { serviceWorkers: 'block' });
  const portal = { contentType: 'text/html', body: PAGE };
  await page.route(isUpload, (route) => route.fulfill(portal), { times: 1 });
  // Nor is it kept as a piece of a file that is fetched ahead.
  await page.route('**/content', (route) => route.fulfill(portal));
  const files = [
    textFile('Patch.txt', 'Kick'),
    textFile('Rider.pdf', pdfOf(['Rider']), 'application/pdf'),
    await photo(),
  ];
  await upload(page, files);
  await expect.poll(async () => (await pm.get(`/shows/${show.id}/files`)).items).toHaveLength(3);
  await expect(fileCard(page, 'Dock door.png')).toBeVisible();

  await page.reload({ waitUntil: 'commit' });
  await page.route(/\/api\/(files|file-links|health)/, (route) => route.fulfill(portal));
  for (const { name } of files) {
    await fileCard(page, name).click();
    await expect(page.getByRole('dialog'), name).toContainText(/No connection|need a connection/);
    await closeSheets(page);
  }
});

for (const file of ['/index.html', '/icons/logo.svg']) {
  test(`a portal’s page is not kept offline as ${file}`, async ({ server, open }) => {
    const page = await open(null, '/api/health');
    await page
      .context()
      .route(`**${file}*`, (route) => route.fulfill({ contentType: 'text/html', body: PAGE }));
    const install = () =>
      page.evaluate(async () => {
        const { installing } = await navigator.serviceWorker.register('/sw.js');
        await new Promise((resolve) => (installing.onstatechange = resolve));
        return installing.state;
      });
    expect(await install()).toBe('redundant');

    await page.context().unrouteAll();
    expect(await install()).not.toBe('redundant');
    const kept = await page.evaluate(
      async (url) => (await caches.match(url, { ignoreSearch: true })).text(),
      server.url + file,
    );
    expect(kept).not.toContain('Guest Wi-Fi');
  });
}
