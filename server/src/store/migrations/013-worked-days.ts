import { groupedBy } from '@crew/core/grouped-by';
import { clockTimeOf, type ShowDay } from '@crew/core/time/clock';
import { sql } from 'kysely';
import { ianaNameOf } from '../runtime-zones';
import { required, type UntypedDb } from './columns';

// An entry used to follow its show. Where a show has moved, its history says where the entry was worked.

const HOUR = 60;

interface Place extends ShowDay {
  venueName: string;
}

/** Where a show was until some time, or is now. */
interface Stay extends Place {
  until?: string;
}

/** A move of date or zone from the schedule's history, or a post that may tell of a new venue. */
interface Trace {
  showId: string;
  at: string;
  details: string | null;
  body: string | null;
}

/** Earliest first. A venue left behind is known only by its name in "Show moved A to B". */
function staysOf(current: Place, traces: Trace[]): Stay[] {
  const stays: Stay[] = [current];
  for (const { at, details, body } of traces.sort((a, b) => Date.parse(b.at) - Date.parse(a.at))) {
    const [next = current] = stays;
    const arrival = ` to ${next.venueName}`;
    const line = body?.split('\n').find((each) => each.startsWith('Show moved ') && each.endsWith(arrival));
    const earlier = {
      ...(details && (JSON.parse(details) as { movedFrom: ShowDay }).movedFrom),
      ...(line && { venueName: line.slice('Show moved '.length, -arrival.length) }),
    };
    // One change leaves both kinds of trace, with the same time.
    if (stays[0]?.until === at) Object.assign(next, earlier);
    else stays.unshift({ ...next, ...earlier, until: at });
  }
  return stays;
}

/** Where the show was when the work began, unless the work fits the date of another stay better. */
function stayOf(start: string, stays: Stay[]): Stay | undefined {
  const startsWithin =
    (hours: number) =>
    (stay: Stay): boolean => {
      // Names such as "PST" are replaced only after the migrations.
      const clock = clockTimeOf(start, { ...stay, timezone: ianaNameOf(stay.timezone, start) });
      return clock >= 0 && clock < hours * HOUR;
    };
  const since = stays.filter(({ until }) => !until || until > start);
  const before = stays.filter((stay) => !since.includes(stay)).reverse();
  const [thatNight, dayAfter] = [startsWithin(28), startsWithin(48)];
  return since.find(thatNight) ?? since.find(dayAfter) ?? before.find(thatNight) ?? before.find(dayAfter);
}

export async function up(db: UntypedDb): Promise<void> {
  for (const name of ['timezone', 'venueName']) {
    await db.schema
      .alterTable('timeEntries')
      .addColumn(name, 'text', (column) => required(column).defaultTo(''))
      .execute();
  }
  await sql`
    update "timeEntries" set (timezone, "venueName") = (
      select shows.timezone, venues.name from shows join venues on venues.id = shows."venueId"
      where shows.id = "timeEntries"."showId"
    )`.execute(db);

  const hasHours = sql`exists (select 1 from "timeEntries" where "timeEntries"."showId" = shows.id)`;
  const traces = await sql<Trace>`
    select shows.id as "showId", moves."createdAt" as at, details, null as body
    from shows join "scheduleRevisions" as moves on moves."showId" = shows.id
    where cause = 'move' and ${hasHours}
    union all
    select shows.id, "writtenAt", null, body
    from shows join messages on messages."threadId" = shows."threadId"
    where kind = 'system' and body like '%Show moved %' and ${hasHours}`.execute(db);

  for (const [showId, ofShow] of groupedBy(traces.rows, (trace) => trace.showId)) {
    const { rows: entries } = await sql<Place & { id: string; start: string }>`
      select id, start, "showDate" as date, timezone, "venueName" from "timeEntries" where "showId" = ${showId}`.execute(
      db,
    );
    const stays = entries[0] ? staysOf(entries[0], ofShow) : [];
    for (const { id, start } of entries) {
      const stay = stayOf(start, stays);
      if (!stay) continue;
      await sql`
        update "timeEntries" set "showDate" = ${stay.date}, timezone = ${stay.timezone}, "venueName" = ${stay.venueName}
        where id = ${id}`.execute(db);
    }
  }
}
