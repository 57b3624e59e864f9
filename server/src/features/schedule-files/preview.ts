import { invalid } from '@crew/core/refusal';
import { ITEM_LIMIT } from '@crew/core/schedule/schemas';
import { previewOf } from '@crew/core/schedule-files/preview';
import { readScheduleFile } from '@crew/core/schedule-files/read';
import type { HalfDay, Preview } from '@crew/core/schedule-files/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { contentsOfText } from './text';
import { isWorkbook, worksheetsOf } from './workbook';

export interface PreviewJob {
  bytes: Uint8Array;
  day: ShowDay;
  assume?: HalfDay;
}

/** Of a workbook's worksheets, the one with the most items for this show is read. */
export async function previewFile({ bytes, day, assume }: PreviewJob): Promise<Preview> {
  const worksheets = isWorkbook(bytes) ? await worksheetsOf(bytes) : [contentsOfText(bytes)];
  const [best, ...others] = worksheets
    .map((contents) => ({ name: contents.name, ...readScheduleFile(contents, day, assume) }))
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
