import { expect } from 'vitest';
import type { ShowDay } from '../schedule/show-day';
import { RELATIONSHIPS, workbookOf } from './workbook';

export const preview = (day: ShowDay, content) =>
  day.pm.upload(`${day.path}/schedule-previews`, 'sheet', content);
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
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="r0" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/s0.xml"/>
      <Relationship Id="r1" Type="${RELATIONSHIPS}/sharedStrings" Target="sharedStrings.xml"/>
    </Relationships>`,
    'xl/sharedStrings.xml': `<sst><si><t>${'x'.repeat(4_000_000)}</t></si></sst>`,
  },
);

export async function expectBombsRefused(day: ShowDay) {
  for (const bomb of [FAR_CELL, SHARED_STRING]) {
    expect(await preview(day, bomb)).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('too big to read') },
    });
  }
  expect((await preview(day, '7pm Doors')).body.items).toMatchObject([{ label: 'Doors' }]);
}
