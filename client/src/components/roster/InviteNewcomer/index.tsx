import type { Invite } from '@crew/core/members/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { InviteCode } from '@/components/roster/InviteCode';
import { InviteSheet } from '@/components/roster/InviteSheet';
import { LoopbackNotice } from '@/components/roster/LoopbackNotice';
import { Sheet } from '@/components/Sheet';

/** Invites someone who is not on the roster yet, without leaving the list they are missing from. */
export function InviteNewcomer({ onInvited }: { onInvited: (invite: Invite) => void }): ReactElement {
  const [inviting, setInviting] = useState(false);
  const [invite, setInvite] = useState<Invite>();
  const closeCode = (): void => setInvite(undefined);

  function showCode(made: Invite): void {
    if (made.inviteCode) setInvite(made);
    onInvited(made);
  }

  return (
    <>
      <Button label="Invite someone" icon="user-plus" variant="secondary" onPress={() => setInviting(true)} />
      {inviting && <InviteSheet onInvited={showCode} onClose={() => setInviting(false)} />}
      {invite && (
        <Sheet
          title={invite.displayName}
          footer={<Button label="Done" onPress={closeCode} />}
          onClose={closeCode}
        >
          <InviteCode member={invite} mailed={invite.mailed} />
          <LoopbackNotice />
        </Sheet>
      )}
    </>
  );
}
