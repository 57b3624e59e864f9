import { afterEach, beforeEach } from '@jest/globals';
import { act, configure, renderAsync } from '@testing-library/react-native';
import { App } from '@/app/App';
import { startApp } from '@/app/start';
import { useArrival } from '@/lib/links';
import { setServerUrl } from '@/lib/session/server-address';
import { setToken } from '@/lib/session/store';
import { Person } from '../../../server/test/support/person';

export const server = { url: process.env.TEST_SERVER_URL ?? '' };

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so React cannot be promised that every update is inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// The session outlives a render. Ending it closes the socket and empties the cache.
afterEach(() => act(async () => setToken(undefined)));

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
