import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ScrollView, View } from 'react-native';
import { createStore } from 'zustand';
import { space, target } from '@/constants/layout';
import type { ScheduleRow } from '../rows';

/** A row held this near the list's top or foot scrolls it, faster the further it goes. */
const EDGE = target.glove / 2;
const FASTEST_PIXELS_A_SECOND = 1_200;

interface Hold {
  row: ScheduleRow;
  /** Where it was lifted from, below the list's top. */
  top: number;
  height: number;
  from: number;
  /** The place that it would take if let go. */
  to: number;
  /** The highest and lowest places that it has been over. */
  highest: number;
  lowest: number;
}

interface DraggedList {
  rows: ScheduleRow[];
  frame: View | null;
  scroller: ScrollView | null | undefined;
  onDrop: (item: ScheduleItem, onto: ScheduleItem) => void;
}

/** How far the row at an index stands aside for the held one. Undefined for one that it has not reached. */
export function shiftOf({ from, to, highest, lowest, height }: Hold, index: number): number | undefined {
  if (index < highest || index > lowest) return undefined;
  if (index > from && index <= to) return -(height + space.md);
  return index < from && index >= to ? height + space.md : 0;
}

/** Dragging in one list. It goes by the heights of the rows passed, so the others need not be mounted. */
export class RowDrag {
  readonly state = createStore<{ hold?: Hold; travel: number }>(() => ({ travel: 0 }));
  /** By item id. Each is as tall as its row. */
  readonly grips = new Map<string, View>();
  private readonly heights = new Map<string, number>();
  private offset = 0;
  private start = { y: 0, offset: 0, frameHeight: 0 };
  private nextFrame = 0;
  private list: DraggedList = { rows: [], frame: null, scroller: null, onDrop: () => undefined };

  /** Takes the list after each render, since its rows can change under a drag. */
  follow(list: DraggedList): void {
    this.list = list;
    this.aim();
  }

  lift(itemId: string, y: number): void {
    const { rows, frame } = this.list;
    const from = rows.findIndex(({ item }) => item.id === itemId);
    const [row, grip] = [rows[from], this.grips.get(itemId)];
    if (!row || !grip || !frame) return;
    const [{ top, height }, bounds] = [grip.getBoundingClientRect(), frame.getBoundingClientRect()];
    this.heights.clear();
    this.start = { y, offset: this.offset, frameHeight: bounds.height };
    const hold = { row, top: top - bounds.top, height, from, to: from, highest: from, lowest: from };
    this.state.setState({ hold, travel: 0 });
    this.scrollAtEdges();
  }

  move(y: number): void {
    this.state.setState({ travel: y - this.start.y });
    this.aim();
  }

  scrolled(offset: number): void {
    this.offset = offset;
    this.aim();
  }

  /** A row that has moved stays held, for the list to let go once it shows the new order. */
  drop(): void {
    const { hold } = this.state.getState();
    const { rows, onDrop } = this.list;
    const onto = hold && rows[hold.to];
    cancelAnimationFrame(this.nextFrame);
    if (onto && hold.to !== hold.from) onDrop(hold.row.item, onto.item);
    else this.letGo();
  }

  letGo(): void {
    cancelAnimationFrame(this.nextFrame);
    this.state.setState({ hold: undefined, travel: 0 });
  }

  /** The held row takes a place once it has passed half of the row there. */
  private aim(): void {
    const { hold, travel } = this.state.getState();
    if (!hold) return;
    const { rows } = this.list;
    const from = rows.findIndex(({ item }) => item.id === hold.row.item.id);
    if (from < 0) return this.letGo();

    const distance = travel + this.offset - this.start.offset;
    const way = distance < 0 ? -1 : 1;
    let [to, left] = [from, Math.abs(distance)];
    for (let next = rows[to + way]; next; next = rows[to + way]) {
      const pitch = (this.heightOf(next.item.id) ?? hold.height) + space.md;
      if (left < pitch / 2) break;
      [to, left] = [to + way, left - pitch];
    }
    if (from === hold.from && to === hold.to) return;
    const [highest, lowest] = [Math.min(hold.highest, to), Math.max(hold.lowest, to)];
    this.state.setState({ hold: { ...hold, from, to, highest, lowest } });
  }

  /** Remembered, since a row that has scrolled away may have been recycled. */
  private heightOf(itemId: string): number | undefined {
    const height = this.heights.get(itemId) ?? this.grips.get(itemId)?.getBoundingClientRect().height;
    if (height) this.heights.set(itemId, height);
    return height;
  }

  private scrollAtEdges(since?: number): void {
    cancelAnimationFrame(this.nextFrame);
    this.nextFrame = requestAnimationFrame((now) => {
      const { hold, travel } = this.state.getState();
      if (!hold) return;
      const top = hold.top + travel;
      const beyond = travel < 0 ? EDGE - top : top + hold.height + EDGE - this.start.frameHeight;
      const urge = Math.min(beyond, Math.abs(travel), 3 * EDGE) / (3 * EDGE);
      const pixels = (urge * FASTEST_PIXELS_A_SECOND * (now - (since ?? now))) / 1_000;
      if (pixels > 0) {
        const y = Math.max(0, this.offset + Math.sign(travel) * pixels);
        this.list.scroller?.scrollTo({ y, animated: false });
      }
      this.scrollAtEdges(now);
    });
  }
}
