import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForTest } from '../support/vitest-server';
import { pdfOf } from './pdf';

const newDay = async () => ShowDay.create(await serverForTest({ now: NOW }));

test("a PDF among a show's files is read where it lies", async () => {
  const day = await newDay();
  const pdf = pdfOf([
    [
      [50, 50, '7:00 PM'],
      [150, 50, 'Doors'],
    ],
  ]);
  const file = (await day.pm.upload(`${day.path}/files`, 'Day sheet.pdf', pdf)).body;
  const { tabs } = await day.pm.get(`${day.path}/table-previews?fileId=${file.id}`);
  expect(tabs[0].rows).toEqual([{ line: 1, cells: ['7:00 PM', 'Doors'] }]);

  const large = (await day.pm.upload(`${day.path}/files`, 'Large.txt', 'x'.repeat(5 * 1024 * 1024 + 1))).body;
  expect((await day.pm.attempt('GET', `${day.path}/table-previews?fileId=${large.id}`)).status).toBe(413);
});

test('imported details are for the party, come once, and replace only the text that the preview showed', async () => {
  const day = await newDay();
  const save = (...details) => day.pm.post(`${day.path}/schedule-imports`, { rows: [], details });
  const saved = async () =>
    (await day.pm.get(`${day.path}/details`)).items.map(({ label, text, audience }) => [
      label,
      text,
      audience,
    ]);
  await day.pm.post(`${day.path}/details`, { label: 'Wi-Fi', text: '', audience: 'crew' });

  const sheet = [
    { label: 'WIFI', text: 'Backstage / 1234' },
    { label: 'Hotel', text: 'The Drake' },
  ];
  await save(...sheet);
  await save(...sheet);
  expect(await saved()).toEqual([
    ['Wi-Fi', 'Backstage / 1234', 'crew'],
    ['Hotel', 'The Drake', 'party'],
  ]);

  await save(
    { label: 'Wi-Fi', text: 'Backstage / 12', replaces: 'Backstage / 1234' },
    { label: 'Hotel', text: 'The Palmer', replaces: 'What it said before someone changed it' },
  );
  expect(await saved()).toEqual([
    ['Wi-Fi', 'Backstage / 12', 'crew'],
    ['Hotel', 'The Drake', 'party'],
    ['Hotel', 'The Palmer', 'party'],
  ]);
});
