import { inlineScript } from '../../http/page';
import { ENDED_HEADER } from './guest';

const CHECK_MS = 3_000;
const GIVE_UP_MS = 8_000;
/** What both A4 and Letter have inside their margins. */
const PAPER = { width: 700, height: 950 };
/** Smaller type could not be read, so a longer day takes another page. */
const LEAST_ZOOM = 0.6;

// It asks and asks again, which works through any proxy and on whichever process answers. Only the parts that
// differ are replaced, so the reader keeps their place and a plot is not fetched again. It is written for the
// old browsers of backstage screens.
const SCRIPT = `
(function () {
  var byId = function (id) { return document.getElementById(id); };
  var sheet = byId('sheet');
  var timer, busy;

  function get(address, type, use) {
    var request = new XMLHttpRequest();
    request.open('GET', address);
    request.responseType = type;
    request.timeout = ${GIVE_UP_MS};
    request.onloadend = function () {
      if (request.getResponseHeader('${ENDED_HEADER}')) {
        sheet.parentNode.textContent = 'This link does not work any more.';
        return location.reload();
      }
      use(request.status === 200 && request.response);
    };
    request.send();
  }

  function finish(checked) {
    if (checked) byId('checked').textContent = checked;
    byId('offline').hidden = !!checked;
    document.body.className = checked ? '' : 'offline';
    busy = false;
    timer = setTimeout(check, ${CHECK_MS});
  }

  function show(page) {
    var fresh = page && page.getElementById('sheet');
    if (!fresh) return finish();
    var parts = [].slice.call(fresh.children);
    parts.forEach(function (part, index) {
      var old = sheet.children[index];
      if (!old) sheet.appendChild(part);
      else if (!old.isEqualNode(part)) sheet.replaceChild(part, old);
    });
    while (sheet.children.length > parts.length) sheet.removeChild(sheet.lastElementChild);
    sheet.className = fresh.className;
    sheet.dataset.version = fresh.dataset.version;
    document.title = page.title;
    finish(page.getElementById('checked').textContent);
  }

  function check() {
    if (busy || document.hidden) return;
    busy = true;
    clearTimeout(timer);
    get(location.pathname + '/version' + location.search, 'json', function (answer) {
      if (!answer || answer.version === sheet.dataset.version) return finish(answer && answer.checked);
      get(location.pathname + (location.search || '?') + '&again=1', 'document', show);
    });
  }

  function fitPaper() {
    var body = document.body, scrolled = scrollY, zoom = 1;
    byId('screen').media = 'not all';
    byId('paper').media = 'all';
    body.style.width = '${PAPER.width}px';
    do body.style.setProperty('--zoom', zoom);
    while (body.offsetHeight > ${PAPER.height} && (zoom -= 0.04) >= ${LEAST_ZOOM});
    body.style.width = '';
    byId('screen').media = 'screen';
    byId('paper').media = 'print';
    scrollTo(0, scrolled);
  }

  addEventListener('beforeprint', fitPaper);
  document.addEventListener('visibilitychange', check);
  document.addEventListener('click', function (event) { if (event.target.id === 'print') print(); });
  addEventListener('online', check);
  timer = setTimeout(check, ${CHECK_MS});
})();
`;

export const { element: PAGE_SCRIPT, policy: PAGE_POLICY } = inlineScript(SCRIPT);
