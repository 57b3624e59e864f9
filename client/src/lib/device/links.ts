import * as Linking from 'expo-linking';
import { create } from 'zustand';
import { deviceStorage } from '@/lib/device/storage/device';
import { ASKS_FOR_SERVER, setServerUrl } from '@/lib/session/server-address';
import { useSession } from '@/lib/session/store';

export const APP_LINK_PREFIX = 'crewmanager://';
const INVITE_KEY = 'invite';
const WEB_ORIGIN = /^https?:\/\/[^/?#]+/i;

interface Arrival {
  /** Where the link that opened the app leads, kept through signing in. */
  path: string;
  /** The code of an invite link, kept through signing up and restarts until it is used, put aside or signed out of. */
  inviteCode?: string;
}

export const useArrival = create<Arrival>(() => ({ path: '' }));

export function setInviteCode(inviteCode: string | undefined): void {
  useArrival.setState({ inviteCode });
  const saving = inviteCode ? deviceStorage.set(INVITE_KEY, inviteCode) : deviceStorage.remove(INVITE_KEY);
  saving.catch(() => undefined);
}

/** Reads an invite link of either form: the server's own, or the one that opens the phone app. */
export function readInviteLink(link: string): { code: string; server?: string } | undefined {
  const code = /\/invite\/([\w-]+)/.exec(link)?.[1];
  if (!code) return undefined;
  const named = link.startsWith(APP_LINK_PREFIX) ? Linking.parse(link).queryParams?.server : link;
  return { code, server: WEB_ORIGIN.exec(String(named))?.[0] };
}

export function appInviteLink(server: string, code: string): string {
  return `${APP_LINK_PREFIX}invite/${code}?server=${encodeURIComponent(server)}`;
}

async function arriveBy(link: string): Promise<void> {
  const invite = readInviteLink(link);
  const { token, me } = useSession.getState();
  if (invite) {
    // Never while signed in: a link must not send this session's token to another server.
    if (invite.server && ASKS_FOR_SERVER && !token) await setServerUrl(invite.server);
    setInviteCode(invite.code);
  } else if (!me?.member) {
    useArrival.setState({ path: pathOf(link) });
  }
}

export function pathOf(link: string): string {
  return link.replace(WEB_ORIGIN, '').replace(APP_LINK_PREFIX, '').replace(/#.*/, '');
}

/** Notes the link that opened the app, and later ones that arrive before there is a screen for them. */
export async function followLinks(): Promise<void> {
  const [link, inviteCode] = await Promise.all([
    Linking.getInitialURL(),
    deviceStorage.get(INVITE_KEY).catch(() => undefined),
  ]);
  useArrival.setState({ inviteCode, path: pathOf(link ?? '') });
  if (link) await arriveBy(link);
  Linking.addEventListener('url', ({ url }) => void arriveBy(url));
  useSession.subscribe(({ token, expired }, previous) => {
    if (previous.token && !token && !expired) setInviteCode(undefined);
  });
}
