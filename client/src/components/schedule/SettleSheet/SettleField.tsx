import type { HourCycle } from '@crew/core/time/format';
import type { UnsettledTime } from '@crew/core/time/settle';
import {
  instantOf,
  NO_TIME,
  readField,
  type FieldContext,
  type TypedTime,
} from '@crew/core/typed-time/field';
import type { ReactElement } from 'react';
import { ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { TimeField } from '@/components/TimeField';

const ANOTHER = 'another';

/** One of the instants on offer, or a time that is being typed. */
export type Answer = string | TypedTime | undefined;

function contextOf({ day, clock }: UnsettledTime, cycle: HourCycle): FieldContext {
  return { day, near: clock, cycle };
}

export function instantAnswered(time: UnsettledTime, answer: Answer, cycle: HourCycle): string | null {
  return typeof answer === 'object' ? instantOf(readField(answer, contextOf(time, cycle))) : (answer ?? null);
}

interface Props {
  time: UnsettledTime;
  answer: Answer;
  cycle: HourCycle;
  onChange: (answer: Answer) => void;
}

export function SettleField({ time, answer, cycle, onChange }: Props): ReactElement {
  const { name, reason, choices } = time;
  const typed = typeof answer === 'object' ? answer : undefined;
  const offered = choices.map(({ instant, label }) => ({ value: instant, label }));
  return (
    <>
      <Field label={name} hint={`${reason}.`}>
        <ChipRow
          label={name}
          options={[...offered, { value: ANOTHER, label: 'Another time' }]}
          value={typeof answer === 'object' ? ANOTHER : answer}
          onChange={(value) => onChange(value === ANOTHER ? (typed ?? NO_TIME) : value)}
        />
      </Field>
      {typed && (
        <TimeField
          label={`Time for ${name}`}
          value={typed}
          onChange={onChange}
          context={contextOf(time, cycle)}
          autoFocus
        />
      )}
    </>
  );
}
