import { startMailServer } from '../server/test/support/mail-server';
import { createTour, setParty, startGroup } from '../server/test/talkback/kinds';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { act, crewOn, notifications, say } from './support/talkback';
import { expect, test as withoutMail } from './support/test';

const test = withoutMail.extend<{ mail: Awaited<ReturnType<typeof startMailServer>> }>({
  mail: async ({}, use) => {
    const mail = await startMailServer();
    await use(mail);
    await mail.stop();
  },
  serverOptions: ({ mail }, use) => use({ env: { SMTP_URL: mail.url, PUBLIC_URL: 'http://crew.test' } }),
});

test('a PM sees each step, mail confirms by its button, and a phone raises what it missed', async ({
  mail,
  server,
  open,
}) => {
  const { pm, show, crew, path } = await crewOn(server, 'Ana Ruiz', 'Ben Cole', 'Cy Dunn');
  const [ana, ben, cy] = crew;
  await cy.patch('/me', { mailWhenAway: false, phone: '+1 312 555 0142' });
  const phone = await open(cy, 'about:blank', { permissions: ['notifications'] });
  let isSilent = false;
  const lines = [];
  let restoreSignal: () => void;
  const signalIsBack = new Promise<void>((resolve) => (restoreSignal = resolve));
  await phone.routeWebSocket(/socket\.io/, async (near) => {
    // On a slow machine the silence outlasts the heartbeat. The next socket then waits, as it would on a real link.
    if (isSilent) await signalIsBack;
    const far = near.connectToServer();
    far.onMessage((message) => isSilent || near.send(message));
    lines.push(near);
  });
  await phone.goto('/');
  await expect.poll(() => server.context.presence.isConnected(cy.memberId)).toBe(true);
  await say(pm, show, 'Line check');
  await expect.poll(() => notifications(phone)).toContain('Line check');
  isSilent = true;
  const [manager] = await Promise.all([
    open(pm, path, { permissions: ['clipboard-read', 'clipboard-write'] }),
    open(ana, '/'),
  ]);

  await say(pm, show, 'Bus at midnight', { kind: 'announcement' });
  await manager.getByRole('button', { name: /0\/3 confirmed/ }).click();
  const people = manager.getByTestId('confirmation');
  await expect(people).toHaveText([/Ana.*On their device/, /Ben.*mail to follow/, /Cy.*Not reached(?! yet)/]);
  server.clock.advance({ seconds: 30 });
  await server.context.mailSender.flush();
  await expect(people.nth(1)).toHaveText(/Mailed/);
  await expect(button(manager, 'Text the 1 not reached')).toBeVisible();
  await expectAccessible(manager);
  await button(manager, 'Share as text').click();
  await expect
    .poll(() => manager.evaluate(() => navigator.clipboard.readText()))
    .toBe('Harbour Hall, Fri Mar 12\nPat Morgan: Bus at midnight');
  // Chromium then asks which app to open, and the page takes no more taps.
  const devTools = await manager.context().newCDPSession(manager);
  await devTools.send('Page.enable');
  const opened = new Promise((resolve) => devTools.once('Page.frameRequestedNavigation', resolve));
  await button(manager, 'Text the 1 not reached').click();
  expect(await opened).toMatchObject({
    url: 'sms:+13125550142?body=Harbour%20Hall%2C%20Fri%20Mar%2012%0APat%20Morgan%3A%20Bus%20at%20midnight',
  });

  const [link] = mail.to(ben.email).flatMap(({ text }) => /\/api\/confirm\/\S+/.exec(text) ?? []);
  const fromMail = await open(null, link);
  await expectAccessible(fromMail);
  await button(fromMail, 'Confirm').click();
  await expect(fromMail.getByRole('heading')).toHaveText('Confirmed');
  await expect(people.filter({ hasText: 'Ben' })).toHaveText(/Confirmed/);

  expect(await notifications(phone)).not.toContain('Bus at midnight');
  isSilent = false;
  await lines.at(-1).close();
  restoreSignal();
  await expect.poll(() => notifications(phone)).toContain('Bus at midnight');
  await expect(people.filter({ hasText: 'Cy' })).toHaveText(/On their device/);
  await expect(button(manager, 'Text the 1 not reached')).toBeHidden();
});

withoutMail.describe('on the day', () => {
  withoutMail.use({ serverOptions: { now: '2027-03-12T22:10:00Z' } });

  withoutMail(
    'desk mode sounds for a change and the tour’s word, not for chatter, and acknowledges only what it shows',
    async ({ server, open }) => {
      const { pm, show, crew, path } = await crewOn(server, 'Sam Lee');
      const tour = await createTour(pm);
      await pm.patch(`/shows/${show.id}`, { tourId: tour.id });
      await setParty(pm, tour, [pm, ...crew]);
      const add = (label: string, startsAt: string) =>
        pm.post(`/shows/${show.id}/schedule-items`, { label, startsAt });
      await add('Soundcheck', '2027-03-12T22:00:00Z');
      const doors = await add('Doors', '2027-03-13T01:00:00Z');
      await say(pm, show, 'Pyro test at five', { kind: 'announcement' });
      const page = await open(pm, path, { size: 'desktop' });
      await page.evaluate(() => {
        const { start } = OscillatorNode.prototype;
        Object.assign(window, { notes: 0 });
        OscillatorNode.prototype.start = function (when) {
          window['notes'] += 1;
          start.call(this, when);
        };
      });
      const notes = () => page.evaluate(() => window['notes']);
      await button(page, 'Show menu').click();
      await page.getByRole('menuitem', { name: 'Desk mode' }).click();
      const panel = (name: string | RegExp) => page.getByRole('group', { name, exact: true });
      await expect(page.getByRole('timer')).toContainText('4:10 PM');
      await expect(panel('Now')).toContainText('Soundcheck');

      await say(crew[0], show, 'Need gaffer');
      await expect(panel('Latest word')).toContainText('Need gaffer');
      await expect(panel('Latest announcement')).toContainText('Pyro test at five');
      expect(await notes()).toBe(0);
      await pm.patch(`/schedule-items/${doors.id}`, {
        startsAt: '2027-03-13T01:15:00Z',
        version: doors.version,
      });
      await expect(panel('Latest change')).toContainText('Doors moved 7:00 PM to 7:15 PM');
      await expect(panel(/^Next/)).toContainText('7:15 PM');
      await expect.poll(notes).toBe(2);

      const other = await pm.invite('Alex Kim', { role: 'pm' });
      const unseen = await say(other, await startGroup(other, [pm]), 'Ring me', { kind: 'announcement' });
      const shown = await say(other, tour, 'Passports tomorrow', { kind: 'announcement' });
      await expect(panel('Tour announcement')).toContainText('Passports tomorrow');
      await expect.poll(notes).toBe(4);
      const stepOf = async ({ id }) =>
        (await other.get(`/messages/${id}/reach`)).items.find(({ memberId }) => memberId === pm.memberId)
          .reach;
      await expect.poll(() => stepOf(shown)).toBe('device');
      expect(await stepOf(unseen)).toBe('none');

      await button(page, 'Back').click();
      await act(page, 'Doors moved', 'Who was reached');
      await expect(page.getByTestId('confirmation')).toHaveText([/Sam Lee.*Not reached/]);
      await expect(page.getByText('No phone number: Sam Lee')).toBeVisible();
    },
  );
});
