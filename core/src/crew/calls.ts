import { contestedFields } from '../edits';
import { formatMinutes } from '../time/format';
import { addMinutes } from '../time/instants';
import type { Assignment, AssignmentPatch } from './schemas';

export function followingCallTime(item: { startsAt: string }, minutesBefore: number): string {
  return addMinutes(item.startsAt, -minutesBefore);
}

/** "30 min before Load In" */
export function describeFollows(label: string, minutesBefore: number): string {
  if (minutesBefore === 0) return `At ${label}`;
  return `${formatMinutes(Math.abs(minutesBefore))} ${minutesBefore > 0 ? 'before' : 'after'} ${label}`;
}

export type Call = Pick<Assignment, 'callTime' | 'follows'>;

/** Whether it has a time of its own: it follows no item and is not empty. */
export function isFixed<Each extends Call>(call: Each): call is Each & { callTime: string } {
  return !call.follows && call.callTime !== null;
}

/** The calls that change when these items take their new times, each with its new `callTime`. */
export function callsMovedBy<Each extends Call>(
  calls: readonly Each[],
  items: readonly { id: string; startsAt: string }[],
): { call: Each; callTime: string }[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return calls.flatMap((call) => {
    const item = call.follows && itemsById.get(call.follows.itemId);
    if (!call.follows || !item) return [];
    const callTime = followingCallTime(item, call.follows.minutesBefore);
    return callTime === call.callTime ? [] : [{ call, callTime }];
  });
}

/** A call that follows an item is still the same call after the item has moved. */
export function callKey({ callTime, follows }: Partial<Call>): string | null | undefined {
  return follows ? `${follows.minutesBefore} before ${follows.itemId}` : callTime;
}

/** What an edit would overwrite unseen. A call's time and what it follows are one part. */
export function conflictingParts(current: Assignment, patch: AssignmentPatch): ('role' | 'call')[] {
  const { basedOn } = patch;
  const byHand = changesCall(patch) ? callKey({ callTime: current.callTime, ...patch }) : undefined;
  const wanted = patch.useTourCall && !current.tourCall ? 'the tour' : byHand;
  return contestedFields(
    ['role', 'call'],
    { role: current.role, call: callKey(current) },
    { role: patch.role, call: wanted },
    basedOn && { role: basedOn.role, call: callKey(basedOn) },
  );
}

export function changesCall({ callTime, follows }: AssignmentPatch): boolean {
  return callTime !== undefined || follows !== undefined;
}
