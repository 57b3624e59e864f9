import { counted } from '@crew/core/counted';
import { groupedBy } from '@crew/core/grouped-by';
import { Refusal } from '@crew/core/refusal';
import { formatDay } from '@crew/core/time/dates';
import { sumOf } from '@crew/core/timesheets/overtime';
import type { ApprovalQuery, ApprovalSummary, SheetEntry } from '@crew/core/timesheets/sheet-schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { useHourCycle } from '@/lib/device/preferences';
import { messageOf, showToast } from '@/lib/helpers/overlays';
import { approvalSummaryQuery, approveEntries } from '@/lib/subjects/timesheets/sheet';
import { savedRow } from '@/lib/subjects/timesheets/waiting';
import { describeHours, describeSpan } from '../wording';

export interface Approval {
  title: string;
  query: ApprovalQuery;
  /** Entries with remarks start unticked. */
  onlyUnremarkable?: boolean;
}

const countEntries = ({ length }: SheetEntry[]): string => counted(length, 'entry', 'entries');

function describeSum(entries: SheetEntry[]): string {
  const overtime = sumOf(entries, (entry) => entry.overtime);
  const hours = `${describeHours(sumOf(entries, (entry) => entry.hours))} hours`;
  return overtime > 0 ? `${hours}, ${describeHours(overtime)} of them overtime` : hours;
}

export function ApprovalSheet({
  title,
  query: asked,
  onlyUnremarkable,
  onClose,
}: Approval & { onClose: () => void }): ReactElement {
  const cycle = useHourCycle();
  const query = useQuery(approvalSummaryQuery(asked));
  // The summary stays as it was first shown, whatever arrives later, and it alone is approved.
  const [summary, setSummary] = useState<ApprovalSummary>();
  if (!summary && query.data) setSummary(query.data);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string>();

  const entries = summary?.entries ?? [];
  const isTicked = ({ id, remarks }: SheetEntry): boolean =>
    ticks[id] ?? !(onlyUnremarkable && remarks.length > 0);
  const chosen = entries.filter(isTicked);
  const remarked = entries.filter(({ remarks }) => remarks.length > 0);
  const plain = entries.filter(({ remarks }) => remarks.length === 0);
  const plainGroups = [...groupedBy(plain, ({ id, memberId }) => (asked.memberId ? id : memberId)).values()];

  async function approve(): Promise<void> {
    setSaving(true);
    try {
      await approveEntries(chosen);
      showToast(`Approved ${countEntries(chosen)}`);
      onClose();
    } catch (error) {
      if (error instanceof Refusal) {
        setSummary((await query.refetch()).data);
        // What was ticked may have changed since. What was left out stays out.
        setTicks((before) => Object.fromEntries(Object.entries(before).filter(([, ticked]) => !ticked)));
      }
      setProblem(messageOf(error));
      setSaving(false);
    }
  }

  function renderGroup([first, ...others]: SheetEntry[]): ReactElement | null {
    if (!first) return null;
    const group = [first, ...others];
    const what =
      others.length > 0
        ? countEntries(group)
        : `${formatDay(first.showDate)}, ${describeSpan(savedRow(first), cycle)}`;
    const note = others.length === 0 && first.note ? [`Note: ${first.note}`] : [];
    return (
      <CheckRow
        key={first.id}
        label={asked.memberId ? what : `${first.memberName} · ${what}`}
        hint={[describeSum(group), ...first.remarks, ...note].join('. ')}
        value={group.every(isTicked)}
        onChange={(ticked) =>
          setTicks({ ...ticks, ...Object.fromEntries(group.map(({ id }) => [id, ticked])) })
        }
      />
    );
  }

  const footer = entries.length > 0 && (
    <>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
      <Button
        label={`Approve ${countEntries(chosen)}`}
        icon="check"
        loading={saving}
        disabled={chosen.length === 0}
        onPress={approve}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {problem && <Banner tone="danger" message={problem} />}
      <QueryState query={query}>
        {() =>
          entries.length === 0 ? (
            <EmptyState icon="check-circle" title="Nothing to approve" hint="No hours are pending here." />
          ) : (
            <>
              <Label variant="strong" role="status">
                {countEntries(chosen)}: {describeSum(chosen)}
              </Label>
              <Label variant="meta">Approved entries are locked, for you too.</Label>
              {summary && summary.more > 0 && (
                <Banner tone="info" message={`${summary.more} more follow once these are approved.`} />
              )}
              {remarked.length > 0 && (
                <Label variant="caps" color="warning">
                  Worth a look
                </Label>
              )}
              {remarked.map((entry) => renderGroup([entry]))}
              {plain.length > 0 && <Label variant="caps">Unremarkable</Label>}
              {plainGroups.map(renderGroup)}
            </>
          )
        }
      </QueryState>
    </Sheet>
  );
}
