import type { ReactElement } from 'react';
import { DeleteAccount } from '@/components/accounts/DeleteAccount';
import { OrganisationChoices } from '@/components/accounts/OrganisationChoices';
import { Memberships } from '@/components/accounts/OrganisationChoices/Memberships';
import { Banner } from '@/components/Banner';
import { Section } from '@/components/Section';
import { useArrival } from '@/lib/device/links';
import { useHasPass } from '@/lib/session';
import { useSession } from '@/lib/session/store';
import { useUnsentCount } from '@/lib/sync/unsent';
import { DeferredLeftBehind } from '../../deferred';
import { AuthFrame } from '../components/AuthFrame';
import { SignedInAs } from '../components/SignedInAs';
import { OpenedInvite } from './components/OpenedInvite';
import { PassEnded } from './components/PassEnded';

export function WelcomePage(): ReactElement {
  const inviteCode = useArrival((arrival) => arrival.inviteCode);
  const removed = useSession(({ claims, me }) => claims?.orgId !== undefined && !me?.member);
  const leftBehind = useUnsentCount(({ standing }) => standing === 'removed');
  if (useHasPass()) {
    return (
      <AuthFrame>
        {leftBehind > 0 && <DeferredLeftBehind />}
        <PassEnded inviteCode={inviteCode} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame>
      {removed && <Banner message="You are no longer a member of that organisation." />}
      {leftBehind > 0 && <DeferredLeftBehind />}
      {inviteCode ? (
        <>
          <OpenedInvite key={inviteCode} code={inviteCode} />
          <Memberships />
        </>
      ) : (
        <OrganisationChoices />
      )}
      <SignedInAs />
      {!inviteCode && <DeleteAccount Frame={Section} />}
    </AuthFrame>
  );
}
