import { cellText, LISTS, type Line, type ListKind } from '@crew/core/plots/lists';

type Pdf = PDFKit.PDFDocument;

const FONT_SIZE = 9;
const PADDING = 2.6;
/** A title needs this much of the page under it, or it goes on the next with its rows. */
const LEAST_ROOM = 80;

export function sectionTitle(pdf: Pdf, title: string): void {
  if (pdf.y + LEAST_ROOM > pdf.page.maxY()) pdf.addPage();
  else if (pdf.y > pdf.page.margins.top) pdf.y += 14;
  pdf.font('bold', 12).fillColor('black').text(title, pdf.page.margins.left, pdf.y).moveDown(0.3);
}

/** A row is never split, and the headings stand on every page. */
export function drawList(pdf: Pdf, list: ListKind, lines: readonly Line[]): void {
  if (lines.length === 0) return;
  const { title, columns } = LISTS[list];
  const { left, right } = pdf.page.margins;
  const whole = pdf.page.width - left - right;
  const shares = columns.reduce((sum, { share }) => sum + share, 0);
  const widths = columns.map(({ share }) => (whole * share) / shares);
  const titles = columns.map((column) => column.title);

  function drawRow(cells: string[]): void {
    const isHeading = cells === titles;
    const setFont = (position: number): Pdf =>
      pdf.font(isHeading || position === 0 ? 'bold' : 'regular', FONT_SIZE);
    const roomOf = (position: number): { width: number } => ({
      width: (widths[position] ?? 0) - 2 * PADDING,
    });
    const heights = cells.map((cell, position) => setFont(position).heightOfString(cell, roomOf(position)));
    const height = Math.max(...heights) + 2 * PADDING;
    if (pdf.y + height > pdf.page.maxY()) {
      pdf.addPage();
      drawRow(titles);
    }
    const top = pdf.y;
    let x = left;
    cells.forEach((cell, position) => {
      setFont(position).text(cell, x + PADDING, top + PADDING, roomOf(position));
      x += widths[position] ?? 0;
    });
    pdf.y = top + height;
    pdf
      .moveTo(left, pdf.y)
      .lineTo(left + whole, pdf.y)
      .lineWidth(isHeading ? 1 : 0.3)
      .stroke('black');
  }

  sectionTitle(pdf, title);
  drawRow(titles);
  for (const line of lines) drawRow(columns.map(({ name }) => cellText(line, name)));
}
