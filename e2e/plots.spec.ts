import type { Locator, Page } from '@playwright/test';
import { RIDER, SHAPES } from '../server/test/plots/band';
import { crewedShow } from '../server/test/timesheets/support';
import { expectAccessible } from './support/accessibility';
import { keepReadsApart, loseNextAnswer } from './support/broken-calls';
import { button } from './support/controls';
import { expect, test } from './support/test';

const mic = { type: 'mic', label: 'Lead', x: 0.5, y: 0.5, rotation: 0 };
const shape = (page: Page, name: string) => page.getByRole('img', { name });

async function drawn(server, items: object[] = [mic]) {
  const crew = await crewedShow(server);
  const { id } = await crew.pm.post(`/shows/${crew.show.id}/plots`, { title: 'Main stage', items });
  return { ...crew, api: `/plots/${id}`, url: `/shows/${crew.show.id}/plots/${id}` };
}

async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function onCanvas(page: Page, right: number, down: number) {
  const { x, y, width, height } = (await page.getByRole('application').boundingBox())!;
  return { x: x + width * right, y: y + height * down };
}

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

test('a copy that is renamed after a lost answer is one plot, with the new name', async ({
  server,
  open,
}) => {
  const { pm, show, url } = await drawn(server);
  const page = await open(pm, url);
  await loseNextAnswer(page, '**/plots');
  await button(page, 'Plot menu').click();
  await page.getByRole('menuitem', { name: 'Save as a copy' }).click();
  await button(page, 'Save copy').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.getByLabel('Title').fill('Festival');
  await button(page, 'Save copy').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const { items } = await pm.get(`/shows/${show.id}/plots`);
  expect(items.map(({ title }) => title).sort()).toEqual(['Festival', 'Main stage']);
});

test('a manager draws with a mouse, and crew see the same plot on a phone', async ({ server, open }) => {
  const { pm, sam, show } = await crewedShow(server);
  const page = await open(pm, `/shows/${show.id}/plots`, { size: 'desktop' });
  await button(page, 'New plot').click();
  await page.getByLabel('Title').fill('Main stage');
  await button(page, 'Create').click();
  await button(page, 'Add Power').click();
  await button(page, 'Delete shape').click();
  await button(page, 'Add Mic').click();
  await page.getByLabel('Label').fill('Lead');
  await button(page, 'Rotate clockwise').click();

  const [from, to] = [await centreOf(shape(page, 'Mic: Lead')), await onCanvas(page, 0.25, 0.75)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await expect.poll(async () => (await centreOf(shape(page, 'Mic: Lead'))).x).toBeCloseTo(to.x, -1);
  await page.mouse.up();
  await save(page);
  expect((await centreOf(shape(page, 'Mic: Lead'))).x).toBeCloseTo(to.x, -1);
  await expectAccessible(page);
  const [plot] = (await pm.get(`/shows/${show.id}/plots`)).items;
  expect(plot.items).toMatchObject([
    { type: 'stage' },
    { label: 'Lead', x: expect.closeTo(0.25, 2), y: expect.closeTo(0.75, 2), rotation: 15 },
  ]);

  const phone = await open(sam, `/shows/${show.id}/plots`);
  await phone.getByRole('button', { name: 'Main stage' }).click();
  await expect(shape(phone, 'Mic: Lead, Downstage right')).toBeVisible();
  await expect(button(phone, 'Save')).toBeHidden();
  const stage = (await shape(phone, 'Stage, Midstage').boundingBox())!;
  expect(((await centreOf(shape(phone, 'Mic: Lead'))).x - stage.x) / stage.width).toBeCloseTo(84 / 368, 1);
  await expectAccessible(phone);
});

test('a finger drags one shape of 200 without redrawing the others', async ({ server, open }) => {
  const crowd = Array.from({ length: 199 }, (_, index) => ({
    type: 'di',
    x: (index % 20) / 20,
    y: Math.floor(index / 20) / 30,
  }));
  const { pm, api, url } = await drawn(server, [...crowd, mic]);
  const page = await open(pm, url, { hasTouch: true, isMobile: true });
  await expect(page.getByText('A plot holds at most 200 shapes')).toBeVisible();
  const [from, to] = [await centreOf(shape(page, 'Mic: Lead')), await onCanvas(page, 0.8, 0.9)];
  await page.getByRole('application').evaluate((canvas) => {
    const touched = ((window as any).touched = new Set());
    const note = (changes: MutationRecord[]) => changes.forEach(({ target }) => touched.add(target));
    new MutationObserver(note).observe(canvas, { subtree: true, attributes: true, childList: true });
  });

  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= 10; step++) {
    const point = { x: from.x + ((to.x - from.x) * step) / 10, y: from.y + ((to.y - from.y) * step) / 10 };
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(shape(page, 'Mic: Lead, Downstage left')).toBeVisible();
  expect(await page.evaluate(() => (window as any).touched.size)).toBeLessThan(10);
  await save(page);
  expect((await pm.get(api)).items[199]).toMatchObject({
    x: expect.closeTo(0.8, 1),
    y: expect.closeTo(0.9, 1),
  });
});

test('a rider is pasted, a line finds its mic, the floor pans, and the PDF is saved', async ({
  server,
  open,
}) => {
  const { pm, api, url } = await drawn(server, SHAPES);
  const page = await open(pm, url);
  await page.getByRole('tab', { name: 'Inputs' }).click();
  await button(page, 'Paste a list').click();
  await page.getByLabel('Lines from the rider').fill(RIDER);
  await button(page, 'Preview').click();
  await button(page, 'Use 32 lines').click();
  await page.getByText('Spare vocal').click();
  await expect(shape(page, 'Mic 32')).toBeInViewport({ ratio: 0.99 });
  await expect(shape(page, 'Keyboard')).not.toBeInViewport();

  const [before, floor] = [await centreOf(shape(page, 'Mic 32')), await onCanvas(page, 0.6, 0.75)];
  await page.mouse.move(floor.x, floor.y);
  await page.mouse.down();
  await page.mouse.move(floor.x + 60, floor.y, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await centreOf(shape(page, 'Mic 32'))).x).toBeCloseTo(before.x + 60, -1);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();
  expect((await download).suggestedFilename()).toBe('Main stage rev 2.pdf');
  const saved = await pm.get(api);
  expect([saved.items, saved.inputs.length]).toEqual([SHAPES, 32]);
  await expectAccessible(page);
});

