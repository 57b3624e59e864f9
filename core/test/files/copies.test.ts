import { expect, test } from 'vitest';
import { filesAhead, FIRST_PACE, paceAfter, surplusCopies } from '../../src/files/copies';

const MB = 1024 * 1024;
const file = (id, megabytes, status: any = 'ready') => ({ id, sizeBytes: megabytes * MB, status });

test('files are fetched ahead in order, once each, up to 20 MB apiece and 100 MB in all', () => {
  const riders = ['a', 'b', 'c', 'd'].map((id) => file(id, 20));
  const listed = [
    file('video', 21),
    file('cut', 0, 'failed'),
    ...riders,
    riders[0],
    file('e', 15),
    file('f', 6),
    file('g', 5),
  ];
  expect(filesAhead(listed).map(({ id }) => id)).toEqual(['a', 'b', 'c', 'd', 'e', 'g']);
});

test('past 500 MB the oldest copies go, unless they are needed', () => {
  const copies = [4, 1, 3, 2].map((keptAt) => ({ ...file(`day ${keptAt}`, 150), keptAt }));
  expect(surplusCopies(copies, new Set(['day 1'])).map(({ id }) => id)).toEqual(['day 2']);
  expect(surplusCopies(copies.slice(1), new Set())).toEqual([]);
});

test.each([
  { kbits: 20, roundTripMs: 800, longestMs: 1_700, share: 0.1 },
  { kbits: 50, roundTripMs: 400, longestMs: 700, share: 0.1 },
  { kbits: 400, roundTripMs: 400, longestMs: 200, share: 0.25 },
  { kbits: 20_000, roundTripMs: 30, longestMs: 250, share: 0.5 },
])(
  'on a link of $kbits kbit/s a piece holds it for under $longestMs ms',
  ({ kbits, roundTripMs, longestMs, share }) => {
    let [pace, busyMs, totalMs] = [FIRST_PACE, 0, 0];
    for (let piece = 0; piece < 50; piece++) {
      const carryingMs = (pace.pieceBytes * 8) / kbits;
      expect(carryingMs).toBeLessThan(longestMs);
      pace = paceAfter(pace, carryingMs + roundTripMs);
      busyMs += carryingMs;
      totalMs += carryingMs + roundTripMs + pace.restMs;
    }
    expect(busyMs / totalMs).toBeLessThan(share);
    if (kbits > 10_000) expect(pace.pieceBytes).toBeGreaterThanOrEqual(256 * 1024);
  },
);
