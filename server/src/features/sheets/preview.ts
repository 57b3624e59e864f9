import { invalid } from '@crew/core/refusal';
import { ITEM_LIMIT } from '@crew/core/schedule/schemas';
import { previewOf } from '@crew/core/sheets/preview';
import { readSheet } from '@crew/core/sheets/read';
import type { HalfDay, Preview } from '@crew/core/sheets/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { sheetOfText } from './text';
import { isWorkbook, sheetsOfWorkbook } from './workbook';

export interface PreviewJob {
  bytes: Uint8Array;
  day: ShowDay;
  assume?: HalfDay;
}

/** Of a workbook's sheets, the one with the most items for this show is read. */
export async function previewFile({ bytes, day, assume }: PreviewJob): Promise<Preview> {
  const sheets = isWorkbook(bytes) ? await sheetsOfWorkbook(bytes) : [sheetOfText(bytes)];
  const [best, ...others] = sheets
    .map((sheet) => ({ name: sheet.name, ...readSheet(sheet, day, assume) }))
    .sort((a, b) => b.rows.length - a.rows.length || b.problems.length - a.problems.length);
  if (!best) throw invalid('That workbook has no sheets');
  if (best.rows.length > ITEM_LIMIT) {
    throw invalid(`That is ${best.rows.length} items, and a show can have at most ${ITEM_LIMIT}`);
  }
  const passedOver = others
    .filter(({ rows }) => rows.length > 0)
    .map(({ name }) => ({
      line: 1,
      message: `The sheet “${name}” has times too, but only “${best.name}” was read`,
    }));
  return previewOf({ ...best, problems: [...passedOver, ...best.problems] }, day);
}
