// What the printed day sheet and a guest's page are both made of.
import type { Assignment } from '../crew/schemas';
import { html, type Html } from '../html';
import { describeAudience, isForEveryone } from '../schedule/audience';
import {
  crossesZones,
  formatItemTimes,
  formatOwnStart,
  formatRoute,
  readsAsJourney,
} from '../schedule/journeys';
import { formatLocalStart, type Landing } from '../schedule/landings';
import type { ScheduleItem } from '../schedule/schemas';
import type { Show } from '../shows/schemas';
import { formatExactTime } from '../time/exact-time';
import type { HourCycle } from '../time/format';
import { zoneLabel } from '../time/zones';
import type { Venue } from '../venues/schemas';

/** Beyond these many lines, smaller type and then two columns keep the sheet to one page. */
const BUSY_LINES = 22;
const DENSE_LINES = 34;

type Day = Pick<Show, 'date' | 'timezone' | 'kind'>;

export interface SheetClock {
  show: Day;
  cycle: HourCycle;
}

interface RowContext extends SheetClock {
  landings: Landing[];
  /** Those whom an item may name. Others are only counted. */
  named: Assignment[];
  /** Follows the item's name. */
  mark?: Html;
}

export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function itemRow(item: ScheduleItem, { show, cycle, landings, named, mark }: RowContext): Html {
  const travels = readsAsJourney(item, show);
  const journey = joined(
    formatRoute(item),
    travels && formatItemTimes(item, show, cycle),
    formatLocalStart(item, landings, show, cycle),
  );
  const whom = !isForEveryone(item) && `For ${describeAudience(item, named)}`;
  const until = !travels && item.endsAt && `until ${formatExactTime(item.endsAt, show, cycle)}`;
  return html`<div class="row">
    <span class="time">${formatOwnStart(item, show, cycle, formatExactTime)}</span>
    <div class="main">
      <b>${item.label}</b>${item.tbc && ' (TBC)'} ${mark} ${journey && html`<p>${journey}</p>`}
      ${item.note && html`<p class="quiet">${item.note}</p>`}
    </div>
    <span class="quiet aside">${joined(item.stage, until, whom, item.locked && 'Locked')}</span>
  </div>`;
}

export function callRow(call: Assignment, { show, cycle }: SheetClock, mark?: Html): Html {
  return html`<div class="row">
    <span class="time">${call.callTime ? formatExactTime(call.callTime, show, cycle) : 'No call yet'}</span>
    <span class="main"><b>${call.displayName}</b> <span class="quiet">${call.role}</span> ${mark}</span>
    <span class="quiet aside">${call.phone}</span>
  </div>`;
}

export function fact(title: string, text: string | null | undefined): Html | false {
  return (
    Boolean(text) &&
    html`<section>
      <h2>${title}</h2>
      <p>${text}</p>
    </section>`
  );
}

export function venueFacts(venue: Venue | undefined): (Html | false)[] {
  return [
    fact('Venue contacts', venue?.contacts),
    fact('Dock and loading', venue?.loadingInfo),
    fact('Power', venue?.powerInfo),
  ];
}

export function describeZone(items: readonly ScheduleItem[], show: Day): string {
  const changesZone = items.some((item) => crossesZones(item, show));
  return `All times are ${zoneLabel(show.timezone)}${changesZone ? ' unless marked' : ''}`;
}

/** The class that keeps these items, and this many other lines, to one page. */
export function densityOf(items: readonly ScheduleItem[], show: Day, otherLines: number): string {
  const secondLines =
    items.filter(({ note }) => note).length + items.filter((item) => readsAsJourney(item, show)).length;
  const lines = items.length + secondLines + otherLines;
  return lines > DENSE_LINES ? 'dense' : lines > BUSY_LINES ? 'busy' : '';
}
