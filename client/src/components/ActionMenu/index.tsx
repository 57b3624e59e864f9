import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { ModalLayer } from '@/components/ModalLayer';
import { Touchable } from '@/components/Touchable';
import { maxWidth, radius, space, target, useBreakpoints } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { afterModals } from '@/lib/helpers/modal-turns';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

interface Props {
  title: string;
  /** False entries are skipped, so that `allowed && { … }` reads naturally. */
  actions: readonly (MenuAction | false)[];
  onClose: () => void;
}

/** Mount it only while open. Under the thumb on a phone, centred on a larger screen. */
export function ActionMenu({ title, actions, onClose }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { twoColumns } = useBreakpoints();

  function choose(action: MenuAction): void {
    onClose();
    afterModals(action.onPress);
  }

  return (
    <ModalLayer label={title} onDismiss={onClose}>
      <View
        style={[
          styles.place,
          twoColumns && styles.centred,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <View style={[styles.menu, { backgroundColor: colors.surface }]}>
          <View style={styles.heading}>
            <Label variant="strong" numberOfLines={2} style={styles.text}>
              {title}
            </Label>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </View>
          <ScrollView role="menu" aria-label={title}>
            {actions.map(
              (action) => action && <MenuRow key={action.label} {...action} onPress={() => choose(action)} />,
            )}
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}

function MenuRow({ label, icon, onPress, danger, disabled }: MenuAction): ReactElement {
  const ink = danger ? 'danger' : 'strong';
  return (
    <Touchable
      role="menuitem"
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, disabled && styles.off]}
    >
      <Icon name={icon} color={ink} />
      <Label color={ink} style={styles.text}>
        {label}
      </Label>
    </Touchable>
  );
}

type ButtonProps = Omit<Props, 'onClose'> & { label: string; icon?: IconName };

/** The three dots, and the menu they open. */
export function MenuButton({ label, icon = 'more-vertical', ...menu }: ButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setOpen(true)} />
      {open && <ActionMenu {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    // Less than a screen's gutter, so that no button shows round the menu's corners.
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  centred: { justifyContent: 'center' },
  menu: {
    flexShrink: 1,
    width: '100%',
    maxWidth: maxWidth.dialog,
    padding: space.sm,
    borderRadius: radius.sheet,
  },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter },
  row: {
    minHeight: target.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    borderRadius: radius.button,
  },
  text: { flex: 1 },
  off: { opacity: 0.5 },
});
