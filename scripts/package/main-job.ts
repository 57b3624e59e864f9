import assert from 'node:assert/strict';

interface Created {
  id: string;
}

interface Session {
  token: string;
  member: Created;
}

type Call = <Reply>(method: string, path: string, body?: object) => Promise<Reply>;

function caller(origin: string, token?: string): Call {
  return async <Reply>(method: string, path: string, body?: object): Promise<Reply> => {
    const isForm = body instanceof FormData;
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers: {
        ...(body && !isForm && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    assert.ok(response.ok, `${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text) as Reply;
  };
}

async function signUp(origin: string, displayName: string): Promise<string> {
  const account = { email: `${displayName}@example.com`, password: 'load in at eight', displayName };
  return (await caller(origin)<Session>('POST', '/auth/sign-up', account)).token;
}

/** A production manager moves Load In, and a crew member finds the automatic post in talkback. */
export async function doMainJob(origin: string): Promise<void> {
  const founder = caller(origin, await signUp(origin, 'pat'));
  const { token } = await founder<Session>('POST', '/organisations', { name: 'Northbound' });
  const pm = caller(origin, token);
  const invite = await pm<{ inviteCode: string }>('POST', '/members', {
    email: 'sam@example.com',
    role: 'crew',
  });
  const invited = caller(origin, await signUp(origin, 'sam'));
  const crew = await invited<Session>('POST', '/invites/accept', { code: invite.inviteCode });

  const date = `${new Date().getUTCFullYear() + 1}-01-15`;
  const venue = await pm<Created>('POST', '/venues', {
    name: 'Harbour Hall',
    city: 'Chicago',
    addressText: '1 Dock Street',
    timezone: 'America/Chicago',
  });
  const show = await pm<Created & { threadId: string }>('POST', '/shows', {
    venueId: venue.id,
    date,
    status: 'confirmed',
  });
  const item = await pm<Created & { version: number }>('POST', `/shows/${show.id}/schedule-items`, {
    label: 'Load In',
    startsAt: `${date}T15:00:00Z`,
  });
  // Files are read by a second program in the package.
  const form = new FormData();
  form.append('file', new Blob(['7pm Doors']), 'day.txt');
  const preview = await pm<{ items: { label: string }[] }>(
    'POST',
    `/shows/${show.id}/schedule-previews`,
    form,
  );
  assert.equal(preview.items[0]?.label, 'Doors');
  // The gazetteer, and the worker and fonts of a PDF, are files beside the server.
  assert.equal((await pm<{ timezone: string }>('GET', '/city-zones?city=Leeds')).timezone, 'Europe/London');
  const plot = await pm<Created>('POST', `/shows/${show.id}/plots`, { title: 'Band' });
  const pdf = await fetch(`${origin}/api/plots/${plot.id}/pdf`, {
    headers: { authorization: `Bearer ${token}` },
  });
  assert.match(await pdf.text(), /^%PDF/);
  await pm('POST', `/shows/${show.id}/assignments`, {
    memberId: crew.member.id,
    role: 'Monitors',
    callTime: `${date}T13:00:00Z`,
  });
  await pm('PATCH', `/schedule-items/${item.id}`, { startsAt: `${date}T14:00:00Z`, version: item.version });

  const thread = await caller(origin, crew.token)<{ messages: { body: string }[] }>(
    'GET',
    `/threads/${show.threadId}/messages`,
  );
  assert.equal(thread.messages.at(-1)?.body, 'Load In moved 9:00 AM to 8:00 AM');
}
