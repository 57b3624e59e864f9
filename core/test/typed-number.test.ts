import { expect, test } from 'vitest';
import { readWholeNumber } from '../src/typed-number';

test.each(['2000', ' 2,000 ', '2.000', '2 000', '2\u202f000', '2\u00a0000', "2'000", '2’000', '２０００'])(
  '%s is two thousand',
  (text) => expect(readWholeNumber(text)).toBe(2000),
);

test.each([
  ['1.250.000', 1_250_000],
  ['1,25,000', 125_000],
  ['0', 0],
  ['-15', -15],
  [' ', null],
])('%s is %s', (text, number) => expect(readWholeNumber(text)).toBe(number));

// "1.00" and "0.30" in a field of minutes are hours, and "2.00" may be a thousand with a digit missing.
test.each(['2.5', '2,5', '1.00', '0.30', '0.500', '1,000.000', '2.0000', '2k', '1e3', '0x10', '1:00'])(
  '%s is not guessed at',
  (text) => expect(readWholeNumber(text)).toBeNaN(),
);
