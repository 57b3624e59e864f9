import { expect, it } from 'vitest';
import { FILE_LIMIT_BYTES, formatSize } from '../../src/files/size';

it.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [1023, '1023 bytes'],
  [1024, '1 KB'],
  [1536, '1.5 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [FILE_LIMIT_BYTES, '200 MB'],
  [5 * 1024 ** 3, '5 GB'],
])('%d bytes read as %s', (bytes, text) => {
  expect(formatSize(bytes)).toBe(text);
});
