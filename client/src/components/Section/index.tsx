import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';

interface Props {
  title: string;
  /** A sentence under the title. */
  hint?: string;
  children?: ReactNode;
}

/** A card with a heading: one form, or one group of settings. */
export function Section({ title, hint, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Label variant="card" role="heading" aria-level={2}>
          {title}
        </Label>
        {hint && <Label variant="meta">{hint}</Label>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter },
  heading: { gap: space.xs },
});
