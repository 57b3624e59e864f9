/** Orders dates, instants and ids. `localeCompare` would first load a language's collation, which is slow. */
export function comparePlain(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
