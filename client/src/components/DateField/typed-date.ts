import { findDate } from '@crew/core/schedule-files/dates';
import { addDays } from '@crew/core/time/dates';

/** Plans are mostly ahead: a date without a year falls between a month ago and eleven months on. */
const DAYS_TO_MIDDLE = 150;

/** "Mar 12" or "25/3/2027" as YYYY-MM-DD. Anything else is left as typed, "3/4" included, for the form to refuse. */
export function readTypedDate(typed: string, today: string): string {
  if (!/\d/.test(typed)) return typed;
  const showDate = addDays(today, DAYS_TO_MIDDLE);
  const [only, other] = new Set(
    [true, false].flatMap((dayFirst) => {
      const found = findDate(typed.trim(), { showDate, dayFirst });
      return found?.rest === '' ? found.date : [];
    }),
  );
  return only && !other ? only : typed;
}
