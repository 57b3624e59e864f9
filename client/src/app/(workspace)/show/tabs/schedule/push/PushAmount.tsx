import { shiftInput } from '@crew/core/schedule/schemas';
import { readWholeNumber } from '@crew/core/typed-number';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Row } from '@/components/Row';
import { MinuteButtons } from '../MinuteButtons';

const USUAL_PUSHES = [-5, 5, 10, 20, 30];
// A number pad has no minus key.
const DIRECTIONS = [
  { value: 1, label: 'Later' },
  { value: -1, label: 'Earlier' },
];

interface Props {
  /** Zero while there is no usable amount. */
  minutes: number;
  onChange: (minutes: number) => void;
}

export function PushAmount({ minutes, onChange }: Props): ReactElement {
  const [other, setOther] = useState<{ text: string; sign: number; error?: string } | undefined>(
    minutes === 0 || USUAL_PUSHES.includes(minutes)
      ? undefined
      : { text: String(Math.abs(minutes)), sign: Math.sign(minutes) },
  );

  function type(text: string, sign: number): void {
    const { data = 0, error } = shiftInput.shape.minutes.safeParse(sign * (readWholeNumber(text) ?? 0));
    setOther({ text, sign, error: text ? error?.issues[0]?.message : undefined });
    onChange(data);
  }

  function choose(usual: number): void {
    setOther(undefined);
    onChange(usual);
  }

  return (
    <>
      <MinuteButtons steps={USUAL_PUSHES} chosen={other ? undefined : minutes} onPress={choose}>
        <IconButton
          icon="more-horizontal"
          label="Another amount"
          variant={other ? 'primary' : 'secondary'}
          onPress={() => type('', 1)}
        />
      </MinuteButtons>
      {other && (
        <Field label="Minutes" error={other.error}>
          <Row>
            <Input
              aria-label="Minutes"
              inputMode="numeric"
              autoFocus={other.text === ''}
              value={other.text}
              onChangeText={(text) => type(text, other.sign)}
              invalid={Boolean(other.error)}
              style={styles.input}
            />
            <ChipRow
              label="Direction"
              options={DIRECTIONS}
              value={other.sign}
              onChange={(sign) => type(other.text, sign)}
            />
          </Row>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
