import { cellText, LISTS, subjectOf, type Line, type ListKind } from '@crew/core/plots/lists';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';

interface Props {
  list: ListKind;
  line: Line;
  /** Its number is then filled, as it is on the drawing. */
  drawn?: boolean;
}

export function LineSummary({ list, line, drawn }: Props): ReactElement {
  const colors = useColors();
  const details = LISTS[list].columns
    .slice(2)
    .map(({ name }) => cellText(line, name))
    .filter(Boolean);
  return (
    <Row style={styles.line}>
      <View
        style={[styles.number, { borderColor: colors.strong }, drawn && { backgroundColor: colors.strong }]}
      >
        <Label variant="meta" color={drawn ? 'surface' : 'strong'} bold>
          {line.channel}
        </Label>
      </View>
      <View style={styles.text}>
        <Label variant="strong">{subjectOf(line) || '—'}</Label>
        {details.length > 0 && <Label variant="meta">{details.join(' · ')}</Label>}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: target.normal, gap: space.gutter, paddingVertical: space.xs },
  number: {
    minWidth: 32,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
