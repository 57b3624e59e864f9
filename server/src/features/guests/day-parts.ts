// The parts of a guest's page that are about one day.
import { callRow, fact, itemRow, joined, venueFacts, type SheetClock } from '@crew/core/details/sheet-parts';
import { formatSize } from '@crew/core/files/size';
import { html, type Html } from '@crew/core/html';
import { formatOwnStart } from '@crew/core/schedule/journeys';
import { landingsOf } from '@crew/core/schedule/landings';
import { sortedByTime } from '@crew/core/schedule/order';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { nowAndNextByStage } from '@crew/core/schedule/stages';
import { captionOfDay, nameOfDay } from '@crew/core/shows/names';
import { describeDayChange } from '@crew/core/shows/posts';
import { formatDayWithYear } from '@crew/core/time/dates';
import { formatExactTime } from '@crew/core/time/exact-time';
import { formatCountdown } from '@crew/core/time/format';
import { minutesBetween } from '@crew/core/time/instants';
import { guestPath, type Guest } from './guest';
import type { DayView } from './view';

/** An item is not called Next until it is this near. */
const NEXT_MINUTES = 12 * 60;

const startOf = (item: ScheduleItem, { show, cycle }: SheetClock): string =>
  formatOwnStart(item, show, cycle, formatExactTime);

const movedFrom = (time: string): Html => html`<mark>Moved from ${time}</mark>`;

export function heading({ show, venue, moves }: DayView, tourName: string | undefined): Html {
  const flagged = show.status === 'draft' || show.status === 'cancelled';
  const moved = moves.showMovedFrom && describeDayChange(moves.showMovedFrom, show).join('. ');
  return html`<header>
    <div>
      <p>${tourName}</p>
      <h1>${nameOfDay(show)}</h1>
      <p>${joined(captionOfDay({ ...show, city: null }), venue?.addressText, show.city)}</p>
    </div>
    <div>
      ${flagged && html`<span class="status ${show.status}">${show.status}</span>`}
      <p class="date">${formatDayWithYear(show.date)}</p>
      ${moved && html`<p><mark>${moved}</mark></p>`}
    </div>
  </header>`;
}

export function nowAndNextCards({ items, show }: DayView, clock: SheetClock, now: Date): Html {
  const name = (item: ScheduleItem): string => `${item.label}${item.tbc ? ' (TBC)' : ''}`;
  const line = (title: string, item: ScheduleItem, when: string): Html =>
    html`<p><span class="${title}">${title}</span><b>${name(item)}</b><span>${when}</span></p>`;
  const cards = nowAndNextByStage(show.status === 'cancelled' ? [] : items, now).flatMap((order) => {
    const next = order.next.filter(({ startsAt }) => minutesBetween(now, startsAt) <= NEXT_MINUTES);
    if (order.now.length + next.length === 0) return [];
    return html`<section class="card">
      ${order.stage && html`<h2>${order.stage}</h2>`}
      ${order.now.map((item) => line('Now', item, `from ${startOf(item, clock)}`))}
      ${next.map((item) => line('Next', item, joined(startOf(item, clock), formatCountdown(item.startsAt, now))))}
    </section>`;
  });
  return html`<div class="running">${cards}</div>`;
}

export function schedule({ items, moves }: DayView, guest: Guest, clock: SheetClock): Html | false {
  if (!guest.sections.includes('schedule')) return false;
  const landings = landingsOf(items, clock.show);
  const earlier = new Map(moves.changes.map(({ itemId, previousStartsAt }) => [itemId, previousStartsAt]));
  const rows = sortedByTime(items).map((item) => {
    const startsAt = earlier.get(item.id);
    const mark = startsAt ? movedFrom(startOf({ ...item, startsAt }, clock)) : undefined;
    return itemRow(item, { ...clock, landings, named: [], mark });
  });
  return html`<section class="card">
    <h2>${joined('Schedule', guest.stage)}</h2>
    <div class="rows">${rows.length > 0 ? rows : 'No times yet. They appear here as they are set.'}</div>
  </section>`;
}

export function calls(day: DayView, clock: SheetClock): Html | false {
  const rows = day.calls.map(({ earlierTime, ...call }) =>
    callRow(
      call,
      clock,
      earlierTime ? movedFrom(formatExactTime(earlierTime, clock.show, clock.cycle)) : undefined,
    ),
  );
  return (
    day.calls.length > 0 &&
    html`<section class="card">
      <h2>Calls</h2>
      <div class="rows calls">${rows}</div>
    </section>`
  );
}

export function facts({ details, venue }: DayView): Html | false {
  const all = [...details.map(({ label, text }) => fact(label, text)), ...venueFacts(venue)].filter(Boolean);
  return all.length > 0 && html`<div class="card details">${all}</div>`;
}

export function files(day: DayView, guest: Guest): Html | false {
  const links = day.files.map(
    ({ id, name, sizeBytes }) =>
      html`<a href="${guestPath(guest)}/files/${id}">${name} <span>${formatSize(sizeBytes)}</span></a>`,
  );
  return (
    links.length > 0 &&
    html`<section class="card links">
      <h2>Files</h2>
      ${links}
    </section>`
  );
}

/** Each drawing is a picture of its own, so that the times never wait for it. */
export function plots(day: DayView, guest: Guest): Html | false {
  const figures = day.plots.map(({ id, title, version }) => {
    const address = `${guestPath(guest)}/plots/${id}?version=${version}`;
    return html`<section>
      <h2>${title}</h2>
      <a href="${address}"><img src="${address}" width="400" height="320" alt="Stage plot: ${title}" /></a>
      <div class="links">
        <a href="${guestPath(guest)}/plots/${id}/pdf">${title}, with its lists <span>PDF</span></a>
      </div>
    </section>`;
  });
  return figures.length > 0 && html`<div class="card plots">${figures}</div>`;
}
