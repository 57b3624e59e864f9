import { useEffect, useState, type ReactElement } from 'react';
import { Backdrop } from '@/components/Backdrop';
import { EmptyState } from '@/components/EmptyState';
import { useSession } from '@/lib/session/store';
import { loadAppRules, useZoneRules } from '@/lib/sync/zone-rules';
import { AuthFrame } from './(auth)/components/AuthFrame';

/** Holds back a signed-in person's screens in a browser that has no time zone rules yet. */
export function ZoneRulesGate({ children }: { children: ReactElement }): ReactElement {
  const signedIn = useSession((state) => state.token !== undefined);
  const hasRules = useZoneRules((state) => state.rules !== undefined);
  return hasRules || !signedIn ? children : <LoadingRules />;
}

function LoadingRules(): ReactElement {
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) loadAppRules().catch(() => setFailed(true));
  }, [failed]);

  if (!failed) return <Backdrop />;
  return (
    <AuthFrame>
      <EmptyState
        icon="wifi-off"
        title="No connection"
        hint="This device needs the time zone rules before it can show a time. Nothing on it has been lost."
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: () => setFailed(false) }}
      />
    </AuthFrame>
  );
}
