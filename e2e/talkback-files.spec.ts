import { readFile } from 'node:fs/promises';
import { button } from './support/controls';
import { isUpload, pick, textFile, uploadCard } from './support/files';
import { composer, crewOn, row } from './support/talkback';
import { expect, test } from './support/test';

test('a photo chosen offline waits, then shows in everyone’s thread and opens', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const buffer = await readFile('client/src/assets/icon.png');
  const [page, manager] = await Promise.all([open(crew[0], path), open(pm, path)]);
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Attach a file or photo').click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'Choose files' }).click();
  await (await choosing).setFiles({ name: 'Dock.png', mimeType: 'image/png', buffer });
  await expect(page.getByText(/Waiting for a connection/)).toBeVisible();
  await page.context().setOffline(false);

  const picture = row(manager, 'Dock.png').locator('img');
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
  await expect(row(page, 'Dock.png')).toHaveCount(1);
  await expect(page.getByRole('group', { name: 'Upload of Dock.png' })).toHaveCount(0);
  await button(manager, /Dock\.png/).click();
  await expect(button(manager, 'Download')).toBeVisible();
  expect((await pm.get(`/shows/${show.id}/files`)).items).toMatchObject([{ sizeBytes: buffer.length }]);
});

test('an upload that failed in the thread is sent once by Retry', async ({ server, open }) => {
  const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
  const page = await open(crew[0], path, { serviceWorkers: 'block' });
  await page.route(isUpload, (route) => route.abort('connectionreset'));
  await button(page, 'Attach a file or photo').click();
  await pick(
    page,
    () => page.getByRole('menuitem', { name: 'Choose files' }).click(),
    textFile('Patch.txt', 'Kick, snare'),
  );
  const card = uploadCard(page, 'Patch.txt');
  await expect(card).toContainText('The connection broke');

  await page.unroute(isUpload);
  await button(card, 'Retry').click();
  await expect(row(page, 'Patch.txt')).toHaveCount(1);
  await expect(card).toHaveCount(0);
  await expect
    .poll(async () => (await pm.get(`/threads/${show.threadId}/messages`)).messages)
    .toMatchObject([{ kind: 'file', file: { name: 'Patch.txt', sizeBytes: 11 } }]);
});

test('files can be pasted and dropped into the thread', async ({ server, open }) => {
  const { pm, path } = await crewOn(server);
  const page = await open(pm, path, { size: 'desktop' });
  await composer(page).evaluate((box) => {
    function holding(name: string) {
      const data = new DataTransfer();
      data.items.add(new File(['rigging'], name));
      return data;
    }
    box.dispatchEvent(
      new ClipboardEvent('paste', { bubbles: true, clipboardData: holding('Main hang.dbpr') }),
    );
    box.dispatchEvent(new DragEvent('drop', { bubbles: true, dataTransfer: holding('Side fill.dbpr') }));
  });
  await expect(row(page, 'Main hang.dbpr')).toBeVisible();
  await expect(row(page, 'Side fill.dbpr')).toBeVisible();
});
