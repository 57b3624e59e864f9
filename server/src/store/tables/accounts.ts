import type { Member, Organisation } from '@crew/core/members/schemas';
import type { Generated } from 'kysely';
import type { Flag } from './flag';

export interface AccountTables {
  organisations: Organisation;
  /** Who deleted one, while their account lasts. A server that has had an organisation is not new again. */
  organisationDeletions: { id: string; userId: string | null };
  users: {
    id: string;
    email: string;
    displayName: string;
    phone: string | null;
    passwordHash: string | null;
    passwordCleared: Generated<Flag>;
    /** Set by the first code sign-in. */
    emailProven: Generated<Flag>;
    mailWhenAway: Generated<Flag>;
    lastOrgId: string | null;
    createdAt: string;
  };
  sessions: { id: string; userId: string; codeUsedAt: string | null; expiresAt: string };
  /** One for each network that asked, so that a stranger's request does not replace the holder's code. */
  signInCodes: { email: string; network: string; digest: string; tries: number; expiresAt: string };
  /** Where the account has been used. */
  familiarNetworks: { userId: string; network: string; expiresAt: string };
  /** The name is a copy of the user's, so that it stays on a removed member's messages. */
  members: Omit<Member, 'phone'> & {
    sortName: string;
    usedInviteCode: string | null;
    /** The number on their invite, which stands in until they save one of their own. */
    listedPhone: string | null;
    inherited: Generated<Flag>;
  };
  /** Who is connected to each server process that shares a PostgreSQL database. */
  processes: { id: string; connectedMemberIds: string; seenAt: string };
}
