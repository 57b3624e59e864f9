import { differingFields, fieldsOf, pick, refuseOverwriting } from '@crew/core/edits';
import { listNames } from '@crew/core/list-names';
import { formatDayAndTime } from '@crew/core/time/format';
import {
  ENTRY_FIELDS,
  type TimeEntry,
  type TimeEntryValues,
  type WorkedShow,
} from '@crew/core/timesheets/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { disputesOf, type Comparison } from '@/components/ConflictSheet/disputes';
import { useConflictChoice } from '@/components/ConflictSheet/use-conflict-choice';
import { useHourCycle } from '@/lib/device/preferences';
import { newId } from '@/lib/helpers/ids';
import { timeEntriesQuery } from '@/lib/subjects/timesheets/queries';
import { editedFields, hoursQueue } from '@/lib/subjects/timesheets/queue';
import { isAbout, type HoursRow, type WaitingHours } from '@/lib/subjects/timesheets/waiting';
import { itemsOf } from '@/lib/sync/api';
import { describeShow } from './wording';

const FIELDS = fieldsOf(ENTRY_FIELDS);
const DAY_FIELDS = ['venueName', 'showDate', 'timezone'] as const;

type Hours = Omit<HoursRow, 'hours' | 'state'>;

interface Options {
  entry?: TimeEntry;
  queued?: WaitingHours;
  /** What the form started from, unless it started blank. */
  opened?: HoursRow;
  /** Whose hours they are, unless they are mine. */
  memberId?: string;
  personName?: string;
}

interface QueueHours {
  /** Puts the form's values in the outbox, once the person has chosen between them and any other device's. */
  queueHours: (values: TimeEntryValues, show: WorkedShow) => Promise<void>;
  /** Says what another device has changed since the form's values were read. */
  changedElsewhere: string | undefined;
  conflictSheet: ReactElement | null;
}

export function useQueueHours({ entry, queued, opened, memberId, personName }: Options): QueueHours {
  const cycle = useHourCycle();
  const { withChoice, conflictSheet } = useConflictChoice('These hours were changed elsewhere');
  const { data } = useInfiniteQuery({ ...timeEntriesQuery({ mine: true }), refetchOnMount: 'always' });
  const listed = itemsOf(data).find((each) =>
    queued ? isAbout(queued.payload, each) : each.id === entry?.id,
  );
  const refusedWith = queued?.refusal?.details?.current as TimeEntry | undefined;
  const live = refusedWith && refusedWith.version > (listed?.version ?? 0) ? refusedWith : listed;
  const entryId = entry?.id ?? queued?.payload.entryId ?? null;
  const base: Hours | undefined = opened && { ...opened, ...(queued?.payload.basedOn ?? (queued && live)) };

  async function queueHours(values: TimeEntryValues, show: WorkedShow): Promise<void> {
    const chosenDay = { venueName: show.venueName, showDate: show.date, timezone: show.timezone };
    if (!base) {
      const clientId = newId();
      return hoursQueue.add(clientId, {
        entryId,
        input: { ...values, clientId, memberId },
        show: chosenDay,
        personName,
      });
    }

    async function send(edit: Partial<Hours>, seen: Hours): Promise<void> {
      if (live) refuseOverwriting(ENTRY_FIELDS, live, { ...edit, basedOn: seen });
      const hours = { ...(live ?? seen), ...edit };
      const fields = FIELDS.filter((field) => field in edit);
      // New hours keep their id, in case the server has them already.
      const earlier = entryId ? undefined : queued?.payload.input;
      const clientId = earlier?.clientId ?? newId();
      const correction = earlier && { number: (earlier.correction?.number ?? 0) + 1, fields };
      const payload = {
        entryId,
        input: { ...pick(hours, FIELDS), clientId, correction, memberId },
        personName,
        show: hours.showId === show.id ? chosenDay : pick(hours, DAY_FIELDS),
        basedOn: pick(seen, fields),
      };
      await (queued ? hoursQueue.replace(queued.id, payload) : hoursQueue.add(clientId, payload));
    }

    const time = (instant: string): string => formatDayAndTime(instant, show.timezone, cycle);
    const comparison: Comparison<Hours, (typeof FIELDS)[number]> = {
      names: ENTRY_FIELDS,
      describe: {
        showId: (hours, side) => describeShow(side === 'mine' ? chosenDay : hours),
        start: ({ start }) => time(start),
        end: ({ end }) => time(end),
        breakMinutes: ({ breakMinutes }) => `${breakMinutes} min`,
      },
      tied: { showId: ['start', 'end'] },
    };
    const edited = [
      ...differingFields(FIELDS, base, values),
      ...(queued ? editedFields(queued.payload) : []),
    ];
    await withChoice<Hours, Partial<Hours>, void>({
      edit: pick(values, edited),
      base,
      send,
      compare: (...versions) => disputesOf(comparison, ...versions),
    });
  }

  const changed = base && live ? differingFields(FIELDS, base, live).map((field) => ENTRY_FIELDS[field]) : [];
  const changedElsewhere =
    changed.length > 0
      ? `The saved entry now has another ${listNames(changed)}. You will be asked before that is replaced.`
      : undefined;
  return { queueHours, changedElsewhere, conflictSheet };
}
