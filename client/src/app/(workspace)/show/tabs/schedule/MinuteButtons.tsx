import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';

interface Props {
  steps: readonly number[];
  chosen?: number;
  disabled?: boolean;
  onPress: (minutes: number) => void;
  children?: ReactNode;
}

/** A row of "−5", "+5" and the like. */
export function MinuteButtons({ steps, chosen, disabled, onPress, children }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      {steps.map((minutes) => (
        <Button
          key={minutes}
          label={`${minutes < 0 ? '−' : '+'}${Math.abs(minutes)}`}
          accessibilityLabel={`${Math.abs(minutes)} minutes ${minutes < 0 ? 'earlier' : 'later'}`}
          variant={minutes === chosen ? 'primary' : 'secondary'}
          disabled={disabled}
          onPress={() => onPress(minutes)}
          style={styles.step}
        />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, flexWrap: 'wrap' },
  step: { flexGrow: 1, flexBasis: 48, paddingHorizontal: 0 },
});
