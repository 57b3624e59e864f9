/** For a time in text that wraps, so that "AM" never starts a line of its own. */
export function nonBreaking(words: string): string {
  return words.replaceAll(' ', '\u00a0');
}
