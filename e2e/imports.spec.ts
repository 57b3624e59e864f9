import { NOW, ShowDay } from '../server/test/schedule/show-day';
import { pdfOf } from '../server/test/schedule-files/pdf';
import { workbookOf } from '../server/test/schedule-files/workbook';
import { expectAccessible } from './support/accessibility';
import { expectInEveryView } from './support/every-view';
import { button, field, sheet } from './support/controls';
import { chooseFromMenu, expectRows } from './support/schedule';
import { expect, test } from './support/test';

test.use({ serverOptions: { now: NOW } });

// Run from source, the reader's thread compiles itself before it reads anything.
const READING = { timeout: 30_000 };

const turnInto = (page, line: number, role: string) =>
  page
    .getByRole('radiogroup', { name: `Line ${line}:` })
    .getByRole('radio', { name: role })
    .click();

async function chooseFile(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles(file);
}

test('a pasted revision is checked, edited and applied as one change', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Load In', '9:00');
  await day.add('Radio visit', '14:00');
  const page = await open(day.pm, day.path, { viewport: { width: 390, height: 1500 } });

  await chooseFromMenu(page, 'Paste or import');
  await field(page, 'Schedule text').fill(
    'Hi all,\n\n- 8am Load In\n- Meet and greet TBC\n- 5pm Café\n- Doors @ 7-8p\n\nBring earplugs\nWifi: lamp-door-42',
  );
  await button(page, 'Preview').click();
  const review = sheet(page, 'Check before saving');
  await expect(button(review, '8:00 AM Load In was 9:00 AM Moved')).toBeVisible(READING);
  await expect(review.getByText('Left out. It has no time that can be read')).toBeVisible();
  await expectAccessible(page);

  await button(review, /^7:00 PM Doors/).click();
  await field(page, 'Start').fill('7:30');
  await button(page, 'Done').click();
  await button(review, 'Give it a time').click();
  await field(sheet(page, 'Give it a time'), 'Start').fill('4pm');
  await button(page, 'Done').click();
  await turnInto(review, 5, 'Skip');
  await turnInto(review, 8, 'Detail');
  await review.getByRole('checkbox', { name: 'Remove Radio visit' }).click();
  await expect(review.getByText('2 to add, 1 to change, 1 to remove, 2 details')).toBeVisible();
  expect(await day.sheet()).toEqual(['09:00 Load In', '14:00 Radio visit']);

  await button(review, 'Apply').click();
  await expectRows(page, ['8:00 AM Load In', '4:00 PM Meet and greet', '7:30 PM Doors']);
  expect((await day.sheet())[2]).toBe('19:30-20:30 Doors');
  expect(await day.posts()).toEqual(['Load In moved 9:00 AM to 8:00 AM']);
  expect((await day.pm.get(`${day.path}/details`)).items).toMatchObject([
    { text: 'Bring earplugs', audience: 'party' },
    { text: 'lamp-door-42', audience: 'party' },
  ]);
});

test("a workbook fills a tour's days, with the columns that were chosen on one of them", async ({
  server,
  open,
}) => {
  const pm = await server.owner();
  const { id: tourId } = await pm.post('/tours', {
    name: 'Spring',
    startDate: '2027-03-01',
    endDate: '2027-03-31',
  });
  const [friday, saturday] = [
    new ShowDay(pm, await pm.createShow({ tourId, date: '2027-03-12' })),
    new ShowDay(pm, await pm.createShow({ tourId, date: '2027-03-13' })),
  ];
  const tabOf = (time: string) => [
    ['Time', 'Item', 'Running order'],
    [{ time }, 'Q1', 'Load In'],
    [{ time: '19:00' }, 'Q2', 'Doors'],
  ];
  const buffer = workbookOf({
    '12 March': tabOf('9:00'),
    '13 March': tabOf('5:30'),
    '20 March': tabOf('8:00'),
  });
  const page = await open(pm, friday.path, { size: 'desktop' });

  await button(page, 'Paste or import').click();
  await chooseFile(page, { name: 'week.xlsx', mimeType: 'application/zip', buffer: Buffer.from(buffer) });
  await page.getByRole('radio', { name: '13 March' }).click(READING);
  await expect(page.getByText('This sheet is for Sat Mar 13')).toBeVisible();
  await page.getByRole('radio', { name: '12 March' }).click();
  await button(page, /^Running order /).click();
  await page
    .getByRole('radiogroup', { name: 'Read Running order as' })
    .getByRole('radio', { name: 'Item' })
    .click();
  await button(page, /^Item Q1/).click();
  await page.getByRole('radio', { name: 'Not read' }).click();
  await button(page, 'Fill them all').click();
  await expect(page.getByText(/the tour has no day then: Sat.* 20/)).toBeVisible();
  await expectInEveryView(page, 'import-days');
  await button(page, 'Apply').click();
  await expect(page.getByText('2 days updated')).toBeVisible();
  await expectRows(page, ['9:00 AM Load In', '7:00 PM Doors']);
  expect(await saturday.sheet()).toEqual(['05:30 Load In', '19:00 Doors']);
});

test('a template is applied to one show through the same preview', async ({ server, open }) => {
  const day = await ShowDay.create(server);
  await day.add('Doors', '19:00');
  await day.pm.post('/templates', { name: 'Club day', showId: day.show.id });
  const madrid = await day.pm.createShow({ date: '2027-08-01' }, { timezone: 'Europe/Madrid' });
  const page = await open(day.pm, `/shows/${madrid.id}`);

  await button(page, 'Apply a template').click();
  await page.getByRole('radio', { name: 'Club day' }).click();
  await button(page, 'Apply').click();
  await expectRows(page, ['7:00 PM Doors']);
});

test("a PDF among a show's files is imported, and its guesses are corrected", async ({ server, open }) => {
  const day = await ShowDay.create(server);
  const lines = [
    ['7:00', 'Doors'],
    ['8:00', 'Support'],
    ['9:15', 'Headliner'],
  ];
  const pieces = lines.flatMap((cells, row) =>
    cells.map((text, column) => [50 + 90 * column, 50 + 20 * row, text]),
  );
  await day.pm.upload(`${day.path}/files`, 'Day sheet.pdf', pdfOf([pieces as any]));
  const page = await open(day.pm, `${day.path}/files`, { size: 'desktop' });
  await button(page, /Day sheet\.pdf/).click();
  await button(page, 'Import schedule').click();

  await button(page, 'Use 9:15 PM').click(READING);
  await expect(button(page, /^9:15 PM Headliner/)).toBeVisible();
  await turnInto(page, 2, 'Skip');
  await button(page, 'Use PM').click();
  await button(page, 'Apply').click();
  await expect(page.getByText('Schedule updated: 2 added')).toBeVisible();
  expect(await day.sheet()).toEqual(['19:00 Doors', '21:15 Headliner']);
});
