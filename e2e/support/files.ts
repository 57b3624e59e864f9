import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export const photo = async (name = 'Dock door.png') => ({
  name,
  mimeType: 'image/png',
  buffer: await readFile(new URL('../../client/public/icons/icon-512.png', import.meta.url)),
});

export const textFile = (name: string, text: string, mimeType = 'text/plain') => ({
  name,
  mimeType,
  buffer: Buffer.from(text),
});

export const isUpload = (url: URL) => url.searchParams.has('clientId');

/** Answers the file picker that `action` opens. */
export async function pick(page: Page, action: () => Promise<unknown>, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await chooser.setFiles(files);
}

export async function upload(page: Page, files, from = 'Choose files') {
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await pick(page, () => page.getByRole('menuitem', { name: from }).click(), files);
}

/** A ready file's card. */
export const fileCard = (page: Page, name: string) => page.getByRole('button').filter({ hasText: name });

/** A waiting, uploading or failed file's card. */
export const uploadCard = (page: Page, name: string) =>
  page.getByRole('group', { name: `Upload of ${name}` });

/** Downloads the file whose sheet is open. */
export async function download(page: Page) {
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download' }).click(),
  ]);
  return { name: saved.suggestedFilename(), hash: sha256(await readFile(await saved.path())) };
}

export async function untilWorkerControls(page: Page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
}

/** Runs in the page. This is the last of the files that a first visit leaves for a quiet moment. */
export const hasLaterFiles = async () =>
  Boolean(await caches.match('/zone-rules.json', { ignoreSearch: true }));

export async function untilLaterFilesStored(page: Page) {
  await expect.poll(() => page.evaluate(hasLaterFiles), { timeout: 20_000 }).toBe(true);
}

export async function share(page: Page, files, url = '') {
  await untilWorkerControls(page);
  await postShare(page, files, url);
}

/** Does what the system does for a share: posts the form that the manifest describes. */
export async function postShare(page: Page, files, url = '') {
  const { share_target: target } = JSON.parse(
    await readFile(new URL('../../client/public/manifest.webmanifest', import.meta.url), 'utf8'),
  );
  await page.evaluate(
    ({ target: { action, method, enctype, params }, url }) => {
      const form = Object.assign(document.createElement('form'), { id: 'share', action, method, enctype });
      form.append(
        Object.assign(document.createElement('input'), {
          type: 'file',
          multiple: true,
          name: params.files[0].name,
        }),
        Object.assign(document.createElement('input'), { name: params.url, value: url }),
      );
      document.body.append(form);
    },
    { target, url },
  );
  await page.locator('#share [type=file]').setInputFiles(files);
  await Promise.all([
    page.waitForEvent('load'),
    page.locator('#share').evaluate((form: HTMLFormElement) => form.submit()),
  ]);
}

/** How many files' bytes the app holds on the device. */
export function keptFileCount(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('crew-manager-uploads');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

/** A PDF with one line of text on each page. */
export function pdfOf(lines: string[]) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${lines.length} /Kids [${lines.map((_, at) => `${4 + at * 2} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...lines.flatMap((line, at) => {
      const drawing = `BT /F1 36 Tf 60 700 Td (${line}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + at * 2} 0 R >>`,
        `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
      ];
    }),
  ];
  let text = '%PDF-1.4\n';
  const offsets = objects.map((object, at) => {
    const offset = text.length;
    text += `${at + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const size = objects.length + 1;
  return `${text}xref\n0 ${size}\n0000000000 65535 f \n${offsets.join('')}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${text.length}\n%%EOF`;
}
