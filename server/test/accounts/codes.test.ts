import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { startMailServer } from '../support/mail-server';
import { PASSWORD, Person } from '../support/person';
import { serverForFile, serverForTest } from '../support/vitest-server';

const mail = await startMailServer();
afterAll(() => mail.stop());
const server = await serverForFile({ env: { SMTP_URL: mail.url } });
const stranger = new Person(server);
const newAddress = () => `${randomUUID()}@example.com`;
const codeIn = (text) => /code is (\d{6})/.exec(text)[1];
const signIn = (email, code) => stranger.attempt('POST', '/auth/sign-in', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function askForCode(email) {
  expect(await stranger.attempt('POST', '/auth/code', { email })).toEqual({ status: 204, body: '' });
  return codeIn(mail.to(email).at(-1).text);
}

it('signs up a new address, once, and leaves the name to be asked for', async () => {
  const email = newAddress();
  const code = await askForCode(email);
  const person = new Person(server, (await signIn(email, code)).body.token);
  expect((await person.get('/me')).user).toMatchObject({ email, displayName: '', passwordCleared: false });
  expect((await signIn(email, code)).status).toBe(401);
});

it.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code answers %i', async (tries, status) => {
  const email = newAddress();
  const code = await askForCode(email);
  await Promise.all(Array.from({ length: tries }, () => signIn(email, otherThan(code))));
  expect((await signIn(email, code)).status).toBe(status);
});

it('lasts 10 minutes', async () => {
  const [early, late] = [newAddress(), newAddress()];
  const codes = [await askForCode(early), await askForCode(late)];
  server.clock.advance({ minutes: 9 });
  expect((await signIn(early, codes[0])).status).toBe(200);
  server.clock.advance({ minutes: 1 });
  expect((await signIn(late, codes[1])).status).toBe(401);
});

it('the first code sign-in shuts out whoever signed up with the address, and later ones do not', async () => {
  const squatter = await server.owner();
  const { email } = squatter;
  const socket = await squatter.connect();
  const holder = new Person(server, (await signIn(email, await askForCode(email))).body.token);

  await socket.closed;
  expect((await squatter.attempt('GET', '/me')).status).toBe(401);
  expect((await stranger.attempt('POST', '/auth/sign-in', { email, password: PASSWORD })).status).toBe(401);
  expect((await holder.get('/me')).user).toMatchObject({
    passwordCleared: true,
    needsCurrentPassword: false,
  });

  await holder.put('/me/password', { password: 'really mine now' });
  await signIn(email, await askForCode(email));
  expect((await holder.get('/me')).user.passwordCleared).toBe(false);
  expect(
    (await stranger.attempt('POST', '/auth/sign-in', { email, password: 'really mine now' })).status,
  ).toBe(200);
});

it('stands in for a forgotten password for 10 minutes', async () => {
  const email = newAddress();
  const person = new Person(server, (await signIn(email, await askForCode(email))).body.token);
  const change = async () => (await person.attempt('PUT', '/me/password', { password: PASSWORD })).status;
  await change();
  server.clock.advance({ minutes: 9 });
  expect(await change()).toBe(204);
  server.clock.advance({ minutes: 1 });
  expect(await change()).toBe(422);
});

it('without a mail server, writes the code where only the operator can read it', async () => {
  const plain = await serverForTest();
  const person = new Person(plain);
  const email = newAddress();
  await person.post('/auth/code', { email });

  const { unsentMail, signingKey } = plain.context.folder;
  const path = join(unsentMail, readdirSync(unsentMail)[0]);
  for (const secret of [path, unsentMail, signingKey]) expect(statSync(secret).mode & 0o077).toBe(0);
  expect((await person.get('/installation')).mailConfigured).toBe(false);
  expect(
    await person.post('/auth/sign-in', { email, code: codeIn(readFileSync(path, 'utf8')) }),
  ).toHaveProperty('token');
});

it('says so while the mail server is down, still makes invites, and recovers', async () => {
  const flaky = await startMailServer();
  const own = await serverForTest({ env: { SMTP_URL: flaky.url, PUBLIC_URL: 'https://crew.example.com' } });
  const owner = await own.owner();
  const email = newAddress();
  await flaky.stop();
  expect(await owner.attempt('POST', '/auth/code', { email })).toEqual({
    status: 503,
    body: { message: 'The mail server cannot be reached. Try again in a moment' },
  });
  const invited = await owner.post('/members', { email, role: 'crew' });
  expect(invited.mailed).toBe(false);

  const back = await startMailServer(flaky.port);
  const resent = await owner.post(`/members/${invited.id}/invite`);
  await back.stop();
  expect(resent.mailed).toBe(true);
  expect(back.to(email)[0].text).toContain(`https://crew.example.com/invite/${resent.inviteCode}`);
});

it.each(['$1 $2', ' $1-$2 ', '$1\u00a0$2'])('takes a code typed as "%s"', async (layout) => {
  const email = newAddress();
  const typed = (await askForCode(email)).replace(/(...)(...)/, layout);
  expect((await signIn(email, typed)).status).toBe(200);
});

it('a resend replaces the code only if its mail goes', async () => {
  const flaky = await startMailServer();
  const person = new Person(await serverForTest({ env: { SMTP_URL: flaky.url } }));
  const email = newAddress();
  await person.post('/auth/code', { email });
  await person.post('/auth/code', { email });
  await flaky.stop();
  expect((await person.attempt('POST', '/auth/code', { email })).status).toBe(503);

  const answers = [];
  for (const { text } of flaky.to(email)) {
    answers.push((await person.attempt('POST', '/auth/sign-in', { email, code: codeIn(text) })).status);
  }
  expect(answers).toEqual([401, 200]);
});

it('the holder of an address opens what was joined under it only by choice', async () => {
  const accomplice = await server.owner();
  const squatter = await accomplice.invite('Not Sam');
  const { email, orgId } = squatter;
  const { url } = await squatter.post('/calendar-feed');
  const byCode = async () => new Person(server, (await signIn(email, await askForCode(email))).body.token);
  const phones = async () => (await accomplice.get('/members')).items.map(({ phone }) => phone);

  await byCode();
  expect((await fetch(url)).status).toBe(404);
  const holder = await byCode();
  expect(await holder.patch('/me', { phone: '555 0142' })).toMatchObject({
    member: null,
    memberships: [{ orgId, inherited: true }],
  });
  expect(await phones()).toEqual([null, null]);

  await holder.post('/auth/renew', { orgId });
  expect((await (await byCode()).get('/me')).member.orgId).toBe(orgId);
  expect(await phones()).toContain('555 0142');
});

it('the holder of an address can leave what was joined under it, unless it would have no owner', async () => {
  const accomplice = await server.owner();
  const squatter = await accomplice.invite('Not Sam');
  const { email, orgId: joined } = squatter;
  const leave = async (person, orgId) =>
    (await person.attempt('DELETE', `/me/inherited-organisations/${orgId}`)).status;
  expect(await leave(squatter, joined)).toBe(404);
  const { orgId: owned } = await squatter.createOrganisation('Not Sam Sound');
  const holder = new Person(server, (await signIn(email, await askForCode(email))).body.token);

  expect([await leave(holder, joined), await leave(holder, owned)]).toEqual([204, 422]);
  expect((await holder.get('/me')).memberships).toMatchObject([{ orgId: owned, inherited: true }]);
  expect((await holder.attempt('POST', '/auth/renew', { orgId: joined })).status).toBe(403);
});
