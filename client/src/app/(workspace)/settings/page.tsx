import { PASS_DAYS } from '@crew/core/passes/schemas';
import type { ReactElement } from 'react';
import { DeleteAccount } from '@/components/accounts/DeleteAccount';
import { PasswordForm } from '@/components/accounts/PasswordForm';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { useHasPass, useMe } from '@/lib/session';
import { askToSignOut } from '@/lib/session/sign-out';
import { AddressProof } from './components/AddressProof';
import { CalendarFeedSettings } from './components/CalendarFeedSettings';
import { DeleteOrganisation } from './components/DeleteOrganisation';
import { DisplaySettings } from './components/DisplaySettings';
import { InstallSettings } from './components/InstallSettings';
import { About } from './components/About';
import { NotificationSettings } from './components/NotificationSettings';
import { ProfileSettings } from './components/ProfileSettings';

export function SettingsPage(): ReactElement {
  const { member, mailHeld } = useMe();
  const isOwner = member.role === 'owner';
  const signOut = <Button label="Sign out" icon="log-out" variant="secondary" onPress={askToSignOut} />;
  if (useHasPass()) {
    return (
      <Screen title="Settings" scroll narrow>
        <Section
          title={member.displayName}
          hint={`Your day pass works in this browser, until ${PASS_DAYS} days after the day is over. Log your hours by then.`}
        />
        <NotificationSettings />
        <DisplaySettings />
        <About />
        {signOut}
      </Screen>
    );
  }
  return (
    <Screen title="Settings" scroll narrow>
      {isOwner && mailHeld && <AddressProof />}
      <ProfileSettings />
      <NotificationSettings />
      <InstallSettings />
      <DisplaySettings />
      <CalendarFeedSettings />
      <Section
        title="Password"
        hint="Changing it signs out your other devices and turns off your calendar feed."
      >
        <PasswordForm />
      </Section>
      <About />
      {signOut}
      {isOwner && <DeleteOrganisation />}
      <DeleteAccount Frame={Sheet} />
    </Screen>
  );
}
