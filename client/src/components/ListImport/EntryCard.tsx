import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import type { Status } from '@/constants/colors';
import { space, useBreakpoints } from '@/constants/layout';
import { useColors } from '@/constants/theme';

/** What became of a line. */
export interface EntryView {
  title: string;
  details: (string | null | false)[];
  badge?: BadgeProps | false;
  /** Why it cannot be saved yet. */
  question?: string | null;
  warnings: string[];
  guesses: string[];
  /** Chips that settle its question or warning in one tap. */
  answers?: ReactNode;
}

interface Props extends EntryView {
  line: number;
  text: string;
  isLeftOut?: boolean;
  onEdit: () => void;
}

export function EntryCard(props: Props): ReactElement {
  const { line, text, title, details, badge, question, warnings, guesses, answers, isLeftOut, onEdit } =
    props;
  const colors = useColors();
  const { table } = useBreakpoints();
  const remarks = [
    ...(question ? [{ message: question, color: 'danger', icon: 'alert-triangle' } as const] : []),
    ...warnings.map((message) => ({ message, color: 'warning', icon: 'alert-circle' }) as const),
    ...guesses.map((message) => ({ message, color: 'actionText', icon: 'help-circle' }) as const),
  ];
  const stripe: Status = question
    ? 'red'
    : warnings.length > 0
      ? 'amber'
      : guesses.length > 0
        ? 'blue'
        : 'green';
  // One colour for all four sides would cover the stripe.
  const edges = {
    borderTopColor: colors.line,
    borderRightColor: colors.line,
    borderBottomColor: colors.line,
  };
  const caption = details.filter(Boolean).join(' · ');
  return (
    <Card stripe={isLeftOut ? 'grey' : stripe} style={[styles.card, edges]}>
      <Row>
        <View style={[styles.cells, table && styles.across]}>
          <Label variant="meta" selectable style={table && styles.source}>
            {`${line}. ${text}`}
          </Label>
          <View style={table && styles.result}>
            <Row wrap>
              <Label color={isLeftOut ? 'muted' : 'strong'} bold style={styles.title}>
                {title}
              </Label>
              {badge && <Badge {...badge} />}
            </Row>
            {caption !== '' && (
              <Label variant="meta" color="text">
                {caption}
              </Label>
            )}
          </View>
        </View>
        <IconButton
          icon={isLeftOut ? 'plus' : 'edit-2'}
          label={`${isLeftOut ? 'Use' : 'Correct'} line ${line}`}
          onPress={onEdit}
        />
      </Row>
      {remarks.map(({ message, color, icon }) => (
        <Row key={message}>
          <Icon name={icon} size={16} color={color} />
          <Label variant="meta" color={color} style={styles.cells}>
            {message}
          </Label>
        </Row>
      ))}
      {answers}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    gap: space.xs,
    paddingVertical: space.sm,
    paddingRight: space.xs,
    marginBottom: space.sm,
    marginHorizontal: 2,
  },
  cells: { flex: 1, gap: 2 },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  source: { flex: 2 },
  result: { flex: 3 },
  title: { flexShrink: 1 },
});
