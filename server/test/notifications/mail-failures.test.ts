import { setTimeout as sleep } from 'node:timers/promises';
import { MAIL_AFTER_SECONDS } from '@crew/core/reach/schemas';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MAIL_RETRY_SECONDS } from '../../src/features/notifications/mail-queue';
import { MailSender } from '../../src/features/notifications/mail-sender';
import { ORGANISATION_MAIL } from '../../src/mail/mailer';
import { MailProblems } from '../../src/mail/problems';
import { startMailServer } from '../support/mail-server';
import { serverForTest } from '../support/vitest-server';
import { announce, showWithCrew } from '../talkback/support';

const SOON = { timeout: 20_000 };
const names = (people) => people.map((person) => person.displayName);
const problemsOf = async (pm) => (await pm.get('/mail-problems')).items;

async function withMail(crew: string[], env = {}) {
  const mail = await startMailServer();
  onTestFinished(() => mail.stop());
  const server = await serverForTest({ now: '2027-03-12T12:00:00Z', env: { SMTP_URL: mail.url, ...env } });
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  async function sendAfter(seconds = 0) {
    server.clock.advance({ seconds });
    await server.context.mailSender.flush();
  }
  async function organisation(people: string[]) {
    const made = await showWithCrew(server, people);
    // Invites and first calls are mailed too.
    await sendAfter(60);
    mail.received.length = 0;
    return made;
  }
  const logged = () => log.mock.calls.flat().join('\n');
  return { mail, server, sendAfter, organisation, logged, ...(await organisation(crew)) };
}

/** Something for the mail server to wait on. */
function gate() {
  let open: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  onTestFinished(() => open());
  return { opened, open };
}

test('each refusal is classed by its codes, and only a bad address or a rejected text is given up', async () => {
  const { mail, sendAfter, logged, pm, sam, show } = await withMail(['Sam']);
  const replies = [
    ['recipient', '554 5.7.1 Relay access denied', 'refused', '554 5.7.1'],
    ['recipient', '554 Relay access denied', 'refused', '554'],
    ['recipient', '550 relay not permitted', 'refused', '550'],
    ['recipient', '550 Daily sending quota exceeded', 'refused', '550'],
    ['recipient', '550 Sender address rejected: User unknown', 'refused', '550'],
    ['recipient', '553 5.1.8 Domain does not exist', 'refused', '553 5.1.8'],
    ['recipient', '550 5.1.1 Gone away', 'address', '550 5.1.1'],
    ['recipient', '550 No such user here', 'address', '550'],
    ['recipient', '452 4.2.2 Mailbox full', 'mailbox', '452 4.2.2'],
    ['recipient', '552 Over quota', 'mailbox', '552'],
    ['recipient', '450 Greylisted', 'mailbox', '450'],
    ['recipient', '421 Shutting down', 'away', '421'],
    ['sender', '530 5.7.0 Authentication required', 'refused', '530 5.7.0'],
    ['sender', '451 Local error', 'away', '451'],
    ['message', '554 Looks like spam', 'message', '554'],
    ['message', '552 5.3.4 Too big', 'message', '552 5.3.4'],
    ['message', '550 5.4.5 Daily sending quota exceeded', 'refused', '550 5.4.5'],
    ['message', '451 4.3.0 Try later', 'away', '451 4.3.0'],
  ];
  for (const [stage, reply, kind, code] of replies) {
    mail.rules[stage] = (address) => `${reply} <${address}> Door code 4411`;
    await announce(pm, show, 'Door code 4411');
    await sendAfter(MAIL_AFTER_SECONDS);
    expect(await problemsOf(pm), reply).toMatchObject([{ displayName: 'Sam', kind, code }]);
    expect(logged()).toContain(`Mail was not sent (${code})`);

    delete mail.rules[stage];
    await sendAfter(MAIL_RETRY_SECONDS);
    const isGivenUp = kind === 'address' || kind === 'message';
    expect(mail.received.splice(0), reply).toHaveLength(isGivenUp ? 0 : 1);
    expect(await problemsOf(pm), reply).toHaveLength(isGivenUp ? 1 : 0);
  }
  expect(logged()).not.toMatch(new RegExp(`Door code|${sam.email}`));
});

test("asking for a code blames the address only when it is the address's fault", async () => {
  const { mail, pm, sam } = await withMail(['Sam']);
  const ask = () => sam.attempt('POST', '/auth/code', { email: sam.email });
  mail.rules.recipient = () => '554 5.7.1 Relay access denied';
  expect(await ask()).toMatchObject({ status: 503, body: { message: expect.stringContaining('refuses') } });
  expect(await problemsOf(pm)).toMatchObject([{ kind: 'refused' }]);
  mail.rules.recipient = () => '550 5.1.1 No such user';
  expect((await ask()).status).toBe(422);
});

