import { afterAll, expect, it } from 'vitest';
import { startMailServer } from '../support/mail-server';
import { PASSWORD, Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';

const mail = await startMailServer();
afterAll(() => mail.stop());
const server = await serverForFile({
  env: { RATE_LIMITS: 'on', TRUST_PROXY: 'loopback', NEW_ORGANISATIONS: 'on', SMTP_URL: mail.url },
});

/** Calls as the proxy would pass them on from `address`. */
function from(address: string, email: string) {
  const post = async (path, body) =>
    (await new Person(server).fetch('POST', path, { email, ...body }, { 'x-forwarded-for': address })).status;
  return {
    password: (password) => post('/auth/sign-in', { password }),
    code: (code) => post('/auth/sign-in', { code }),
    askForCode: () => post('/auth/code', {}),
  };
}
const newestCode = (email) => /code is (\d{6})/.exec(mail.to(email).at(-1).text)[1];
const wrongCode = (email) =>
  ['000000', '000001'].find((code) => !mail.to(email).some(({ text }) => text.includes(code)));

async function tally(count, call) {
  const statuses = {};
  for (let index = 0; index < count; index += 1) {
    const status = await call(index);
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}

it('a stranger elsewhere closes neither way in, and spoils no code that the holder asked for', async () => {
  const { email } = await server.owner();
  const [stranger, holder] = [from('203.0.113.9', email), from('198.51.100.4', email)];
  await holder.askForCode();
  const code = newestCode(email);

  expect(await tally(40, () => stranger.password('a guess'))).toEqual({ 401: 10, 429: 30 });
  expect(await tally(25, stranger.askForCode)).toEqual({ 204: 5, 429: 20 });
  expect(await tally(10, () => stranger.code(wrongCode(email)))).toEqual({ 401: 10 });

  expect(await holder.password(PASSWORD)).toBe(200);
  expect(await holder.code(code)).toBe(200);
  expect(await holder.askForCode()).toBe(204);
});

it('many networks share one allowance, which does not bind where the account has been used', async () => {
  const { email } = await server.owner();
  const holder = from('198.51.100.4', email);
  await holder.password(PASSWORD);
  const stranger = (index) => from(`203.0.113.${index}`, email);

  expect(await tally(32, (index) => stranger(index).password('a guess'))).toEqual({ 401: 30, 429: 2 });
  expect(await tally(22, (index) => stranger(index).askForCode())).toEqual({ 204: 20, 429: 2 });

  expect(await holder.password(PASSWORD)).toBe(200);
  expect(await holder.askForCode()).toBe(204);
  expect(await holder.code(newestCode(email))).toBe(200);
});

it('a code has five tries in all, and follows a phone to another network', async () => {
  const { email } = await server.owner();
  const [wifi, mobile] = [from('198.51.100.4', email), from('192.0.2.7', email)];
  await wifi.askForCode();
  await mobile.code(wrongCode(email));
  expect(await mobile.code(newestCode(email))).toBe(200);

  await wifi.askForCode();
  await tally(2, () => mobile.code(wrongCode(email)));
  expect(await mobile.code(newestCode(email))).toBe(401);
  await tally(3, () => wifi.code(wrongCode(email)));
  expect(await wifi.code(newestCode(email))).toBe(401);
});

it.each([
  ['an IPv6 /64', (index) => `2001:db8:0:1:${index}::1`, '2001:db8:0:2::1'],
  ['IPv4 in either spelling', (index) => (index % 2 ? '::ffff:192.0.2.7' : '192.0.2.7'), '::ffff:192.0.2.8'],
])('%s is one network', async (_name, addressAt, neighbour) => {
  const { email } = await server.owner();
  expect(await tally(11, (index) => from(addressAt(index), email).password('a guess'))).toEqual({
    401: 10,
    429: 1,
  });
  expect(await from(neighbour, email).password(PASSWORD)).toBe(200);
});
