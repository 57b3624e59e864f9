import { startMailServer } from '../server/test/support/mail-server';
import { TestServer } from '../server/test/support/server';
import { announce, showWithCrew } from '../server/test/talkback/support';
import { expectAccessible } from './support/accessibility';
import { test as base, expect } from './support/test';

const test = base.extend<{ mail: Awaited<ReturnType<typeof startMailServer>> }>({
  mail: async ({}, use) => {
    const mail = await startMailServer();
    await use(mail);
    await mail.stop();
  },
  server: async ({ mail }, use) => {
    const server = await TestServer.start({ env: { SMTP_URL: mail.url } });
    await use(server);
    await server.stop();
  },
});

test('the owner sees that mail is failing, and for whom, until it works again', async ({
  mail,
  server,
  open,
}) => {
  const { pm, sam, show } = await showWithCrew(server, ['Sam Reyes', 'Ines Costa']);
  const page = await open(pm, '/');
  await expect(page.getByText('Harbour Hall').first()).toBeVisible();
  const failing = page.getByText('Mail is not going out: the mail server refuses to send it (554 5.7.1).');

  mail.rules.recipient = () => '554 5.7.1 Relay access denied';
  await announce(pm, show);
  server.clock.advance({ seconds: 30 });
  await server.context.mailSender.flush();
  await expect(failing).toBeVisible();
  await expectAccessible(page);

  mail.rules.recipient = (address) => (address === sam.email ? '550 5.1.1 No such user' : undefined);
  await announce(pm, show);
  server.clock.advance({ seconds: 30 });
  await server.context.mailSender.flush();
  await expect(failing).toBeHidden();
  await page.goto('/roster');
  await expect(
    page.getByText('Mail cannot reach Sam Reyes: the mail server knows no such address'),
  ).toBeVisible();
});
