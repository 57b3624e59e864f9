import { readFileSync } from 'node:fs';
import { placeKey } from '@crew/core/places/names';

/** A town, or the part of a state or country that is in one zone. */
export interface Entry {
  name: string;
  country: string;
  /** Only in the United States, Canada, Australia and the United Kingdom. */
  region: string;
  zone: string;
  population: number;
}

/** Written by scripts/build/towns.ts. It is searched as text, which takes a tenth of the memory of objects. */
let table: string | undefined;

function entriesUnder(key: string): Entry[] {
  const text = (table ??= readFileSync(new URL('towns.tsv', import.meta.url), 'utf8'));
  const wanted = `${key}\t`;
  const lineAfter = (index: number): number => text.indexOf('\n', index) + 1;
  let [low, high] = [0, text.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    const line = text.slice(lineAfter(middle), lineAfter(middle) + wanted.length);
    if (line && line < wanted) low = middle + 1;
    else high = middle;
  }
  const entries: Entry[] = [];
  for (let start = lineAfter(low); text.startsWith(wanted, start); start = lineAfter(start)) {
    const line = text.slice(start, lineAfter(start) - 1);
    const [, name = '', country = '', region = '', zone = '', population] = line.split('\t');
    entries.push({ name, country, region, zone, population: Number(population) });
  }
  return entries;
}

/** No place has a longer one. A line of prose is tried in many pieces, and folding each is most of the work. */
const LONGEST_NAME = 120;

const named = (prefix: string, name: string): Entry[] =>
  name.length > LONGEST_NAME ? [] : entriesUnder(prefix + placeKey(name));

export const townsNamed = (name: string): Entry[] => named('', name);
export const areasNamed = (name: string): Entry[] => named('@', name);
