import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { CountBadge } from '@/components/Badge';
import { Box } from '@/components/Box';
import type { Choice } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { PlainTouchable } from '@/components/Touchable/PlainTouchable';
import { radius, space, target, useBreakpoints } from '@/constants/layout';
import { filled, outlined } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';

const SMALL_PHONE = 375;
const MOST_WITHIN_GUTTERS = 5;

export interface SubTab<Value> extends Choice<Value> {
  count?: number;
  /** Shown in place of the label on a small phone. */
  shortLabel?: string;
}

interface Props<Value> {
  tabs: readonly SubTab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls sideways where a small screen or large text leaves no room for every tab. */
export function SubTabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  const small = useWindowDimensions().width < SMALL_PHONE;
  const needsGutters = useBreakpoints().cramped && tabs.length > MOST_WITHIN_GUTTERS;
  const scroller = useRef<ScrollView>(null);
  const inLastHalf = tabs.findIndex((tab) => tab.value === value) >= tabs.length / 2;
  const choose = useSteadyCallback((chosen: string) => onChange(chosen as Value));
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => inLastHalf && scroller.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.grow}
      style={[styles.track, needsGutters && styles.edgeToEdge, filled(colors.track), outlined(colors.line)]}
    >
      <Box role="tablist" style={[styles.grow, styles.tabs]}>
        {tabs.map((tab) => (
          <Tab key={tab.value} {...tab} small={small} active={tab.value === value} onChoose={choose} />
        ))}
      </Box>
    </ScrollView>
  );
}

interface TabProps extends SubTab<string> {
  small: boolean;
  active: boolean;
  onChoose: (value: string) => void;
}

const Tab = memo(function Tab(props: TabProps): ReactElement {
  const { value, label, shortLabel = label, icon, count = 0, small, active, onChoose } = props;
  const colors = useColors();
  const ink = active ? 'onAction' : 'text';
  return (
    <PlainTouchable
      role="tab"
      aria-selected={active}
      aria-label={count > 0 ? `${label}, ${count} new` : label}
      onPress={() => onChoose(value)}
      style={[styles.tab, !icon && styles.inline, active && filled(colors.action)]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Label
        variant={icon ? 'small' : 'meta'}
        color={ink}
        bold
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {small ? shortLabel : label}
      </Label>
      {count > 0 && (
        <Box style={icon && styles.corner}>
          <CountBadge count={count} />
        </Box>
      )}
    </PlainTouchable>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  tabs: { flexDirection: 'row', padding: space.xs },
  track: { flexGrow: 0, flexShrink: 0, borderRadius: radius.button, borderWidth: 1 },
  edgeToEdge: { marginHorizontal: -space.gutter, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  tab: {
    position: 'relative',
    flexGrow: 1,
    minWidth: target.normal,
    minHeight: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.bar,
  },
  inline: { flexDirection: 'row', gap: 6 },
  label: { textAlign: 'center' },
  corner: { position: 'absolute', top: 0, left: '50%', marginLeft: 3 },
});
