import type { DayPass } from '@crew/core/passes/schemas';
import { nounOfDay } from '@crew/core/shows/names';
import { isUpcoming } from '@crew/core/shows/over';
import type { Show } from '@crew/core/shows/schemas';
import { formatDayAndTime, zoneIfAway } from '@crew/core/time/format';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { QrPanel } from '@/components/QrPanel';
import { LoopbackNotice } from '@/components/roster/LoopbackNotice';
import { Row } from '@/components/Row';
import { copyText } from '@/lib/device/clipboard';
import { useHourCycle } from '@/lib/device/preferences';
import { printDoorSign } from '@/lib/device/printing/door-sign';
import { useNow } from '@/lib/helpers/now';
import { askToConfirm, showFailure } from '@/lib/helpers/overlays';
import { closePass, openPass } from '@/lib/subjects/passes';
import { useOnline } from '@/lib/sync/connection';

const message = 'The code on the door stops working. Those who have joined stay.';

export function PassPanel({ show, pass }: { show: Show; pass: DayPass | null }): ReactElement {
  const cycle = useHourCycle();
  const offline = !useOnline();
  const over = !isUpcoming(show, useNow());
  const opening = useMutation({ mutationFn: () => openPass(show.id), onError: showFailure });
  const closing = useMutation({ mutationFn: closePass, onError: showFailure });

  if (over || show.status === 'cancelled') {
    const why = `This ${nounOfDay(show)} is ${over ? 'over' : 'cancelled'}`;
    return <Banner tone="info" message={`${why}, so nobody else can join.`} />;
  }
  if (!pass) {
    return (
      <>
        <Label>
          Put one QR code on the door. Local hands scan it, type a name, and get this day’s schedule and
          talkback, with no account.
        </Label>
        <Button
          label="Make a code"
          icon="grid"
          disabled={offline}
          loading={opening.isPending}
          onPress={() => opening.mutate()}
        />
      </>
    );
  }

  async function replace(): Promise<void> {
    if (await askToConfirm({ title: 'Replace the code?', message, confirmLabel: 'Replace', danger: true }))
      opening.mutate();
  }
  async function close(open: DayPass): Promise<void> {
    if (await askToConfirm({ title: 'Close the code?', message, confirmLabel: 'Close it', danger: true }))
      closing.mutate(open);
  }

  return (
    <>
      <QrPanel
        url={pass.url}
        label="QR code of the day pass"
        caption={`Anyone who scans it can join, until ${formatDayAndTime(pass.admitsUntil, show.timezone, cycle)}${zoneIfAway(pass.admitsUntil, show.timezone)}`}
      >
        <Button
          label="Print for the door"
          icon="printer"
          onPress={() => printDoorSign(show, pass).catch(showFailure)}
        />
        <Button label="Copy link" icon="link" variant="secondary" onPress={() => copyText(pass.url)} />
      </QrPanel>
      <Row wrap justify="center">
        <Button
          label="Replace code"
          variant="plain"
          disabled={offline}
          loading={opening.isPending}
          onPress={replace}
        />
        <Button
          label="Close code"
          variant="plain"
          disabled={offline}
          loading={closing.isPending}
          onPress={() => close(pass)}
        />
      </Row>
      <LoopbackNotice />
    </>
  );
}
