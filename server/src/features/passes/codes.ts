import { randomBytes } from 'node:crypto';
import type { DayPass } from '@crew/core/passes/schemas';
import { invalid, Refusal } from '@crew/core/refusal';
import type { Repeatable } from '@crew/core/repeats';
import type { LockedShow } from '../../access/show-locks';
import type { ShowRow } from '../../access/shows';
import type { Context } from '../../context';
import type { RateLimit } from '../../rate-limiter';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { createOnce } from '../../store/once';
import type { Db, Tx } from '../../store/store';
import type { Tables } from '../../store/tables';

const CODE_BYTES = 16;
const CODE = /^[\w-]+$/;

/** A whole venue shares one address, so this never holds up a code that works. */
export const WRONG_CODES: RateLimit = {
  count: 30,
  seconds: 60,
  message: 'This day pass does not work, and too many others that do not have been tried from your network',
};

export const deadCode = (): Refusal =>
  new Refusal(
    404,
    'This day pass has been closed or replaced. Ask the production office for the current one',
  );

export function publishLocals(tx: Tx, show: ShowRow): void {
  publish(tx, [rooms.managers(show.orgId)], { subject: 'crew', showId: show.id });
}

export async function findPass(db: Db, show: ShowRow, origin: string): Promise<DayPass | null> {
  const pass = await db.selectFrom('dayPasses').selectAll().where('showId', '=', show.id).executeTakeFirst();
  return pass ? { ...pass, url: `${origin}/api/pass/${pass.code}`, admitsUntil: show.overAt } : null;
}

/** Why the day admits nobody, if so. */
function whyClosed({ status, overAt }: ShowRow, now: string): string | undefined {
  if (status === 'cancelled') return 'This day has been cancelled, so its pass admits nobody';
  return overAt <= now ? 'This day is over, so its pass admits nobody' : undefined;
}

export async function closePass({ tx, show }: LockedShow): Promise<void> {
  await tx.db.deleteFrom('dayPasses').where('showId', '=', show.id).execute();
  publishLocals(tx, show);
}

export function openPass(locked: LockedShow, origin: string, input: Repeatable): Promise<DayPass> {
  const { tx, actor, show } = locked;
  async function read(): Promise<DayPass> {
    const pass = await findPass(tx.db, show, origin);
    if (!pass) throw deadCode();
    return pass;
  }
  return createOnce(tx, actor, 'dayPasses', input, {
    async create(id) {
      const closed = whyClosed(show, tx.now);
      if (closed) throw invalid(closed);
      await closePass(locked);
      const code = randomBytes(CODE_BYTES).toString('base64url');
      await tx.db.insertInto('dayPasses').values({ id, showId: show.id, code }).execute();
      return read();
    },
    read,
  });
}

/** The pass that a stranger's code names, with its day, while it admits. */
export async function requirePass(
  { store: { db }, limiter, now }: Context,
  code: string,
  network: string,
): Promise<{ pass: Tables['dayPasses']; show: ShowRow }> {
  const pass =
    CODE.test(code) &&
    (await db.selectFrom('dayPasses').selectAll().where('code', '=', code).executeTakeFirst());
  if (!pass) {
    await limiter.take(WRONG_CODES, network);
    throw deadCode();
  }
  const shows = db.selectFrom('shows').selectAll();
  const show = await shows.where('id', '=', pass.showId).executeTakeFirstOrThrow(deadCode);
  const closed = whyClosed(show, now().toISOString());
  if (closed) throw new Refusal(404, closed);
  return { pass, show };
}
