import { createHash } from 'node:crypto';
import { densityOf, describeZone, joined } from '@crew/core/details/sheet-parts';
import type { GuestPageQuery, GuestVersion } from '@crew/core/guests/schemas';
import { html, type Html } from '@crew/core/html';
import { nameOfDay } from '@crew/core/shows/names';
import { formatDay } from '@crew/core/time/dates';
import { formatDayAndTime } from '@crew/core/time/format';
import { zoneAbbreviation } from '@crew/core/time/zones';
import type { PlainPage } from '../../http/page';
import { calls, facts, files, heading, nowAndNextCards, plots, schedule } from './day-parts';
import { PAGE_SCRIPT } from './page-script';
import { guestPath, type Guest } from './guest';
import { GUEST_STYLE } from './page-style';
import type { GuestDay } from './reads';
import type { DayView, GuestView } from './view';

/** The list has this many days on either side of the one shown, so that the page stays small on any tour. */
const DAYS_LISTED = 60;

const PREVIEW_NOTICE = html`<p class="zone">
  <mark>Preview. Do not send this address: it soon ends.</mark>
</p>`;

export interface Visit {
  guest: Guest;
  query: GuestPageQuery;
  origin: string;
  now: Date;
}

/** Undefined for the day that is under way. */
function addressOf(day: GuestDay | undefined, { query }: Visit): string {
  return `?${[day && `day=${day.id}`, query.preview && 'preview=1'].filter(Boolean).join('&')}`;
}

function daySteps(days: GuestDay[], place: number, visit: Visit): Html {
  const step = (label: string, day?: GuestDay): Html =>
    html`<a class="button secondary" href="${addressOf(day, visit)}">${label}</a>`;
  const [before, after] = [days[place - 1], days[place + 1]];
  return html`<nav class="steps" aria-label="Days">
    ${before && step(`‹ ${formatDay(before.date)}`, before)} ${visit.query.day && step('Today')}
    ${after && step(`${formatDay(after.date)} ›`, after)}
  </nav>`;
}

function dayList(days: GuestDay[], place: number, visit: Visit): Html {
  const links = days.slice(Math.max(0, place - DAYS_LISTED), place + DAYS_LISTED + 1).map((day) => {
    const flag = (day.status === 'cancelled' && 'Cancelled') || (day.status === 'draft' && 'Draft');
    const text = joined(nameOfDay(day), day.city, flag);
    const current = day === days[place] && html`aria-current="page"`;
    return html`<a href="${addressOf(day, visit)}" ${current}><b>${formatDay(day.date)}</b>${text}</a>`;
  });
  return html`<nav class="card links" aria-label="Tour dates">
    <h2>Tour dates</h2>
    ${links}
  </nav>`;
}

function actions({ guest, origin }: Visit): Html {
  const feed = `${origin}${guestPath(guest)}/schedule.ics`;
  const subscribe =
    guest.sections.includes('schedule') &&
    html`<a class="button" href="${feed.replace(/^https?/, 'webcal')}">Subscribe in your calendar</a>
      <p class="quiet">
        Or give your calendar <a href="${feed}">this address</a>. Calendars can take hours to refresh, so on
        the day go by this page.
      </p>`;
  return html`<div class="card actions">
    <button class="secondary" id="print">Print</button>${subscribe}
  </div>`;
}

function dayParts(day: DayView, { days, tourName }: GuestView, visit: Visit): (Html | false)[] {
  const { guest, now } = visit;
  const clock = { show: day.show, cycle: guest.clock };
  const place = days.findIndex(({ id }) => id === day.show.id);
  return [
    heading(day, tourName),
    html`<p class="zone">${describeZone(day.items, day.show)}</p>`,
    days.length > 1 && daySteps(days, place, visit),
    nowAndNextCards(day, clock, now),
    schedule(day, guest, clock),
    calls(day, clock),
    facts(day),
    plots(day, guest),
    files(day, guest),
    actions(visit),
    days.length > 1 && dayList(days, place, visit),
  ];
}

/** The page, and what an open copy of it asks for to know whether it is current. */
export function guestPage(view: GuestView, visit: Visit): PlainPage & GuestVersion {
  const { day, tourName = '' } = view;
  const parts = day
    ? dayParts(day, view, visit)
    : [
        html`<header><h1>${tourName}</h1></header>`,
        html`<p class="card">This tour has no dates yet. They appear here as they are added.</p>`,
      ];
  const version = createHash('sha256')
    .update(html`${parts}`.markup)
    .digest('base64url')
    .slice(0, 16);
  const density = day && densityOf(day.items, day.show, day.calls.length + day.details.length);
  const zone = day?.show.timezone ?? 'UTC';
  const checked = `${formatDayAndTime(visit.now, zone, visit.guest.clock)} ${zoneAbbreviation(visit.now, zone)}`;
  return {
    version,
    checked,
    title: day ? joined(nameOfDay(day.show), formatDay(day.show.date)) : tourName,
    head: html`<noscript><meta http-equiv="refresh" content="60" /></noscript>${GUEST_STYLE}`,
    body: html`${visit.guest.previewerId && PREVIEW_NOTICE}
      <p id="stamp">
        <b id="offline" role="alert" hidden>Not connected, so times may have changed.</b>
        Last current <span id="checked">${checked}</span>
      </p>
      <div id="sheet" class="${density}" data-version="${version}">${parts}</div>
      ${PAGE_SCRIPT}`,
  };
}
