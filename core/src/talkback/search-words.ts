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

const LETTERS = `(?![${UNSPACED}])\\p{L}(?:(?![${UNSPACED}])[\\p{L}\\p{M}])*`;
/** A run of letters or of digits. Only the second is captured. */
const PIECE = new RegExp(`${LETTERS}|(\\p{N}+)`, 'gu');
/** What people put inside a word or a model's name, and as often leave out. */
const JOINER = /^[-‐–'._/]?$/;
const MAY_JOIN = /[-‐–'._/\p{N}]/u;
/** Enough for "SM58-LC" and "rock'n'roll". */
const PIECES_JOINED = 4;
/** More than the longest input list needs. */
const JOINED_LIMIT = 2_000;

function foldedToFit(text: string): string {
  return fold(text.split(LIGATURE, LIGATURES_THAT_FIT + 1).join(LIGATURE)).slice(0, FOLDED_LIMIT);
}

function distinct(words: string[]): string[] {
  return [...new Set(words.map((word) => (word.length > WORD_LIMIT ? firstLetters(word) : word)))];
}

/** What a search asks for. A message matches when each of these starts one of its `indexWords`. */
export function searchWords(typed: string): string[] {
  return distinct(
    foldedToFit(typed)
      .replace(/'(?=\p{L})/gu, '')
      .match(WORD) ?? [],
  );
}

/** A text's words, then the other ways to type them: "58" for SM58, "psm1000" for PSM-1000, "dont" for don't. */
export function indexWords(text: string): string[] {
  const folded = foldedToFit(text);
  const words = folded.match(WORD) ?? [];
  return distinct(MAY_JOIN.test(folded) ? [...words, ...joinedWords(folded)] : words);
}

/** Each piece, run together with those that follow it closely. Two numbers never join, so 1.5 is not 15. */
function joinedWords(folded: string): string[] {
  const joined: string[] = [];
  let run: string[] = [];
  let last = { end: 0, isNumber: false };
  for (const { 0: piece, 1: digits, index } of folded.matchAll(PIECE)) {
    const [gap, isNumber] = [folded.slice(last.end, index), digits !== undefined];
    const joins =
      isNumber === last.isNumber ? !isNumber && JOINER.test(gap) : gap === ' ' || JOINER.test(gap);
    // A longer form starts with the shorter, so each is kept only once it has stopped growing.
    const growing = joins ? run.slice(1 - PIECES_JOINED) : [];
    joined.push(...run.slice(0, run.length - growing.length));
    if (joined.length >= JOINED_LIMIT) return joined;
    run = [...growing.map((start) => start + piece), piece];
    last = { end: index + piece.length, isNumber };
  }
  return [...joined, ...run];
}

function firstLetters(word: string): string {
  return [...word.slice(0, 2 * WORD_LIMIT)].slice(0, WORD_LIMIT).join('');
}
