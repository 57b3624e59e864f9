import { randomUUID } from 'node:crypto';

/** A show on Fri Mar 12 2027 in Chicago, with Sam on its crew. */
export async function crewedShow(server) {
  const pm = await server.owner();
  const sam = await pm.invite('Sam Okafor');
  const show = await pm.createShow();
  const assignment = await pm.assign(show, sam);
  return { pm, sam, show, assignment };
}

/** 10:00 to 18:10 in Chicago with a 30-minute break: 7.75 hours. */
export function shift(show, fields = {}) {
  return {
    clientId: randomUUID(),
    showId: show.id,
    start: '2027-03-12T16:00:00.000Z',
    end: '2027-03-13T00:10:00.000Z',
    breakMinutes: 30,
    ...fields,
  };
}

/** The same shift a second time, as format 1 allowed. Answers with the copy's id. */
export async function storeCopyOf(server, entry) {
  const id = randomUUID();
  await server.context.store.write(async ({ db }) => {
    const row = await db.selectFrom('timeEntries').selectAll().where('id', '=', entry.id).executeTakeFirst();
    await db
      .insertInto('timeEntries')
      .values({ ...row, id, clientId: id })
      .execute();
    const pairs = [
      [id, entry.id],
      [entry.id, id],
    ];
    await db
      .insertInto('storedOverlaps')
      .values(pairs.map(([entryId, otherId]) => ({ memberId: row.memberId, entryId, otherId })))
      .execute();
  });
  return id;
}
