import { formatOwnStart } from '@crew/core/schedule/journeys';
import type { Schedule, ScheduleItem } from '@crew/core/schedule/schemas';
import { planRows, type RowOutcome } from '@crew/core/schedule-files/plan';
import { describeRetiedCalls, previewRemovals } from '@crew/core/schedule-files/removals';
import type { DayRow, ImportInput } from '@crew/core/schedule-files/schemas';
import { countsOf, describeImport } from '@crew/core/schedule-files/summary';
import type { Show } from '@crew/core/shows/schemas';
import { TimeSettler } from '@crew/core/time/settle';
import type { FlashListRef } from '@shopify/flash-list';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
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
import { showToast } from '@/lib/helpers/overlays';
import { crewQuery } from '@/lib/subjects/crew';
import { importRows } from '@/lib/subjects/schedule-files';

/** Undefined for a row that is left out. */
export type OutcomeOf = (row: DayRow) => RowOutcome | undefined;

type Line<Entry> =
  { type: 'entry'; entry: Entry } | { type: 'add' } | { type: 'unmatched'; item: ScheduleItem };

interface Props<Entry> {
  show: Show;
  schedule: Schedule;
  title?: string;
  input: Pick<ImportInput, 'source' | 'rows' | 'details' | 'detailLabels'>;
  /** What is listed: a template's rows, or a file's lines. */
  entries: Entry[];
  renderEntry: (entry: Entry, outcomeOf: OutcomeOf, showHeader: () => void) => ReactElement;
  /** Scrolls away above the entries. */
  header?: ReactElement;
  /** The existing items that are ticked for removal. */
  ticked: string[];
  onTick: (ticked: string[]) => void;
  dirty: boolean;
  onAddRow: () => void;
  onBack: () => void;
  onApplied: () => void;
  onClose: () => void;
  /** Sheets that open over this one. */
  children: ReactNode;
}

/** What a file or template would do to a show's schedule, until it is applied. */
export function RowsReview<Entry>(props: Props<Entry>): ReactElement {
  const { show, schedule, input, entries, ticked, onTick } = props;
  const { source, rows, details = [], detailLabels = [] } = input;
  const list = useRef<FlashListRef<Line<Entry>>>(null);
  const cycle = useHourCycle();
  const { data: crew = [] } = useQuery(crewQuery(show.id));
  const { withSettling, settleSheet } = useSettling();

  const plan = useMemo(
    () => planRows(rows, schedule.items, show, new TimeSettler()),
    [rows, schedule.items, show],
  );
  const removals = previewRemovals(plan, new Set(ticked), crew);
  const removeIds = removals.map(({ id }) => id);
  const expected = { ...countsOf(plan, removeIds.length), details: details.length };

  const apply = useMutation({
    mutationFn: () =>
      withSettling((settled) =>
        importRows(show.id, { ...input, removeIds, settled, revision: schedule.revision }),
      ),
    onSuccess(result) {
      props.onApplied();
      showToast(`Schedule updated: ${describeImport({ ...result, details: details.length })}`);
    },
  });

  const lines: Line<Entry>[] = [
    ...entries.map((entry) => ({ type: 'entry' as const, entry })),
    { type: 'add' },
    ...plan.unmatched.map((item) => ({ type: 'unmatched' as const, item })),
  ];

  function renderLine(line: Line<Entry>): ReactElement {
    switch (line.type) {
      case 'entry':
        return props.renderEntry(
          line.entry,
          (row) => plan.outcomes[rows.indexOf(row)],
          () => list.current?.scrollToOffset({ offset: 0 }),
        );
      case 'add':
        return (
          <View style={styles.after}>
            <Button label="Add a row" icon="plus" variant="secondary" onPress={props.onAddRow} />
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
            onChange={(remove) => onTick(remove ? [...ticked, id] : ticked.filter((other) => other !== id))}
          />
        );
      }
    }
  }

  return (
    <Sheet
      title={props.title ?? 'Check before saving'}
      fill
      wide={source === 'import'}
      onClose={props.onClose}
      dirty={props.dirty}
      footer={
        <>
          <Label variant="meta" color="text" bold role="status" style={styles.summary}>
            {describeImport(expected, 'planned')}
          </Label>
          <Button label="Back" variant="secondary" onPress={props.onBack} />
          <Button
            label="Apply"
            loading={apply.isPending}
            disabled={!Object.values(expected).some(Boolean) && detailLabels.length === 0}
            onPress={apply.mutate}
          />
        </>
      }
    >
      <RecyclingList
        ref={list}
        data={lines}
        ListHeaderComponent={props.header}
        getItemType={(line) => line.type}
        renderItem={({ item }) => renderLine(item)}
      />
      {apply.error && <Banner tone="danger" message={apply.error.message} />}
      {props.children}
      {settleSheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  after: { alignItems: 'flex-start', gap: space.lg, paddingVertical: space.gutter },
  summary: { flex: 1 },
});
