import { Refusal } from '@crew/core/refusal';
import { SCHEDULE_FILE_ROW_LIMIT } from '@crew/core/schedule-files/schemas';

export function refuseTooManyRows(count: number): void {
  if (count <= SCHEDULE_FILE_ROW_LIMIT) return;
  const limit = SCHEDULE_FILE_ROW_LIMIT.toLocaleString('en-US');
  throw new Refusal(413, `A schedule file can have at most ${limit} rows. Keep only this show's day`);
}

export const tooBigToRead = (): Refusal =>
  new Refusal(413, 'That file is too big to read. Save just the schedule as CSV');
