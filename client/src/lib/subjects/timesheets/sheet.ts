import type { Subject } from '@crew/core/changes';
import { EXPORT_TYPES, exportName } from '@crew/core/timesheets/export-files';
import type {
  ApprovalQuery,
  ApprovalSummary,
  DateRange,
  ExportQuery,
  SheetEntry,
  TimeRules,
  TimeRulesPatch,
  TimeSheet,
} from '@crew/core/timesheets/sheet-schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { addressOf, call } from '@/lib/sync/api';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';
import { shareFile } from '@/lib/sync/share-file';
import { OF_HOURS } from './queries';

const OF_SHEET: Subject[] = [...OF_HOURS, 'names', 'members'];

export function timeRulesQuery(): UseQueryOptions<TimeRules> {
  return {
    ...declareQuery(['time-entries', 'rules'], { subjects: ['time-entries'], version: 1 }),
    queryFn: () => call('GET /time-rules'),
  };
}

export function timeSheetQuery(range: DateRange): UseQueryOptions<TimeSheet> {
  return {
    ...declareQuery(['time-entries', 'sheet', range], { subjects: OF_SHEET, version: 1 }),
    queryFn: () => call('GET /time-sheet', { query: range }),
    // A day becomes unlogged by the clock, which publishes nothing.
    staleTime: 0,
  };
}

export function approvalSummaryQuery(query: ApprovalQuery): UseQueryOptions<ApprovalSummary> {
  return {
    ...declareQuery(['approval-summary', query], TRANSIENT),
    queryFn: () => call('GET /time-approvals', { query }),
    gcTime: 0,
  };
}

/** Applies only to the values in `entries`, and to all of them or none. */
export async function approveEntries(entries: SheetEntry[]): Promise<void> {
  await call('POST /time-approvals', {
    body: { entries: entries.map(({ id, version }) => ({ id, version })) },
  });
}

export function saveTimeRules(patch: TimeRulesPatch): Promise<TimeRules> {
  return call('PATCH /time-rules', { body: patch });
}

export function exportHours(query: ExportQuery): Promise<void> {
  return shareFile(addressOf('GET /time-exports', { query }), {
    name: exportName(query),
    mimeType: EXPORT_TYPES[query.format],
  });
}
