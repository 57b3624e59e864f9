// Who a guest is: the holder of one link. They have no member, role or session, and borrow nobody's.
import { GUEST_LINK_DAYS, PREVIEW_MINUTES, type GuestChoices } from '@crew/core/guests/schemas';
import { Refusal } from '@crew/core/refusal';
import { endOfDay } from '@crew/core/time/clock';
import { addMinutes, later, minutesBetween } from '@crew/core/time/instants';
import type { Home } from '@crew/core/tours/homes';
import type { FastifyReply } from 'fastify';
import { sql, type Expression, type SqlBool } from 'kysely';
import { networkOf } from '../../access/networks';
import type { Context } from '../../context';
import { logFault } from '../../faults';
import { keepUnlisted } from '../../http/page';
import type { RateLimit } from '../../rate-limiter';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import type { Db, Tx } from '../../store/store';
import type { Tables } from '../../store/tables';

export type LinkRow = Tables['guestLinks'];
export type Guest = Omit<LinkRow, 'choices'> & GuestChoices;

/** On every answer to a link that does not work, whatever its status, so that an open page knows to end. */
export const ENDED_HEADER = 'crew-manager-link-ended';

const BUSY = 'This link is being opened too often from your network. Try again in a minute';

// A whole venue shares one address. So these count each link apart, and have room for 500 open pages.
const READS: RateLimit = { count: 2_000, seconds: 60, message: BUSY };
export const VERSION_CHECKS: RateLimit = { count: 12_000, seconds: 60, message: BUSY };
/** It never holds up a link that works. */
export const WRONG_LINKS: RateLimit = {
  count: 30,
  seconds: 60,
  message: 'This link does not work, and too many others that do not have been tried from your network',
};

const SECRET = /^[\w-]+$/;
const ASK_AGAIN = 'Ask whoever sent it to you for a new one';

export const guestPath = ({ secret }: Pick<LinkRow, 'secret'>): string => `/api/guest/${secret}`;

export function guestOf({ choices, ...row }: LinkRow): Guest {
  return { ...row, ...(JSON.parse(choices) as GuestChoices) };
}

export function publishLinks(tx: Tx, { orgId }: { orgId: string }): void {
  publish(tx, [rooms.managers(orgId)], { subject: 'guest-links' });
}

/** A condition on `shows`. */
export function isDayOf({ showId, tourId }: Home): Expression<SqlBool> {
  return showId ? sql`shows.id = ${showId}` : sql`shows."tourId" = ${tourId}`;
}

/** A tour lasts until its own last date, also while days are still to be entered. */
export async function readEnd(db: Db, home: Home): Promise<string> {
  const last = await db
    .selectFrom('shows')
    .select(['overAt', 'timezone'])
    .where(isDayOf(home))
    .orderBy('overAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const tour =
    home.tourId &&
    (await db.selectFrom('tours').select('endDate').where('id', '=', home.tourId).executeTakeFirst());
  const tourEnd = tour ? endOfDay({ date: tour.endDate, timezone: last?.timezone ?? 'UTC' }) : '';
  const overAt = last && last.overAt > tourEnd ? last.overAt : tourEnd;
  if (!overAt) throw new Refusal(404, 'That day or tour has been deleted');
  return later(overAt, { days: GUEST_LINK_DAYS });
}

export const previewEnd = ({ createdAt }: LinkRow): string => addMinutes(createdAt, PREVIEW_MINUTES);

/** The first thing that each of a guest's routes does. */
export async function admitGuest(
  context: Context,
  secret: string,
  reply: FastifyReply,
  limit: RateLimit = READS,
): Promise<Guest> {
  const { store, limiter, now } = context;
  const network = networkOf(context, reply.request.ip);
  void keepUnlisted(reply);
  const row =
    SECRET.test(secret) &&
    (await store.db.selectFrom('guestLinks').selectAll().where('secret', '=', secret).executeTakeFirst());
  if (!row) {
    void reply.header(ENDED_HEADER, 'true');
    await limiter.take(WRONG_LINKS, network);
    throw new Refusal(404, `It has been withdrawn, or part of its address is missing. ${ASK_AGAIN}`);
  }
  await limiter.take(limit, `${row.id} ${network}`);
  const end = row.previewerId ? previewEnd(row) : await readEnd(store.db, row);
  if (end <= now().toISOString()) {
    void reply.header(ENDED_HEADER, 'true');
    const why = row.previewerId ? 'It was only a preview' : 'It ended a week after its last day';
    throw new Refusal(404, `${why}. ${ASK_AGAIN}`);
  }
  return guestOf(row);
}

/** At most once a minute. The page is still shown if this cannot be saved. */
export async function noteOpened({ store, now }: Context, guest: Guest): Promise<void> {
  if (guest.lastOpenedAt && minutesBetween(guest.lastOpenedAt, now()) < 1) return;
  await store
    .write(async (tx) => {
      await tx.db
        .updateTable('guestLinks')
        .set({ lastOpenedAt: tx.now })
        .where('id', '=', guest.id)
        .execute();
      publishLinks(tx, guest);
    })
    .catch(logFault);
}
