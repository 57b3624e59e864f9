// What Safari and the other phone browsers do differently, played by Chromium.
import { randomBytes } from 'node:crypto';
import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { button, field, sheet } from './support/controls';
import { fileCard, postShare, textFile, upload } from './support/files';
import { retype } from './support/schedule';
import { bodiesOnServer, composer, row, talkbackOf } from './support/talkback';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

const IPHONE = {
  userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 16_0 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148',
  hasTouch: true,
};

test('the installed iPhone app prints the day sheet in its own page, and saves through the share sheet', async ({
  server,
  open,
}) => {
  const day = await ShowDay.create(server);
  await day.add('Load In', '9:00');
  await day.pm.upload(`/shows/${day.show.id}/files`, 'Patch.dbpr', 'Kick, snare');
  const page = await open(await day.join('Sam Reyes'), day.path, { ...IPHONE, colorScheme: 'dark' });
  const handed: string[] = [];
  await page.exposeFunction('hand', (text: string) => handed.push(text));
  page.on('download', () => handed.push('a download'));
  await page.evaluate(() => {
    const { hand } = window as any;
    // The first tap has gone stale by the time the file has arrived, and the sheet is closed once.
    const refusals = ['NotAllowedError', 'AbortError'];
    window.print = () => hand(`print: ${document.title}`);
    Object.assign(navigator, {
      standalone: true,
      async share({ files: [file] }) {
        if (refusals.length > 0) throw new DOMException('Refused', refusals.shift());
        await hand(`${file.name}: ${await file.text()}`);
      },
    });
  });

  await button(page, 'Day sheet').click();
  await expect.poll(() => handed.splice(0)).toEqual(['print: Day sheet 2027-03-12 Harbour Hall']);
  await expect(page.locator('#printed-in-page')).toBeHidden();
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('#root')).toBeHidden();
  await expect(page.locator('#printed-in-page .row').first()).toHaveText(/9:00\sAM\s+Load In/, {
    useInnerText: true,
  });
  expect((await page.pdf()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  await page.emulateMedia({ media: null });

  await page.getByRole('tab', { name: 'Files' }).click();
  await expect(page.locator('#printed-in-page')).toHaveCount(0);
  await fileCard(page, 'Patch.dbpr').click();
  await button(page, 'Download').click();
  await button(page, 'Save or share').click();
  await button(page, 'Download').click();
  await expect.poll(() => handed).toEqual(['Patch.dbpr: Kick, snare']);
  await expect(page.getByText('Could not')).toHaveCount(0);
});

test('the keys that end Japanese input in Safari neither send nor close', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Load In', '9:00');
  const page = await open(day.pm, day.path, { size: 'desktop' });
  const devTools = await page.context().newCDPSession(page);
  async function endComposing(key: string) {
    await devTools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key, windowsVirtualKeyCode: 229 });
    await devTools.send('Input.dispatchKeyEvent', { type: 'keyUp', key });
  }

  const editor = await retype(page, 'Load In', '9:00 AM');
  await field(editor, 'Label').focus();
  await endComposing('Escape');
  await expect(sheet(page, 'Edit Load In')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(editor).toBeHidden();

  await page.goto(talkbackOf(day.show));
  await composer(page).fill('搬入は');
  await endComposing('Enter');
  await page.keyboard.insertText('八時です');
  await page.keyboard.press('Enter');
  await expect(row(page, '八時です')).not.toContainText('sending');
  expect((await bodiesOnServer(day.pm, day.show)).at(-1)).toBe('搬入は八時です');
});

test('a share that finds no service worker says so, and leads back to the app', async ({ server, open }) => {
  const page = await open(await server.owner(), '/api/health');
  await postShare(page, [{ ...textFile('Rider.pdf', ''), buffer: randomBytes(3_000_000) }]);
  await expect(page.getByRole('heading', { name: 'The file was not received' })).toBeVisible();
  await page.getByRole('link', { name: 'Open Crew Manager' }).click();
  await expect(button(page, 'Choose files')).toBeVisible();
});

test('Safari stores a file again after Back, and says when it cannot read one', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const page = await open(day.pm, 'about:blank');
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' });
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (value instanceof Blob) throw new DOMException('Private browsing', 'UnknownError');
      const request = put.call(this, value, key);
      if (value.bytes && !document.body.dataset.left) {
        document.body.dataset.left = 'yes';
        queueMicrotask(() => dispatchEvent(new PageTransitionEvent('pagehide', { persisted: true })));
        this.transaction.addEventListener('abort', () => (document.body.dataset.left = 'and let go'));
      }
      return request;
    };
    File.prototype.arrayBuffer = function () {
      if (this.name === 'Moved.txt') return Promise.reject(new DOMException('Gone', 'NotFoundError'));
      return Blob.prototype.arrayBuffer.call(this);
    };
  });
  await page.goto(`/shows/${day.show.id}/files`);

  await upload(page, [textFile('Patch.txt', 'Kick, snare'), textFile('Moved.txt', 'Bass')]);
  await expect(page.locator('body')).toHaveAttribute('data-left', 'and let go');
  await page.evaluate(() => dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true })));

  await expect(page.getByRole('status').filter({ hasText: 'Could not' })).toHaveText(
    'Could not copy Moved.txt. It could not be read. Choose it again.',
  );
  await expect(fileCard(page, 'Patch.txt')).toContainText('11 bytes');
});
