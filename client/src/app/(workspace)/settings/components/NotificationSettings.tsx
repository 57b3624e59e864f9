import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchField';
import { NotificationPrompt } from '@/components/talkback/NotificationPrompt';
import { NOTIFICATION_TOGGLES, usePermission } from '@/lib/device/notifications';
import { setPreferences, usePreferences } from '@/lib/device/preferences';
import { showFailure } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { saveProfile, useInstallation } from '@/lib/session/account';

const UNAVAILABLE =
  'This browser shows notifications only at an https address, and on an iPhone only once the app is installed.';

export function NotificationSettings(): ReactElement {
  const permission = usePermission();
  const chosen = usePreferences((preferences) => preferences.notifications);
  const { mailWhenAway } = useMe().user;
  const mailConfigured = useInstallation()?.mailConfigured;
  const mail = useMutation({ mutationFn: saveProfile, onError: showFailure });

  return (
    <Section title="Notifications" hint="They arrive while the app is running. A closed app cannot be woken.">
      <NotificationPrompt />
      {permission === 'unavailable' && <Banner icon="bell-off" message={UNAVAILABLE} />}
      {permission === 'granted' &&
        NOTIFICATION_TOGGLES.map(({ name, label }) => (
          <SwitchRow
            key={name}
            label={label}
            value={chosen[name] !== false}
            onChange={(on) => setPreferences({ notifications: { ...chosen, [name]: on } })}
          />
        ))}
      {mailConfigured && (
        <SwitchRow
          label="Mail me when I am not connected"
          hint="Announcements, cancellations, and time or call changes in the next 48 hours"
          value={mail.isPending ? !mailWhenAway : mailWhenAway}
          onChange={(on) => mail.mutate({ mailWhenAway: on })}
        />
      )}
    </Section>
  );
}
