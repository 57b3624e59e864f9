import { repositioned } from '@crew/core/schedule/order';
import type { PositionInput, ScheduleItem } from '@crew/core/schedule/schemas';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { showFailure } from '@/lib/overlays';
import { placeItem } from '@/lib/schedule/edits';

interface Move {
  itemId: string;
  position: PositionInput;
}

interface Order {
  items: ScheduleItem[];
  /** Puts an item in the place of another, which gives way. */
  moveTo: (item: ScheduleItem, other: ScheduleItem) => void;
}

function afterMove(items: ScheduleItem[], { itemId, position }: Move): ScheduleItem[] {
  const ids = [itemId, position.beforeId ?? position.afterId];
  const stillThere = ids.every((id) => items.some((item) => item.id === id));
  return stillThere ? repositioned(items, itemId, position) : items;
}

/** The saved order with my moves shown at once. They are sent one at a time, and a refused one springs back. */
export function useOrder(showId: string, saved: ScheduleItem[]): Order {
  const [unsent, setUnsent] = useState<Move[]>([]);
  const items = useMemo(() => unsent.reduce(afterMove, saved), [unsent, saved]);
  const { mutate: send } = useMutation({
    scope: { id: `order ${showId}` },
    mutationFn: ({ itemId, position }: Move) => placeItem(itemId, position),
    onError: showFailure,
    onSettled: (_result, _error, move) => setUnsent((moves) => moves.filter((other) => other !== move)),
  });

  const moveTo = useCallback(
    (item: ScheduleItem, other: ScheduleItem) => {
      const placeOf = ({ id }: ScheduleItem): number => items.findIndex((each) => each.id === id);
      const position = placeOf(other) < placeOf(item) ? { beforeId: other.id } : { afterId: other.id };
      const move = { itemId: item.id, position };
      setUnsent((moves) => [...moves, move]);
      send(move);
    },
    [items, send],
  );
  return { items, moveTo };
}
