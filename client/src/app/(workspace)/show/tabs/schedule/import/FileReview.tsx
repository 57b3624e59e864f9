import type { Detail } from '@crew/core/details/schemas';
import type { Schedule } from '@crew/core/schedule/schemas';
import {
  correctionBetween,
  withItem,
  withLine,
  withLineAsRead,
  type Corrections,
} from '@crew/core/schedule-files/corrections';
import { detailsToSave } from '@crew/core/schedule-files/details';
import {
  needsCheck,
  planReviewedDetails,
  type Review,
  type ReviewedDetail,
  type ReviewedLine,
} from '@crew/core/schedule-files/review';
import type { DayRow, FoundDetail, LineChoice } from '@crew/core/schedule-files/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { choicesWith } from '@crew/core/tables/choices';
import type { ColumnChoice } from '@crew/core/tables/schemas';
import type { Tab } from '@crew/core/tables/source';
import { useState, type ReactElement, type ReactNode } from 'react';
import { rememberColumns } from '@/lib/device/remembered-columns';
import { reviewDay } from '@/lib/subjects/schedule-files/review';
import { DetailSheet } from './DetailSheet';
import { LineResult } from './LineResult';
import { ReviewHeader, type Filter } from './ReviewHeader';
import { ReviewRow } from './ReviewRow';
import { RowSheet } from './RowSheet';
import { RowsReview, type OutcomeOf } from './RowsReview';
import { SourceLineRow, textOfLine } from './SourceLineRow';

type Editing =
  | { row?: DayRow; wording?: Partial<DayRow>; onSave: (row: DayRow) => void }
  | { detail: FoundDetail; onReword: (detail: FoundDetail) => void };

const LISTED: Record<Filter, (line: ReviewedLine) => boolean> = {
  day: ({ otherDay }) => !otherDay,
  // A line that has been corrected stays, so that a second tap cannot land on the next.
  doubts: (line) => line.corrected || needsCheck(line),
  'other-days': ({ otherDay, corrected }) => otherDay || corrected,
};

interface Props {
  show: Show;
  schedule: Schedule;
  details: Detail[];
  tabs: Tab[];
  review: Review;
  title?: string;
  /** Above the rest. */
  banner?: ReactNode;
  onReview: (review: Review) => void;
  onBack: () => void;
  onApplied: () => void;
  onClose: () => void;
}

/** One day of a file: each line beside what it became, to be corrected until it is applied. */
export function FileReview({ details, tabs, review, banner, onReview, ...sheet }: Props): ReactElement {
  const { show } = sheet;
  const { corrections } = review;
  const [filter, setFilter] = useState<Filter>('day');
  const [editing, setEditing] = useState<Editing>();
  const detailOutcomes = planReviewedDetails(review, details, show.id);

  const read = (next: Corrections): Review => reviewDay(tabs, show, next);
  const correct = (next: Corrections): void => onReview(read(next));
  const lineIn = ({ lines }: Review, number: number): ReviewedLine | undefined =>
    lines.find(({ line }) => line === number);

  function chooseColumns(columns: ColumnChoice[]): void {
    rememberColumns('day-sheet', review.table?.key, columns);
    correct({ ...corrections, columns });
  }

  /** A line without a time of its own cannot be an item until it is given one. */
  function chooseRole(source: ReviewedLine, role: LineChoice['role']): void {
    const { line } = source;
    const chosen = read(
      withLine(corrections, line, { choice: { ...corrections.lines[line]?.choice, role } }),
    );
    if (role !== 'item' || lineIn(chosen, line)?.items.length) return onReview(chosen);

    const timed = ({ start, end }: Pick<DayRow, 'start' | 'end'>): Corrections =>
      withLine(corrections, line, { choice: { role, start, end } });
    // Any time will do to learn how the reader words the item.
    const worded = lineIn(read(timed({ start: 12 * 60 })), line)?.items[0]?.row;
    setEditing({
      wording: worded ?? { label: textOfLine(source) },
      onSave: (row) =>
        correct(
          worded
            ? withItem(timed(row), line, 0, {
                ...correctionBetween(worded, row),
                start: row.start,
                end: row.end,
              })
            : { ...corrections, added: [...corrections.added, row] },
        ),
    });
  }

  const correctDetail = (line: number, patch: Partial<ReviewedDetail>): void =>
    correct(withLine(corrections, line, { detail: { ...corrections.lines[line]?.detail, ...patch } }));

  function renderLine(source: ReviewedLine, outcomeOf: OutcomeOf, showHeader: () => void): ReactElement {
    const { line } = source;
    return (
      <SourceLineRow line={source} onRole={(role) => chooseRole(source, role)}>
        <LineResult
          line={source}
          show={show}
          outcomeOf={outcomeOf}
          detailOutcome={source.detail ? detailOutcomes[review.details.indexOf(source.detail)] : undefined}
          onCorrectItem={({ position }, patch) => correct(withItem(corrections, line, position, patch))}
          onEditItem={({ position, row }, shown) =>
            setEditing({
              row: shown,
              onSave: (saved) =>
                correct(withItem(corrections, line, position, correctionBetween(row, saved))),
            })
          }
          onEditDetail={(detail) => setEditing({ detail, onReword: (saved) => correctDetail(line, saved) })}
          onKeepBoth={() => correctDetail(line, { keepsBoth: true })}
          onChooseColumns={showHeader}
          onTakeColumn={(choice) => chooseColumns(choicesWith(review.table?.columns ?? [], choice, false))}
          onGiveTime={() => chooseRole(source, 'item')}
          onUndo={() => correct(withLineAsRead(corrections, line))}
        />
      </SourceLineRow>
    );
  }

  function renderAdded(row: DayRow, outcomeOf: OutcomeOf): ReactElement {
    const replace = (...rows: DayRow[]): void =>
      correct({ ...corrections, added: corrections.added.flatMap((each) => (each === row ? rows : each)) });
    return (
      <ReviewRow
        ruled
        row={row}
        outcome={outcomeOf(row)}
        day={show}
        onEdit={() => setEditing({ row, onSave: replace })}
        onLeaveOut={() => replace()}
      />
    );
  }

  const stopEditing = (): void => setEditing(undefined);
  return (
    <RowsReview<ReviewedLine | DayRow>
      {...sheet}
      input={{ source: 'import', rows: review.rows, details: detailsToSave(review.details, detailOutcomes) }}
      header={
        <ReviewHeader
          tabs={tabs}
          review={review}
          filter={filter}
          onFilter={setFilter}
          onCorrect={correct}
          onColumns={chooseColumns}
        >
          {banner}
        </ReviewHeader>
      }
      entries={[...review.lines.filter(LISTED[filter]), ...corrections.added]}
      renderEntry={(entry, outcomeOf, showHeader) =>
        'cells' in entry ? renderLine(entry, outcomeOf, showHeader) : renderAdded(entry, outcomeOf)
      }
      ticked={corrections.removeIds}
      onTick={(removeIds) => onReview({ ...review, corrections: { ...corrections, removeIds } })}
      dirty
      onAddRow={() =>
        setEditing({ onSave: (row) => correct({ ...corrections, added: [...corrections.added, row] }) })
      }
    >
      {editing &&
        ('detail' in editing ? (
          <DetailSheet detail={editing.detail} onSave={editing.onReword} onClose={stopEditing} />
        ) : (
          <RowSheet {...editing} day={show} onClose={stopEditing} />
        ))}
    </RowsReview>
  );
}
