import { stageSize, type StageSize } from '@crew/core/plots/schemas';
import { readDecimal } from '@crew/core/typed-number';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/ChoiceField';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';

const UNITS = [
  { value: 'm', label: 'Metres' },
  { value: 'ft', label: 'Feet' },
];

const typedLength = z.string().transform(readDecimal).pipe(stageSize.shape.width);
const typedSize = stageSize.extend({ width: typedLength, depth: typedLength });

interface Props {
  size: StageSize | null;
  onSubmit: (size: StageSize | null) => void;
  onClose: () => void;
}

export function StageSheet({ size, onSubmit, onClose }: Props): ReactElement {
  const defaultValues = {
    width: String(size?.width ?? ''),
    depth: String(size?.depth ?? ''),
    unit: size?.unit ?? 'm',
  };
  const form = useForm({ resolver: zodResolver(typedSize), defaultValues });
  const { control } = form;
  function finish(chosen: StageSize | null): void {
    onSubmit(chosen);
    onClose();
  }
  const submit = useSubmit(form, finish);
  return (
    <FormSheet
      title="Stage size"
      control={control}
      submitLabel="Done"
      aside={size && <Button label="Clear" variant="secondary" onPress={() => finish(null)} />}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={control} name="width" label="Width" inputMode="decimal" autoFocus />
      <TextField control={control} name="depth" label="Depth" inputMode="decimal" onSubmitEditing={submit} />
      <ChoiceField control={control} name="unit" label="Unit" options={UNITS} />
    </FormSheet>
  );
}
