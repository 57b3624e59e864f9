import { describeFollows } from '../crew/calls';
import type { TourCall } from '../crew/schemas';
import { fold } from '../fold';
import type { CallRule } from './schemas';

type Audience = Pick<CallRule, 'memberId' | 'department'>;

/** For someone whom no rule names. */
export const AT_FIRST_ITEM: TourCall = { label: null, minutesBefore: 0 };

/** Equal for two rules that are for the same people. "audio" is "Audio". */
export function audienceKey({ memberId, department }: Audience): string {
  if (memberId) return `person/${memberId}`;
  return department ? `department/${fold(department)}` : 'everyone';
}

/** A person's own rule comes before their department's, and that before the whole party's. */
export function callFinder(rules: readonly CallRule[]): (person: Audience) => TourCall {
  const byAudience = new Map(rules.map((rule) => [audienceKey(rule), rule]));
  const ruleFor = (memberId: string | null, department: string | null): CallRule | undefined =>
    byAudience.get(audienceKey({ memberId, department }));
  return ({ memberId, department }) => {
    const { label, minutesBefore } =
      ruleFor(memberId, null) ?? ruleFor(null, department) ?? ruleFor(null, null) ?? AT_FIRST_ITEM;
    return { label, minutesBefore };
  };
}

/** "30 min before Load In" */
export function describeTourCall({ label, minutesBefore }: TourCall): string {
  return describeFollows(label ?? 'the first item', minutesBefore);
}

/** What deleting an item does to the calls that follow it. */
export function describeOrphanedCalls(calls: readonly { tourCall?: TourCall }[]): string | undefined {
  if (calls.length === 0) return undefined;
  if (!calls.some(({ tourCall }) => tourCall)) return 'Calls that follow it stay where they are.';
  return 'The tour’s calls move to another item of this name, or else the day’s first. Other calls stay where they are.';
}

/** What an assignment's role is when nobody gives one and the person has no department. */
export const PLAIN_ROLE = 'Crew';
