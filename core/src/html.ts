export interface Html {
  markup: string;
}

type Part = Html | string | number | false | null | undefined | Part[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) return part.map(markupOf).join('');
  if (part === false || part === null || part === undefined) return '';
  if (typeof part === 'object') return part.markup;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The source's indentation would be a third of a long page. */
const unindented = (literal: string): string => literal.replace(/\n +/g, '\n');

/** A template in which every value is text, unless it came from this function too. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: literals.map((literal, index) => unindented(literal) + markupOf(parts[index])).join('') };
}
