// Letters that carry no separable accent but that people type as plain ones.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Thai, kana and CJK ideographs, which are written without spaces. For use in a character class. */
export const UNSPACED = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff';

// Normalising sorts each run of marks in quadratic time. No script puts more than a dozen on one letter.
const PILED_MARKS = /([\p{M}\uff9e\uff9f]{12})[\p{M}\uff9e\uff9f]+/gu;

export const withoutPiledMarks = (text: string): string => text.replace(PILED_MARKS, '$1');

/** Text as search and matching compare it: without case, accents or repeated spaces. */
export function fold(text: string): string {
  return withoutPiledMarks(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]+/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđıς’]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** Marks that a search through a list passes over, so that "obrien" finds O'Brien and "psm1000" finds PSM-1000. */
export const OPTIONAL_MARKS = ['-', "'", '.'];

function withoutMarks(folded: string): string {
  return OPTIONAL_MARKS.reduce((text, mark) => text.replaceAll(mark, ''), folded);
}

/** A typed hyphen parts words, since the name may have a space there. */
export function typedWords(typed: string): string[] {
  return [...new Set(fold(typed).split(/[ -]/).map(withoutMarks))];
}

/** A test of folded text: whether it holds every word typed, in any order. */
export function holdingWords(typed: string): (folded: string) => boolean {
  const words = typedWords(typed);
  return (folded) => {
    const plain = withoutMarks(folded);
    return words.every((word) => plain.includes(word));
  };
}
