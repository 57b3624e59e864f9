import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { DeleteAccount } from '@/components/DeleteAccount';
import { OrganisationChoices } from '@/components/OrganisationChoices';
import { Memberships } from '@/components/OrganisationChoices/Memberships';
import { Section } from '@/components/Section';
import { useArrival } from '@/lib/links';
import { useSession } from '@/lib/session/store';
import { useUnsentCount } from '@/lib/unsent';
import { DeferredLeftBehind } from '../../deferred';
import { AuthFrame } from '../components/AuthFrame';
import { SignedInAs } from '../components/SignedInAs';
import { OpenedInvite } from './components/OpenedInvite';

export function WelcomePage(): ReactElement {
  const inviteCode = useArrival((arrival) => arrival.inviteCode);
  const removed = useSession(({ claims, me }) => claims?.orgId !== undefined && !me?.member);
  const leftBehind = useUnsentCount(({ standing }) => standing === 'removed');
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
