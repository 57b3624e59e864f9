import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { maxWidth, space } from '@/constants/layout';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** Other ways on, under the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: Props): ReactElement {
  return (
    <Box style={styles.empty}>
      <Icon name={icon} size={48} color="strong" />
      <Label variant="card" style={styles.text}>
        {title}
      </Label>
      {hint && (
        <Label color="strong" style={styles.text}>
          {hint}
        </Label>
      )}
      {action && <Button {...action} />}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingVertical: 40, paddingHorizontal: space.lg },
  text: { textAlign: 'center', maxWidth: maxWidth.dialog },
});
