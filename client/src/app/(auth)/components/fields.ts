import { z } from 'zod';
import { readInviteLink, setInviteCode } from '@/lib/device/links';
import { setServerUrl } from '@/lib/session/server-address';

const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d+)?(?=\/|$)/i;
/** Addresses on a venue's or a bus's own network, which rarely have a certificate. */
const LOCAL_HOST = /^([\d.]+|\[.+\]|[^.]+|.+\.local)$/;

export const serverField = z
  .string()
  .trim()
  .regex(ADDRESS, 'Enter the server’s address, such as crew.example.com, or paste your invite link');

export const SERVER_INPUT = {
  label: 'Server',
  hint: 'Its address, or paste your invite link',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Points the app at what was typed in the Server field: an address or an invite link. */
export function adoptServer(typed: string): void {
  const [, scheme, host = '', port = ''] = ADDRESS.exec(typed.toLowerCase()) ?? [];
  void setServerUrl(`${scheme ?? (LOCAL_HOST.test(host) ? 'http://' : 'https://')}${host}${port}`);
  const invite = readInviteLink(typed);
  if (invite) setInviteCode(invite.code);
}
