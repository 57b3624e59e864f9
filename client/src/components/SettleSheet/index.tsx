import type { SettledTimes, UnsettledTime } from '@crew/core/time/settle';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';

interface Props {
  times: UnsettledTime[];
  onSettle: (settled: SettledTimes) => void;
  onClose: () => void;
}

function soleChoices(times: UnsettledTime[]): Record<string, string> {
  return Object.fromEntries(
    times.flatMap(({ key, choices: [only, other] }) => (only && !other ? [[key, only.instant]] : [])),
  );
}

/** Asks what to do with each time that lands in a clock change. */
export function SettleSheet({ times, onSettle, onClose }: Props): ReactElement {
  const [chosen, setChosen] = useState(() => soleChoices(times));
  const settled = Object.entries(chosen).map(([key, instant]) => ({ key, instant }));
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
      {times.map(({ key, name, reason, choices }) => (
        <Field key={key} label={name} hint={`${reason}.`}>
          <ChipRow
            label={name}
            options={choices.map(({ instant, label }) => ({ value: instant, label }))}
            value={chosen[key]}
            onChange={(instant) => setChosen({ ...chosen, [key]: instant })}
          />
        </Field>
      ))}
    </Sheet>
  );
}
