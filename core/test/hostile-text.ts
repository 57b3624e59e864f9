/** Pieces that, repeated, make a pattern start again at every character or make normalising swell or sort. */
export const HOSTILE_UNITS: string[] = [
  ...['-', ' -', '.', ' ', '*', '= ', '(', '> ', ',', '; ', '"', ' at', ' @', '@', '@Sam Le', 'a', 'a / '],
  ...[
    '1',
    '1 ',
    '1:',
    '1-',
    '1.',
    '7pm ',
    '7pm a / ',
    '7pm ET ',
    '7pm ET / ',
    '1 min ',
    '+1 ',
    'tbc ',
    'times ',
  ],
  ...['Mar 12 ', 'Fri ', '3/12 ', '2027-03-12T20:00Z '],
  ...['\u00b4', '\u0301', '\u0345\u0334', '\u0f73', '\ufdfa', '\u200b', '\u3042', '\u{1f3b8}'],
];
