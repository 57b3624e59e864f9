export const READS_PER_CALL = 250;
export const KEPT_READS = 500;

/** A `GET`'s path and query under `/api`, and the tag of the answer that the caller holds. */
export interface Read {
  path: string;
  tag?: string;
}

/** What a call asks: first the kept reads that `again` marks with a 1, then its own. */
export function readsAsked(kept: Read[], again: string, reads: Read[]): Read[] {
  return [...kept.filter((_, place) => again[place] === '1'), ...reads];
}

/** The list after a call. The server and the device each work it out, so it is never sent. */
export function listAfter(kept: Read[], answered: Read[]): Read[] {
  const paths = new Set(answered.map(({ path }) => path));
  return [...kept.filter(({ path }) => !paths.has(path)), ...answered].slice(-KEPT_READS);
}
