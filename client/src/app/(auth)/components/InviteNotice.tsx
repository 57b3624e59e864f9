import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { appInviteLink, useArrival } from '@/lib/links';
import { ASKS_FOR_SERVER, serverUrl } from '@/lib/session/server-address';

/** Tells someone who came by an invite link that it is being kept for them. */
export function InviteNotice(): ReactElement | null {
  const code = useArrival((arrival) => arrival.inviteCode);
  if (!code) return null;
  const handOver = { label: 'Open in app', onPress: () => openURL(appInviteLink(serverUrl(), code)) };
  return (
    <Banner
      tone="info"
      icon="mail"
      message="You have an invite. Sign up or sign in to accept it."
      action={ASKS_FOR_SERVER ? undefined : handOver}
    />
  );
}
