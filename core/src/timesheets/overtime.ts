import { addDays } from '../time/dates';
import type { DateRange, TimeRules, Work } from './sheet-schemas';

export const WEEK_DAYS = 7;
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Thresholds differ by country and contract, so none is assumed. */
export const DEFAULT_RULES: TimeRules = { weekStartsOn: 1, dailyHours: null, weeklyHours: null };

export const hasOvertime = ({ dailyHours, weeklyHours }: TimeRules): boolean =>
  dailyHours !== null || weeklyHours !== null;

/** 0 is Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay();

export function weekOf(date: string, { weekStartsOn }: TimeRules): DateRange {
  const from = addDays(date, -((weekdayOf(date) - weekStartsOn + WEEK_DAYS) % WEEK_DAYS));
  return { from, to: addDays(from, WEEK_DAYS - 1) };
}

export const sumOf = <Item>(items: readonly Item[], amount: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + amount(item), 0);

/**
 * One person's work in order, each with the part of it that is overtime. It must start at the start of a week.
 * An hour is ordinary while both its day and its week have room. Only ordinary hours fill the week, so daily
 * overtime does not count again towards the weekly threshold. Quarters add up exactly in floating point.
 */
export function splitOvertime<Item extends Work>(
  work: readonly Item[],
  rules: TimeRules,
): (Item & { overtime: number })[] {
  const orderOf = ({ showDate, start }: Work): string => showDate + start;
  const day = { date: '', room: 0 };
  const week = { to: '', room: 0 };
  return [...work]
    .sort((a, b) => Number(orderOf(a) > orderOf(b)) - Number(orderOf(a) < orderOf(b)))
    .map((item) => {
      const date = item.showDate;
      if (date !== day.date) Object.assign(day, { date, room: rules.dailyHours ?? Infinity });
      if (date > week.to)
        Object.assign(week, { to: weekOf(date, rules).to, room: rules.weeklyHours ?? Infinity });
      const ordinary = Math.min(item.hours, day.room, week.room);
      day.room -= ordinary;
      week.room -= ordinary;
      return { ...item, overtime: item.hours - ordinary };
    });
}
