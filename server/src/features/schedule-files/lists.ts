import {
  checkCrewList,
  MISSING_MESSAGES as MISSING_FROM_PERSON,
  type OnRoster,
} from '@crew/core/crew-lists/check';
import { readCrewList } from '@crew/core/crew-lists/read';
import { CREW_LIST_LIMIT, TOO_MANY_PEOPLE, type CrewListPreview } from '@crew/core/crew-lists/schemas';
import { placeKey } from '@crew/core/places/names';
import { invalid } from '@crew/core/refusal';
import { checkRouting, MISSING_MESSAGES as MISSING_FROM_DAY, type Known } from '@crew/core/routings/check';
import { readRouting } from '@crew/core/routings/read';
import { TOO_MANY_DATES, type RoutingPreview, type RoutingQuery } from '@crew/core/routings/schemas';
import { problemsOf, readBestTab, type ListQuery } from '@crew/core/tables/lists';
import { SHOW_BATCH_LIMIT } from '@crew/core/tours/schemas';
import { gazetteerAt } from '../places/find';
import { tabsOf } from './tabs';

const HAS_A_DATE = /\d[-/.]\d|\p{L}{3}\.? \d\d?\b|\d\.?[ -]\p{L}{3}/u;
const HAS_A_CONTACT = /@|\d{3}/;

interface RoutingJob {
  bytes: Uint8Array;
  query: RoutingQuery;
  known: Known;
  now: Date;
}

export async function previewRouting({ bytes, query, known, now }: RoutingJob): Promise<RoutingPreview> {
  const lookups = {
    gazetteer: gazetteerAt(now),
    venueKeys: new Set(known.venues.map(({ name }) => placeKey(name))),
  };
  const tabs = await tabsOf(bytes, undefined, HAS_A_DATE);
  const reading = readBestTab(
    tabs,
    query.tab,
    (tab) => readRouting(tab, lookups, known.tour.startDate, query),
    ({ days }) => days.length,
  );
  if (reading.days.length > SHOW_BATCH_LIMIT) throw invalid(TOO_MANY_DATES);
  const days = checkRouting(reading.days, known);
  return { ...reading, days, problems: problemsOf(reading, days, MISSING_FROM_DAY) };
}

interface CrewListJob {
  bytes: Uint8Array;
  query: ListQuery;
  roster: OnRoster[];
}

export async function previewCrewList({ bytes, query, roster }: CrewListJob): Promise<CrewListPreview> {
  const tabs = await tabsOf(bytes, undefined, HAS_A_CONTACT);
  const reading = readBestTab(
    tabs,
    query.tab,
    (tab) => readCrewList(tab, roster, query),
    ({ people }) => people.filter(({ email }) => email).length,
  );
  if (reading.people.length > CREW_LIST_LIMIT) throw invalid(TOO_MANY_PEOPLE);
  const people = checkCrewList(reading.people, roster);
  return { ...reading, people, problems: problemsOf(reading, people, MISSING_FROM_PERSON) };
}
