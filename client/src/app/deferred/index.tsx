import { reloadAppAsync } from 'expo';
import type { ComponentType, ReactElement } from 'react';
import { Backdrop } from '@/components/Backdrop';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/QueryState/Loading';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/lib/sync/connection';
import { useDeferred } from './store';
import type { DeferredEntry, DeferredScreen } from './types';

/** Stands in for a screen of the lazy entry, and takes the same props. */
export function deferred<Name extends DeferredScreen>(name: Name): DeferredEntry[Name] {
  function Deferred(props: object): ReactElement {
    const { entry, failed } = useDeferred(true);
    if (failed) return <NotFetched />;
    if (!entry)
      return (
        <Backdrop>
          <Loading />
        </Backdrop>
      );
    const Page = entry[name] as ComponentType<object>;
    return <Page {...props} />;
  }
  return Deferred as DeferredEntry[Name];
}

function NotFetched(): ReactElement {
  // While online, the likely cause is that the server has moved on to a newer version.
  const action = useOnline() ? { label: 'Reload', onPress: reloadAppAsync } : undefined;
  return (
    <Screen title="Not loaded" back>
      <EmptyState
        icon="wifi-off"
        title="This screen could not be loaded"
        hint="It opens once the server is in reach."
        action={action}
      />
    </Screen>
  );
}

export function DeferredLeftBehind(): ReactElement {
  const { entry, failed } = useDeferred(true);
  if (entry) return <entry.LeftBehind />;
  return failed ? <Banner message="What you had not sent is kept. Reload to read it." /> : <Loading />;
}

export function DeferredBackground(): ReactElement | null {
  const { entry } = useDeferred(false);
  return entry ? <entry.Background /> : null;
}

export function DeferredHoursNotice(): ReactElement | null {
  const { entry } = useDeferred(false);
  return entry ? <entry.HoursNotice /> : null;
}

/** The socket and the outbox open once their code is here, and a member needs them behind a prompt too. */
export function DeferredConnection(): null {
  useDeferred(false);
  return null;
}
