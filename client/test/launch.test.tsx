import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { owner, renderApp } from './support/app';

test('a device with no session opens on Sign in', async () => {
  await renderApp(null);

  expect(await screen.findByLabelText('Email')).toBeTruthy();
});

test('a link opens its screen, filled from the server', async () => {
  const pm = await owner();

  await renderApp(pm, '/settings');

  expect(await screen.findByDisplayValue('Pat Morgan')).toBeTruthy();
});
