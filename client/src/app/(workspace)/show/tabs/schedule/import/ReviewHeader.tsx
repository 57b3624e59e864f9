import { counted } from '@crew/core/counted';
import { firstLines } from '@crew/core/list-names';
import {
  hasEdits,
  noCorrections,
  withOtherDayTaken,
  type Corrections,
} from '@crew/core/schedule-files/corrections';
import { describeDoubts, type Review } from '@crew/core/schedule-files/review';
import type { DayField } from '@crew/core/schedule-files/schemas';
import type { ColumnChoice } from '@crew/core/tables/schemas';
import type { Tab } from '@crew/core/tables/source';
import { formatDay } from '@crew/core/time/dates';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { ColumnChooser, type FieldOption } from '@/components/ColumnChooser';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { askToDiscard } from '@/lib/helpers/overlays';
import { SourceLineTitles } from './SourceLineRow';

const FIELDS: (FieldOption & { value: DayField })[] = [
  { value: 'start', label: 'Start' },
  { value: 'end', label: 'End' },
  { value: 'duration', label: 'Duration' },
  { value: 'date', label: 'Date' },
  { value: 'label', label: 'Item' },
  { value: 'stage', label: 'Stage' },
  { value: 'note', label: 'Note', repeats: true },
];
const OMISSIONS_SHOWN = 20;

export type Filter = 'day' | 'doubts' | 'other-days';

interface Props {
  tabs: Tab[];
  review: Review;
  filter: Filter;
  onFilter: (filter: Filter) => void;
  onCorrect: (corrections: Corrections) => void;
  onColumns: (columns: ColumnChoice[]) => void;
  /** A banner that comes first. */
  children?: ReactNode;
}

/** The choices that bear on the whole tab. */
export function ReviewHeader({
  tabs,
  review,
  filter,
  onFilter,
  onCorrect,
  onColumns,
  children,
}: Props): ReactElement {
  const { corrections, table, assumed, lines } = review;
  const omitted = tabs[corrections.tab]?.omitted ?? [];
  const otherHalf = assumed === 'am' ? 'pm' : 'am';
  const doubts = describeDoubts(review);
  const otherDays = lines.filter(({ otherDay }) => otherDay).length;

  async function chooseTab(tab: number): Promise<void> {
    if (tab !== corrections.tab && (!hasEdits(corrections) || (await askToDiscard())))
      onCorrect(noCorrections(tab));
  }

  function renderNoItems(): ReactElement {
    const [date, another] = otherDays > 0 ? review.dates : [];
    if (date && !another) {
      const action = { label: 'Use for this day', onPress: () => onCorrect(withOtherDayTaken(review)) };
      return <Banner message={`This sheet is for ${formatDay(date)}.`} action={action} />;
    }
    const advice = table ? 'Say which column is which, or make' : 'Make';
    return (
      <Banner message={`No items were found for this day. ${advice} a line an item and give it a time.`} />
    );
  }

  const filterChip = (value: Filter, label: string): ReactElement => (
    <Chip
      label={label}
      icon="filter"
      selected={filter === value}
      onPress={() => onFilter(filter === value ? 'day' : value)}
    />
  );

  return (
    <View style={styles.header}>
      {children}
      {tabs.length > 1 && (
        <ScrollView horizontal>
          <Row role="radiogroup" aria-label="Tab">
            {tabs.map(({ name = '' }, index) => (
              <Chip
                key={index}
                role="radio"
                label={name}
                selected={index === corrections.tab}
                onPress={() => chooseTab(index)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
      {table && <ColumnChooser columns={table.columns} fields={FIELDS} onChange={onColumns} />}
      {omitted.length > 0 && <Banner message={firstLines(omitted, OMISSIONS_SHOWN).join('\n')} />}
      {assumed && (
        <Banner
          tone="info"
          message={`The first time has no AM or PM, and was read as ${assumed.toUpperCase()}.`}
          action={{
            label: `Use ${otherHalf.toUpperCase()}`,
            onPress: () => onCorrect({ ...corrections, assume: otherHalf }),
          }}
        />
      )}
      {review.rows.length === 0 && renderNoItems()}
      {(doubts !== '' || otherDays > 0 || filter !== 'day') && (
        <Row wrap>
          {(doubts !== '' || filter === 'doubts') && filterChip('doubts', doubts || 'Nothing left to check')}
          {(otherDays > 0 || filter === 'other-days') &&
            filterChip('other-days', `${counted(otherDays, 'line')} of other days`)}
        </Row>
      )}
      <SourceLineTitles />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.xs } });
