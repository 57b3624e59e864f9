import type { Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../server/src/demo/sample';
import { seedDemo } from '../server/src/demo/seed';
import { Person } from '../server/test/support/person';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

// 4:33 PM in Chicago, during Soundcheck.
const NOW = '2027-03-12T22:33:00Z';
test.use({ serverOptions: { now: NOW } });

async function signInToSample(server, email: string) {
  const clock = {
    set minutesAgo(minutes: number) {
      server.clock.set(new Date(Date.parse(NOW) - minutes * 60_000).toISOString());
    },
  };
  await seedDemo(server.url, clock, new Date(NOW));
  server.clock.set(NOW);
  return new Person(
    server,
    (await new Person(server).post('/auth/sign-in', { email, password: DEMO_PASSWORD })).token,
  );
}

/** Each screen's name, address, and some text that is there once it has loaded. */
async function screensFor(person: Person, isManager: boolean) {
  const [today] = (await person.get('/shows?when=upcoming')).items;
  const show = `/shows/${today.id}`;
  const [plot] = (await person.get(`${show}/plots`)).items;
  const everyone = [
    ['shows', '/shows', 'The Foundry'],
    ['schedule', `${show}/schedule`, 'Lighting focus'],
    ['crew', `${show}/crew`, 'Ines Duarte'],
    ['talkback', `${show}/talkback`, 'Input list v3.csv'],
    ['files', `${show}/files`, 'Input list v3.csv'],
    ['plots', `${show}/plots`, 'Headliner'],
    ['plot', `${show}/plots/${plot.id}`, 'Drums'],
    ['venue-notes', `${show}/venue-notes`, 'No signal below the stage'],
    ['inbox', '/talkback', 'Harbour Hall'],
    ['search', '/talkback/search', 'Search'],
    ['share', '/share', 'Share'],
    ['agenda', '/agenda', 'Detroit'],
    ['venues', '/venues', 'Lakeside Arena'],
    ['venue', `/venues/${today.venueId}`, 'No signal below the stage'],
    ['timesheets', '/timesheets', 'The Granary'],
    ['settings', '/settings', 'Profile'],
    ['organisations', '/organisations', 'Northern Lights Touring'],
  ];
  const managers = [
    ['new-show', '/shows/new', 'Status'],
    ['edit-show', `${show}/edit`, 'Status'],
    ['tours', '/tours', 'Paper Lanterns Tour'],
    ['tour', `/tours/${today.tourId}`, 'The Granary'],
    ['new-venue', '/venues/new', 'Capacity'],
    ['edit-venue', `/venues/${today.venueId}/edit`, 'Capacity'],
    ['roster', '/roster', 'Ines Duarte'],
  ];
  return isManager ? [...everyone, ...managers] : everyone;
}

/** Controls under 48 px either way. Links within a sentence and shapes on a plot have their own size. */
function smallTargets(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('button, input, textarea, a, [role]')]
      .filter(
        (element) =>
          element.matches('button, input, textarea, a') ||
          /^(button|tab|link|radio|checkbox|switch)$/.test(element.role),
      )
      .filter(
        (element) =>
          !element.closest('[aria-hidden=true], [inert]') && getComputedStyle(element).display !== 'inline',
      )
      .map((element) => ({ element, box: element.getBoundingClientRect() }))
      .filter(({ box }) => box.width > 0 && Math.min(box.width, box.height) < 47.5)
      .map(
        ({ element, box }) =>
          `${element.ariaLabel ?? element.textContent}: ${Math.round(box.width)} by ${Math.round(box.height)}`,
      ),
  );
}

const VIEWS = [
  { who: 'pat', size: 'desktop', colorScheme: 'light' },
  { who: 'pat', size: 'phone', colorScheme: 'dark' },
  { who: 'sam', size: 'phone', colorScheme: 'light' },
  { who: 'sam', size: 'tablet', colorScheme: 'dark' },
] as const;

for (const { who, ...device } of VIEWS) {
  const view = `${who === 'pat' ? 'pm' : 'crew'}-${device.size}-${device.colorScheme}`;

  test(`every screen is accessible and fits a glove: ${view}`, async ({ server, open }) => {
    test.slow();
    const person = await signInToSample(server, `${who}@example.com`);
    const page = await open(person, '/', { ...device, timezoneId: 'America/Chicago' });
    for (const [name, path, text] of await screensFor(person, who === 'pat')) {
      await test.step(name, async () => {
        await page.goto(path);
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
        await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(0);
        await expectAccessible(page);
        await expect.poll(() => smallTargets(page), { message: `small targets on ${name}` }).toEqual([]);
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${view}-${name}.png` });
      });
    }
  });
}
