import { isManager } from '@crew/core/members/roles';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Backdrop } from '@/components/Backdrop';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { startCrashReports } from '@/lib/device/crash-reports';
import { useArrival } from '@/lib/device/links';
import { useInterruption } from '@/lib/helpers/leave-guard/interrupted';
import { meQuery, useInstallation } from '@/lib/session/account';
import { useSignInCode } from '@/lib/session/sign-in-code';
import { askToSignOut } from '@/lib/session/sign-out';
import { scopeOf, useSession } from '@/lib/session/store';
import { AuthFrame } from '../(auth)/components/AuthFrame';
import { DeferredConnection } from '../deferred';
import { entryCode } from '../deferred/code';
import { stepFor, AuthScreens } from './AuthScreens';
import { Workspace } from './Workspace';

/** Chooses between signing in and the workspace. Nothing mounted outlives its account and organisation. */
export function Gate(): ReactElement {
  const scope = useSession(({ restored, claims }) => (restored ? scopeOf(claims) : undefined));
  const role = useSession(({ me }) => me?.member?.role);
  const inviteCode = useArrival((arrival) => arrival.inviteCode);
  useInterruption(role && [scope, isManager(role), inviteCode].join());
  return scope === undefined ? <Backdrop /> : <Scope key={scope} />;
}

function Scope(): ReactElement {
  const signedIn = useSession((state) => state.token !== undefined);
  const me = useSession((state) => state.me);
  const invited = useArrival((arrival) => arrival.inviteCode !== undefined);
  const offersPassword = useSignInCode((state) => state.offersPassword);
  const account = useQuery({ ...meQuery, enabled: signedIn, refetchOnMount: 'always' });

  const dsn = useInstallation()?.sentryDsn;
  useEffect(() => {
    if (dsn) startCrashReports(entryCode.load, dsn);
  }, [dsn]);

  if (signedIn && !me) {
    return (
      <AuthFrame>
        <QueryState query={account}>{() => null}</QueryState>
        {account.isError && <Button label="Sign out" variant="secondary" onPress={askToSignOut} />}
      </AuthFrame>
    );
  }
  const step = me ? stepFor(me, invited, offersPassword) : 'sign-in';
  if (!step) return <Workspace />;
  return (
    <>
      <AuthScreens step={step} />
      {me?.member && <DeferredConnection />}
    </>
  );
}
