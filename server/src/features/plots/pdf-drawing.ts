import { CANVAS } from '@crew/core/plots/geometry';
import { BASELINE, lineMiddles, type PlacedLabel } from '@crew/core/plots/labels';
import type { PlotItem, ShapeType } from '@crew/core/plots/schemas';
import { inDrawingOrder, outlineOf, SYMBOLS } from '@crew/core/plots/symbols';

type Pdf = PDFKit.PDFDocument;

/** Under the canvas, for the word that says where the audience is. */
export const FOOT = 14;
/** Light enough that black text on it survives a photocopy. */
const RISER_GREY = '#e8e8e8';

/** Around the origin, in black and white. */
export function drawSymbol(
  pdf: Pdf,
  item: Pick<PlotItem, 'type' | 'width' | 'height'>,
  lineWidth: number,
): void {
  const outline = outlineOf(item);
  if (!outline) return;
  const fills: Partial<Record<ShapeType, string>> = { riser: RISER_GREY };
  pdf.path(outline).lineWidth(lineWidth).lineCap('round').lineJoin('round');
  if (SYMBOLS[item.type].fill) pdf.fillAndStroke(fills[item.type] ?? 'white', 'black');
  else pdf.stroke('black');
}

/** Narrowed if this font would take more than the room that was kept for it. */
function centredText(pdf: Pdf, text: string, x: number, baseline: number, room: number): void {
  const width = pdf.widthOfString(text);
  pdf
    .save()
    .translate(x, baseline)
    .scale(Math.min(1, room / width), 1);
  pdf.text(text, -width / 2, 0, { lineBreak: false, baseline: 'alphabetic' }).restore();
}

function drawLabel(pdf: Pdf, label: PlacedLabel): void {
  const { kind, x, y, width, height, fontSize, lines } = label;
  const isNumber = kind === 'number';
  if (isNumber) pdf.roundedRect(x - width / 2, y - height / 2, width, height, height / 2).fill('black');
  // Without colour, a line that runs through the letters would be one with them.
  else pdf.rect(x - width / 2, y - height / 2, width, height).fill('white');
  pdf.font(isNumber ? 'bold' : 'regular', fontSize).fillColor(isNumber ? 'white' : 'black');
  lineMiddles(label).forEach((middle, row) =>
    centredText(pdf, lines[row] ?? '', x, middle + BASELINE * fontSize, width),
  );
}

/** In canvas units from the origin. */
export function drawCanvas(pdf: Pdf, items: PlotItem[], labels: PlacedLabel[]): void {
  const { width, height } = CANVAS;
  pdf.save().rect(0, 0, width, height).clip();
  for (const item of inDrawingOrder(items)) {
    pdf
      .save()
      .translate(item.x * width, item.y * height)
      .rotate(item.rotation);
    drawSymbol(pdf, item, item.type === 'stage' ? 1.4 : 0.9);
    pdf.restore();
  }
  for (const { leader } of labels) {
    if (leader)
      pdf.moveTo(leader[0].x, leader[0].y).lineTo(leader[1].x, leader[1].y).lineWidth(0.5).stroke('black');
  }
  for (const label of labels) drawLabel(pdf, label);
  pdf.restore();
  pdf.font('bold', 9).fillColor('black');
  centredText(pdf, 'A U D I E N C E', width / 2, height + FOOT / 2, width);
}
