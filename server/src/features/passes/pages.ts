import { randomUUID } from 'node:crypto';
import { describeFollows } from '@crew/core/crew/calls';
import { describeZone, itemRow, joined } from '@crew/core/details/sheet-parts';
import { html, type Html } from '@crew/core/html';
import { HOLDER_NAME_LIMIT, type Headcount } from '@crew/core/passes/schemas';
import { sortedByTime } from '@crew/core/schedule/order';
import { dayTitle } from '@crew/core/talkback/description';
import { formatExactTime } from '@crew/core/time/exact-time';
import type { Viewer } from '../../access/actor';
import { readDayLabel } from '../../access/day-labels';
import type { ShowRow } from '../../access/shows';
import type { PlainPage } from '../../http/page';
import type { Db } from '../../store/store';
import { listAssignments } from '../calls/queries';
import { readItems, type StoredItem } from '../schedule/rows';
import { listHeadcounts } from './headcounts';
import { JOIN_SCRIPT } from './page-script';

const STYLE = html`<style>
  h1 {
    text-wrap: balance;
  }
  label,
  legend {
    display: block;
    padding: 0;
    margin: 1rem 0 0.25rem;
    font-weight: 700;
    color: var(--strong);
  }
  fieldset {
    margin: 1rem 0 0;
    padding: 0;
    border: 0;
  }
  #name {
    width: 100%;
    min-height: 3rem;
    padding: 0 0.75rem;
    border: 1px solid var(--inputBorder);
    border-radius: 0.75rem;
    background: var(--surface);
    color: var(--strong);
    font: inherit;
  }
  .choice {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    min-height: 3rem;
    margin: 0;
    font-weight: 400;
  }
  .choice input {
    flex: none;
    width: 1.5rem;
    height: 1.5rem;
    margin: 0;
    accent-color: var(--action);
  }
  #problem {
    margin: 0.5rem 0;
    font-weight: 700;
    color: var(--danger);
  }
  #send {
    width: 100%;
    margin-bottom: 0.75rem;
  }
  #send:disabled {
    opacity: 0.6;
  }
  .row {
    display: flex;
    gap: 0.75rem;
    padding: 0.5rem 0;
    border-top: 1px solid var(--line);
  }
  .row p {
    margin: 0;
  }
  .time {
    flex: none;
    width: 5.5rem;
    font-weight: 700;
    color: var(--strong);
  }
  .main {
    flex: 1;
  }
  .aside {
    max-width: 30%;
    text-align: right;
  }
</style>`;

const titleOf = async (db: Db, show: ShowRow): Promise<string> =>
  dayTitle({ ...show, ...(await readDayLabel(db, show.id)) });

function callChoice(call: Headcount, show: ShowRow, items: StoredItem[]): Html {
  const { id, role, itemId, minutesBefore, callTime } = call;
  const item = items.find((each) => each.id === itemId);
  const when = item
    ? describeFollows(item.label, minutesBefore)
    : callTime && formatExactTime(callTime, show, 12);
  return html`<label class="choice">
    <input type="radio" name="headcountId" value="${id}" required />
    <span><b>${role}</b> <span class="quiet">${when}</span></span>
  </label>`;
}

/** What the code on the door opens. It does not wait for the app. */
export async function joinPage(db: Db, show: ShowRow, code: string): Promise<PlainPage> {
  const title = await titleOf(db, show);
  const calls = await listHeadcounts(db, show.id);
  const items = await readItems(db, show.id);
  const choices =
    calls.length > 1 &&
    html`<fieldset>
      <legend>You are here as</legend>
      ${calls.map((call) => callChoice(call, show, items))}
    </fieldset>`;
  return {
    title: `Day pass: ${title}`,
    head: STYLE,
    body: html`<div class="card" id="signed-in" hidden>
        <p id="account" role="status"></p>
        <a class="button secondary" href="/">Open Crew Manager</a>
      </div>
      <form class="card" id="join" method="post" data-show-id="${show.id}">
        <h2>Day pass</h2>
        <h1>${title}</h1>
        <p>Type your name to get this day’s schedule and talkback.</p>
        <input type="hidden" name="code" value="${code}" />
        <input type="hidden" name="clientId" value="${randomUUID()}" />
        <label for="name">Your name</label>
        <input
          id="name"
          name="displayName"
          autocomplete="name"
          maxlength="${HOLDER_NAME_LIMIT}"
          aria-describedby="problem"
          required
          autofocus
        />
        ${choices}
        <p id="problem" role="alert"></p>
        <button id="send">Join</button>
        <p class="quiet">No address or password is needed. The crew see your name, marked as local.</p>
        <noscript
          ><p><b>Turn on JavaScript in the browser’s settings, then reload.</b></p></noscript
        >
      </form>
      ${JOIN_SCRIPT.element}`,
  };
}

export async function schedulePage(db: Db, viewer: Viewer, show: ShowRow): Promise<PlainPage> {
  const title = await titleOf(db, show);
  const items = sortedByTime(await readItems(db, show.id));
  const named = (await listAssignments(db, show.id)).filter(({ memberId }) => memberId === viewer.memberId);
  const [{ role, callTime } = { role: null, callTime: null }] = named;
  const call = callTime && `Call ${formatExactTime(callTime, show, 12)}`;
  return {
    title,
    head: STYLE,
    body: html`<div class="card">
        <h1>${title}</h1>
        <p><b>${joined(viewer.displayName, role, call)}</b></p>
        <p class="quiet" role="status">
          You are in. Talkback and live changes open by themselves in a moment.
        </p>
      </div>
      <div class="card">
        <h2>Schedule</h2>
        <p class="quiet">${items.length > 0 ? describeZone(items, show) : 'Nothing is scheduled yet'}</p>
        ${items.map((item) => itemRow(item, { show, cycle: 12, landings: [], named }))}
      </div>`,
  };
}
