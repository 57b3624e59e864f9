import type { DetailLabel } from '@crew/core/details/schemas';
import type { Schedule } from '@crew/core/schedule/schemas';
import type { DayRow } from '@crew/core/schedule-files/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { useMemo, useState, type ReactElement } from 'react';
import { Label } from '@/components/Label';
import { askToDiscard } from '@/lib/helpers/overlays';
import { ReviewRow } from './ReviewRow';
import { RowSheet } from './RowSheet';
import { RowsReview } from './RowsReview';

interface Props {
  show: Show;
  schedule: Schedule;
  initialRows: DayRow[];
  /** Those of the template that the day lacks. */
  detailLabels: DetailLabel[];
  onBack: () => void;
  onClose: () => void;
}

/** A template's rows, editable until they are applied. */
export function TemplateReview({
  show,
  schedule,
  initialRows,
  detailLabels,
  onBack,
  onClose,
}: Props): ReactElement {
  // A row that is left out stays listed, so that a second tap cannot land on the next.
  const [listed, setListed] = useState(initialRows);
  const [leftOut, setLeftOut] = useState<DayRow[]>([]);
  const [ticked, setTicked] = useState<string[]>([]);
  const [editing, setEditing] = useState<{ row?: DayRow } | null>(null);
  const rows = useMemo(() => listed.filter((row) => !leftOut.includes(row)), [listed, leftOut]);
  const edited = listed !== initialRows || leftOut.length > 0;

  const saveRow = (saved: DayRow): void =>
    setListed(editing?.row ? listed.map((row) => (row === editing.row ? saved : row)) : [...listed, saved]);

  async function goBack(): Promise<void> {
    if (!edited || (await askToDiscard())) onBack();
  }

  const blanks = detailLabels.map(({ label }) => label).join(', ');
  return (
    <RowsReview
      show={show}
      schedule={schedule}
      input={{ source: 'template', rows, detailLabels }}
      header={blanks ? <Label variant="meta">Also adds blank details: {blanks}</Label> : undefined}
      entries={listed}
      renderEntry={(row, outcomeOf) => (
        <ReviewRow
          ruled
          row={row}
          outcome={outcomeOf(row)}
          day={show}
          onEdit={() => setEditing({ row })}
          onLeaveOut={(leave) =>
            setLeftOut(leave ? [...leftOut, row] : leftOut.filter((other) => other !== row))
          }
        />
      )}
      ticked={ticked}
      onTick={setTicked}
      dirty={edited}
      onAddRow={() => setEditing({})}
      onBack={goBack}
      onApplied={onClose}
      onClose={onClose}
    >
      {editing && <RowSheet row={editing.row} day={show} onSave={saveRow} onClose={() => setEditing(null)} />}
    </RowsReview>
  );
}
