import { counted } from '@crew/core/counted';
import { addDays, daysBetween } from '@crew/core/time/dates';
import { hasOvertime, weekOf } from '@crew/core/timesheets/overtime';
import type { DateRange, ExportQuery, SheetTotals, TimeRules } from '@crew/core/timesheets/sheet-schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { useBreakpoints } from '@/constants/layout';
import { useToday } from '@/lib/helpers/now';
import { showFailure } from '@/lib/helpers/overlays';
import { useIsManager } from '@/lib/session';
import { exportHours, timeRulesQuery, timeSheetQuery } from '@/lib/subjects/timesheets/sheet';
import { ApprovalSheet, type Approval } from '../week/ApprovalSheet';
import { RangeGrid } from '../week/RangeGrid';
import { RangeSheet } from '../week/RangeSheet';
import { RulesSheet } from '../week/RulesSheet';
import { describeRange } from '../wording';

const EXPORTS: (Pick<ExportQuery, 'format' | 'by'> & { label: string })[] = [
  { label: 'Excel workbook, by person and by entry', format: 'xlsx', by: 'person' },
  { label: 'CSV, by person', format: 'csv', by: 'person' },
  { label: 'CSV, by entry', format: 'csv', by: 'entry' },
];

function describeWhatIsLeft({ pendingEntries, remarkedEntries, unloggedDays, hours }: SheetTotals): string {
  const parts = [
    pendingEntries > 0 && `${pendingEntries} pending`,
    remarkedEntries > 0 && `${remarkedEntries} worth a look`,
    unloggedDays > 0 && `${counted(unloggedDays, 'day')} not logged`,
  ];
  return parts.filter(Boolean).join(' · ') || (hours > 0 ? 'All approved' : 'No hours yet');
}

export function WeekTab(): ReactElement {
  return <QueryState query={useQuery(timeRulesQuery())}>{(rules) => <Week rules={rules} />}</QueryState>;
}

function Week({ rules }: { rules: TimeRules }): ReactElement {
  const manager = useIsManager();
  const { wide } = useBreakpoints();
  const thisWeek = weekOf(useToday(), rules);
  const [range = thisWeek, setRange] = useState<DateRange>();
  const [open, setOpen] = useState<'range' | 'rules' | 'export'>();
  const [approval, setApproval] = useState<Approval>();
  const [exporting, setExporting] = useState(false);
  const query = useQuery(timeSheetQuery(range));
  const totals = query.data?.people.length ? query.data.totals : undefined;
  const close = (): void => setOpen(undefined);

  function step(direction: 1 | -1): void {
    const days = direction * (daysBetween(range.from, range.to) + 1);
    setRange({ from: addDays(range.from, days), to: addDays(range.to, days) });
  }

  async function save({ format, by }: (typeof EXPORTS)[number]): Promise<void> {
    setExporting(true);
    await exportHours({ ...range, format, by }).catch(showFailure);
    setExporting(false);
  }

  const left = totals && (
    <Label variant="meta" color="strong" bold role="status" style={wide && styles.grow}>
      {describeWhatIsLeft(totals)}
      {manager && !hasOvertime(rules) && ' · Overtime is not set up'}
    </Label>
  );
  const actions = (
    <Row justify="flex-end">
      {manager && (
        <IconButton
          icon="sliders"
          label="Week and overtime"
          variant="secondary"
          onPress={() => setOpen('rules')}
        />
      )}
      <Button
        label="Export"
        variant="secondary"
        loading={exporting}
        disabled={!totals}
        onPress={() => setOpen('export')}
      />
      {manager && (
        <Button
          label="Approve"
          accessibilityLabel="Approve everything unremarkable"
          icon="check"
          grow={!wide}
          disabled={!totals?.pendingEntries}
          onPress={() =>
            setApproval({ title: `Approve ${describeRange(range)}`, query: range, onlyUnremarkable: true })
          }
        />
      )}
    </Row>
  );

  return (
    <>
      <Row>
        <IconButton icon="chevron-left" label="Earlier" variant="secondary" onPress={() => step(-1)} />
        <Button
          label={describeRange(range)}
          variant="secondary"
          grow={!wide}
          onPress={() => setOpen('range')}
        />
        <IconButton icon="chevron-right" label="Later" variant="secondary" onPress={() => step(1)} />
        {wide && (left ?? <View style={styles.grow} />)}
        {wide && actions}
      </Row>
      {!wide && left}
      <View style={styles.body}>
        <QueryState query={query}>
          {(sheet) =>
            sheet.people.length === 0 ? (
              <EmptyState
                icon="clock"
                title="No calls or hours on these days"
                hint="Choose other days above."
              />
            ) : (
              <RangeGrid
                key={range.from + range.to}
                sheet={sheet}
                range={range}
                onApprove={manager ? setApproval : undefined}
              />
            )
          }
        </QueryState>
      </View>
      {!wide && actions}
      {open === 'range' && <RangeSheet range={range} onChoose={setRange} onClose={close} />}
      {open === 'rules' && <RulesSheet rules={rules} onClose={close} />}
      {open === 'export' && (
        <ActionMenu
          title={`Export ${describeRange(range)}`}
          actions={EXPORTS.map((each) => ({
            label: each.label,
            icon: 'download',
            onPress: () => void save(each),
          }))}
          onClose={close}
        />
      )}
      {approval && <ApprovalSheet {...approval} onClose={() => setApproval(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, body: { flex: 1 } });
