import type { Subject } from '@crew/core/changes';
import type { QueryKey } from '@tanstack/react-query';
import type { Declaration } from './declaration';

const OF_ONE_SHOW = [
  'shows',
  'inbox',
  'schedule',
  'schedule-views',
  'crew',
  'arrivals',
  'files',
  'plots',
  'confirmations',
  'thread',
  'nudge',
];

/** The other queries under those names. */
const ACROSS_SHOWS: Record<string, Pick<Declaration, 'showField'> | undefined> = {
  'shows list': { showField: 'id' },
  'shows of-tour': { showField: 'id' },
  'shows between': { showField: 'id' },
  'shows worked': { showField: 'id' },
  'shows tours': {},
  'inbox threads': { showField: 'showId' },
  'inbox owed': { showField: 'show.id' },
  'inbox unread': { showField: 'showId' },
};

/** Version 0.1 stored a query without its declaration. This one stands in until the query is next used. */
export function declarationOfFormat1(queryKey: QueryKey): Declaration {
  const [name, second] = queryKey as [Subject, string];
  const shows = ACROSS_SHOWS[`${name} ${second}`] ?? (OF_ONE_SHOW.includes(name) && { showId: second });
  return { subjects: [name], ...shows, version: 1 };
}

/** A `JSON.parse` reviver. A day that was stored without a kind is a show, since version 0.1 kept no other so. */
export function withKindOfDay(_key: string, value: unknown): unknown {
  const isDay =
    typeof value === 'object' &&
    value !== null &&
    ['venueName', 'date', 'status'].every((field) => field in value);
  return isDay ? { kind: 'show', title: null, ...value } : value;
}
