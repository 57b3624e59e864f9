import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { ChipRow, type Choice } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchField';
import { NotificationPrompt } from '@/components/talkback/NotificationPrompt';
import { NOTIFICATION_TOGGLES, usePermission } from '@/lib/device/notifications';
import { setPreferences, usePreferences } from '@/lib/device/preferences';
import { HAS_REMINDERS } from '@/lib/device/reminders';
import { reminderMinutesOf } from '@/lib/device/reminders/lead';
import { showFailure } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { saveProfile, useInstallation } from '@/lib/session/account';

const UNAVAILABLE =
  'This browser shows notifications only at an https address, and on an iPhone only once the app is installed.';

const HINT = HAS_REMINDERS
  ? 'They arrive at once while the app is running. A closed app looks for them only when this phone lets it, which can be hours apart.'
  : 'They arrive while the app is running. A closed app cannot be woken.';

const REMINDERS: Choice<number>[] = [
  { value: 0, label: 'Off' },
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
  { value: 60, label: '1 h' },
  { value: 120, label: '2 h' },
];

export function NotificationSettings(): ReactElement {
  const permission = usePermission();
  const chosen = usePreferences((preferences) => preferences.notifications);
  const reminderMinutes = usePreferences(reminderMinutesOf);
  const { mailWhenAway, email } = useMe().user;
  const mailConfigured = useInstallation()?.mailConfigured;
  const mail = useMutation({ mutationFn: saveProfile, onError: showFailure });

  return (
    <Section title="Notifications" hint={HINT}>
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
      {permission === 'granted' && HAS_REMINDERS && (
        <Field
          label="Remind me before my call"
          hint="It sounds with no signal, at the time that this phone last heard."
        >
          <ChipRow
            label="Remind me before my call"
            options={REMINDERS}
            value={reminderMinutes}
            onChange={(minutes) => setPreferences({ reminderMinutes: minutes })}
          />
        </Field>
      )}
      {mailConfigured && email !== '' && (
        <SwitchRow
          label="Mail me when the app cannot reach me"
          hint="Announcements, cancellations, and time or call changes in the next 48 hours"
          value={mail.isPending ? !mailWhenAway : mailWhenAway}
          onChange={(on) => mail.mutate({ mailWhenAway: on })}
        />
      )}
    </Section>
  );
}
