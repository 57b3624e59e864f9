import type { Column, ColumnChoice } from './schemas';

/**
 * Every column's field once one column is given this one. Unless the field can repeat, the column that had it
 * takes the chosen column's old field, so that two which were the wrong way round are put right at once.
 */
export function choicesWith(
  columns: readonly Column[],
  chosen: ColumnChoice,
  repeats: boolean,
): ColumnChoice[] {
  const freed = columns.find(({ position }) => position === chosen.position)?.field ?? null;
  const holders = columns.filter(({ field }) => field !== null && field === chosen.field);
  // Several columns can have a field that the reader gave to several, as the stages of a grid do.
  const displaced = repeats || holders.length > 1 ? undefined : holders[0];
  return columns.map((column) => {
    const { position, field } = column;
    return position === chosen.position ? chosen : { position, field: column === displaced ? freed : field };
  });
}

/** "A" to "Z" and then "AA", as a spreadsheet has them. */
export function columnLetter(position: number): string {
  const letter = String.fromCharCode(65 + (position % 26));
  return position < 26 ? letter : columnLetter(Math.floor(position / 26) - 1) + letter;
}
