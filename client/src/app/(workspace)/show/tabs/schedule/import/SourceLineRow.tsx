import type { ReviewedLine } from '@crew/core/schedule-files/review';
import type { LineChoice } from '@crew/core/schedule-files/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { radius, space, target, useBreakpoints } from '@/constants/layout';
import { filled, outlined } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import { RoleButtons } from './RoleButtons';

const LONGEST_SHOWN = 400;
const ROLES_WIDTH = 3 * target.normal + 2;

export const textOfLine = ({ cells }: ReviewedLine): string => cells.map(({ text }) => text).join(' ');

/** The column titles. Stacked lines need none. */
export function SourceLineTitles(): ReactElement | null {
  if (!useBreakpoints().table) return null;
  return (
    <View style={styles.across}>
      <Label variant="caps" style={styles.sourceColumn}>
        In the sheet
      </Label>
      <Label variant="caps" style={styles.roles}>
        Read as
      </Label>
      <Label variant="caps" style={styles.result}>
        On the day
      </Label>
    </View>
  );
}

interface Props {
  line: ReviewedLine;
  onRole: (role: LineChoice['role']) => void;
  /** What it became. */
  children: ReactNode;
}

/** A line of the file beside what it became, or above it on a phone. A cell that gave nothing is struck through. */
export function SourceLineRow({ line, onRole, children }: Props): ReactElement {
  const colors = useColors();
  const { table } = useBreakpoints();
  const isRow = line.role === 'item' && line.cells.some(({ field }) => field);
  const source = (
    <View style={[styles.source, table ? styles.sourceColumn : styles.grow, filled(colors.inset)]}>
      <Label variant="small" style={styles.number}>
        {line.line}
      </Label>
      <Label variant="meta" color="text" selectable style={styles.grow}>
        {line.cells.map(({ position, text, field }, index) => {
          const unread = isRow && !field;
          return (
            <Label key={position} variant="meta">
              {index > 0 && '  |  '}
              <Label variant="meta" color={unread ? 'muted' : 'text'} style={unread && styles.struck}>
                {text.length > LONGEST_SHOWN ? `${text.slice(0, LONGEST_SHOWN)}…` : text}
              </Label>
              {unread && ' (not read)'}
            </Label>
          );
        })}
      </Label>
    </View>
  );
  const roles = (
    <RoleButtons
      label={`Line ${line.line}: ${textOfLine(line).slice(0, 80)}`}
      value={line.role}
      onChange={onRole}
    />
  );
  return (
    <View style={[styles.line, outlined(colors.line)]}>
      <View style={styles.across}>
        {source}
        {roles}
        {table && <View style={styles.result}>{children}</View>}
      </View>
      {!table && children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm, borderBottomWidth: 1 },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  source: {
    minHeight: target.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  sourceColumn: { width: '38%' },
  roles: { width: ROLES_WIDTH },
  result: { flex: 1 },
  grow: { flex: 1 },
  number: { minWidth: 16, fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
