import { counted } from '@crew/core/counted';
import { formatDayAndTime, formatTime } from '@crew/core/time/format';
import { dateIn, deviceZone } from '@crew/core/time/zones';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useHourCycle } from '@/lib/device/preferences';
import { useWebApp } from '@/lib/device/web-app/store';
import { useNow } from '@/lib/helpers/now';
import { useConnection, useOnline } from '@/lib/sync/connection';
import { isOutstanding, needsAttention, useUnsentCount } from '@/lib/sync/unsent';

/** What is true of the whole app: that it is offline, that something is unsent, or that a new version is waiting. */
export function Notices(): ReactElement | null {
  const online = useOnline();
  const reload = useWebApp((state) => state.reload);
  const navigation = useNavigation();
  const onUnsent = useRoute().name === 'Unsent';
  const unsent = useUnsentCount(online ? needsAttention : isOutstanding);
  if (!useIsFocused()) return null;

  // On top of the screen, so that a form beneath keeps what was typed.
  const openUnsent = (): void => navigation.navigate('Unsent');
  const pending = unsent > 0 && !onUnsent;
  return (
    <>
      {!online && (
        <OfflineNotice action={pending ? { label: `${unsent} unsent`, onPress: openUnsent } : undefined} />
      )}
      {online && pending && (
        <Banner
          icon="upload-cloud"
          message={`${counted(unsent, 'unsent item needs', 'unsent items need')} you`}
          action={{ label: 'See why', onPress: openUnsent }}
        />
      )}
      {reload && (
        <Banner
          tone="info"
          icon="download"
          message="A new version is ready"
          action={{ label: 'Reload', onPress: reload }}
        />
      )}
    </>
  );
}

function OfflineNotice({ action }: Pick<ComponentProps<typeof Banner>, 'action'>): ReactElement {
  const syncedAt = useConnection((state) => state.lastSyncedAt);
  const cycle = useHourCycle();
  const now = useNow();
  if (syncedAt === undefined) return <Banner icon="wifi-off" message="Offline" action={action} />;

  const zone = deviceZone();
  const format = dateIn(syncedAt, zone) === dateIn(now, zone) ? formatTime : formatDayAndTime;
  return (
    <Banner
      icon="wifi-off"
      message={`Offline · last synced ${format(syncedAt, zone, cycle)}`}
      action={action}
    />
  );
}
