import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { appInviteLink } from '@/lib/device/links';
import { setServerUrl } from '@/lib/session/server-address';
import { tokenStorage } from '@/lib/session/token-storage';
import { PASSWORD } from '../../server/test/support/person';
import { owner, renderApp, see, server, tap, type } from './support/app';
import { device } from './support/device';

async function signInByCode(email: string) {
  await renderApp(null);
  await type('Email', email);
  await tap('Use a one-time code');
  await see('Enter your code');
  const folder = join(process.env.TEST_DATA_DIR, 'unsent-mail');
  const mails = readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'));
  await type('Code', /code is (\d+)/.exec(mails.find((mail) => mail.includes(email)))[1]);
  await tap('Sign in');
}

test('an invite link fills in the server, and leads through Sign up into the organisation', async () => {
  const email = `${randomUUID()}@example.com`;
  const { inviteCode } = await (await owner()).post('/members', { email, role: 'crew' });
  await renderApp(null);
  await setServerUrl('');

  device.signals.emit('url', { url: appInviteLink(server.url, inviteCode) });
  expect(await screen.findByDisplayValue(server.url)).toBeTruthy();
  await tap('Create an account');
  await type('Name', 'Robin Vale');
  await type('Email', email);
  await type('Password', PASSWORD);
  await tap('Sign up');
  await tap('Accept invite');

  await see('No shows yet');
  expect(await tokenStorage.read()).toMatch(/^eyJ/);
});

test('a code for a new address asks for a name, then for an organisation', async () => {
  await signInByCode(`${randomUUID()}@example.com`);

  await type('Name', 'Robin Vale');
  await tap('Continue');
  await type('Organisation name', 'Vale Touring');
  await tap('Create organisation');

  await see('No shows yet');
});

test('a code for an unproven address asks for a new password', async () => {
  await signInByCode((await owner()).email);

  await see('Choose a new password');
});
