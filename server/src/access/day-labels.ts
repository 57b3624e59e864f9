import type { DayLabel } from '@crew/core/shows/schemas';
import { expressionBuilder, sql, type AliasedExpression } from 'kysely';
import type { Db } from '../store/store';
import type { Tables } from '../store/tables';

const eb = expressionBuilder<Tables, 'shows'>();
const itsVenue = eb.selectFrom('venues').whereRef('venues.id', '=', 'shows.venueId');

type Columns<Row> = { [Name in keyof Row & string]: AliasedExpression<Row[Name], Name> }[keyof Row &
  string][];

const titleAndPlace: Columns<Omit<DayLabel, 'kind'>> = [
  eb.ref('shows.title').as('title'),
  itsVenue.select('venues.name').$asScalar().as('venueName'),
  sql<string | null>`coalesce(shows.city, ${itsVenue.select('venues.city')})`.as('city'),
];

/** What `nameOfDay` and `captionOfDay` need, for any query that reads `shows`. A day may have no venue to join. */
export const dayLabel: Columns<DayLabel> = [eb.ref('shows.kind').as('kind'), ...titleAndPlace];

/** It checks no access. */
export function readDayLabel(db: Db, id: string): Promise<DayLabel> {
  return db.selectFrom('shows').select(dayLabel).where('shows.id', '=', id).executeTakeFirstOrThrow();
}
