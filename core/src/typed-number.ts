// One separator throughout: a comma, a full stop, an apostrophe or any space. India groups by two above the thousands.
const GROUPED = /^[1-9]\d{0,2}([,.'’\s])(?:\d{2,3}\1)*\d{3}$/;

/** A count as people type it: `2000`, `2,000`, `2.000` or `2 000`. Blank is null, and anything else NaN. */
export function readWholeNumber(text: string): number | null {
  const typed = text.normalize('NFKC').trim();
  if (typed === '') return null;
  if (GROUPED.test(typed)) return Number(typed.replace(/\D/g, ''));
  return /^[-+]?\d+$/.test(typed) ? Number(typed) : NaN;
}

/** A keypad in much of Europe has a comma and no full stop. */
export const readDecimal = (text: string): number => Number(text.replace(',', '.'));
