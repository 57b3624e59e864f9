import { formatOwnStart } from '@crew/core/schedule/journeys';
import type { DetailLabel } from '@crew/core/details/schemas';
import type { Schedule, ScheduleItem } from '@crew/core/schedule/schemas';
import { planRows, type RowOutcome } from '@crew/core/schedule-files/plan';
import { describeRetiedCalls, previewRemovals } from '@crew/core/schedule-files/removals';
import type { DayRow, ImportInput, Problem } from '@crew/core/schedule-files/schemas';
import { countsOf, describeImport } from '@crew/core/schedule-files/summary';
import type { Show } from '@crew/core/shows/schemas';
import { TimeSettler } from '@crew/core/time/settle';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Label } from '@/components/Label';
import { RecyclingList } from '@/components/RecyclingList';
import { useSettling } from '@/components/schedule/SettleSheet/use-settling';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { askToDiscard, showToast } from '@/lib/helpers/overlays';
import { crewQuery } from '@/lib/subjects/crew';
import { importRows } from '@/lib/subjects/schedule-files';
import { ReviewRow } from './ReviewRow';
import { RowSheet } from './RowSheet';

type Line =
  | { type: 'problem'; problem: Problem }
  | { type: 'row'; row: DayRow; outcome: RowOutcome | undefined }
  | { type: 'add' }
  | { type: 'unmatched'; item: ScheduleItem };

interface Props {
  show: Show;
  schedule: Schedule;
  source: ImportInput['source'];
  initialRows: DayRow[];
  /** Those of a template that the day lacks. */
  detailLabels?: DetailLabel[];
  problems?: Problem[];
  /** A guess that was made in reading the rows, and the way to read them again without it. */
  guess?: { message: string; otherwise: string; onReadAgain: () => void };
  onBack: () => void;
  onClose: () => void;
}

/** What a sheet or template would do to a show's schedule, editable until it is applied. */
export function RowsReview(props: Props): ReactElement {
  const {
    show,
    schedule,
    source,
    initialRows,
    detailLabels = [],
    problems = [],
    guess,
    onBack,
    onClose,
  } = props;
  const cycle = useHourCycle();
  // A row that is left out stays listed, so that a second tap cannot land on the next.
  const [listed, setListed] = useState(initialRows);
  const [leftOut, setLeftOut] = useState<DayRow[]>([]);
  const rows = useMemo(() => listed.filter((row) => !leftOut.includes(row)), [listed, leftOut]);
  const edited = listed !== initialRows || leftOut.length > 0;
  const [ticked, setTicked] = useState<string[]>([]);
  const [editing, setEditing] = useState<{ row?: DayRow } | null>(null);
  const { data: crew = [] } = useQuery(crewQuery(show.id));
  const { withSettling, settleSheet } = useSettling();

  const plan = useMemo(
    () => planRows(rows, schedule.items, show, new TimeSettler()),
    [rows, schedule.items, show],
  );
  const removals = previewRemovals(plan, new Set(ticked), crew);
  const removeIds = removals.map(({ id }) => id);
  const expected = countsOf(plan, removeIds.length);

  const apply = useMutation({
    mutationFn: () =>
      withSettling((settled) =>
        importRows(show.id, { rows, removeIds, settled, source, detailLabels, revision: schedule.revision }),
      ),
    onSuccess(result) {
      onClose();
      showToast(`Schedule updated: ${describeImport(result)}`);
    },
  });

  const lines: Line[] = [
    ...problems.map((problem) => ({ type: 'problem' as const, problem })),
    ...listed.map((row) => ({ type: 'row' as const, row, outcome: plan.outcomes[rows.indexOf(row)] })),
    { type: 'add' },
    ...plan.unmatched.map((item) => ({ type: 'unmatched' as const, item })),
  ];

  function renderLine(line: Line): ReactElement {
    switch (line.type) {
      case 'problem':
        return (
          <View style={styles.problem}>
            <Banner message={`Line ${line.problem.line}: ${line.problem.message}`} />
          </View>
        );
      case 'row':
        return (
          <ReviewRow
            row={line.row}
            outcome={line.outcome}
            day={show}
            onEdit={() => setEditing({ row: line.row })}
            onLeaveOut={() => setLeftOut([...leftOut, line.row])}
            onPutBack={() => setLeftOut(leftOut.filter((row) => row !== line.row))}
          />
        );
      case 'add':
        return (
          <View style={styles.after}>
            <Button label="Add a row" icon="plus" variant="secondary" onPress={() => setEditing({})} />
            {plan.unmatched.length > 0 && (
              <Label variant="caps">
                Not in this {source === 'import' ? 'sheet' : 'template'}: kept unless ticked
              </Label>
            )}
          </View>
        );
      case 'unmatched': {
        const { id, label, stage } = line.item;
        const removal = removals.find((each) => each.id === id);
        const place = [formatOwnStart(line.item, show, cycle), stage].filter(Boolean).join(' · ');
        return (
          <CheckRow
            label={`Remove ${label}`}
            hint={[place, ...(removal ? describeRetiedCalls(removal, show, cycle) : [])].join('\n')}
            value={ticked.includes(id)}
            onChange={(remove) =>
              setTicked(remove ? [...ticked, id] : ticked.filter((other) => other !== id))
            }
          />
        );
      }
    }
  }

  async function dropEditsFor(action: () => void): Promise<void> {
    if (!edited || (await askToDiscard())) action();
  }

  const saveRow = (saved: DayRow): void =>
    setListed(editing?.row ? listed.map((row) => (row === editing.row ? saved : row)) : [...listed, saved]);

  return (
    <Sheet
      title="Check before saving"
      fill
      onClose={onClose}
      dirty={source === 'import' || edited}
      footer={
        <>
          <Label variant="meta" color="text" bold role="status" style={styles.summary}>
            {describeImport(expected, 'planned')}
          </Label>
          <Button label="Back" variant="secondary" onPress={() => dropEditsFor(onBack)} />
          <Button
            label="Apply"
            loading={apply.isPending}
            disabled={!Object.values(expected).some(Boolean) && detailLabels.length === 0}
            onPress={apply.mutate}
          />
        </>
      }
    >
      {guess && (
        <Banner
          tone="info"
          message={guess.message}
          action={{ label: guess.otherwise, onPress: () => dropEditsFor(guess.onReadAgain) }}
        />
      )}
      {detailLabels.length > 0 && (
        <Label variant="meta">
          Also adds blank details: {detailLabels.map(({ label }) => label).join(', ')}
        </Label>
      )}
      <RecyclingList
        data={lines}
        getItemType={(line) => line.type}
        renderItem={({ item }) => renderLine(item)}
      />
      {apply.error && <Banner tone="danger" message={apply.error.message} />}
      {editing && <RowSheet row={editing.row} day={show} onSave={saveRow} onClose={() => setEditing(null)} />}
      {settleSheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  problem: { paddingBottom: space.sm },
  after: { alignItems: 'flex-start', gap: space.lg, paddingVertical: space.gutter },
  summary: { flex: 1 },
});
