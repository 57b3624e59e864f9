import { z } from 'zod';
import { counted } from '../counted';
import { describeFollows } from '../crew/calls';
import { callsRetied, type Anchor, type TiedCall } from '../crew/retied';
import { groupedBy } from '../grouped-by';
import type { ShowDay } from '../time/clock';
import { formatShowTime, type HourCycle } from '../time/format';
import type { RowsPlan } from './plan';

/** An item that would be removed, and what would become of the calls that follow it. */
export const removalSchema = z.object({
  id: z.string(),
  label: z.string(),
  startsAt: z.string(),
  startTimezone: z.string().optional(),
  calls: z.array(
    z.object({
      count: z.number(),
      from: z.string(),
      to: z.string().nullable(),
      follows: z.object({ label: z.string(), minutesBefore: z.number() }).nullable(),
    }),
  ),
});
export type Removal = z.infer<typeof removalSchema>;

export function previewRemovals(
  { outcomes, unmatched }: RowsPlan,
  removeIds: ReadonlySet<string>,
  calls: readonly TiedCall[],
): Removal[] {
  const matched = outcomes.flatMap((outcome) => (outcome.kind === 'add' ? [] : outcome.item));
  const revised = outcomes.map((outcome, index): Anchor =>
    outcome.kind === 'add'
      ? { ...outcome.input, id: `row ${index}` }
      : { ...outcome.item, startsAt: outcome.edit.startsAt ?? outcome.item.startsAt },
  );
  const after = [...revised, ...unmatched.filter(({ id }) => !removeIds.has(id))];
  const byItem = groupedBy(
    callsRetied(calls, [...matched, ...unmatched], after),
    ({ call }) => call.follows?.itemId,
  );
  const callsOf = (itemId: string): Removal['calls'] =>
    [...groupedBy(byItem.get(itemId) ?? [], ({ call }) => call.callTime)].flatMap(
      ([from, [one, ...others]]) =>
        one && from ? { count: others.length + 1, from, to: one.callTime, follows: one.follows } : [],
    );
  return unmatched
    .filter(({ id }) => removeIds.has(id))
    .map(({ id, label, startsAt, startTimezone }) => ({
      id,
      label,
      startsAt,
      ...(startTimezone && { startTimezone }),
      calls: callsOf(id),
    }));
}

/** "2 calls will move from 8:30 AM to 7:30 AM (30 min before Load In)", a line for each time. */
export function describeRetiedCalls({ calls }: Removal, day: ShowDay, cycle: HourCycle): string[] {
  const time = (instant: string): string => formatShowTime(instant, day, cycle);
  return calls.map(({ count, from, to, follows }) => {
    if (!to) return `${counted(count, 'call')} will be empty until the day has an item`;
    const outcome = from === to ? `stay at ${time(from)}` : `move from ${time(from)} to ${time(to)}`;
    const tie = follows ? describeFollows(follows.label, follows.minutesBefore) : 'a fixed time';
    return `${counted(count, 'call')} will ${outcome} (${tie})`;
  });
}
