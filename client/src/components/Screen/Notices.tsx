import { formatDayAndTime, formatTime } from '@crew/core/time/format';
import { dateIn, deviceZone } from '@crew/core/time/zones';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useConnection, useOnline } from '@/lib/connection';
import { useNow } from '@/lib/now';
import { useHourCycle } from '@/lib/preferences';
import { useWebApp } from '@/lib/web-app/store';

/** What is true of the whole app: that it is offline, or that a new version is waiting. */
export function Notices(): ReactElement | null {
  const online = useOnline();
  const reload = useWebApp((state) => state.reload);
  if (!useIsFocused()) return null;
  return (
    <>
      {!online && <OfflineNotice />}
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

function OfflineNotice(): ReactElement {
  const syncedAt = useConnection((state) => state.lastSyncedAt);
  const cycle = useHourCycle();
  const now = useNow();
  if (syncedAt === undefined) return <Banner icon="wifi-off" message="Offline" />;

  const zone = deviceZone();
  const format = dateIn(syncedAt, zone) === dateIn(now, zone) ? formatTime : formatDayAndTime;
  return <Banner icon="wifi-off" message={`Offline · last synced ${format(syncedAt, zone, cycle)}`} />;
}
