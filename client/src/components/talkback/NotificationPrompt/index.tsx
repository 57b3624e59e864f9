import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { registerDevice, usePermission } from '@/lib/device/notifications';
import { notifier } from '@/lib/device/notifications/notifier';
import { showFailure } from '@/lib/helpers/overlays';

/** Offers notifications until they have been asked for, and says how to allow them once refused. */
export function NotificationPrompt(): ReactElement | null {
  const permission = usePermission();
  if (permission === 'refused')
    return <Banner icon="bell-off" message={`Notifications are off. ${notifier.hint}`} />;
  if (permission !== 'unasked') return null;
  return (
    <Banner
      tone="info"
      icon="bell"
      message="Get a notification when a time moves or someone writes"
      action={{ label: 'Turn on', onPress: () => void registerDevice().catch(showFailure) }}
    />
  );
}
