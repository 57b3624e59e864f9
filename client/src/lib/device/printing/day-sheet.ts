import type { Assignment } from '@crew/core/crew/schemas';
import { isFor } from '@crew/core/details/audience';
import { isBlank } from '@crew/core/details/day';
import type { Section, SheetChoice } from '@crew/core/details/day-sheet';
import type { Detail } from '@crew/core/details/schemas';
import { html, type Html } from '@crew/core/html';
import { describeAudience, isForEveryone } from '@crew/core/schedule/audience';
import {
  crossesZones,
  formatItemTimes,
  formatOwnStart,
  formatRoute,
  readsAsJourney,
} from '@crew/core/schedule/journeys';
import { formatLocalStart, landingsOf, type Landing } from '@crew/core/schedule/landings';
import { sortedByTime } from '@crew/core/schedule/order';
import type { Schedule, ScheduleItem } from '@crew/core/schedule/schemas';
import { captionOfDay, nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { formatDayWithYear } from '@crew/core/time/dates';
import { formatExactTime } from '@crew/core/time/exact-time';
import { formatDayAndTime, type HourCycle } from '@crew/core/time/format';
import { zoneLabel } from '@crew/core/time/zones';
import type { Venue } from '@crew/core/venues/schemas';
import { DAY_SHEET_STYLE } from './day-sheet-style';

/** Beyond these many lines, smaller type and then two columns keep the sheet to one page. */
const BUSY_LINES = 22;
const DENSE_LINES = 34;

interface DaySheet extends SheetChoice {
  show: Show;
  schedule: Schedule;
  /** Missing when the device is offline and has no copy. */
  venue: Venue | undefined;
  crew: Assignment[] | undefined;
  details: Detail[] | undefined;
  cycle: HourCycle;
  printedAt: number;
}

const joined = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

function itemRow(
  item: ScheduleItem,
  landings: Landing[],
  { show, cycle, crew = [], audience }: DaySheet,
): Html {
  const travels = readsAsJourney(item, show);
  const journey = joined(
    formatRoute(item),
    travels && formatItemTimes(item, show, cycle),
    formatLocalStart(item, landings, show, cycle),
  );
  const whom = !isForEveryone(item) && `For ${describeAudience(item, audience === 'guests' ? [] : crew)}`;
  const until = !travels && item.endsAt && `until ${formatExactTime(item.endsAt, show, cycle)}`;
  return html`<div class="row">
    <span class="time">${formatOwnStart(item, show, cycle, formatExactTime)}</span>
    <div class="main">
      <b>${item.label}</b>${item.tbc && ' (TBC)'} ${journey && html`<p>${journey}</p>`}
      ${item.note && html`<p class="quiet">${item.note}</p>`}
    </div>
    <span class="quiet aside">${joined(item.stage, until, whom, item.locked && 'Locked')}</span>
  </div>`;
}

function callRow(call: Assignment, { show, cycle }: DaySheet): Html {
  return html`<div class="row">
    <span class="time">${call.callTime ? formatExactTime(call.callTime, show, cycle) : 'No call yet'}</span>
    <span class="main"><b>${call.displayName}</b> <span class="quiet">${call.role}</span></span>
    <span class="quiet aside">${call.phone}</span>
  </div>`;
}

function fact(title: string, text: string | null | undefined): Html | false {
  return (
    Boolean(text) &&
    html`<section>
      <h2>${title}</h2>
      <p>${text}</p>
    </section>`
  );
}

function stampOf({ show, schedule, venue, crew, details, sections, cycle, printedAt }: DaySheet): string {
  const at = (moment: string | number): string => formatDayAndTime(moment, show.timezone, cycle);
  const changesZone = schedule.items.some((item) => crossesZones(item, show));
  return joined(
    `Revision ${schedule.revision}${schedule.revisedAt ? ` of ${at(schedule.revisedAt)}` : ''}`,
    `Printed ${at(printedAt)}`,
    `All times are ${zoneLabel(show.timezone)}${changesZone ? ' unless marked' : ''}`,
    show.venueId && !venue && 'Venue details were not available',
    sections.includes('calls') && !crew && 'Calls were not available',
    sections.includes('details') && !details && 'Details were not available',
  );
}

export function daySheetHtml(sheet: DaySheet): string {
  const { show, schedule, venue, audience } = sheet;
  const has = (section: Section): boolean => sheet.sections.includes(section);
  const items = has('schedule') ? schedule.items : [];
  const crew = (has('calls') && sheet.crew) || [];
  const details = ((has('details') && sheet.details) || []).filter(
    (detail) => !isBlank(detail) && isFor(audience, detail),
  );
  const secondLines =
    items.filter(({ note }) => note).length + items.filter((item) => readsAsJourney(item, show)).length;
  const lines = items.length + secondLines + crew.length + details.length;
  const density = lines > DENSE_LINES ? 'dense' : lines > BUSY_LINES ? 'busy' : '';
  const flagged = show.status === 'draft' || show.status === 'cancelled';
  const landings = landingsOf(items, show);
  const calls = crew.map((call) => callRow(call, sheet));

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Day sheet ${show.date} ${nameOfDay(show)}</title>
        <style>
          ${DAY_SHEET_STYLE}
        </style>
      </head>
      <body class="${density}">
        <header>
          <div>
            <p class="quiet">
              ${joined(audience === 'guests' ? 'Day sheet for guests' : 'Day sheet', show.tourName)}
            </p>
            <h1>${nameOfDay(show)}</h1>
            <p>${joined(captionOfDay({ ...show, city: null }), venue?.addressText, show.city)}</p>
          </div>
          <div>
            ${audience === 'party' && html`<span class="status">Party only, do not post</span>`}
            ${flagged && html`<span class="status">${show.status}</span>`}
            <p class="date">${formatDayWithYear(show.date)}</p>
            <p>${zoneLabel(show.timezone)}</p>
          </div>
        </header>
        ${
          has('schedule') &&
          html`<h2>Schedule</h2>
            <div class="rows">${sortedByTime(items).map((item) => itemRow(item, landings, sheet))}</div>`
        }
        ${
          calls.length > 0 &&
          html`<h2>Calls</h2>
            <div class="rows calls">${calls}</div>`
        }
        <div class="details">${details.map(({ label, text }) => fact(label, text))}</div>
        ${
          has('venue') &&
          html`<div class="facts">
            ${fact('Venue contacts', venue?.contacts)} ${fact('Dock and loading', venue?.loadingInfo)}
            ${fact('Power', venue?.powerInfo)}
          </div>`
        }
        <footer>${stampOf(sheet)}</footer>
      </body>
    </html>`.markup;
}
