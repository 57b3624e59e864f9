import type { Holder } from '@crew/core/passes/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { AddressSheet } from '@/components/roster/AddressSheet';
import { InviteCode } from '@/components/roster/InviteCode';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { askToConfirm, showFailure } from '@/lib/helpers/overlays';
import { removeMember } from '@/lib/subjects/roster';

function describeStanding({ invite, ended }: Holder): string {
  if (invite?.status === 'active')
    return `They are on the roster as ${invite.displayName}, with their hours.`;
  if (invite) return `They are invited at ${invite.email}. Their hours go with them when they accept.`;
  const pass = ended ? 'Their pass has ended.' : 'They can open this day, and nothing else.';
  return `${pass} Add an address to invite them to the roster, with their hours.`;
}

export function HolderSheet({ holder, onClose }: { holder: Holder; onClose: () => void }): ReactElement {
  const { memberId, displayName, invite, ended } = holder;
  const [inviting, setInviting] = useState(false);
  const [mailed, setMailed] = useState<boolean>();

  async function remove(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once. Their messages and hours stay. To keep them from scanning again, replace the code.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (confirmed) await removeMember({ id: memberId }).then(onClose, showFailure);
  }

  const footer = (!ended || !invite) && (
    <Row wrap justify="flex-end">
      {!ended && <Button label="Remove" variant="danger" onPress={remove} />}
      {!invite && <Button label="Add an address" icon="mail" onPress={() => setInviting(true)} />}
    </Row>
  );
  return (
    <Sheet title={displayName} footer={footer} onClose={onClose}>
      <Label>{describeStanding(holder)}</Label>
      {invite && <InviteCode member={invite} mailed={mailed} />}
      {inviting && (
        <AddressSheet
          memberId={memberId}
          name={displayName}
          onInvited={(made) => setMailed(made.mailed)}
          onClose={() => setInviting(false)}
        />
      )}
    </Sheet>
  );
}
