import { strToU8, zipSync } from 'fflate';

type Cell = string | { time: string };

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
export const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(cell: Cell, address: string) {
  if (typeof cell === 'string') {
    return cell && `<c r="${address}" t="inlineStr"><is><t>${cell.replaceAll('&', '&amp;')}</t></is></c>`;
  }
  const [hours, minutes, seconds = 0] = cell.time.split(':').map(Number);
  return `<c r="${address}" s="1"><v>${(hours * 3600 + minutes * 60 + seconds) / 86_400}</v></c>`;
}

function sheetXml(rows: Cell[][]) {
  const xml = rows.map((cells, row) => {
    const addressed = cells.map((cell, column) => cellXml(cell, `${'ABCDEFGH'[column]}${row + 1}`));
    return `<row r="${row + 1}">${addressed.join('')}</row>`;
  });
  return `<worksheet xmlns="${MAIN}"><sheetData>${xml.join('')}</sheetData></worksheet>`;
}

/** The smallest .xlsx with these tabs. */
export function workbookOf(
  tabs: Record<string, Cell[][]>,
  otherFiles: Record<string, string> = {},
  settings = '',
) {
  const names = Object.keys(tabs);
  const worksheets = names.map(
    (name, index) => `<sheet sheetId="${index + 1}" name="${name}" r:id="r${index}"/>`,
  );
  const links = names.map(
    (_, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/s${index}.xml"/>`,
  );
  const files = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONSHIPS}">${settings}<sheets>${worksheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN}"><cellXfs><xf numFmtId="0"/><xf numFmtId="20"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(names.map((name, index) => [`xl/worksheets/s${index}.xml`, sheetXml(tabs[name])])),
    ...otherFiles,
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])), {
    level: 1,
  });
}
