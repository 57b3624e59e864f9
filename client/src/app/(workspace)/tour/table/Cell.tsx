import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Label } from '@/components/Label';
import type { ColorName } from '@/constants/colors';
import { space, target } from '@/constants/layout';
import { themedStyles } from '@/constants/theme';
import { hasMouse } from '@/lib/device/pointer';
import { cellProps } from '@/lib/helpers/grid-keys';

export const ROW_HEIGHT = hasMouse() ? 27 : target.normal;
export const TIME_WIDTH = 84;

export const columns = StyleSheet.create({
  date: { width: 92 },
  city: { flex: 2 },
  venue: { flex: 3.4 },
  time: { width: TIME_WIDTH },
  hotel: { flex: 2.8 },
  crew: { width: 52 },
  blank: { flex: 2.2 },
  warning: { flex: 2.4 },
});

interface Props {
  /** What a screen reader says, and a resting mouse shows. */
  name: string;
  width: ViewStyle;
  onPress: () => void;
  onType?: (text: string) => void;
  /** Where Tab first enters the table. */
  isEntry?: boolean;
  /** Lies over the cell while it is edited. */
  editor?: ReactNode;
  children?: ReactNode;
}

export function Cell({ name, width, onPress, onType, isEntry, editor, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="cell" style={[width, Boolean(editor) && styles.raised]}>
      <Pressable
        role="button"
        aria-label={name}
        tabIndex={isEntry ? 0 : -1}
        onPress={onPress}
        {...cellProps(name, onType)}
        style={(state) => [
          styles.cell,
          (state.pressed || ('hovered' in state && Boolean(state.hovered))) && styles.pointed,
        ]}
      >
        {children}
      </Pressable>
      {editor}
    </View>
  );
}

export function CellText(props: { color?: ColorName; bold?: boolean; children: ReactNode }): ReactElement {
  return <Label variant="meta" color="text" numberOfLines={1} style={useStyles().text} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  cell: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    outlineOffset: -2,
  },
  raised: { zIndex: 1 },
  pointed: { backgroundColor: colors.pressed },
  text: { fontSize: 13, flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
