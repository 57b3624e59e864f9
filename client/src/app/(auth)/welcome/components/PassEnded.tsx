import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { setInviteCode } from '@/lib/device/links';
import { askToSignOut } from '@/lib/session/sign-out';

/** A day pass is no account, so its holder leaves it before they accept an invite. */
export function PassEnded({ inviteCode }: { inviteCode: string | undefined }): ReactElement {
  const leave = (): Promise<void> => askToSignOut().then(() => setInviteCode(inviteCode));
  return inviteCode ? (
    <Section
      title="You have an invite"
      hint="Sign out of your day pass, then sign up or sign in to accept it."
    >
      <Button label="Sign out" onPress={leave} />
      <Button label="Not now" variant="secondary" onPress={() => setInviteCode(undefined)} />
    </Section>
  ) : (
    <Section title="Your day pass has ended" hint="The production office keeps the hours that you sent.">
      <Button label="Sign out" onPress={leave} />
    </Section>
  );
}
