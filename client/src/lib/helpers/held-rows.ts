import { useMemo, useState } from 'react';

interface HeldRows<Item> {
  /** The list, with each held row where it was. */
  rows: Item[];
  /** Call it on the tap that will take a row out of the list. */
  hold: (item: Item) => void;
  /** Whether the row is only there because it is held. Draw it as tall as it was, and say what became of it. */
  hasLeft: (item: Item) => boolean;
  release: () => void;
}

/** Keeps a decided row in its place, so that a second tap cannot land on the row that would slide under it. */
export function useHeldRows<Item extends { id: string }>(items: readonly Item[]): HeldRows<Item> {
  const [held, setHeld] = useState<{ item: Item; index: number }[]>([]);
  const listed = useMemo(() => new Set(items.map(({ id }) => id)), [items]);
  const rows = useMemo(() => {
    const all = [...items];
    for (const { item, index } of held) if (!listed.has(item.id)) all.splice(index, 0, item);
    return all;
  }, [items, listed, held]);

  function hold(item: Item): void {
    const holding = new Set([item.id, ...held.map((row) => row.item.id)]);
    setHeld(rows.flatMap((row, index) => (holding.has(row.id) ? { item: row, index } : [])));
  }

  return { rows, hold, hasLeft: ({ id }) => !listed.has(id), release: () => setHeld([]) };
}
