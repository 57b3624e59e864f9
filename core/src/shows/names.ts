import { formatDay } from '../time/dates';
import type { DayKind, DayLabel } from './schemas';

export const DAY_KIND_NAMES: Record<DayKind, string> = {
  show: 'Show',
  travel: 'Travel day',
  off: 'Day off',
  work: 'Work day',
};

/** For the middle of a sentence: "show", "day off". */
export const nounOfDay = ({ kind }: { kind: DayKind }): string => DAY_KIND_NAMES[kind].toLowerCase();

/** What a day is called everywhere: its title, or else a show's venue or another day's kind. */
export function nameOfDay({ kind, title, venueName }: Omit<DayLabel, 'city'>): string {
  return title ?? (kind === 'show' ? venueName : null) ?? DAY_KIND_NAMES[kind];
}

/** The line under a day's name, with what the name leaves out: "Work day · Harbour Hall, Detroit". It can be empty. */
export function captionOfDay(day: DayLabel): string {
  const name = nameOfDay(day);
  const unsaid = (parts: (string | null)[]): (string | null)[] =>
    parts.filter((part) => part && part !== name);
  const kind = day.kind === 'show' ? null : DAY_KIND_NAMES[day.kind];
  return unsaid([kind, unsaid([day.venueName, day.city]).join(', ')]).join(' · ');
}

/** The same line where nothing else gives the date: "Fri Mar 12 · Chicago". */
export function datedCaption(day: DayLabel & { date: string }): string {
  return [formatDay(day.date), captionOfDay(day)].filter(Boolean).join(' · ');
}

/** Where hours and duties are said to be. A day without a venue goes by its name. */
export const workplaceOf = (day: Omit<DayLabel, 'city'>): string => day.venueName ?? nameOfDay(day);

const isKindOfDay = (workplace: string): boolean => Object.values(DAY_KIND_NAMES).includes(workplace);

/** A workplace in a sentence: "Harbour Hall on Fri Mar 12", or "the travel day on Sat Mar 13". */
export function datedWorkplace(workplace: string, date: string): string {
  return `${isKindOfDay(workplace) ? `the ${workplace.toLowerCase()}` : workplace} on ${formatDay(date)}`;
}

/** "at Harbour Hall on Fri Mar 12", or "for the travel day on Sat Mar 13". */
export function atWorkplace(workplace: string, date: string): string {
  return `${isKindOfDay(workplace) ? 'for' : 'at'} ${datedWorkplace(workplace, date)}`;
}
