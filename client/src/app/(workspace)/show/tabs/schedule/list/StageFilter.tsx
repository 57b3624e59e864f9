import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/Chip';
import { space, useBreakpoints } from '@/constants/layout';

interface Props {
  stages: string[];
  value: string | null;
  onChange: (stage: string | null) => void;
}

/** The chips wrap where there is room, and slide sideways on a phone. */
export function StageFilter({ stages, value, onChange }: Props): ReactElement {
  const options = [null, ...stages].map((stage) => ({ value: stage, label: stage ?? 'All stages' }));
  const sliding = !useBreakpoints().twoColumns;
  return (
    <ScrollView horizontal={sliding} keyboardShouldPersistTaps="handled" style={styles.strip}>
      <View style={styles.chips}>
        <ChipRow label="Stage" options={options} value={value} onChange={onChange} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: '25%', marginHorizontal: -space.gutter },
  chips: { paddingHorizontal: space.gutter },
});
