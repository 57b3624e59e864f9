import { invalid, Refusal } from '@crew/core/refusal';
import type { Tab } from '@crew/core/tables/source';
import { getDocument, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Loaded here, the library's worker runs in this process and is part of the bundle.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { refuseTooManyRows } from './limits';
import { rowsOfPages } from './pdf-layout';
import type { Piece } from './pdf-lines';

const PAGE_LIMIT = 200;

interface Page {
  pieces: Piece[];
  /** Text that does not run from left to right, such as a stamp across the page. */
  slanted: string[];
}

async function readPage(page: PDFPageProxy): Promise<Page> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const found: Page = { pieces: [], slanted: [] };
  for (const item of items) {
    if (!('str' in item) || item.str.trim() === '') continue;
    const placed = Util.transform(viewport.transform, item.transform) as number[];
    const [across = 0, down = 0, , height = 0, left = 0, baseline = 0] = placed;
    const text = item.str.trim();
    if (across <= 10 * Math.abs(down)) found.slanted.push(text);
    else found.pieces.push({ text, left, right: left + item.width, baseline, size: Math.abs(height) });
  }
  return found;
}

async function readPages(bytes: Uint8Array): Promise<Page[]> {
  const task = getDocument({ data: new Uint8Array(bytes), isEvalSupported: false, verbosity: 0 });
  try {
    const pdf = await task.promise;
    if (pdf.numPages > PAGE_LIMIT) throw new Refusal(413, `A PDF can have at most ${PAGE_LIMIT} pages`);
    const pages: Page[] = [];
    for (let number = 1; number <= pdf.numPages; number++)
      pages.push(await readPage(await pdf.getPage(number)));
    return pages;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // Whatever the library throws here is about the file.
    throw invalid(
      (error as Error).name === 'PasswordException'
        ? 'That PDF is locked with a password. Open it and save a copy without one, or paste its text'
        : 'That PDF is damaged and cannot be read. Ask for it again, or paste its text',
    );
  } finally {
    await task.destroy();
  }
}

function omissionsOf({ pieces, slanted }: Page, index: number): string[] {
  if (slanted.length > 0) {
    return [
      `Page ${index + 1} has text at an angle, which was not read: “${slanted.join(' ').slice(0, 80)}”`,
    ];
  }
  return pieces.length === 0 ? [`Page ${index + 1} is blank or a picture, and was not read`] : [];
}

export async function tabOfPdf(bytes: Uint8Array): Promise<Tab> {
  const pages = await readPages(bytes);
  if (pages.every(({ pieces, slanted }) => pieces.length + slanted.length === 0)) {
    throw invalid(
      'That PDF is a scan or a picture, with no text to read. Ask for the original, or type it in',
    );
  }
  const rows = rowsOfPages(pages.map(({ pieces }) => pieces));
  refuseTooManyRows(rows.length);
  return {
    rows: rows.map((cells, index) => ({ line: index + 1, cells })),
    lines: rows.map((cells) => cells.filter(Boolean).join('\t')),
    omitted: pages.flatMap(omissionsOf),
  };
}
