/** "Sam, Lee and Alex". Any past the first `shown` are counted: "Sam, Lee and 4 more". */
export function listNames(names: readonly string[], shown: number = Infinity): string {
  const parts = names.length > shown ? [...names.slice(0, shown), `${names.length - shown} more`] : names;
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ');
}

/** The first `shown` lines, and one more that counts the rest. */
export function firstLines(lines: readonly string[], shown: number): string[] {
  return [...lines.slice(0, shown), ...(lines.length > shown ? [`And ${lines.length - shown} more`] : [])];
}