test('the keyboard edits a plot, and leaving with changes asks first', async ({ server, open }) => {
  const { pm, api, url, show } = await drawn(server, [mic, { ...mic, type: 'di' }]);
  const page = await open(pm, url, { size: 'desktop' });
  await page.getByRole('application').focus();
  for (const key of ['n', 'ArrowRight', 'ArrowRight', 'r', 'Delete', 'Control+z', 'N', 'Delete'])
    await page.keyboard.press(key);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await save(page);
  expect((await pm.get(api)).items).toEqual([{ ...mic, x: 0.525, rotation: 15 }]);

  await button(page, 'Add Riser').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).not.toHaveURL(url);
  expect((await pm.get(`/shows/${show.id}/plots`)).items[0].items).toHaveLength(1);
});

test('two editors cannot overwrite each other silently', async ({ server, open }) => {
  const { pm, api, url, show } = await drawn(server);
  const page = await open(pm, url);
  await expect(shape(page, 'Mic: Lead')).toBeVisible();
  await pm.patch(api, { version: 1, items: [{ ...mic, label: 'Host' }] });
  await expect(shape(page, 'Mic: Host')).toBeVisible();

  await button(page, 'Add Riser').click();
  await pm.patch(api, { version: 2, items: [] });
  await expect(page.getByText('Someone else saved this plot while')).toBeVisible();
  await button(page, 'Save').click();
  await page.getByRole('menuitem', { name: 'Keep both' }).click();
  await button(page, 'Save copy').click();
  await expect(page.getByRole('heading', { name: 'Main stage (copy)' })).toBeVisible();
  expect((await pm.get(`/shows/${show.id}/plots`)).items.map(({ items }) => items.length)).toEqual([0, 2]);
});

test('the browser’s Back and the drawer ask too, and work survives the plot’s deletion', async ({
  server,
  open,
}) => {
  const { pm, api, url, show } = await drawn(server);
  const page = await open(pm, `/shows/${show.id}/plots`, { size: 'desktop' });
  await page.getByRole('button', { name: 'Main stage' }).click();
  await button(page, 'Add Riser').click();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(url);
  await page.getByRole('link', { name: 'Shows' }).click();
  await button(page, 'Keep editing').click();

  await pm.delete(api);
  await button(page, 'Save a copy').click();
  await button(page, 'Save copy').click();
  await expect(page.getByRole('heading', { name: 'Main stage (copy)' })).toBeVisible();
  expect((await pm.get(`/shows/${show.id}/plots`)).items[0].items).toHaveLength(2);
});

test('a deleted plot is not put back from a list that is behind', async ({ server, open }) => {
  const { pm, sam, api, show } = await drawn(server);
  const page = await open(sam, `/shows/${show.id}/plots`);
  await page.getByRole('button', { name: 'Main stage' }).click();
  await expect(shape(page, 'Mic: Lead')).toBeVisible();

  await keepReadsApart(page);
  await page.route('**/api/shows/*/plots*', () => undefined);
  await pm.delete(api);
  await expect(page.getByText('This plot was deleted')).toBeVisible();
  await expect(shape(page, 'Mic: Lead')).toBeHidden();
});
