import { expect, test } from 'vitest';
import { fold, holdingWords } from '../../src/fold';
import { readsAsAddress } from '../../src/talkback/links';
import { indexWords, searchWords } from '../../src/talkback/search-words';

const finds = (typed: string, text: string) =>
  searchWords(typed).every((start) => indexWords(text).some((word) => word.startsWith(start)));

test.each([
  [['SM58', 'SM-58', 'sm 58', 'SM–58']],
  [['PSM-1000', 'psm1000', 'PSM 1000']],
  [["don't", 'dont', 'don’t']],
  [['5pm', '5 PM']],
])('each of %j finds the others in a message', (spellings) => {
  for (const typed of spellings) {
    expect(spellings.filter((text) => !finds(typed, `Note: ${text}, please`))).toEqual([]);
  }
});

test.each([
  ['wifi', 'The Wi-Fi code', true],
  ['sm58lc', 'two SM58-LC', true],
  ['ampli', "l'ampli", true],
  ['15', 'Trim at 1.5 m', false],
  ['a1', 'Amps are in truck 1', false],
  ['loadin', 'load in', false],
])('%s in "%s": %s', (typed, text, found) => expect(finds(typed, text)).toBe(found));

test.each([
  ['sm 58', 'SM58'],
  ['SM-58', 'SM58'],
  ['psm1000', 'PSM-1000'],
  ['obrien', 'Kit O’Brien'],
  ["o'brien", 'Kit OBrien'],
  ['st louis', 'St. Louis'],
  ['winston-salem', 'Winston Salem'],
])('%s finds %s in a list', (typed, name) => expect(holdingWords(typed)(fold(name))).toBe(true));

test('the name of a file is not an address', () => {
  const files = ['v2.zip', 'Intro.MOV', 'tour.show', 'logo.ai', 'v1.zip/v2.zip', 'mix@48k.zip', 'load.now'];
  expect(files.filter(readsAsAddress)).toEqual([]);
  const addresses = [
    'https://v2.zip',
    'www.hall.live',
    'hall.com/v2.zip',
    'hall.co.uk',
    'hall.live/map',
    'a@b.ai',
  ];
  expect(addresses.filter(readsAsAddress)).toEqual(addresses);
});
