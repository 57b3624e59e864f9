import type { Me } from '@crew/core/accounts/schemas';
import { isManager } from '@crew/core/members/roles';
import type { Member, Organisation } from '@crew/core/members/schemas';
import { useSession } from './store';

interface WorkspaceMe extends Me {
  member: Member;
  organisation: Organisation;
}

export function isInOrganisation(me: Me | undefined): me is WorkspaceMe {
  return Boolean(me?.member && me.organisation);
}

function inOrganisation(me: Me | undefined): WorkspaceMe {
  if (!isInOrganisation(me)) throw new Error('Sign in to an organisation first.');
  return me;
}

/** Who is signed in. For the workspace, which is mounted only while they are an active member. */
export function useMe(): WorkspaceMe {
  return inOrganisation(useSession((state) => state.me));
}

export function getMe(): WorkspaceMe {
  return inOrganisation(useSession.getState().me);
}

export function useIsManager(): boolean {
  return useSession((state) => isManager(state.me?.member?.role));
}

/** Whether the person signed in is a local hand with a day pass, to whom most routes are closed. */
export function useHasPass(): boolean {
  return useSession((state) => state.claims?.role === 'local');
}
