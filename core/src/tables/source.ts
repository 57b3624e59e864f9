import { withoutPiledMarks } from '../fold';
import { singleSpaced } from '../typed-time/notation';

export interface SourceRow {
  /** Counted from 1, as an editor or a spreadsheet shows it. */
  line: number;
  cells: string[];
  /** The positions of the cells that the file holds as times. Their text is exact, on the 24-hour clock. */
  typed?: number[];
  /** When a calendar's event starts, if the file gives its zone. Its date elsewhere may not be the row's. */
  instant?: string;
}

/** A text file or a worksheet both ways, since only its contents tell a table from a list with commas in it. */
export interface Tab {
  rows: SourceRow[];
  /** Blank lines included. */
  lines: string[];
  /** A worksheet's name. */
  name?: string;
  /** A sentence for each part of the file that is not among its rows, such as a page that is a picture. */
  omitted?: string[];
}

const FULL_WIDTH_FIGURES = /[\uff0d-\uff1a\uff5e]/g;

/** One line of visible text, with plain digits and with accents joined to their letters. */
export function tidy(text: string): string {
  return singleSpaced(
    withoutPiledMarks(text)
      .normalize('NFC')
      .replace(/\u301c/g, '~')
      .replace(FULL_WIDTH_FIGURES, (figure) => String.fromCharCode(figure.charCodeAt(0) - 0xfee0))
      .replace(/[^\s -~\u00a0-\u200a\u200c-\uffff]+/g, ''),
  );
}

export const textOfRow = ({ cells }: SourceRow): string => cells.filter(Boolean).join(' ');
