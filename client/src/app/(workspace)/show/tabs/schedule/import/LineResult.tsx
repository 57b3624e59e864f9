import { isBlank } from '@crew/core/details/day';
import { kindOfLabel } from '@crew/core/details/kinds';
import {
  alternativeTo,
  offerOf,
  type Alternative,
  type ItemCorrection,
} from '@crew/core/schedule-files/corrections';
import type { DetailOutcome } from '@crew/core/schedule-files/details';
import { onOwnClocks, ticketGuess } from '@crew/core/schedule-files/own-clocks';
import {
  needsCheck,
  type ReviewedDetail,
  type ReviewedItem,
  type ReviewedLine,
} from '@crew/core/schedule-files/review';
import type { DayRow } from '@crew/core/schedule-files/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { ColumnChoice } from '@crew/core/tables/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { KIND_ICONS, wordAudience } from '@/components/details/DetailsSheet/wording';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { space, target } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { BADGES, ReviewRow, TIME_WIDTH } from './ReviewRow';
import type { OutcomeOf } from './RowsReview';
import { textOfLine } from './SourceLineRow';

const AWAITS_A_TIME = /\bTB[ACD]\b/i;

interface Remedy {
  label: string;
  onPress: () => void;
}

interface Props {
  line: ReviewedLine;
  show: Show;
  outcomeOf: OutcomeOf;
  detailOutcome: DetailOutcome | undefined;
  onEditItem: (item: ReviewedItem, shown: DayRow) => void;
  onCorrectItem: (item: ReviewedItem, patch: ItemCorrection) => void;
  onEditDetail: (detail: ReviewedDetail) => void;
  onKeepBoth: () => void;
  onChooseColumns: () => void;
  onTakeColumn: (choice: ColumnChoice) => void;
  onGiveTime: () => void;
  onUndo: () => void;
}

function fateOf({ role, reason, joins }: ReviewedLine): string {
  if (joins && role !== 'heading') return `Added to ${role === 'note' ? 'the note of ' : ''}${joins}`;
  const fate = role === 'heading' ? 'Heading' : 'Left out';
  return reason ? `${fate}. ${reason}` : fate;
}

/** What a line became, with each guess that was made about it and the way to correct that. */
export function LineResult(props: Props): ReactElement {
  const { line, show, outcomeOf, detailOutcome, onCorrectItem } = props;
  const { items, detail } = line;
  const cycle = useHourCycle();

  function renderItem(item: ReviewedItem): ReactElement {
    const outcome = outcomeOf(item.row);
    const shown = onOwnClocks(item.row, outcome, show);
    const edit = (): void => props.onEditItem(item, shown);
    const take = ({ label, patch }: Alternative): Remedy => ({
      label,
      onPress: () => onCorrectItem(item, patch),
    });
    const guesses = item.guesses.map((guess) => {
      const { message, instead } = guess;
      if (instead?.is === 'column')
        return {
          message,
          action: { label: offerOf(instead.name), onPress: () => props.onTakeColumn(instead.choice) },
        };
      const alternative = alternativeTo(guess, item.row, cycle);
      const byHand =
        guess.about === 'column'
          ? { label: 'Columns', onPress: props.onChooseColumns }
          : { label: 'Edit', onPress: edit };
      return { message, action: alternative ? take(alternative) : byHand };
    });
    const zones = ticketGuess(item.row, outcome, show);
    if (zones) guesses.push({ message: zones.message, action: take(zones.alternative) });
    return (
      <View key={item.position} style={styles.stack}>
        <ReviewRow
          row={shown}
          outcome={outcome}
          day={show}
          onEdit={edit}
          onLeaveOut={
            items.length > 1 || item.leftOut ? (leftOut) => onCorrectItem(item, { leftOut }) : undefined
          }
        />
        {outcome && guesses.map((guess) => <Banner key={guess.message} icon="help-circle" {...guess} />)}
      </View>
    );
  }

  function renderDetail(shown: ReviewedDetail, outcome: DetailOutcome): ReactElement {
    const saved = outcome.kind === 'add' ? undefined : outcome.detail;
    const replaced = outcome.kind === 'edit' && !isBlank(outcome.detail) && outcome.detail.text;
    return (
      <>
        <Touchable
          onPress={() => props.onEditDetail(shown)}
          accessibilityHint="Edits this detail"
          style={styles.detail}
        >
          <View style={styles.icon}>
            <Icon name={KIND_ICONS[kindOfLabel(shown.label)]} color="strong" />
          </View>
          <View style={styles.text}>
            <Label color="strong">{shown.label}</Label>
            <Label variant="meta" numberOfLines={4}>
              {shown.text}
            </Label>
            <Label variant="small" bold>
              {wordAudience(saved?.audience ?? 'party', show).name}
            </Label>
          </View>
          <Badge {...BADGES[outcome.kind]} />
        </Touchable>
        {replaced && (
          <Banner
            message={`Replaces “${replaced}”`}
            action={{ label: 'Keep both', onPress: props.onKeepBoth }}
          />
        )}
      </>
    );
  }

  function renderFate(): ReactElement {
    const isPassedOver = needsCheck(line);
    if (isPassedOver && AWAITS_A_TIME.test(textOfLine(line))) {
      return (
        <Banner
          icon="clock"
          message={fateOf(line)}
          action={{ label: 'Give it a time', onPress: props.onGiveTime }}
        />
      );
    }
    return (
      <Label variant="meta" color={isPassedOver ? 'warning' : 'muted'} style={styles.fate}>
        {fateOf(line)}
      </Label>
    );
  }

  return (
    <View style={styles.stack}>
      {items.map(renderItem)}
      {detail && detailOutcome && renderDetail(detail, detailOutcome)}
      {items.length === 0 && !detail && renderFate()}
      {line.corrected && (
        <Banner
          tone="info"
          icon="edit-2"
          message="Corrected"
          action={{ label: 'Undo', onPress: props.onUndo }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
  detail: {
    minHeight: target.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  icon: { width: TIME_WIDTH },
  text: { flex: 1 },
  fate: { paddingVertical: space.xs },
});
