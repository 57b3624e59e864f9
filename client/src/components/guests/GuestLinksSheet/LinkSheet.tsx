import type { GuestLink } from '@crew/core/guests/schemas';
import { formatDayAndTime } from '@crew/core/time/format';
import { deviceZone } from '@crew/core/time/zones';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { QrPanel } from '@/components/QrPanel';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { copyText } from '@/lib/device/clipboard';
import { useHourCycle } from '@/lib/device/preferences';
import { useNow } from '@/lib/helpers/now';
import { askToConfirm, showFailure, showToast } from '@/lib/helpers/overlays';
import { revokeGuestLink } from '@/lib/subjects/guest-links';
import { describeContents, describeOpening, hasEnded, nameOfLink } from './wording';

interface Props {
  link: GuestLink;
  onEdit: () => void;
  onClose: () => void;
}

export function LinkSheet({ link, onEdit, onClose }: Props): ReactElement {
  const cycle = useHourCycle();
  const ended = hasEnded(link, useNow());
  const end = formatDayAndTime(link.endsAt, deviceZone(), cycle);
  const revoking = useMutation({
    mutationFn: () => revokeGuestLink(link),
    onSuccess: () => showToast('Link revoked'),
    onError: showFailure,
  });

  async function revoke(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Revoke this link?',
      message:
        'It stops working for everyone who has it, and pages that are open end. This cannot be undone.',
      confirmLabel: 'Revoke link',
      danger: true,
    });
    if (confirmed) revoking.mutate();
  }

  const footer = (
    <Row wrap justify="flex-end">
      <Button label="Revoke" variant="plain" loading={revoking.isPending} onPress={revoke} />
      {!ended && <Button label="Edit" icon="edit-2" variant="secondary" onPress={onEdit} />}
      {!ended && <Button label="Copy link" icon="link" onPress={() => copyText(link.url)} />}
    </Row>
  );
  return (
    <Sheet title={nameOfLink(link)} onClose={onClose} footer={footer}>
      {ended ? (
        <Banner message={`This link ended on ${end}.`} />
      ) : (
        <QrPanel
          url={link.url}
          label="QR code of the guest link"
          caption={`Anyone who has it can read it, until ${end}`}
        >
          <Button
            label="View as a guest"
            icon="eye"
            variant="secondary"
            onPress={() => Linking.openURL(`${link.url}?preview=1`).catch(showFailure)}
          />
        </QrPanel>
      )}
      <Label>{describeContents(link)}</Label>
      <Label variant="meta">{describeOpening(link, cycle)}</Label>
    </Sheet>
  );
}
