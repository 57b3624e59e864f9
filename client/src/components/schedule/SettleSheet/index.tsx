import type { SettledTimes, UnsettledTime } from '@crew/core/time/settle';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { useHourCycle } from '@/lib/device/preferences';
import { instantAnswered, SettleField, type Answer } from './SettleField';

interface Props {
  times: UnsettledTime[];
  onSettle: (settled: SettledTimes) => void;
  onClose: () => void;
}

function soleChoices(times: UnsettledTime[]): Record<string, Answer> {
  return Object.fromEntries(
    times.flatMap(({ key, choices: [only, other] }) => (only && !other ? [[key, only.instant]] : [])),
  );
}

/** Asks what to do with each time that lands in a clock change. */
export function SettleSheet({ times, onSettle, onClose }: Props): ReactElement {
  const cycle = useHourCycle();
  const [answers, setAnswers] = useState(() => soleChoices(times));
  const settled = times.flatMap((time) => {
    const instant = instantAnswered(time, answers[time.key], cycle);
    return instant ? { key: time.key, instant } : [];
  });
  return (
    <Sheet
      title="Times to settle"
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button
            label="Use these times"
            disabled={settled.length < times.length}
            onPress={() => onSettle(settled)}
          />
        </>
      }
    >
      <Label>The clocks change that night. Nothing is saved until each of these has a time.</Label>
      {times.map((time) => (
        <SettleField
          key={time.key}
          time={time}
          answer={answers[time.key]}
          cycle={cycle}
          onChange={(answer) => setAnswers({ ...answers, [time.key]: answer })}
        />
      ))}
    </Sheet>
  );
}
