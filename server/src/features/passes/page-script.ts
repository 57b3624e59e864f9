import { TOKEN_KEY } from '@crew/core/accounts/token-key';
import { inlineScript } from '../../http/page';

// The app downloads while the name is being typed. On a weak signal it has not arrived by then, so the schedule
// is shown as plain HTML until it has.
export const JOIN_SCRIPT = inlineScript(`
const byId = (id) => document.getElementById(id);
const form = byId('join');
const { showId } = form.dataset;
const signed = () => ({ headers: { authorization: 'Bearer ' + localStorage.getItem('${TOKEN_KEY}') } });
const textOf = (address, options) =>
  fetch(address, options).then((answer) => (answer.ok ? answer.text() : Promise.reject(answer)));

async function download(address, wanted) {
  const text = await textOf(address, { priority: 'low' });
  for (const next of new Set(text.match(wanted))) await download(next, /\\/_expo\\/static\\/js\\/web\\/entry-\\w+\\.js/g);
}
const downloaded = download('/', /\\/_expo\\/static\\/js\\/[\\w/-]+\\.js/g).catch(() => {});

function enter() {
  textOf('/api/shows/' + showId + '/schedule-page', signed()).then((page) => {
    const main = new DOMParser().parseFromString(page, 'text/html').querySelector('main');
    document.querySelector('main').replaceWith(main);
  }, () => {});
  downloaded.then(() => location.replace('/shows/' + showId + '/schedule'));
}

async function noticeAccount() {
  const { member, user } = JSON.parse(await textOf('/api/me', signed()));
  if (!member && !user.email) return;
  const onDay = await fetch('/api/shows/' + showId, signed());
  if (onDay.ok) return enter();
  byId('account').textContent = user.email
    ? 'This browser is signed in as ' + user.displayName + ', who is not on this day. Joining signs them out here.'
    : 'This browser has a pass for another day. Joining replaces it, so log that day’s hours first.';
  byId('signed-in').hidden = false;
}
if (localStorage.getItem('${TOKEN_KEY}')) noticeAccount().catch(() => {});

form.onsubmit = async (event) => {
  event.preventDefault();
  byId('send').disabled = true;
  byId('problem').textContent = '';
  const answer = await fetch('/api/day-passes/accept', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(new FormData(form))),
    signal: AbortSignal.timeout(15000),
  })
    .then((response) => response.json())
    .catch(() => ({}));
  if (answer.token) {
    localStorage.setItem('${TOKEN_KEY}', answer.token);
    return enter();
  }
  byId('problem').textContent = (answer.message || 'No answer came. Check your signal and try again') + '.';
  byId('send').disabled = false;
};
`);
