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

/** Text as search and matching compare it: without case, accents or repeated spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđıς’]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** A test of folded text: whether it holds every word typed, in any order. */
export function holdingWords(typed: string): (folded: string) => boolean {
  const words = fold(typed).split(' ');
  return (folded) => words.every((word) => folded.includes(word));
}
