import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { CANVAS, nameOf, placeOf, SHAPES } from '@crew/core/plots/geometry';
import { placeLabels } from '@crew/core/plots/labels';
import { LIST_KINDS } from '@crew/core/plots/lists';
import { SHAPE_TYPES, type PlotItem, type StagePlot } from '@crew/core/plots/schemas';
import PDFDocument from 'pdfkit';
import { drawCanvas, drawSymbol, FOOT } from './pdf-drawing';
import { drawList, sectionTitle } from './pdf-table';

type Pdf = PDFKit.PDFDocument;

export interface PrintJob {
  plot: StagePlot;
  /** The tour, and the day if it is for one. */
  occasion: string;
  contact: string;
  revision: string;
}

const MARGINS = { top: 36, left: 36, right: 36, bottom: 56 };
const SYMBOL_SIZE = 16;
/** The font has no Asian scripts, and the library does not set text from right to left. */
const UNPRINTABLE =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]|[\u{1f000}-\u{1ffff}]/u;
const UNPRINTABLE_NOTE =
  'Only Latin, Greek and Cyrillic letters print reliably here. Others may appear as boxes or in the wrong order.';

const widthOf = (pdf: Pdf): number => pdf.page.width - MARGINS.left - MARGINS.right;

function drawHeading(pdf: Pdf, job: PrintJob): void {
  pdf.font('bold', 20).text(job.plot.title);
  pdf.font('regular', 10).text(job.occasion, { lineGap: 2 }).text(`Contact: ${job.contact}`, { lineGap: 2 });
  pdf.text(job.revision, { lineGap: 2 });
  if (UNPRINTABLE.test(JSON.stringify(job))) pdf.font('bold', 9).text(UNPRINTABLE_NOTE);
  pdf.y += 4;
  pdf
    .moveTo(MARGINS.left, pdf.y)
    .lineTo(MARGINS.left + widthOf(pdf), pdf.y)
    .lineWidth(1)
    .stroke('black');
  pdf.y += 4;
}

/** Names each kind of symbol that the drawing has. */
function drawKey(pdf: Pdf, items: PlotItem[]): void {
  const top = pdf.y;
  let x = MARGINS.left;
  pdf.font('regular', 8);
  for (const type of SHAPE_TYPES.filter((each) => each !== 'stage' && each !== 'text')) {
    if (!items.some((item) => item.type === type)) continue;
    const { name, width, height } = SHAPES[type];
    const shrink = SYMBOL_SIZE / Math.max(width, height);
    pdf
      .save()
      .translate(x + SYMBOL_SIZE / 2, top + SYMBOL_SIZE / 2)
      .scale(shrink);
    drawSymbol(pdf, { type }, 0.6 / shrink);
    pdf.restore().fillColor('black');
    pdf.text(name, x + SYMBOL_SIZE + 4, top + SYMBOL_SIZE / 2, { lineBreak: false, baseline: 'middle' });
    x += SYMBOL_SIZE + pdf.widthOfString(name) + 16;
  }
  pdf.y = top + SYMBOL_SIZE;
}

function drawFooters(pdf: Pdf, { plot, revision }: PrintJob): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const y = pdf.page.height - MARGINS.bottom + 16;
    const half = { width: widthOf(pdf) / 2, height: 10, ellipsis: true };
    pdf.font('regular', 8).fillColor('black').text(plot.title, MARGINS.left, y, half);
    pdf.text(`${revision} · Page ${page + 1} of ${count}`, MARGINS.left + half.width, y, {
      ...half,
      align: 'right',
    });
  }
}

export function printPlot(job: PrintJob, fontFolder: string): Promise<Buffer> {
  const { plot } = job;
  const regular = join(fontFolder, 'DejaVuSansCondensed.ttf');
  const pdf = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    font: regular,
    bufferPages: true,
    info: { Title: plot.title },
  });
  pdf.registerFont('regular', regular).registerFont('bold', join(fontFolder, 'DejaVuSansCondensed-Bold.ttf'));
  drawHeading(pdf, job);

  const { labels, crowdedOut } = placeLabels(plot);
  const top = pdf.y;
  const scale = widthOf(pdf) / CANVAS.width;
  pdf.save().translate(MARGINS.left, top).scale(scale);
  drawCanvas(pdf, plot.items, labels);
  pdf.restore();
  pdf.y = top + (CANVAS.height + FOOT) * scale;
  drawKey(pdf, plot.items);

  const unlabelled = plot.items.filter((_, index) => crowdedOut.includes(index));
  if (unlabelled.length > 0) sectionTitle(pdf, 'Labels that have no room on the drawing');
  for (const item of unlabelled) pdf.font('regular', 9).text(`${nameOf(item)} (${placeOf(item)})`);

  // A list is patched from, so one that would run over the page starts on its own.
  const rows = plot.inputs.length + plot.mixes.length;
  if (rows > 0 && pdf.y + 110 + rows * 16 > pdf.page.maxY()) pdf.addPage();
  for (const list of LIST_KINDS) drawList(pdf, list, plot[list]);
  drawFooters(pdf, job);
  pdf.end();
  return buffer(pdf);
}
