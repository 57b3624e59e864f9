import { reloadAppAsync } from 'expo';
import type { ComponentType, ReactElement } from 'react';
import { Backdrop } from '@/components/Backdrop';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/QueryState/Loading';
import { Screen } from '@/components/Screen';
import { useCode, type LazyCode } from '@/lib/helpers/lazy-code';
import { useOnline } from '@/lib/sync/connection';
import { entryCode } from './code';

/** Long enough for the first screen to be drawn and to have asked for its data. */
const HEAD_START_MS = 500;

/** Stands in for a screen whose code is fetched later, and takes the same props. */
export function deferred<Exports, Name extends keyof Exports>(
  code: LazyCode<Exports>,
  name: Name,
): Exports[Name] {
  function Deferred(props: object): ReactElement {
    const { loaded, failed } = useCode(code);
    if (failed) return <NotFetched />;
    if (!loaded)
      return (
        <Backdrop>
          <Loading />
        </Backdrop>
      );
    const Page = loaded[name] as ComponentType<object>;
    return <Page {...props} />;
  }
  return Deferred as Exports[Name];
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
  const { loaded, failed } = useCode(entryCode);
  if (loaded) return <loaded.LeftBehind />;
  return failed ? <Banner message="What you had not sent is kept. Reload to read it." /> : <Loading />;
}

export function DeferredBackground(): ReactElement | null {
  const { loaded } = useCode(entryCode, HEAD_START_MS);
  return loaded ? <loaded.Background /> : null;
}

export function DeferredHoursNotice(): ReactElement | null {
  const { loaded } = useCode(entryCode, HEAD_START_MS);
  return loaded ? <loaded.HoursNotice /> : null;
}

/** The socket and the outbox open once their code is here, and a member needs them behind a prompt too. */
export function DeferredConnection(): null {
  useCode(entryCode, HEAD_START_MS);
  return null;
}
