// The mark is part of a pass holder's stored name, so it goes wherever the name does. It comes first, where
// nothing that cuts a long name short can hide it.
const MARK = '(Local) ';
const MARKS = /^(\(Local\)\s+)+/i;

export const isMarkedLocal = (name: string): boolean => name.startsWith(MARK);
export const withoutLocalMark = (name: string): string => name.replace(MARKS, '');
export const markedLocal = (typed: string): string => MARK + withoutLocalMark(typed);

/** A pass holder's words stay on one line, or the next could start with a production manager's name. */
export function signedWords(name: string | null, words: string): string {
  if (!name) return words;
  return `${name}: ${isMarkedLocal(name) ? words.replace(/[\s\u0085]+/g, ' ') : words}`;
}
