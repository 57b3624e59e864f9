import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/person';
import { at, SHOW_DATE, type Kind, type Scene } from './scene';

export const OK = 200;
export const CALLERS = [
  'no token',
  'expired token',
  'outsider',
  'unassigned',
  'assigned',
  'removed',
  'pm',
  'owner',
];

// What each of the callers above is answered. The outsider owns another organisation.
const anyone = [OK, OK, OK, OK, OK, OK, OK, OK];
const account = [401, 401, OK, OK, OK, OK, OK, OK];
const member = [401, 401, OK, OK, OK, 403, OK, OK];
const ours = [401, 401, 404, OK, OK, 403, OK, OK];
const onShow = [401, 401, 404, 404, OK, 403, OK, OK];
const inParty = [401, 401, 404, 404, 404, 403, OK, OK];
const manager = [401, 401, OK, 403, 403, 403, OK, OK];
const ourManager = [401, 401, 404, 403, 403, 403, OK, OK];
const worked = [401, 401, 404, 404, OK, 403, 422, 422];
const author = [401, 401, 404, 404, OK, 403, 403, 403];
const inGroup = [401, 401, 404, 404, OK, 403, 404, OK];
const always = (status: number) => CALLERS.map(() => status);

interface Call {
  /** A route as OpenAPI names it, or `SOCKET` and an event. */
  name: string;
  answers: number[];
  /** The record whose id goes in the path. */
  of?: Kind;
  body?: (scene: Scene) => unknown;
  query?: string | ((scene: Scene) => Promise<string>);
}

const call = (
  name: string,
  answers: number[],
  of?: Kind,
  body?: Call['body'],
  query?: Call['query'],
): Call => ({
  name,
  answers,
  of,
  body,
  query,
});
const newEmail = () => `${randomUUID()}@example.com`;
const clientId = () => ({ clientId: randomUUID() });
const newShow = async (s) => ({
  venueId: await s.id('venue'),
  tourId: await s.id('tour'),
  date: '2027-03-20',
  status: 'draft',
});
const follows = async (s) => ({ follows: { itemId: await s.id('item'), minutesBefore: 30 } });
const newCall = async (s) => ({ memberId: await s.id('invite'), role: 'Rigger', ...(await follows(s)) });
const forWholeTour = async (s) => ({ showId: await s.id('show'), wholeTour: true });
const inThread = async (s) => ({ threadId: await s.id('thread') });
const fileReply = async (s) => ({
  ...clientId(),
  kind: 'file',
  body: 'Here',
  fileId: await s.id('file'),
  replyToId: await s.id('message'),
});

function fileForm() {
  const form = new FormData();
  form.append('file', new Blob(['9:00am Load In']), 'day.txt');
  return form;
}

