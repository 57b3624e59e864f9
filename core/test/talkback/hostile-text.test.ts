import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { fold } from '../../src/fold';
import { findMentions, mentionChoices, splitMentions } from '../../src/talkback/mentions';
import { BODY_LIMIT } from '../../src/talkback/schemas';
import { indexWords, searchWords } from '../../src/talkback/search-words';

const SEEDED = { seed: 20270312, numRuns: 200 };
const NAMES = ['Sam', 'Sam Lee', 'Zoë O’Neil', '田中 健', 'a@a@a@a@a@a', '김민수'];
const choices = mentionChoices(
  NAMES.map((name) => ({ memberId: name, displayName: name, department: 'Audio' })),
);

const piece = fc.oneof(
  fc.constantFrom(...NAMES, ...'@＠´¨ \n/.aßΣさ👍\u0301\u0334\u0345\u0f73\uff9e\ufdfa\u200d', '\ud83d'),
  fc.string({ unit: 'binary', maxLength: 2 }),
);
const phrase = fc.array(piece, { minLength: 1, maxLength: 6 }).map((pieces) => pieces.join(''));
const longest = fc
  .tuple(phrase, phrase)
  .map(([start, unit]) => `@${start}`.padEnd(BODY_LIMIT, unit).slice(0, BODY_LIMIT));
const examples = ['´', '\u0345\u0334', '\u0f73', '\uff9e\u0334', '@a', ' '].flatMap((unit) =>
  ['@', '@Sam'].map((start) => [start.padEnd(BODY_LIMIT, unit)] as [string]),
);

afterEach(() => vi.restoreAllMocks());

/** The steps that normalising takes: one for each character, and the square of each run of marks. */
function normalisingWork(run: () => unknown): number {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  run();
  const texts = normalize.mock.contexts.map(String);
  normalize.mockRestore();
  const runs = texts.flatMap((text) => text.match(/[\p{M}\uff9e\uff9f]+/gu) ?? []);
  return runs.reduce((sum, marks) => sum + [...marks].length ** 2, texts.join('').length);
}

test.each([
  ['mentions', (body: string) => findMentions(body, choices)],
  ['search words', indexWords],
])('the work of finding %s grows no faster than the message', (_name, find) => {
  const property = fc.property(longest, (body) => {
    expect(normalisingWork(() => find(body))).toBeLessThan(13 * BODY_LIMIT);
  });
  fc.assert(property, { ...SEEDED, examples });
});

test('cutting at mentions keeps every character, and readers cut where the server did', () => {
  const property = fc.property(fc.array(phrase), (phrases) => {
    const body = phrases.join('@');
    const called = findMentions(body, choices);
    expect(
      splitMentions(body, choices)
        .map(({ text }) => text)
        .join(''),
    ).toBe(body);
    expect(findMentions(body, called)).toEqual(called);
  });
  fc.assert(property, SEEDED);
});

test('a name written as the composer writes it calls its owner, whatever surrounds it', () => {
  const named = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
    .filter((name) => /^\p{L}/u.test(fold(name)) && !/^\s/.test(name.normalize('NFKD')));
  const property = fc.property(named, phrase, phrase, (displayName, before, after) => {
    const owner = mentionChoices([{ memberId: 'owner', displayName, department: null }]);
    expect(findMentions(`${before}, @${displayName} ${after}`, owner)).toContain(owner[1]);
  });
  fc.assert(property, SEEDED);
});

test('search words hold nothing that an index reads as syntax, and each finds itself', () => {
  const property = fc.property(fc.array(phrase), (phrases) => {
    for (const word of [searchWords, indexWords].flatMap((wordsOf) => wordsOf(phrases.join('')))) {
      expect(word).toMatch(/^[\p{L}\p{M}\p{N}\p{So}\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]{1,40}$/u);
      expect(searchWords(word).join('')).toBe(fold(word));
    }
  });
  fc.assert(property, SEEDED);
});
