import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useInstallation } from '@/lib/session/account';

/** Warns that an invite cannot be opened on a phone while the server listens on its own machine only. */
export function LoopbackNotice(): ReactElement | null {
  const installation = useInstallation();
  if (!installation?.loopbackOnly || installation.publicUrl) return null;
  return (
    <Banner
      tone="info"
      message="Only this computer can reach the server. To let phones in, start it with HOST=0.0.0.0 and PUBLIC_URL set to the address they should use."
    />
  );
}
