import type { Page } from '@playwright/test';
import { expectInEveryView } from './support/every-view';
import { pick, textFile } from './support/files';
import { long, SAMPLE_NOW, sampleWithLongNames } from './support/long-names';
import { takeSignInCode } from './support/mail';
import { SCREENS } from './support/screens';
import { closeSheets, follow, type Step } from './support/steps';
import { expect, SIZES, test } from './support/test';

test.use({ serverOptions: { now: SAMPLE_NOW } });
test.describe.configure({ timeout: 480_000 });

const DEVICE = { viewport: SIZES.narrow, timezoneId: 'America/Chicago' };

function check(page: Page, name: string, steps: Step[] = []) {
  return test.step(name, async () => {
    await follow(page, steps);
    await expectInEveryView(page, name);
  });
}

for (const who of ['pm', 'crew'] as const) {
  for (const inShow of [true, false]) {
    test(`every screen ${inShow ? 'inside' : 'outside'} a show is accessible and fits, for ${who}`, async ({
      server,
      open,
    }) => {
      const sample = await sampleWithLongNames(server);
      const page = await open(sample[who], 'about:blank', DEVICE);
      for (const [name, screen] of Object.entries(SCREENS)) {
        if (screen.path.startsWith('/shows/:show') !== inShow || (screen.managersOnly && who !== 'pm'))
          continue;
        await page.goto(screen.path.replace(/:(\w+)/g, (_, id) => sample.ids[id]));
        await expect(page.getByText(screen.shows).filter({ visible: true }).first()).toBeVisible();
        await check(page, `${who}-${name}`);
        for (const [state, steps] of Object.entries(screen[who] ?? {})) {
          await check(page, `${who}-${name}-${state}`, steps);
          await closeSheets(page);
        }
      }
    });
  }
}

test('every screen of a local hand or a guest is accessible and fits', async ({ server, open }) => {
  const { pm, hand, pass, ids } = await sampleWithLongNames(server);
  const link = await pm.post(`/shows/${ids.show}/guest-links`, { name: 'Driver' });
  const stranger = await open(null, link.url, DEVICE);
  await check(stranger, 'guest');
  await stranger.goto(pass.url);
  await check(stranger, 'join');
  const page = await open(hand, '/shows', DEVICE);
  await check(page, 'local-shows', [{ until: 'Harbour Hall' }]);
  await page.goto('/settings');
  await check(page, 'local-settings', [{ until: 'Sign out' }]);
  await pm.delete(`/members/${hand.member.id}`);
  await check(page, 'pass-ended', [{ until: 'Your day pass has ended' }]);
});

test('every screen on the way in is accessible and fits', async ({ server, open }) => {
  const pm = await server.owner();
  const email = 'maximiliana.wolfeschlegelsteinhausenbergerdorff@example.com';
  const { inviteCode } = await pm.post('/members', { email, role: 'crew' });
  await pm.createShow({}, { name: long('Harbour Hall') });
  const page = await open(null, `/invite/${inviteCode}`, DEVICE);
  const askForCode: Step[] = ['Use a one-time code', ['Code', '']];
  const enterCode = (): Step[] => [['Code', takeSignInCode(server)], 'Sign in'];

  await check(page, 'sign-up', ['Sign up']);
  await follow(page, ['Sign in']);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await check(page, 'sign-in', [['Email', email]]);
  await check(page, 'code', askForCode);
  await check(page, 'name', [...enterCode(), ['Name', 'Max']]);
  await check(page, 'invited', ['Continue', { until: 'Made for' }]);
  await check(page, 'welcome', ['Not now', ['Organisation name', '']]);
  await check(page, 'delete-account', ['Delete account']);
  await follow(page, ['Sign out', ['Email', pm.email], ...askForCode]);
  await check(page, 'new-password', [...enterCode(), ['New password', 'a better password']]);

  await check(page, 'inherited', ['Save password', { until: 'perhaps by someone else' }]);
  await follow(page, ['Open Northern Lights Touring', 'Upcoming']);
  await page.goto('/share');
  await pick(page, () => follow(page, ['Choose files']), textFile(`${long('Patch')}.txt`, 'Kick, snare'));
  await check(page, 'share-in', [/^Harbour Hall/]);
});
