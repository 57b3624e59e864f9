// Control characters, line separators, and the marks that change the direction of what follows them. With
// U+202E in it, a name that ends in "fdp.exe" is shown as ending in "exe.pdf".
const MISLEADING = /[\p{Cc}\u2028\u2029\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;

/** A file's name as it may be shown or saved: it reads in the order in which it is written. */
export function plainFileName(name: string): string {
  return name.replace(MISLEADING, '');
}
