import { isTemporary } from '@crew/core/refusal';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { appInviteLink, useArrival } from '@/lib/device/links';
import { ASKS_FOR_SERVER, serverUrl } from '@/lib/session/server-address';
import { describeInvite, useInvitePreview } from '@/lib/subjects/invites';

/** Tells someone who came by an invite link whose it is, and that it is being kept for them. */
export function InviteNotice(): ReactElement | null {
  const code = useArrival((arrival) => arrival.inviteCode);
  return code ? <Notice code={code} /> : null;
}

function Notice({ code }: { code: string }): ReactElement {
  const { data: invite, error } = useInvitePreview(code);
  if (error && !isTemporary(error)) {
    return (
      <Banner message="This invite has been used or has expired. If you used it, sign in to see your shows." />
    );
  }
  const handOver = { label: 'Open in app', onPress: () => openURL(appInviteLink(serverUrl(), code)) };
  return (
    <Banner
      tone="info"
      icon="mail"
      message={`${invite ? describeInvite(invite) : 'You have an invite.'} Sign up or sign in to accept it.`}
      action={ASKS_FOR_SERVER ? undefined : handOver}
    />
  );
}
