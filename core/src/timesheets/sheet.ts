// One person's line of the timesheet. The grid, an approval's summary and the exports all read it.
import { groupedBy } from '../grouped-by';
import type { DayKind } from '../shows/schemas';
import { splitOvertime, sumOf } from './overtime';
import type { TimeEntry } from './schemas';
import type { CrewDay, SheetEntry, SheetPerson, SheetTotals, TimeRules } from './sheet-schemas';
import { remarksOn } from './shifts';

export type LoggedEntry = TimeEntry & { kind: DayKind };
type Line = Pick<SheetPerson, 'totals' | 'days' | 'entries'>;

/** A date counts once, as the first of these that the person had on it. */
const KINDS_BY_RANK: DayKind[] = ['show', 'work', 'travel', 'off'];

export const isCounted = ({ status }: Pick<TimeEntry, 'status'>): boolean => status !== 'rejected';

export const isUnlogged = ({ dueAt }: CrewDay, now: string): boolean => dueAt !== null && dueAt <= now;

export const kindOfDate = (onDate: readonly { kind: DayKind }[]): DayKind | undefined =>
  KINDS_BY_RANK.find((kind) => onDate.some((each) => each.kind === kind));

const dayOf = ({ showId, showDate }: TimeEntry): string => showId + showDate;

function totalsOf(days: readonly CrewDay[], entries: readonly SheetEntry[], now: string): SheetTotals {
  const counted = entries.filter(isCounted);
  const pending = counted.filter(({ status }) => status === 'pending');
  const dated = [...days, ...counted.map(({ showDate, kind }) => ({ date: showDate, kind }))];
  const kinds = [...groupedBy(dated, ({ date }) => date).values()].map(kindOfDate);
  const daysOf = (kind: DayKind): number => kinds.filter((each) => each === kind).length;
  const hours = sumOf(counted, (entry) => entry.hours);
  const overtime = sumOf(counted, (entry) => entry.overtime);
  const pendingHours = sumOf(pending, (entry) => entry.hours);
  const dayIdsOf = (some: readonly SheetEntry[]): Set<string> => new Set(some.map(dayOf));
  const [tried, kept] = [dayIdsOf(entries), dayIdsOf(counted)];
  const isTurnedDown = ({ showId, date }: CrewDay): boolean =>
    tried.has(showId + date) && !kept.has(showId + date);
  return {
    hours,
    ordinary: hours - overtime,
    overtime,
    approved: hours - pendingHours,
    pending: pendingHours,
    showDays: daysOf('show'),
    travelDays: daysOf('travel'),
    offDays: daysOf('off'),
    workDays: daysOf('work'),
    unloggedDays: days.filter((day) => isUnlogged(day, now) || (day.shift && isTurnedDown(day))).length,
    pendingEntries: pending.length,
    remarkedEntries: pending.filter(({ remarks }) => remarks.length > 0).length,
  };
}

export function addTotals(people: readonly Pick<SheetPerson, 'totals'>[]): SheetTotals {
  const all = totalsOf([], [], '');
  for (const name of Object.keys(all) as (keyof SheetTotals)[])
    all[name] = sumOf(people, ({ totals }) => totals[name]);
  return all;
}

interface Period {
  from: string;
  rules: TimeRules;
  now: string;
}

/** `logged` starts with the week that `from` is in, since those earlier hours decide what is overtime. */
export function lineOf(crewDays: CrewDay[], logged: readonly LoggedEntry[], period: Period): Line {
  const { from, rules, now } = period;
  const days = crewDays.filter(({ date }) => date >= from);
  const shifts = new Map(days.map(({ showId, date, shift }) => [showId + date, shift]));
  const counted = logged.filter(isCounted);
  const byDay = groupedBy(counted, dayOf);
  const entries = [
    ...splitOvertime(counted, rules).map((entry) => ({
      ...entry,
      remarks: remarksOn(entry, byDay.get(dayOf(entry)) ?? [], shifts.get(dayOf(entry)), now),
    })),
    ...logged.filter((entry) => !isCounted(entry)).map((entry) => ({ ...entry, overtime: 0, remarks: [] })),
  ].filter(({ showDate }) => showDate >= from);
  return { days, entries, totals: totalsOf(days, entries, now) };
}
