import { groupedBy } from '@crew/core/grouped-by';

export const MEMBER_SOCKET_LIMIT = 50;

interface SignedInSocket {
  data: { claims: { sid: string } };
}

/**
 * The socket to close when a member has too many, given theirs oldest first. A newcomer is never turned away,
 * since the others may be dead. The session with the most gives one up, so a runaway script spares the phone.
 */
export function surplusSocket<Socket extends SignedInSocket>(sockets: Socket[]): Socket | undefined {
  if (sockets.length <= MEMBER_SOCKET_LIMIT) return undefined;
  const bySession = [...groupedBy(sockets, ({ data }) => data.claims.sid).values()];
  return bySession.reduce((most, each) => (each.length > most.length ? each : most))[0];
}
