import writeExcelFile, { type Row } from 'write-excel-file/node';

export interface SheetToWrite {
  name: string;
  columns: { title: string; width: number; format?: string }[];
  rows: (string | number | Date | null)[][];
}

/** Text is stored as text, so none of it is ever run as a formula. */
export function writeWorkbook(sheets: SheetToWrite[]): Promise<Buffer> {
  return writeExcelFile(
    sheets.map(({ name, columns, rows }) => {
      const header: Row = columns.map(({ title }) => ({ value: title, fontWeight: 'bold' }));
      const body = rows.map((row): Row =>
        row.map((value, index) => (value === null ? null : { value, format: columns[index]?.format })),
      );
      return { sheet: name, columns, data: [header, ...body], stickyRowsCount: 1, stickyColumnsCount: 1 };
    }),
  ).toBuffer();
}
