import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { space, useBreakpoints } from '@/constants/layout';

interface Props {
  stages: string[];
  stage: string | null;
  onStage: (stage: string | null) => void;
  /** Undefined where every item is for everyone. */
  mine: boolean | undefined;
  onMine: (mine: boolean) => void;
}

/** The chips wrap where there is room, and slide sideways on a phone. */
export function ListFilters({ stages, stage, onStage, mine, onMine }: Props): ReactElement | null {
  const options = [null, ...stages].map((name) => ({ value: name, label: name ?? 'All stages' }));
  const sliding = !useBreakpoints().twoColumns;
  if (stages.length < 2 && mine === undefined) return null;
  return (
    <ScrollView horizontal={sliding} keyboardShouldPersistTaps="handled" style={styles.strip}>
      <View style={styles.chips}>
        {mine !== undefined && (
          <Chip label="Mine" icon="user" selected={mine} onPress={() => onMine(!mine)} />
        )}
        {stages.length > 1 && <ChipRow label="Stage" options={options} value={stage} onChange={onStage} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: '25%', marginHorizontal: -space.gutter },
  chips: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg, paddingHorizontal: space.gutter },
});
