import type { Me } from '@crew/core/accounts/schemas';
import { ROLE_NAMES } from '@crew/core/members/roles';
import { plainInviteCode, type InvitePreview } from '@crew/core/members/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { setInviteCode } from '@/lib/device/links';
import { adoptToken, refreshMe } from '@/lib/session/account';
import { useServerAddress } from '@/lib/session/server-address';
import { call } from '@/lib/sync/api';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';

export function previewInvite(code: string): Promise<InvitePreview> {
  return call('POST /invites/preview', { body: { code } });
}

export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  const url = useServerAddress((state) => state.url);
  return useQuery({
    ...declareQuery(['invite', url, code], TRANSIENT),
    queryFn: () => previewInvite(code),
    enabled: url !== '',
  });
}

export function describeInvite({ organisationName, role, email }: InvitePreview): string {
  return `${organisationName} has invited ${email} as ${role === 'crew' ? '' : 'a '}${ROLE_NAMES[role].toLowerCase()}.`;
}

/** The organisation that I have already joined with this code. */
export function joinedWith(me: Me | undefined, code: string): string | undefined {
  return me?.memberships.find(
    ({ usedInviteCode, inherited }) => !inherited && usedInviteCode === plainInviteCode(code),
  )?.orgId;
}

export async function acceptInvite(code: string): Promise<void> {
  try {
    adoptToken(await call('POST /invites/accept', { body: { code } }));
    setInviteCode(undefined);
  } finally {
    // The token tells nothing to someone invited back after removal, or whose first answer was lost.
    await refreshMe();
  }
}
