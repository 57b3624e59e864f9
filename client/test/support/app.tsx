import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/app/App';
import { startApp } from '@/app/start';
import { useArrival } from '@/lib/device/links';
import { hideToast } from '@/lib/helpers/overlays';
import { setServerUrl } from '@/lib/session/server-address';
import { setToken } from '@/lib/session/store';
import { getSocket } from '@/lib/sync/socket';
import { Person } from '../../../server/test/support/person';
import { device } from './device';

export const server = { url: process.env.TEST_SERVER_URL ?? '' };

configure({ asyncUtilTimeout: 20_000 });

const logged = jest.spyOn(console, 'error');

beforeEach(async () => {
  // A real server answers when it likes, so React cannot be promised that every update is inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  device.reset();
  await AsyncStorage.clear();
  logged.mockClear();
});

afterEach(async () => {
  // The session outlives a render. Ending it closes the socket and empties the cache.
  await act(async () => {
    setToken(undefined);
    hideToast();
  });
  expect(logged.mock.calls).toEqual([]);
});

/** A new account that owns a new organisation on the real server. */
export async function owner(name = 'Pat Morgan') {
  return (await Person.signUp(server, name)).createOrganisation();
}

/** Renders the whole app at a path, signed in as the person or, with null, signed out. */
export async function renderApp(person: { token?: string } | null, path = '/') {
  await startApp();
  await setServerUrl(server.url);
  setToken(person?.token);
  useArrival.setState({ path });
  return renderAsync(<App />);
}

/** Waits for a text to be on the screen in front. */
export async function see(text: string | RegExp) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

/** Taps the last control with that text or label, which is the topmost. */
export async function tap(name: string | RegExp) {
  const control = await waitFor(() => {
    // iOS takes no touches while something slides in or out.
    expect(device.underWay).toBeUndefined();
    return screen.queryAllByText(name).at(-1) ?? screen.getAllByLabelText(name).at(-1);
  });
  fireEvent.press(control);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function connected() {
  return waitFor(() => expect(getSocket().connected).toBe(true));
}
