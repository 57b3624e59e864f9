// A PDF has no rows or columns, only pieces of text at positions. Distances are in ems of the text.

const SAME_BASELINE = 0.3;
const WORD_GAP = 0.12;
const CELL_GAP = 0.7;

export interface Span {
  left: number;
  right: number;
}

export interface Piece extends Span {
  text: string;
  /** Measured from the top of the page. */
  baseline: number;
  size: number;
}

export interface Line {
  cells: Piece[];
  baseline: number;
  size: number;
}

function cellsOf(pieces: Piece[]): Piece[] {
  const cells: Piece[] = [];
  for (const piece of pieces.sort((a, b) => a.left - b.left)) {
    const cell = cells.at(-1);
    // Some programs make text bold by printing it twice.
    if (cell?.text.endsWith(piece.text) && Math.abs(piece.right - cell.right) < WORD_GAP * piece.size)
      continue;
    const gap = cell ? (piece.left - cell.right) / Math.max(piece.size, cell.size) : Infinity;
    if (!cell || gap > CELL_GAP) cells.push({ ...piece });
    else {
      cell.text += gap > WORD_GAP ? ` ${piece.text}` : piece.text;
      cell.right = Math.max(cell.right, piece.right);
    }
  }
  return cells;
}

/** Larger type is often level with the top of the smaller type beside it, and not with its baseline. */
function isLevel(line: Line, { baseline, size }: Piece): boolean {
  const drop = baseline - line.baseline;
  return drop <= SAME_BASELINE * Math.max(size, line.size) || drop <= size - line.size;
}

/** From the top down, each with its pieces joined into cells. */
export function linesOf(pieces: Piece[]): Line[] {
  const lines: Line[] = [];
  for (const piece of [...pieces].sort((a, b) => a.baseline - b.baseline)) {
    const { baseline, size } = piece;
    const line = lines.at(-1);
    if (line && isLevel(line, piece)) line.cells.push(piece);
    else lines.push({ cells: [piece], baseline, size });
  }
  return lines.map((line) => ({ ...line, cells: cellsOf(line.cells) }));
}
