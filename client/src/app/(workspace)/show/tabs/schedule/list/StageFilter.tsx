import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { space } from '@/constants/layout';

interface Props {
  stages: string[];
  value: string | null;
  onChange: (stage: string | null) => void;
}

export function StageFilter({ stages, value, onChange }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Stage"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[null, ...stages].map((stage) => (
        <Chip
          key={stage ?? ''}
          role="radio"
          label={stage ?? 'All stages'}
          selected={stage === value}
          onPress={() => onChange(stage)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 }, chips: { gap: space.sm } });
