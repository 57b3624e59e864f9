// A label is measured by estimate, since it must take the same room in every font that draws it.

/** In ems, and at least what a semi-bold system font takes. */
const WIDTHS: [RegExp, number][] = [
  [/\p{M}/u, 0],
  [/[ iljI.,:;'’|!]/, 0.34],
  [/[tfr()/-]/, 0.44],
  [/[mwMW@%æœÆŒ]/, 0.98],
  [/[a-zß-ž\d]/, 0.62],
  [/[ -\u03ff]/, 0.76],
  [/[\u0400-\u1fff]/, 0.85],
];
const WIDEST = 1.25;

const known = new Map<string, number>();

function emsOf(character: string): number {
  const ems = known.get(character) ?? WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDEST;
  known.set(character, ems);
  return ems;
}

export const widthOfText = (text: string, fontSize: number): number =>
  [...text].reduce((sum, character) => sum + emsOf(character), 0) * fontSize;

/** Broken between words, and inside one only if it is much longer than a line. */
export function wrapped(text: string, fontSize: number, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.match(/\S{1,16}/gu) ?? []) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && widthOfText(longer, fontSize) <= width) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}
