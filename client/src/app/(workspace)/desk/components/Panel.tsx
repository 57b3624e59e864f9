import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import type { Status } from '@/constants/colors';
import { space } from '@/constants/layout';

export const sized = (fontSize: number): TextStyle => ({ fontSize, lineHeight: Math.round(fontSize * 1.2) });

interface Props {
  name: string;
  headline: string;
  detail?: string;
  /** Of the headline. The rest follows it. */
  size: number;
  stripe?: Status;
}

/** One thing to read from a few steps away. */
export function Panel({ name, headline, detail, size, stripe }: Props): ReactElement {
  const small = sized(Math.max(16, size * 0.55));
  return (
    <Card stripe={stripe} accessibilityLabel={name} style={styles.panel}>
      <Label color="muted" style={small}>
        {name}
      </Label>
      <Label variant="strong" numberOfLines={6} style={sized(size)}>
        {headline}
      </Label>
      {detail && <Label style={small}>{detail}</Label>}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1, flexBasis: 300, flexShrink: 1, gap: space.xs } });
