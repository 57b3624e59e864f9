import { useState } from 'react';

export interface Corrections<Entry> {
  entries: Entry[];
  isChanged: boolean;
  /** An index past the end adds an entry, in the place of its line. */
  set: (index: number, entry: Entry) => void;
  remove: (index: number) => void;
}

/** The entries that were read, as the person has corrected them. A new reading starts afresh. */
export function useCorrections<Entry extends { line: number }>(read: Entry[]): Corrections<Entry> {
  const [corrected, setCorrected] = useState({ read, entries: read });
  const entries = corrected.read === read ? corrected.entries : read;
  const keep = (next: Entry[]): void => setCorrected({ read, entries: next.sort((a, b) => a.line - b.line) });
  return {
    entries,
    isChanged: entries !== read,
    set: (index, entry) => keep([...entries.slice(0, index), entry, ...entries.slice(index + 1)]),
    remove: (index) => keep(entries.filter((_, each) => each !== index)),
  };
}
