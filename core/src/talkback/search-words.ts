import { fold } from '../fold';

/** Longer words are told apart by their start alone. */
const WORD_LIMIT = 40;

// Kana, CJK ideographs and Thai are written without spaces, so each character counts as a word. So does an emoji.
const UNSPACED = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff';
const WORD = new RegExp(
  `[${UNSPACED}]|\\p{So}|(?![${UNSPACED}])[\\p{L}\\p{N}](?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])*`,
  'gu',
);

/** A message matches a search when each word searched for starts one of the message's words. */
export function searchWords(text: string): string[] {
  const words = fold(text).match(WORD) ?? [];
  return [...new Set(words.map((word) => (word.length > WORD_LIMIT ? firstLetters(word) : word)))];
}

function firstLetters(word: string): string {
  return [...word].slice(0, WORD_LIMIT).join('');
}
