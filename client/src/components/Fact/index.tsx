import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/Label';

/** A small heading over a value that can be copied. Nothing when there is no value. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactElement | null {
  if (!value) return null;
  return (
    <View>
      <Label variant="caps">{label}</Label>
      <Label color="strong" selectable>
        {value}
      </Label>
    </View>
  );
}
