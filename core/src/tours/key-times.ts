import { groupedBy } from '../grouped-by';
import { labelKey } from '../schedule/items';
import type { ScheduleItem } from '../schedule/schemas';
import { clockTimeOf, type ClockTime, type ShowDay } from '../time/clock';

type Item = Pick<ScheduleItem, 'label' | 'startsAt'>;

/** A column of the tour's table. */
export interface KeyTime {
  label: string;
  /** When it typically starts, which settles a typed "7" on a day that lacks it. */
  usual: ClockTime;
}

/** What a tour starts with, before it has items of its own. */
const STARTERS: KeyTime[] = [
  { label: 'Load In', usual: 10 * 60 },
  { label: 'Doors', usual: 19 * 60 },
  { label: 'Show', usual: 21 * 60 },
  { label: 'Curfew', usual: 23 * 60 },
];

/** The names that a tour is run by, the most telling first. */
const RANKED = [
  /^(loadin|getin)$/,
  /^(doors|doorsopen|houseopens?)$/,
  /^(show|showtime|headliner?|onstage|curtain|curtainup)$/,
  /^curfew$/,
  /^soundcheck$/,
];

function rankOf(label: string): number {
  const rank = RANKED.findIndex((names) => names.test(labelKey(label)));
  return rank < 0 ? RANKED.length : rank;
}

export function itemNamed<Each extends Item>(items: readonly Each[], label: string): Each | undefined {
  const key = labelKey(label);
  return items.find((item) => labelKey(item.label) === key);
}

/** Up to `count` names from these shows' items, in the order of the day: the well-known ones, then the commonest. */
export function keyTimesOf(
  shows: readonly { day: ShowDay; items: readonly Item[] }[],
  count: number,
): KeyTime[] {
  const all = shows.flatMap(({ day, items }) =>
    items.map(({ label, startsAt }) => ({ label, startsAt, day })),
  );
  // A long tour repeats a few spellings thousands of times.
  const keys = new Map([...new Set(all.map(({ label }) => label))].map((label) => [label, labelKey(label)]));
  const own = [...groupedBy(all, ({ label }) => keys.get(label)).values()]
    .sort((one, other) => other.length - one.length)
    .flatMap(([first]) =>
      first ? { label: first.label, usual: clockTimeOf(first.startsAt, first.day) } : [],
    )
    .sort((one, other) => rankOf(one.label) - rankOf(other.label));
  const missing = STARTERS.filter(
    (starter) => !own.some(({ label }) => rankOf(label) === rankOf(starter.label)),
  );
  return [...own, ...missing].slice(0, count).sort((one, other) => one.usual - other.usual);
}