test('a slow mail server gets each mail once, whichever process looks at the queue meanwhile', async () => {
  const { mail, server, sendAfter, pm, show } = await withMail(['Sam']);
  const otherProcess = new MailSender(server.context, new MailProblems(server.context.store));
  const answer = gate();
  mail.rules.message = vi.fn(() => answer.opened);
  await announce(pm, show);
  server.clock.advance({ seconds: MAIL_AFTER_SECONDS });
  await expect.poll(() => mail.rules.message, SOON).toHaveBeenCalled();

  const queued = () => server.context.store.db.selectFrom('queuedMail').select('dueAt').executeTakeFirst();
  server.clock.advance({ minutes: 5 });
  await expect.poll(async () => (await queued()).dueAt > server.clock.now().toISOString(), SOON).toBe(true);
  await otherProcess.flush();
  await sleep(12_000);
  answer.open();
  await sendAfter();
  await sendAfter(60 * 60);
  expect(mail.rules.message).toHaveBeenCalledOnce();
  expect(await problemsOf(pm)).toEqual([]);
});

test('a mailbox that is full or hangs, and an organisation whose mail all hangs, delay nobody else', async () => {
  const { mail, server, organisation, pm, crew, show } = await withMail(['Full', 'Hangs', 'Fine']);
  const stuck = await organisation(['A', 'B', 'C', 'D']);
  const bystander = await organisation(['Sam']);
  const hanging = [crew[1], ...stuck.crew].map(({ email }) => email);
  const answer = gate();
  mail.rules.recipient = (address) => {
    if (address === crew[0].email) return '452 4.2.2 Mailbox full';
    return hanging.includes(address) ? answer.opened : undefined;
  };
  for (let round = 0; round < 15; round++) {
    await announce(stuck.pm, stuck.show);
    await announce(pm, show);
  }
  await announce(bystander.pm, bystander.show);
  server.clock.advance({ seconds: MAIL_AFTER_SECONDS });

  const counts = () => [crew[2], bystander.sam].map(({ email }) => mail.to(email).length);
  await expect.poll(counts, SOON).toEqual([15, 1]);
  expect(await problemsOf(pm)).toMatchObject([{ displayName: 'Full', kind: 'mailbox' }]);
  expect(await problemsOf(bystander.pm)).toEqual([]);
});

test('a nudge reports as mailed only those whose mail the mail server took', async () => {
  const { mail, server, sendAfter, pm, crew, show } = await withMail(['Fine', 'Gone'], { RATE_LIMITS: 'on' });
  const { id } = await announce(pm, show);
  async function nudge() {
    await sendAfter(60);
    const { mailed, unreachable } = await pm.post(`/messages/${id}/nudges`);
    return [names(mailed), names(unreachable)];
  }
  mail.rules.recipient = (address) => (address === crew[1].email ? '550 5.1.1 No such user' : undefined);
  expect(await nudge()).toEqual([['Fine'], ['Gone']]);
  expect(mail.received.at(-1).text).toContain('Please confirm');

  mail.rules.recipient = () => '554 5.7.1 Relay access denied';
  expect(await nudge()).toEqual([[], ['Fine', 'Gone']]);

  delete mail.rules.recipient;
  const takes = Array.from({ length: ORGANISATION_MAIL.count }, () =>
    server.context.limiter.take(ORGANISATION_MAIL, pm.orgId),
  );
  await Promise.allSettled(takes);
  expect(await nudge()).toEqual([[], ['Fine', 'Gone']]);
  expect(await problemsOf(pm)).toMatchObject([{ kind: 'limit' }, { kind: 'limit' }]);
});

test('a nudge whose mail is slow calls that person neither mailed nor unreachable', async () => {
  const { mail, sendAfter, pm, crew, show } = await withMail(['Quick', 'Slow']);
  const { id } = await announce(pm, show);
  await sendAfter(MAIL_AFTER_SECONDS);
  const answer = gate();
  mail.rules.message = (address) => (address === crew[1].email ? answer.opened : undefined);
  const { mailed, stillMailing, unreachable } = await pm.post(`/messages/${id}/nudges`);
  expect([mailed, stillMailing, unreachable].map(names)).toEqual([['Quick'], ['Slow'], []]);

  answer.open();
  await sendAfter(MAIL_RETRY_SECONDS);
  expect(mail.to(crew[1].email).filter(({ text }) => text.includes('Please confirm'))).toHaveLength(1);
});

test('mail that hangs holds up no shutdown, and is sent afterwards with the time it was written', async () => {
  const { mail, server, sendAfter, pm, show } = await withMail(['Sam']);
  const answer = gate();
  mail.rules.recipient = vi.fn(() => answer.opened);
  await announce(pm, show);
  server.clock.advance({ seconds: MAIL_AFTER_SECONDS });
  await expect.poll(() => mail.rules.recipient, SOON).toHaveBeenCalled();
  await server.restart();

  delete mail.rules.recipient;
  await sendAfter(60 * 60);
  expect(mail.received).toMatchObject([{ raw: expect.stringContaining('Date: Fri, 12 Mar 2027 12:01:00') }]);
});
