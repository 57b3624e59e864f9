// A plot's input list and mix list, and how their lines are tied to its shapes by a channel.
import { fold } from '../fold';
import { lineInputs, type Input, type Mix, type PlotContent, type PlotItem, type ShapeType } from './schemas';

export const LIST_KINDS = ['inputs', 'mixes'] as const;
export type ListKind = (typeof LIST_KINDS)[number];
/** A line of either list. */
export type Line = Pick<Input, 'channel'> & Partial<Input & Mix>;
export type LineField = keyof Line;

export interface ListColumn {
  name: LineField;
  title: string;
  /** Its share of a table's width. */
  share: number;
}

export const LISTS: Record<ListKind, { title: string; lineName: string; columns: ListColumn[] }> = {
  inputs: {
    title: 'Input list',
    lineName: 'channel',
    columns: [
      { name: 'channel', title: 'Channel', share: 2.2 },
      { name: 'source', title: 'Source', share: 5 },
      { name: 'mic', title: 'Mic or DI', share: 4 },
      { name: 'stand', title: 'Stand', share: 3 },
      { name: 'phantom', title: '48 V', share: 1.5 },
      { name: 'note', title: 'Note', share: 6 },
    ],
  },
  mixes: {
    title: 'Monitor mixes',
    lineName: 'mix',
    columns: [
      { name: 'channel', title: 'Mix', share: 2.2 },
      { name: 'listener', title: 'For', share: 5 },
      { name: 'monitor', title: 'Monitor', share: 4 },
      { name: 'note', title: 'Note', share: 10.5 },
    ],
  },
};

export function cellText(line: Line, field: LineField): string {
  return field === 'phantom' ? (line.phantom ? '48 V' : '') : (line[field] ?? '');
}

export const subjectOf = (line: Line): string => line.source ?? line.listener ?? '';

const LIST_OF: Partial<Record<ShapeType, ListKind>> = {
  mic: 'inputs',
  di: 'inputs',
  drums: 'inputs',
  keyboard: 'inputs',
  amp: 'inputs',
  monitor: 'mixes',
  person: 'mixes',
};

/** The list that a shape's channel is a line of. */
export const listOf = (type: ShapeType): ListKind | undefined => LIST_OF[type];

/** What the drawing shows on a shape: "12" for a channel, and "M3" for a mix. */
export function numberOn({ type, channel = '' }: PlotItem): string {
  const number = listOf(type) ? channel.trim() : '';
  return listOf(type) === 'mixes' && /^\d/.test(number) ? `M${number}` : number;
}

/** "17-19" is three channels, and "17/18" two. */
function channelsIn(written: string): string[] {
  return written.split(/[,/+&]/).flatMap((part) => {
    const [, first, last = first] = /^ *(\d{1,3}) *(?:[-–] *(\d{1,3}) *)?$/.exec(part) ?? [];
    if (first === undefined) return part.trim().toLowerCase() || [];
    const count = Math.max(1, Number(last) - Number(first) + 1);
    return Array.from({ length: count }, (_, step) => String(Number(first) + step));
  });
}

export function standsFor({ type, channel }: PlotItem, list: ListKind, line: Line): boolean {
  if (!channel || listOf(type) !== list) return false;
  const own = channelsIn(channel);
  return channelsIn(line.channel).some((each) => own.includes(each));
}

/** For each line, the index of its shape or null: its own mic, rather than the kit that has ten channels. */
export function shapesOfLines(
  items: readonly PlotItem[],
  list: ListKind,
  lines: readonly Line[],
): (number | null)[] {
  const byChannel = new Map<string, number>();
  items
    .map(({ type, channel = '' }, index) => ({
      index,
      own: listOf(type) === list ? channelsIn(channel) : [],
    }))
    .sort((a, b) => b.own.length - a.own.length || b.index - a.index)
    .forEach(({ index, own }) => own.forEach((channel) => byChannel.set(channel, index)));
  return lines.map(
    ({ channel }) =>
      channelsIn(channel)
        .map((each) => byChannel.get(each))
        .find((index) => index !== undefined) ?? null,
  );
}

export function shapeTypeFor(list: ListKind, { mic = '', monitor = '' }: Line): ShapeType {
  if (list === 'mixes') return /\b(iems?|ears?)\b/i.test(monitor) ? 'person' : 'monitor';
  return /\b(d\.?i|j48|jdi|xlr|line)\b/i.test(mic) ? 'di' : 'mic';
}

export function nextChannel(lines: readonly Line[]): string {
  const numbers = lines.flatMap(({ channel }) => channelsIn(channel).map(Number)).filter(Number.isInteger);
  return String(Math.max(0, ...numbers) + 1);
}

function withList(content: PlotContent, list: ListKind, lines: Line[], items: PlotItem[]): PlotContent {
  return { ...content, items, [list]: lines.map((line) => lineInputs[list].parse(line)) };
}

/** Gives the shapes that have exactly this channel another. */
const renumbered = (items: PlotItem[], list: ListKind, from: string, to: string): PlotItem[] =>
  items.map((item) =>
    item.channel === from && listOf(item.type) === list ? { ...item, channel: to } : item,
  );

/** Adds or changes a line. One with a new number goes where that belongs, and its shapes follow it. */
export function withLine(content: PlotContent, list: ListKind, line: Line, index?: number): PlotContent {
  const lines: Line[] = content[list];
  const before = lines[index ?? -1];
  const others = lines.filter((_, each) => each !== index);
  const later = others.findIndex(({ channel }) => parseInt(channel, 10) > parseInt(line.channel, 10));
  const place =
    index !== undefined && before?.channel === line.channel ? index : later < 0 ? others.length : later;
  const follows = before && !others.some(({ channel }) => channel === before.channel);
  const items = follows ? renumbered(content.items, list, before.channel, line.channel) : content.items;
  return withList(content, list, [...others.slice(0, place), line, ...others.slice(place)], items);
}

/** Its shape stays, without the number. */
export function withoutLine(content: PlotContent, list: ListKind, index: number): PlotContent {
  const lines: Line[] = content[list];
  const others = lines.filter((_, each) => each !== index);
  const channel = lines[index]?.channel ?? '';
  const isShared = others.some((line) => line.channel === channel);
  return withList(
    content,
    list,
    others,
    isShared ? content.items : renumbered(content.items, list, channel, ''),
  );
}

/** A whole new list. A shape that has no channel, and is labelled as just one line is, takes that line's. */
export function withLines(content: PlotContent, list: ListKind, lines: Line[]): PlotContent {
  const items = content.items.map((item) => {
    if (item.channel || !item.label || listOf(item.type) !== list) return item;
    const [named, another] = lines.filter((line) => fold(subjectOf(line)) === fold(item.label));
    return named && !another ? { ...item, channel: named.channel } : item;
  });
  return withList(content, list, lines, items);
}
