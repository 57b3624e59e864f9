import { randomUUID } from 'node:crypto';
import { MAIL_AFTER_SECONDS } from '@crew/core/reach/schemas';
import { expect, it, onTestFinished } from 'vitest';
import { isOpenToAnyone, readSettings } from '../../src/settings';
import { startMailServer } from '../support/mail-server';
import { PASSWORD, Person } from '../support/person';
import { serverForTest } from '../support/vitest-server';

const PUBLIC_URL = 'https://crew.example.com';

async function serverWithMail(env) {
  const mail = await startMailServer();
  onTestFinished(() => mail.stop());
  return { mail, server: await serverForTest({ env: { SMTP_URL: mail.url, ...env } }) };
}

it.each([
  [{}, 200],
  [{ PUBLIC_URL }, 403],
  [{ TRUST_PROXY: 'loopback' }, 403],
  [{ NEW_ORGANISATIONS: 'off' }, 403],
  [{ PUBLIC_URL, NEW_ORGANISATIONS: 'on' }, 200],
])('with %o a second organisation is answered %i, unless an owner asks', async (env, status) => {
  const server = await serverForTest({ env });
  const owner = await server.owner();
  const answers = [];
  for (const person of [
    await Person.signUp(server, 'Stranger'),
    await owner.invite('Alex', { role: 'pm' }),
    owner,
  ]) {
    const offered = (await person.get('/me')).mayCreateOrganisation;
    answers.push([offered, (await person.attempt('POST', '/organisations', { name: 'Mine' })).status]);
  }
  expect(answers).toEqual([
    [status === 200, status],
    [status === 200, status],
    [true, 200],
  ]);
});

it.each([
  ['0.0.0.0', false],
  ['192.168.1.20', false],
  ['::1', true],
  ['localhost', true],
])('listening on %s, open is %s', (HOST, open) => {
  expect(isOpenToAnyone(readSettings({ HOST }))).toBe(open);
});

it('only one of several strangers is first', async () => {
  const server = await serverForTest({ env: { PUBLIC_URL } });
  const people = await Promise.all(['A', 'B', 'C', 'D'].map((name) => Person.signUp(server, name)));
  const answers = await Promise.all(
    people.map((each) => each.attempt('POST', '/organisations', { name: 'Mine' })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403]);
});

it('deleting the last organisation lets its owner start afresh, and opens the server to nobody else', async () => {
  const server = await serverForTest({ env: { PUBLIC_URL } });
  const owner = await server.owner();
  const stranger = await Person.signUp(server, 'Stranger');
  const create = async (person) => (await person.attempt('POST', '/organisations', { name: 'Mine' })).status;

  await owner.delete(`/organisations/${owner.orgId}`, { name: 'Northern Lights Touring' });
  expect(await create(stranger)).toBe(403);
  await owner.createOrganisation('Afresh');

  await owner.delete(`/organisations/${owner.orgId}`, { name: 'Afresh' });
  await owner.delete('/me', { currentPassword: PASSWORD });
  expect(await create(stranger)).toBe(403);
});

it('a closed server mails codes to members and invited addresses, and answers everyone alike', async () => {
  const { server, mail } = await serverWithMail({ PUBLIC_URL });
  const owner = await server.owner();
  const invited = await owner.post('/members', { email: 'sam@example.com', role: 'crew' });
  const removed = await owner.invite('Lee');
  await owner.delete(`/members/${removed.memberId}`);
  const signedUp = await Person.signUp(server, 'Stranger');
  const addresses = [owner.email, invited.email, removed.email, signedUp.email, 'victim@example.com'];
  const askAll = () =>
    Promise.all(addresses.map((email) => new Person(server).attempt('POST', '/auth/code', { email })));

  expect(await askAll()).toEqual(Array(5).fill({ status: 204, body: '' }));
  const gotCode = (email) => mail.to(email).some(({ text }) => text.includes('sign-in code'));
  expect(addresses.filter(gotCode)).toEqual([owner.email, invited.email]);

  await mail.stop();
  const answers = await askAll();
  expect(answers).toEqual(Array(5).fill({ status: 503, body: answers[0].body }));
});

it('NEW_ORGANISATIONS=on holds an organisation’s mail until its owner proves their address', async () => {
  const { server, mail } = await serverWithMail({ PUBLIC_URL, NEW_ORGANISATIONS: 'on' });
  const owner = await server.owner();
  const sam = await owner.invite('Sam');
  const show = await owner.createShow();
  await owner.assign(show, sam);
  async function mailEveryone() {
    await owner.post(`/threads/${show.threadId}/messages`, {
      clientId: randomUUID(),
      kind: 'announcement',
      body: 'Pyro',
    });
    server.clock.advance({ seconds: MAIL_AFTER_SECONDS });
    await server.context.jobs.runAll();
    await server.context.mailSender.flush();
    return (await owner.post('/members', { email: `${randomUUID()}@example.com`, role: 'crew' })).mailed;
  }

  expect(await mailEveryone()).toBe(false);
  expect(mail.received).toEqual([]);
  expect((await owner.get('/me')).mailHeld).toBe(true);

  await owner.post('/auth/code', { email: owner.email });
  const [, code] = /code is (\d{6})/.exec(mail.to(owner.email)[0].text);
  expect((await sam.attempt('POST', '/me/address-proof', { code })).status).toBe(422);
  await owner.post('/me/address-proof', { code });

  expect(await owner.get('/me')).toMatchObject({ mailHeld: false, user: { needsCurrentPassword: true } });
  expect(await mailEveryone()).toBe(true);
  expect(mail.to(sam.email)).toHaveLength(1);
});
