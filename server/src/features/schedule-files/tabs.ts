import { splitDaysAcross } from '@crew/core/schedule-files/days-across';
import type { Tab } from '@crew/core/tables/source';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { DateSpan } from './calendar';
import { contentsOfText } from './text';
import { isWorkbook, worksheetsOf } from './workbook';

const OPENING_BYTES = 1024;

async function tabsAsSaved(bytes: Uint8Array, span?: DateSpan, rowMark?: RegExp): Promise<Tab[]> {
  if (isWorkbook(bytes)) return worksheetsOf(bytes);
  const opening = legacyHookDecode(bytes.subarray(0, OPENING_BYTES)).trimStart();
  if (opening.startsWith('%PDF')) return [await (await import('./pdf')).tabOfPdf(bytes)];
  if (/^BEGIN:VCALENDAR/i.test(opening)) {
    return [(await import('./calendar')).tabOfCalendar(legacyHookDecode(bytes).trim(), span)];
  }
  return [contentsOfText(bytes, rowMark)];
}

/**
 * Any file that holds a table or a list, as rows of cells. A schedule is read for the dates in `span`. Call it in a
 * worker, since a file can take all memory. The larger libraries are loaded only for a file that needs them.
 */
export async function tabsOf(bytes: Uint8Array, span?: DateSpan, rowMark?: RegExp): Promise<Tab[]> {
  const tabs = await tabsAsSaved(bytes, span, rowMark);
  return span ? tabs.flatMap((tab) => splitDaysAcross(tab, span.from)) : tabs;
}
