import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { maxWidth, radius, space, WHOLE_WINDOW } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import type { Question } from '@/lib/overlays';

type Props = Question & { answer: (confirmed: boolean) => void };

export function ConfirmDialog(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = props;
  const colors = useColors();
  return (
    <Modal {...WHOLE_WINDOW} aria-label={title} onRequestClose={() => answer(false)}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <ScrollView
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <Label variant="sheet" role="heading">
            {title}
          </Label>
          {message && <Label>{message}</Label>}
          <Row wrap justify="flex-end">
            <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
          </Row>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { flexGrow: 0, width: '100%', maxWidth: maxWidth.dialog, borderRadius: radius.sheet },
  content: { gap: space.gutter, padding: 20 },
});
