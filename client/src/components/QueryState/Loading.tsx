import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';
import { useColors } from '@/constants/theme';

const SLOW_AFTER_MS = 5_000;

/** A spinner, joined by Retry once the wait gets long. */
export function Loading({ onRetry }: { onRetry?: () => void }): ReactElement {
  const colors = useColors();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    if (slow) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [slow]);

  function retry(): void {
    setSlow(false);
    onRetry?.();
  }

  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colors.action} aria-label="Loading" />
      {slow && onRetry && (
        <>
          <Label color="strong">This is taking longer than usual.</Label>
          <Button label="Retry" icon="refresh-cw" variant="secondary" onPress={retry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: space.gutter, paddingVertical: 40 },
});
