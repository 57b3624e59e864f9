import { createTour, setParty, startGroup } from '../server/test/talkback/kinds';
import { button, sheet } from './support/controls';
import { expectStored } from './support/device-storage';
import { pick, textFile, untilWorkerControls } from './support/files';
import { bodiesOnServer, composer, crewOn, row, say, write } from './support/talkback';
import { expect, test } from './support/test';

test('a department’s group starts in one tap, takes a file and a newcomer, and can be left', async ({
  server,
  open,
}) => {
  const { pm, show, crew } = await crewOn(server, 'Sam Lee', 'Noor Haddad', 'Mika Tanaka');
  const [sam, noor, mika] = crew;
  for (const { memberId } of [sam, noor]) await pm.patch(`/members/${memberId}`, { department: 'Audio' });
  await say(pm, show, 'Doors at seven');
  const page = await open(sam, '/talkback');

  await button(page, 'New message').click();
  await button(page, 'Audio (1)').click();
  await expect(page.getByText('Only to Noor Haddad')).toBeVisible();
  await write(page, 'Pack 4 is dead');
  await button(page, 'Attach a file or photo').click();
  await pick(
    page,
    () => page.getByRole('menuitem', { name: 'Choose files' }).click(),
    textFile('Patch.txt', 'Kick'),
  );
  await expect(row(page, 'Patch.txt')).toBeVisible();
  expect((await sam.get(`/shows/${show.id}/files`)).items).toEqual([]);

  await button(page, 'People').click();
  await button(page, 'Add people').click();
  await sheet(page, 'Add people').getByRole('checkbox', { name: /Mika/ }).click();
  await button(page, 'Add 1 person').click();
  await expect(page.getByText('Only to Mika Tanaka and Noor Haddad')).toBeVisible();
  const [{ id: threadId }] = (await mika.get('/threads')).items;
  expect(await bodiesOnServer(mika, { threadId })).toEqual(['Sam Lee added Mika Tanaka']);
  await expectStored(page, 'Pack 4 is dead');

  await button(page, 'Thread menu').click();
  await page.getByRole('menuitem', { name: 'Rename group' }).click();
  await expect(page.getByLabel('Group name')).toHaveValue('Audio');
  await page.getByLabel('Group name').fill('Stage left');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Stage left' })).toBeVisible();

  await button(page, 'Thread menu').click();
  await page.getByRole('menuitem', { name: 'Leave group' }).click();
  await button(page, 'Leave').click();
  await expect(page.getByText('Doors at seven')).toBeVisible();
  await expectStored(page, 'Pack 4 is dead', false);
  await page.goto(`/threads/${threadId}`);
  await expect(page.getByText('You are not in this thread')).toBeVisible();
});

test('tour and private threads that were never opened can be read and answered offline', async ({
  server,
  open,
}) => {
  const { pm, crew } = await crewOn(server, 'Sam Lee');
  const tour = await createTour(pm);
  await setParty(pm, tour, crew);
  await say(pm, tour, 'Passports tomorrow');
  await say(pm, tour, 'Lobby at nine');
  const page = await open(crew[0], '/talkback');
  await expectStored(page, 'Passports tomorrow');
  const pair = await startGroup(pm, crew);
  await say(pm, pair, 'Your visa is back');
  await say(pm, pair, 'Come and get it');
  await expectStored(page, 'Your visa is back');
  await expect(page.getByText('Come and get it')).toBeVisible();
  await untilWorkerControls(page);

  await page.context().setOffline(true);
  await page.getByText('Come and get it').click();
  await expect(row(page, 'Your visa is back')).toBeVisible();
  await write(page, 'On my way up');
  await button(page, 'Back').click();
  await button(page, 'Spring').click();
  await expect(row(page, 'Passports tomorrow')).toBeVisible();
  await expect(page.getByText('To the party of Spring, and the PMs')).toBeVisible();
  await composer(page).fill('Mine expires in May');
  await expectStored(page, 'Mine expires in May');

  await page.goto('/unsent');
  await expect(page.getByLabel(`Message, ${pm.name}`)).toContainText('On my way up');
  await button(page, 'Open thread').click();
  await expect(composer(page)).toHaveValue('Mine expires in May');
  await page.context().setOffline(false);
  await expect
    .poll(() => bodiesOnServer(pm, pair))
    .toEqual(['Your visa is back', 'Come and get it', 'On my way up']);
});
