import { describeDoubts, type Review } from '@crew/core/schedule-files/review';
import type { MatchedDay } from '@crew/core/schedule-files/tour-days';
import { nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { outlined } from '@/constants/paints';
import { useColors } from '@/constants/theme';

interface Props extends MatchedDay<Show> {
  review: Review;
  /** What would change on it. */
  summary: string;
  cautions: string[];
  ticked: boolean;
  onTick: (ticked: boolean) => void;
  onOpen: () => void;
}

export function DayCard({
  day,
  review,
  summary,
  cautions,
  otherTabs,
  sharesDate,
  ticked,
  onTick,
  onOpen,
}: Props): ReactElement {
  const date = formatDay(day.date);
  const warnings = [
    describeDoubts(review),
    ...cautions,
    otherTabs.length > 0 && `Other tabs have this date too: ${otherTabs.join(', ')}`,
    sharesDate && 'The tour has another day on this date',
  ].filter(Boolean);
  return (
    <View style={[styles.day, outlined(useColors().line)]}>
      <Row>
        <View style={styles.grow}>
          <CheckRow label={`${date}: ${nameOfDay(day)}`} hint={summary} value={ticked} onChange={onTick} />
        </View>
        <Button label="Check" accessibilityLabel={`Check ${date}`} variant="secondary" onPress={onOpen} />
      </Row>
      {warnings.length > 0 && <Banner icon="help-circle" message={warnings.join('\n')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.xs, paddingVertical: space.sm, borderBottomWidth: 1 },
  grow: { flex: 1 },
});