/** Every route and socket event, with a call that succeeds for whoever has the right. */
export const CALLS: Call[] = [
  call('GET /health', anyone),
  call('POST /reads', account, undefined, () => ({ paths: ['/me'] })),
  call('GET /zone-rules', anyone),
  call('GET /zone-checks', manager),
  call('POST /shows/{id}/zone-check', ourManager, 'show', () => ({ move: [] })),
  call('GET /openapi.json', anyone),
  call('GET /installation', anyone),
  call('POST /auth/sign-up', anyone, undefined, () => ({
    email: newEmail(),
    password: PASSWORD,
    displayName: 'New',
  })),
  call('POST /auth/code', anyone, undefined, () => ({ email: newEmail() })),
  call('POST /auth/sign-in', always(401), undefined, (s) => ({
    email: s.crew.email,
    password: 'not theirs',
  })),
  call('POST /auth/renew', member, undefined, () => ({})),
  call('POST /auth/sign-out', account),
  call('GET /me', account),
  call('PATCH /me', account, undefined, () => ({ phone: '555 0142' })),
  call('PUT /me/password', [401, 401, 422, 422, 422, 422, 422, 422], undefined, () => ({
    currentPassword: 'not theirs',
    password: PASSWORD,
  })),
  call('POST /me/address-proof', [401, 401, 422, 422, 422, 422, 422, 422], undefined, () => ({
    code: '000000',
  })),
  call('DELETE /me', [401, 401, 422, 422, 422, 422, 422, 422], undefined, () => ({
    currentPassword: 'not theirs',
  })),
  call('GET /me/file-ids', member, undefined, undefined, async (s) => `among=${await s.id('file')}`),
  call('GET /me/show-ids', member, undefined, undefined, async (s) => `among=${await s.id('show')}`),

  call('POST /organisations', account, undefined, () => ({ name: 'Side project' })),
  call('POST /invites/accept', [401, 401, 422, 422, 422, 422, 422, 422], undefined, () => ({
    code: 'AAAAAAAAAA',
  })),
  call('POST /invites/preview', always(422), undefined, () => ({ code: 'AAAAAAAAAA' })),
  // The owner is refused only because there are other members.
  call('DELETE /organisations/{id}', [401, 401, 404, 403, 403, 403, 403, 422], 'organisation', () => ({
    name: 'Northern Lights Touring',
  })),
  call('DELETE /me/inherited-organisations/{id}', [401, 401, 404, 404, 404, 404, 404, 404], 'organisation'),
  call('GET /members', manager),
  call('GET /mail-problems', manager),
  call('POST /members', manager, undefined, () => ({ email: newEmail(), role: 'crew' })),
  call('POST /members/{id}/invite', ourManager, 'invite'),
  call('PATCH /members/{id}', ourManager, 'invite', () => ({ role: 'pm', department: 'Audio' })),
  call('DELETE /members/{id}', ourManager, 'invite'),
  // The owner is refused only because this member has not joined yet.
  call('POST /members/{id}/ownership', [401, 401, 404, 403, 403, 403, 403, 422], 'invite'),

  call('GET /venues', member, undefined, undefined, 'search=hall'),
  call('POST /venues', manager, undefined, () => ({
    name: 'Annex',
    city: 'Leeds',
    timezone: 'Europe/London',
    capacity: 90,
  })),
  call('GET /venues/{id}', ours, 'venue'),
  call('PATCH /venues/{id}', ourManager, 'venue', () => ({ timezone: 'America/Denver', powerInfo: '400 A' })),
  call('DELETE /venues/{id}', ourManager, 'venue'),
  call('POST /venues/{id}/merge', ourManager, 'venue', async (s) => ({
    intoId: (await s.owner.createVenue()).id,
  })),
  call('GET /city-zones', manager, undefined, undefined, 'city=Dallas'),
  call('GET /venues/{id}/timings', ours, 'venue'),
  call('GET /venues/{id}/notes', ours, 'venue'),
  call('POST /venues/{id}/notes', onShow, 'venue', async (s) => ({
    showId: await s.id('show'),
    body: 'Cold dock',
  })),
  call('DELETE /venue-notes/{id}', [401, 401, 404, 403, OK, 403, 403, 403], 'note'),

  call('GET /tours', member),
  call('POST /tours', manager, undefined, () => ({
    name: 'Autumn',
    startDate: '2027-09-01',
    endDate: '2027-09-30',
  })),
  call('GET /tours/{id}', onShow, 'tour', (s) => s.get('show').then(() => undefined)),
  call('PATCH /tours/{id}', ourManager, 'tour', () => ({ name: 'Renamed', endDate: '2027-04-02' })),
  call('DELETE /tours/{id}', ourManager, 'tour'),
  call('GET /tour-days', member, undefined, undefined, 'from=2027-03-01&to=2027-03-31'),
  call('POST /tours/{id}/days', ourManager, 'tour', () => ({
    kind: 'travel',
    date: '2027-03-15',
    city: 'Detroit',
  })),
  call('PATCH /tour-days/{id}', ourManager, 'tourDay', () => ({ note: 'Laundry' })),
  call('DELETE /tour-days/{id}', ourManager, 'tourDay'),
  call('POST /tours/{id}/shows', ourManager, 'tour', async (s) => ({
    shows: [{ venueId: await s.id('venue'), date: '2027-03-20', status: 'draft' }],
  })),
  call('POST /tours/{id}/routing-previews', ourManager, 'tour', fileForm),
  call('POST /tours/{id}/routing-imports', ourManager, 'tour', async (s) => ({
    days: [{ kind: 'show', venueId: await s.id('venue'), date: '2027-03-20' }],
  })),
  call('POST /crew-list-previews', manager, undefined, fileForm),
  call('POST /crew-list-imports', ourManager, undefined, async (s) => ({
    people: [{ displayName: 'Kit', email: newEmail(), role: 'crew' }],
    tourId: await s.id('tour'),
  })),
  call('POST /tours/{id}/assignments', ourManager, 'tour', async (s) => {
    await s.get('item');
    return {
      crew: [{ memberId: await s.id('invite'), role: 'Rigger' }],
      minutesBefore: 30,
      showIds: [await s.id('show')],
    };
  }),
  call('GET /tours/{id}/party', inParty, 'tour', (s) => s.get('show').then(() => undefined)),
  call('PUT /tours/{id}/party', ourManager, 'tour', async (s) => {
    await s.get('item');
    return { people: [{ memberId: await s.id('invite'), role: 'Rigger' }] };
  }),
  call('GET /tours/{id}/calls', ourManager, 'tour'),
  call('PUT /tours/{id}/calls', ourManager, 'tour', () => ({
    rules: [{ department: 'Audio', label: 'Load In', minutesBefore: 30 }],
  })),
  call('GET /tours/{id}/crew-warnings', ourManager, 'tour'),
  call('GET /tours/{id}/overview', ourManager, 'tour'),

  call('GET /templates', manager),
  call('POST /templates', ourManager, undefined, async (s) => ({
    name: randomUUID(),
    showId: (await s.get('item')).showId,
  })),
  call('GET /templates/{id}', ourManager, 'template'),
  call('DELETE /templates/{id}', ourManager, 'template'),
  call('POST /templates/{id}/previews', ourManager, 'template', async (s) => ({
    showIds: [await s.id('show')],
  })),
  call('POST /templates/{id}/uses', ourManager, 'template', async (s) => ({ showIds: [await s.id('show')] })),

  call('GET /shows', member, undefined, undefined, 'when=upcoming'),
  call('POST /shows', ourManager, undefined, newShow),
  call('GET /shows/{id}', onShow, 'show'),
  call('PATCH /shows/{id}', ourManager, 'show', newShow),
  call('DELETE /shows/{id}', ourManager, 'show'),
  call('PUT /shows/{id}/follow', ourManager, 'show'),
  call('DELETE /shows/{id}/follow', ourManager, 'show'),
  call('POST /shows/{id}/duplicates', ourManager, 'show', async (s) => ({
    ...(await newShow(s)),
    withCrew: true,
  })),

  call('GET /shows/{id}/schedule-items', onShow, 'show'),
  call('POST /shows/{id}/schedule-items', ourManager, 'show', () => ({
    label: 'Lunch',
    startsAt: at('18:00'),
    endsAt: at('19:00'),
    stage: 'Main',
  })),
  call('PATCH /schedule-items/{id}', ourManager, 'item', async (s) => ({
    startsAt: at('14:00'),
    version: (await s.get('item')).version,
  })),
  call('PATCH /schedule-items/{id}/stamps', ourManager, 'item', () => ({
    happenedAt: '2020-03-12T15:00:00Z',
    endedAt: '2020-03-12T17:00:00Z',
  })),
  call('DELETE /schedule-items/{id}', ourManager, 'item'),
  call('PUT /schedule-items/{id}/position', ourManager, 'item', async (s) => ({
    afterId: await s.id('laterItem'),
  })),
  call('GET /schedule-items/{id}/calendar', onShow, 'item'),
  call('POST /shows/{id}/schedule-sort', ourManager, 'show'),
  call('POST /shows/{id}/schedule-shifts', ourManager, 'show', async (s) => ({
    ...clientId(),
    fromItemId: await s.id('item'),
    minutes: 20,
  })),
  call('POST /schedule-shifts/{id}/undo', ourManager, 'shift'),
  call('POST /shows/{id}/schedule-edits', ourManager, 'show', () => ({
    edits: [{ kind: 'add', body: { ...clientId(), label: 'Doors', startsAt: at('19:00') } }],
  })),
  call('GET /shows/{id}/schedule-history', ourManager, 'show'),
  call('GET /shows/{id}/schedule-changes', onShow, 'show'),
  call('PUT /shows/{id}/schedule-view', onShow, 'show', () => ({ revision: 0 })),
  call('GET /shows/{id}/schedule-views', ourManager, 'show'),
  call('POST /shows/{id}/schedule-previews', ourManager, 'show', fileForm),
  call('POST /shows/{id}/table-previews', ourManager, 'show', fileForm),
  call(
    'GET /shows/{id}/table-previews',
    ourManager,
    'show',
    undefined,
    async (s) => `fileId=${await s.id('file')}`,
  ),
  call('POST /shows/{id}/schedule-imports', ourManager, 'show', async (s) => ({
    rows: [{ label: 'Lunch', start: 720, end: 780 }],
    removeIds: [await s.id('item')],
  })),

  call('GET /shows/{id}/assignments', onShow, 'show'),
  call('POST /shows/{id}/assignments', ourManager, 'show', newCall),
  call('POST /shows/{id}/assignment-batches', ourManager, 'show', async (s) => ({
    assignments: [await newCall(s)],
  })),
  call('PATCH /assignments/{id}', ourManager, 'assignment', follows),
  call('DELETE /assignments/{id}', ourManager, 'assignment'),
  call('GET /shows/{id}/duties', ourManager, 'show'),
  call('GET /shows/{id}/crew-warnings', ourManager, 'show'),
  call('GET /shows/{id}/arrivals', onShow, 'show'),

  call('GET /calendar-feed', member),
  call('POST /calendar-feed', member),
  call('DELETE /calendar-feed', member),
  // These two take a secret in the address, for which no token stands in.
  call('GET /calendar-feed/{secret}/crew.ics', always(404)),
  call('GET /files/{id}/links/{ticket}', always(401), 'file'),

  call('GET /threads', member),
  call('POST /threads', [401, 401, 404, 404, 422, 403, OK, OK], undefined, (s) => ({
    ...clientId(),
    memberIds: [s.crew.memberId],
    title: 'Lighting',
  })),
  call('POST /threads/{id}/people', [401, 401, 404, 404, 404, 403, 404, OK], 'group', async (s) => ({
    ...clientId(),
    memberIds: [await s.id('spare')],
  })),
  call('POST /threads/{id}/removals', [401, 401, 404, 404, 403, 403, 404, OK], 'group', (s) => ({
    ...clientId(),
    memberId: s.crew.memberId,
  })),
  call('PUT /threads/{id}/title', inGroup, 'group', () => ({ ...clientId(), title: 'Stage left' })),
  call('DELETE /threads/{id}/membership', inGroup, 'group'),
  call('GET /me/contacts', member),
  call('GET /me/thread-ids', member, undefined, undefined, async (s) => `among=${await s.id('group')}`),
  call('GET /threads/{id}/files', onShow, 'thread'),
  call('POST /threads/{id}/files', onShow, 'thread', fileForm),
  call('GET /threads/{id}', onShow, 'thread'),
  call('GET /threads/{id}/messages', onShow, 'thread', undefined, 'limit=50'),
  call('GET /threads/{id}/changes', onShow, 'thread', undefined, 'since=0'),
  call('POST /threads/{id}/messages', onShow, 'thread', fileReply),
  call('GET /threads/{id}/people', onShow, 'thread'),
  call('PUT /threads/{id}/mute', onShow, 'thread'),
  call('DELETE /threads/{id}/mute', onShow, 'thread'),
  call('GET /messages/{id}', onShow, 'message'),
  call('DELETE /messages/{id}', onShow, 'message'),
  call('PUT /messages/{id}/pin', ourManager, 'message'),
  call('DELETE /messages/{id}/pin', ourManager, 'message'),
  // A PM who is not assigned owes no confirmation.
  call('PUT /messages/{id}/confirmation', [401, 401, 404, 404, OK, 403, 422, 422], 'announcement'),
  call('PUT /messages/{id}/answer', [401, 401, 404, 404, OK, 403, 422, 422], 'announcement', () => ({
    answer: 'Ready',
    ...clientId(),
  })),
  call('GET /messages/{id}/confirmations', ourManager, 'announcement'),
  call('POST /messages/{id}/nudges', ourManager, 'announcement'),
  call('GET /inbox', member),
  call('GET /inbox/unread', member),
  call('GET /inbox/owed', member),
  call('GET /search', member, undefined, undefined, 'q=gaffer'),
  call('SOCKET join', onShow, undefined, inThread),
  call('SOCKET leave', member, undefined, () => ({ threadId: randomUUID() })),
  call('SOCKET message', onShow, undefined, async (s) => ({
    ...(await inThread(s)),
    ...(await fileReply(s)),
  })),
  call('SOCKET quick-reply', onShow, undefined, async (s) => ({
    ...(await inThread(s)),
    ...clientId(),
    body: 'Copy',
  })),
  call('SOCKET confirm', [401, 401, 404, 404, OK, 403, 422, 422], undefined, async (s) => ({
    ...clientId(),
    messageId: await s.id('announcement'),
  })),
  // Messages the caller cannot see are passed over, as deleted ones are.
  call('SOCKET read', member, undefined, () => ({ messageIds: [randomUUID()] })),
  call('SOCKET received', member, undefined, () => ({ ids: [randomUUID()] })),
  call('GET /notifications', member),
  call('PUT /notifications/received', member, undefined, () => ({ ids: [randomUUID()] })),
  call('GET /messages/{id}/reach', ourManager, 'announcement'),
  call('GET /confirm/{secret}', always(404)),
  call('POST /confirm/{secret}', always(404)),
  call('SOCKET seen', onShow, undefined, async (s) => ({ ...(await inThread(s)), position: 1 })),

  call('GET /shows/{id}/files', onShow, 'show'),
  call('POST /shows/{id}/files', onShow, 'show', fileForm),
  call('GET /files/{id}/content', onShow, 'file'),
  call('POST /files/{id}/links', onShow, 'file'),
  call('PUT /files/{id}/home', ourManager, 'file', forWholeTour),
  call('DELETE /files/{id}', onShow, 'file'),

  call('GET /shows/{id}/plots', onShow, 'show'),
  call('POST /shows/{id}/plots', ourManager, 'show', () => ({
    title: 'Support',
    items: [{ type: 'mic', label: 'Vox', x: 0.5, y: 0.8, rotation: 0 }],
  })),
  call('GET /plots/{id}', onShow, 'plot'),
  call('GET /plots/{id}/pdf', onShow, 'plot'),
  call('PATCH /plots/{id}', ourManager, 'plot', async (s) => ({
    title: 'Renamed',
    version: (await s.get('plot')).version,
  })),
  call('PUT /plots/{id}/home', ourManager, 'plot', forWholeTour),
  call('DELETE /plots/{id}', ourManager, 'plot'),

  call('GET /shows/{id}/guest-links', ourManager, 'show'),
  call('POST /shows/{id}/guest-links', ourManager, 'show', async (s) => ({ fileIds: [await s.id('file')] })),
  call('GET /tours/{id}/guest-links', ourManager, 'tour'),
  call('POST /tours/{id}/guest-links', ourManager, 'tour', () => ({ name: 'Driver' })),
  call('PUT /guest-links/{id}', ourManager, 'guestLink', async (s) => ({ plotIds: [await s.id('plot')] })),
  call('DELETE /guest-links/{id}', ourManager, 'guestLink'),
  // Only a link's secret opens these. What that secret opens elsewhere is in guests.test.ts.
  call('GET /guest/{secret}', always(404)),
  call('GET /guest/{secret}/version', always(404)),
  call('GET /guest/{secret}/schedule.ics', always(404)),
  call('GET /guest/{secret}/files/{id}', always(404), 'file'),
  call('GET /guest/{secret}/plots/{id}', always(404), 'plot'),
  call('GET /guest/{secret}/plots/{id}/pdf', always(404), 'plot'),

  // What a pass holder is answered on every route is in passes.test.ts.
  call('GET /shows/{id}/locals', ourManager, 'show'),
  call('POST /shows/{id}/day-passes', ourManager, 'show', () => ({})),
  call('DELETE /day-passes/{id}', ourManager, 'dayPass'),
  call('POST /day-passes/accept', always(404), undefined, () => ({ code: 'a-guess', displayName: 'Jo' })),
  call('GET /pass/{code}', always(404)),
  call('GET /shows/{id}/schedule-page', onShow, 'show'),
  call('POST /shows/{id}/headcounts', ourManager, 'show', async (s) => ({
    role: 'Hand',
    wanted: 8,
    ...(await follows(s)).follows,
  })),
  call('PATCH /headcounts/{id}', ourManager, 'headcount', async (s) => ({ itemId: await s.id('item') })),
  call('DELETE /headcounts/{id}', ourManager, 'headcount'),
  call('POST /listed-members', manager, undefined, () => ({ displayName: 'Dee Driver', phone: '555 0101' })),
  call('POST /members/{id}/address', ourManager, 'listed', () => ({ email: newEmail() })),

  call('GET /shows/{id}/details', onShow, 'show'),
  call('GET /day-details', member, undefined, undefined, async (s) => `tourId=${await s.id('tour')}`),
  call('GET /shows/{id}/last-visit-details', ourManager, 'show'),
  call('POST /shows/{id}/details', ourManager, 'show', () => ({
    label: 'Hotel',
    text: 'The Alder',
    nights: 2,
  })),
  call('PATCH /details/{id}', ourManager, 'detail', () => ({ text: 'Stage door' })),
  call('DELETE /details/{id}', ourManager, 'detail'),

  call('GET /time-entries', member, undefined, undefined, 'status=pending'),
  call('POST /time-entries', worked, undefined, (s) => s.hours()),
  call('PATCH /time-entries/{id}', author, 'entry', async (s) => ({
    breakMinutes: 45,
    showId: await s.id('show'),
  })),
  call('DELETE /time-entries/{id}', author, 'entry'),
  call('POST /time-entries/{id}/review', ourManager, 'entry', () => ({ status: 'approved' })),
  call('GET /time-totals', member, undefined, undefined, `from=${SHOW_DATE}`),
  call('GET /worked-shows', member),
  call('GET /me/recent-days', member),
  call('GET /time-rules', member),
  call('PATCH /time-rules', manager, undefined, () => ({ dailyHours: 7.5 })),
  call('GET /time-sheet', member, undefined, undefined, `from=${SHOW_DATE}&to=${SHOW_DATE}`),
  call('GET /time-exports', member, undefined, undefined, `from=${SHOW_DATE}&to=${SHOW_DATE}`),
  call('GET /time-approvals', manager, undefined, undefined, `from=${SHOW_DATE}&to=${SHOW_DATE}`),
  call('POST /time-approvals', ourManager, undefined, async (s) => ({
    entries: [{ id: await s.id('entry'), version: 1 }],
  })),
  call('GET /shows/{id}/overtime-outlook', ourManager, 'show'),
];

interface Prepared {
  method: string;
  path: string;
  body?: any;
}

export async function prepare({ name, of, body, query }: Call, scene: Scene): Promise<Prepared> {
  const [method, template] = name.split(' ');
  const path = template.replace('{id}', of ? await scene.id(of) : '').replace(/{\w+}/, 'a-guess');
  const search = typeof query === 'function' ? await query(scene) : query;
  return { method, path: search ? `${path}?${search}` : path, body: await body?.(scene) };
}

/** Makes the call over HTTP or a new socket. Every success counts as 200. */
export async function send(person, { method, path, body }: Prepared): Promise<{ status: number; body: any }> {
  if (method !== 'SOCKET') {
    const answer = await person.attempt(method, path, body);
    return { ...answer, status: answer.status < 300 ? OK : answer.status };
  }
  const answer = await person
    .connect()
    .then(
      (device) => device.ask(path, body),
      ({ data }) => ({ error: data }),
    )
    .finally(() => person.disconnect());
  return { status: answer.error?.status ?? OK, body: answer.error ?? answer };
}
