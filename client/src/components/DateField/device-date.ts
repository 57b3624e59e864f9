import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

// Pickers speak in the device's local time. Only the calendar date crosses to and from them.

export function toPickerDate(date: string): Date | null {
  const parsed = parseISO(`${date}T12:00`);
  return isValid(parsed) ? parsed : null;
}

export function fromPickerDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
