import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { PASSWORD, Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: '2027-03-01T12:00:00Z' });
const stranger = new Person(server);
const signIn = (email, password = PASSWORD) => stranger.attempt('POST', '/auth/sign-in', { email, password });
const secondDevice = async (person) => new Person(server, (await signIn(person.email)).body.token);

describe('passwords', () => {
  it('signs in whatever the case of the address, into the organisation used last', async () => {
    const owner = await server.owner();
    const first = owner.orgId;
    await owner.createOrganisation('Second');
    expect(decodeJwt((await signIn(` ${owner.email.toUpperCase()} `)).body.token).orgId).toBe(owner.orgId);

    await owner.post('/auth/renew', { orgId: first });
    expect(decodeJwt((await signIn(owner.email)).body.token)).toMatchObject({ orgId: first, role: 'owner' });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const owner = await server.owner();
    const wrong = await signIn(owner.email, 'not the password');
    expect(wrong).toEqual({ status: 401, body: { message: 'That email address and password do not match' } });
    expect(await signIn('nobody@example.com')).toEqual(wrong);
  });

  it('refuses a short password, a missing name and a second account, each by name', async () => {
    const { email } = await server.owner();
    const signUp = async (body) => stranger.attempt('POST', '/auth/sign-up', body);
    expect(await signUp({ email, password: 'short', displayName: 'Sam' })).toEqual({
      status: 422,
      body: { message: 'Use at least 8 characters for the password' },
    });
    expect((await signUp({ email, password: PASSWORD })).body.message).toBe('Name is required');
    expect((await signUp({ email, password: PASSWORD, displayName: 'Sam' })).body.message).toMatch(
      /already has an account/,
    );
  });

  it('a change needs the current one, and ends the other sessions and their sockets', async () => {
    const owner = await server.owner();
    const other = await secondDevice(owner);
    const socket = await other.connect();
    const change = (currentPassword) =>
      owner.attempt('PUT', '/me/password', { currentPassword, password: 'a new password' });

    expect((await change(undefined)).status).toBe(422);
    expect((await change('a guess')).status).toBe(422);
    expect((await change(PASSWORD)).status).toBe(204);

    await socket.closed;
    expect((await other.attempt('GET', '/me')).status).toBe(401);
    expect((await owner.attempt('GET', '/me')).status).toBe(200);
    expect((await signIn(owner.email)).status).toBe(401);
    expect((await signIn(owner.email, 'a new password')).status).toBe(200);
  });
});

describe('sessions', () => {
  it('signing out ends that session and its socket, and no other', async () => {
    const owner = await server.owner();
    const other = await secondDevice(owner);
    const socket = await other.connect();
    await other.post('/auth/sign-out');

    await socket.closed;
    await expect(other.connect()).rejects.toMatchObject({ data: { status: 401 } });
    expect((await other.attempt('POST', '/auth/renew')).status).toBe(401);
    expect((await owner.attempt('GET', '/me')).status).toBe(200);
  });

  it('a token lasts 30 days, on open sockets too, and renewing keeps a member in', async () => {
    const daily = await server.owner();
    const idle = await secondDevice(daily);
    const socket = await idle.connect();
    for (let renewals = 0; renewals < 3; renewals += 1) {
      server.clock.advance({ days: 29 });
      await server.context.jobs.runAll();
      daily.token = (await daily.post('/auth/renew')).token;
    }
    await socket.closed;
    expect((await idle.attempt('GET', '/me')).status).toBe(401);
    expect((await daily.get('/me')).member.role).toBe('owner');
  });

  it('does not renew into an organisation I am not in', async () => {
    const [owner, other] = [await server.owner(), await server.owner()];
    expect((await owner.attempt('POST', '/auth/renew', { orgId: other.orgId })).status).toBe(403);
  });

  it('refuses a token whose claims were altered', async () => {
    const owner = await server.owner();
    const [header, , signature] = owner.token.split('.');
    const claims = Buffer.from(JSON.stringify({ ...decodeJwt(owner.token), exp: 9e9 })).toString('base64url');
    expect((await new Person(server, `${header}.${claims}.${signature}`).attempt('GET', '/me')).status).toBe(
      401,
    );
  });

  it('data and sign-ins survive a restart', async () => {
    const owner = await server.owner();
    const venue = await owner.createVenue();
    await server.restart();
    expect((await owner.get('/venues')).items).toEqual([venue]);
  });
});

it('a new name reaches the roster and my other devices', async () => {
  const owner = await server.owner();
  const device = await owner.connect();
  const me = await owner.patch('/me', { displayName: 'Zoë Adler', phone: '+1 312 555 0142' });
  expect(me.user).toMatchObject({ displayName: 'Zoë Adler', mailWhenAway: true });
  await device.next('changed', ({ subject }) => subject === 'me');
  expect((await owner.get('/members')).items).toMatchObject([
    { displayName: 'Zoë Adler', phone: '+1 312 555 0142' },
  ]);
  expect((await owner.patch('/me', { mailWhenAway: false })).user).toMatchObject({
    displayName: 'Zoë Adler',
    mailWhenAway: false,
  });
});

it('a new password ends the calendar feeds of every organisation', async () => {
  const owner = await server.owner();
  const first = await owner.post('/calendar-feed');
  await owner.createOrganisation('Second');
  const feeds = [first, await owner.post('/calendar-feed')];
  const statuses = () => Promise.all(feeds.map(async ({ url }) => (await fetch(url)).status));
  expect(await statuses()).toEqual([200, 200]);
  await owner.put('/me/password', { currentPassword: PASSWORD, password: 'a new password' });
  expect(await statuses()).toEqual([404, 404]);
});
