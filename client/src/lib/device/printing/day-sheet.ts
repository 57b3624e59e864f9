import type { Assignment } from '@crew/core/crew/schemas';
import { isFor } from '@crew/core/details/audience';
import { isBlank } from '@crew/core/details/day';
import type { Section, SheetChoice } from '@crew/core/details/day-sheet';
import type { Detail } from '@crew/core/details/schemas';
import {
  callRow,
  densityOf,
  describeZone,
  fact,
  itemRow,
  joined,
  venueFacts,
} from '@crew/core/details/sheet-parts';
import { DAY_SHEET_STYLE } from '@crew/core/details/sheet-style';
import { html } from '@crew/core/html';
import { landingsOf } from '@crew/core/schedule/landings';
import { sortedByTime } from '@crew/core/schedule/order';
import type { Schedule } from '@crew/core/schedule/schemas';
import { captionOfDay, nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { formatDayWithYear } from '@crew/core/time/dates';
import { formatDayAndTime, type HourCycle } from '@crew/core/time/format';
import { zoneLabel } from '@crew/core/time/zones';
import type { Venue } from '@crew/core/venues/schemas';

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

function stampOf({ show, schedule, venue, crew, details, sections, cycle, printedAt }: DaySheet): string {
  const at = (moment: string | number): string => formatDayAndTime(moment, show.timezone, cycle);
  return joined(
    `Revision ${schedule.revision}${schedule.revisedAt ? ` of ${at(schedule.revisedAt)}` : ''}`,
    `Printed ${at(printedAt)}`,
    describeZone(schedule.items, show),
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
  const density = densityOf(items, show, crew.length + details.length);
  const flagged = show.status === 'draft' || show.status === 'cancelled';
  const named = (audience !== 'guests' && sheet.crew) || [];
  const rowContext = { ...sheet, landings: landingsOf(items, show), named };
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
            <div class="rows">${sortedByTime(items).map((item) => itemRow(item, rowContext))}</div>`
        }
        ${
          calls.length > 0 &&
          html`<h2>Calls</h2>
            <div class="rows calls">${calls}</div>`
        }
        <div class="details">${details.map(({ label, text }) => fact(label, text))}</div>
        ${has('venue') && html`<div class="facts">${venueFacts(venue)}</div>`}
        <footer>${stampOf(sheet)}</footer>
      </body>
    </html>`.markup;
}
