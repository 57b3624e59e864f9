import { fold, UNSPACED } from '../fold';

/** Longer words are told apart by their start alone. */
const WORD_LIMIT = 40;
/** Folding triples the longest Korean message. Only ligatures, which can grow 18 times, get past this. */
const FOLDED_LIMIT = 32_000;
/** The longest ligature, and how many of it fill that limit. What follows them is not worth folding. */
const LIGATURE = '\ufdfa';
const LIGATURES_THAT_FIT = Math.ceil(FOLDED_LIMIT / 18);

// Each character of an unspaced script counts as a word. So does an emoji.
const WORD = new RegExp(
  `[${UNSPACED}]|\\p{So}|(?![${UNSPACED}])[\\p{L}\\p{N}](?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])*`,
  'gu',
);

/** A message matches a search when each word searched for starts one of the message's words. */
export function searchWords(text: string): string[] {
  const fitting = text.split(LIGATURE, LIGATURES_THAT_FIT + 1).join(LIGATURE);
  const words = fold(fitting).slice(0, FOLDED_LIMIT).match(WORD) ?? [];
  return [...new Set(words.map((word) => (word.length > WORD_LIMIT ? firstLetters(word) : word)))];
}

function firstLetters(word: string): string {
  return [...word.slice(0, 2 * WORD_LIMIT)].slice(0, WORD_LIMIT).join('');
}
