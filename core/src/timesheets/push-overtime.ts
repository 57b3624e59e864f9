import type { Assignment } from '../crew/schemas';
import { seatsWith } from '../crew/push-cost';
import { groupedBy } from '../grouped-by';
import { listNames } from '../list-names';
import type { ScheduleItem } from '../schedule/schemas';
import { formatMinutes } from '../time/format';
import { splitOvertime, sumOf } from './overtime';
import type { OvertimeOutlook } from './sheet-schemas';
import { plannedWork, shiftOf } from './shifts';

/** The people to whose week a push adds the same overtime. */
export interface OvertimeCost {
  names: string[];
  hours: number;
  /** Their week had some overtime already. */
  further: boolean;
}

/** Those who had no overtime come first, and then the most hours. */
export function overtimeCosts(
  { rules, date, people }: OvertimeOutlook,
  crew: readonly Assignment[],
  before: readonly ScheduleItem[],
  after: readonly ScheduleItem[],
): OvertimeCost[] {
  function overtimeWith(items: readonly ScheduleItem[]): (person: (typeof people)[number]) => number {
    const seated = seatsWith(items, crew);
    return ({ seat, otherWork }) => {
      const week = [...otherWork, ...plannedWork(date, shiftOf(seated(seat), items))];
      return sumOf(splitOvertime(week, rules), ({ overtime }) => overtime);
    };
  }
  const [was, becomes] = [overtimeWith(before), overtimeWith(after)];
  const gains = people
    .map((person) => ({ name: person.name, hours: becomes(person) - was(person), further: was(person) > 0 }))
    .filter(({ hours }) => hours > 0);
  return [...groupedBy(gains, ({ hours, further }) => `${hours} ${further}`).values()]
    .flatMap((group) => {
      const names = group.map(({ name }) => name);
      return group.slice(0, 1).map(({ hours, further }) => ({ names, hours, further }));
    })
    .sort((one, other) => Number(one.further) - Number(other.further) || other.hours - one.hours);
}

/** "Sam Reyes and 4 more would go 30 min into overtime" */
export function describeOvertimeCost({ names, hours, further }: OvertimeCost, namesShown?: number): string {
  const how = `${formatMinutes(hours * 60)}${further ? ' further' : ''}`;
  return `${listNames(names, namesShown)} would go ${how} into overtime`;
}
