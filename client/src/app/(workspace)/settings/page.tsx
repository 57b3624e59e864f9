import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { PasswordForm } from '@/components/PasswordForm';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { askToSignOut } from '@/lib/session/sign-out';
import { CalendarFeedSettings } from './components/CalendarFeedSettings';
import { DisplaySettings } from './components/DisplaySettings';
import { InstallSettings } from './components/InstallSettings';
import { NotificationSettings } from './components/NotificationSettings';
import { ProfileSettings } from './components/ProfileSettings';

export function SettingsPage(): ReactElement {
  return (
    <Screen title="Settings" scroll narrow>
      <ProfileSettings />
      <NotificationSettings />
      <InstallSettings />
      <DisplaySettings />
      <CalendarFeedSettings />
      <Section title="Password" hint="Changing it signs out your other devices.">
        <PasswordForm />
      </Section>
      <Button label="Sign out" icon="log-out" variant="secondary" onPress={askToSignOut} />
    </Screen>
  );
}
