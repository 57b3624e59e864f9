import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, type BadgeProps } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { ModalLayer } from '@/components/ModalLayer';
import { Row } from '@/components/Row';
import { maxWidth, radius, space, useBreakpoints } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { hasMouse } from '@/lib/device/pointer';
import { useUnsavedChanges } from '@/lib/helpers/leave-guard';
import { askToConfirm, askToDiscard, type Question } from '@/lib/helpers/overlays';
import { revealFocusedField } from './reveal-field';

const TALLEST = 0.92;
const HANDLE_HEIGHT = 16;
const SLIDE = { duration: 180 };

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  badge?: BadgeProps;
  /** Buttons that stay in view under the body. A Cancel among them takes `dismiss`, which asks as Close does. */
  footer?: ReactNode | ((dismiss: () => void) => ReactNode);
  /** Asks before closing: about unsaved changes, or this question. */
  dirty?: boolean | Question;
  /** Full height and no scrolling, for a body that is a list of its own. */
  fill?: boolean;
  /** Twice as wide, for a table or a preview. */
  wide?: boolean;
}

/**
 * It rises from the foot of the screen, or is a dialog on a desktop with a mouse. Mount it only while open. To stack
 * two, render the second among the first's children.
 */
export function Sheet({ title, onClose, children, badge, footer, dirty, fill, wide }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Less than the window while the keyboard is up.
  const [room, setRoom] = useState(window.height);
  const tallest = Math.min(room * TALLEST, room - insets.top) - HANDLE_HEIGHT;
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => setRoom(nativeEvent.layout.height);
  // Decided once: changing frames as the window is resized would lose what is typed.
  const [isDialog] = useState(useBreakpoints().desktop && hasMouse());

  useUnsavedChanges(dirty === true, { title });

  async function dismiss(): Promise<boolean> {
    const agreed = !dirty || (await (dirty === true ? askToDiscard() : askToConfirm(dirty)));
    if (agreed) onClose();
    return agreed;
  }

  const content = (
    <View style={[fill ? { height: tallest } : { maxHeight: tallest }, { paddingBottom: insets.bottom }]}>
      <Row style={styles.heading}>
        <Row wrap justify="space-between" style={styles.named}>
          <Label variant="sheet" role="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Label>
          {badge && <Badge {...badge} />}
        </Row>
        <IconButton icon="x" label="Close" onPress={dismiss} />
      </Row>
      {fill ? (
        <View style={[styles.body, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          contentContainerStyle={styles.body}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedField}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <Row wrap justify="flex-end" style={[styles.footer, { borderColor: colors.line }]}>
          {typeof footer === 'function' ? footer(dismiss) : footer}
        </Row>
      )}
    </View>
  );

  if (isDialog) {
    return (
      <ModalLayer label={title} onDismiss={dismiss}>
        <GestureHandlerRootView
          style={[styles.column, wide && styles.wide, styles.centred]}
          onLayout={measure}
        >
          <View style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.line }]}>
            {content}
          </View>
        </GestureHandlerRootView>
      </ModalLayer>
    );
  }
  return (
    <ModalLayer label={title} onDismiss={dismiss}>
      <GestureHandlerRootView style={[styles.column, wide && styles.wide]} onLayout={measure}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          // Drops the padding kept for over-drag, which a browser scrolls into when a field takes the focus.
          overDragResistanceFactor={0}
          enablePanDownToClose={!dirty}
          onClose={onClose}
          backgroundComponent={null}
          handleComponent={Handle}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <BottomSheetView>{content}</BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

// The library's own handle and background announce themselves as sliders.
function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: useColors().inputBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidth.sheet,
    pointerEvents: 'box-none',
  },
  wide: { maxWidth: maxWidth.sheet * 2 },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  centred: { justifyContent: 'center' },
  dialog: { paddingTop: space.sm, borderRadius: radius.card, borderWidth: 1 },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  grip: { width: 40, height: 4, borderRadius: 2, marginBottom: 2, opacity: 0.5 },
  heading: { paddingLeft: space.lg, paddingRight: space.xs },
  named: { flex: 1, rowGap: space.xs, paddingVertical: space.xs },
  title: { flexShrink: 1 },
  fill: { flex: 1 },
  body: { gap: space.gutter, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.gutter },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.gutter, borderTopWidth: 1 },
});
