import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';
import { workbookOf } from './workbook';

const server = await serverForFile({ now: NOW });

const preview = (day: ShowDay, content) => day.pm.upload(`${day.path}/schedule-previews`, 'sheet', content);
const withCells = (rows: string, otherFiles = {}) =>
  workbookOf(
    { Day: [] },
    { 'xl/worksheets/s0.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`, ...otherFiles },
  );

const FAR_CELL = withCells('<row r="3"><c r="ZZZZZZ3" t="inlineStr"><is><t>Doors</t></is></c></row>');
const SHARED_STRING = withCells(
  Array.from(
    { length: 100 },
    (_, at) => `<row r="${at + 1}"><c r="A${at + 1}" t="s"><v>0</v></c></row>`,
  ).join(''),
  {
    'xl/_rels/workbook.xml.rels': ['worksheet', 'sharedStrings']
      .map((type, index) => {
        const target = index === 0 ? 'worksheets/s0.xml' : 'sharedStrings.xml';
        return `<Relationship Id="r${index}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
      })
      .join('')
      .replace(/.*/, '<Relationships>$&</Relationships>'),
    'xl/sharedStrings.xml': `<sst><si><t>${'x'.repeat(4_000_000)}</t></si></sst>`,
  },
);

async function expectBombsRefused(day: ShowDay) {
  for (const bomb of [FAR_CELL, SHARED_STRING]) {
    expect(await preview(day, bomb)).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('too big to read') },
    });
  }
  expect((await preview(day, '7pm Doors')).body.items).toMatchObject([{ label: 'Doors' }]);
}

test('a workbook that takes all memory ends only its own read', { timeout: 90_000 }, async () => {
  await expectBombsRefused(await ShowDay.create(server));
});

test('a cell of 300,000 dashes is listed, and the rest is read', async () => {
  const day = await ShowDay.create(server);
  const { body } = await preview(day, `Time,Item\n6pm,a${'-'.repeat(300_000)}b\n7pm,Doors`);
  expect(body).toMatchObject({ items: [{ label: 'Doors' }], problems: [{ line: 2 }] });
});

test(
  "one organisation's many files are refused, and another's is still read",
  { timeout: 90_000 },
  async () => {
    const [busy, other] = [await ShowDay.create(server), await ShowDay.create(server)];
    const many = Promise.all(Array.from({ length: 14 }, () => preview(busy, '7pm Doors')));
    expect((await preview(other, '7pm Doors')).status).toBe(200);
    expect(new Set((await many).map(({ status }) => status))).toEqual(new Set([200, 429]));
  },
);
