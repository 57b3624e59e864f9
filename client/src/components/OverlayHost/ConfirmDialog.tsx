import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { WindowModal } from '@/components/WindowModal';
import { maxWidth, radius, space } from '@/constants/layout';
import type { Question } from '@/lib/helpers/overlays';

const MARGINS = 2 * space.xl;

type Props = Question & { answer: (confirmed: boolean) => void };

/** Paper's dialog neither holds the focus, hears Escape nor covers a sheet, so it stands in the platform's modal. */
export function ConfirmDialog(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = props;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const cancel = (): void => answer(false);
  return (
    <WindowModal aria-label={title} onRequestClose={cancel}>
      <Dialog
        visible
        dismissable={false}
        onDismiss={cancel}
        style={[styles.dialog, { width: Math.min(width - MARGINS, maxWidth.dialog) }]}
      >
        <ScrollView
          style={[styles.scroller, { maxHeight: height - insets.top - insets.bottom - MARGINS }]}
          contentContainerStyle={styles.content}
        >
          <Label variant="sheet" role="heading">
            {title}
          </Label>
          {message && <Label>{message}</Label>}
          <Row wrap justify="flex-end">
            <Button label={cancelLabel} variant="secondary" onPress={cancel} />
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
          </Row>
        </ScrollView>
      </Dialog>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, marginVertical: 0, borderRadius: radius.sheet },
  scroller: { flexGrow: 0, marginTop: 0 },
  content: { gap: space.gutter, padding: 20 },
});
