import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { clockMinutesBetween, describeStamp, nextStamp } from '@crew/core/schedule/stamps';
import type { Show } from '@crew/core/shows/schemas';
import { formatMinutes } from '@crew/core/time/format';
import { millisecondsOf } from '@crew/core/time/instants';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { useHourCycle } from '@/lib/device/preferences';
import { useNow } from '@/lib/helpers/now';
import { stampQueue } from '@/lib/subjects/schedule/stamp-queue';
import { RealTimesSheet } from './RealTimesSheet';
import type { Stamping } from './use-stamping';

interface Props {
  show: Show;
  item: ScheduleItem;
  /** Given to someone who can stamp. */
  stamping: Stamping | undefined;
}

/** In an item's sheet: when it really happened. Nothing for an item that is still far off. */
export function RealTimes({ show, item, stamping }: Props): ReactElement | null {
  const cycle = useHourCycle();
  const now = useNow();
  const [correcting, setCorrecting] = useState(false);
  const unsent = stampQueue.useEntries(({ itemId }) => itemId === item.id).some(({ refusal }) => !refusal);
  const { happenedAt, endedAt } = item;
  const lines = [
    describeStamp(item, 'happenedAt', show, cycle),
    describeStamp(item, 'endedAt', show, cycle),
    happenedAt && endedAt ? `took ${formatMinutes(clockMinutesBetween(happenedAt, endedAt))}` : '',
  ].filter(Boolean);
  const next = nextStamp(item, now);
  const mayHaveHappened = next !== undefined || millisecondsOf(item.startsAt) < now;
  if (lines.length === 0 && !(stamping && mayHaveHappened)) return null;
  const offer = stamping?.pushOffer(item);

  return (
    <>
      <Field label="What really happened" hint={unsent ? 'Not sent yet' : undefined}>
        {lines.map((line) => (
          <Label key={line}>It {line}</Label>
        ))}
        {stamping && (
          <Row>
            {next && (
              <Button
                label={next === 'happenedAt' ? 'Started now' : 'Ended now'}
                icon={next === 'happenedAt' ? 'play' : 'check'}
                variant="secondary"
                grow
                onPress={() => stamping.stampNow(item, next)}
              />
            )}
            <Button
              label={lines.length > 0 ? 'Correct' : 'Type the times'}
              variant="secondary"
              grow
              onPress={() => setCorrecting(true)}
            />
          </Row>
        )}
      </Field>
      {offer && <Banner icon="fast-forward" message="The day is running late" action={offer} />}
      {correcting && stamping && (
        <RealTimesSheet
          show={show}
          item={item}
          onSave={stamping.correct}
          onClose={() => setCorrecting(false)}
        />
      )}
    </>
  );
}
