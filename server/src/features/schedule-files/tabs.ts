import type { Tab } from '@crew/core/tables/source';
import { contentsOfText } from './text';
import { isWorkbook, worksheetsOf } from './workbook';

/** Any file that holds a table or a list, as rows of cells. Call it in a worker, since a file can take all memory. */
export async function tabsOf(bytes: Uint8Array): Promise<Tab[]> {
  return isWorkbook(bytes) ? worksheetsOf(bytes) : [contentsOfText(bytes)];
}
