import { invalid, Refusal } from '@crew/core/refusal';

const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR\w*|53100)$/;
const DATABASE_AWAY =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|SQLITE_BUSY\w*|08...|57P0.|53300|55000|40P01)$/;
const LOST_A_RACE = /^(23503|SQLITE_CONSTRAINT_FOREIGNKEY)$/;
// The pg driver gives these no code.
const CONNECTION_LOST = /Connection terminated|connection error|timeout exceeded when trying to connect/;

export const databaseAway = (): Refusal =>
  new Refusal(503, 'The server cannot reach its database. Try again in a moment');

/** Logs the stack alone: an error's other fields can hold the values that were being saved. */
export function logFault(error: unknown): void {
  console.error(new Date().toISOString(), error instanceof Error ? error.stack : 'Unknown fault');
}

/** What to tell the caller about anything thrown. Whatever was not meant for them is logged. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  logFault(error);
  const { code = '', message = '' } = error as Partial<NodeJS.ErrnoException>;
  if (DISK_FULL.test(code)) {
    return new Refusal(
      507,
      "The server's disk is full or failing, so that was not saved. Tell whoever runs it",
    );
  }
  if (LOST_A_RACE.test(code)) return invalid('Someone has just changed or deleted part of that. Try again');
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) return databaseAway();
  return new Refusal(500, 'Something went wrong on the server. Try again');
}
