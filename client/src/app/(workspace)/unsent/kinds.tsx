import { formatSize } from '@crew/core/files/size';
import type { OutboxEntry } from '@crew/core/outbox/entry';
import type { ItemInput } from '@crew/core/schedule/schemas';
import type { QueuedMessage } from '@crew/core/talkback/outgoing';
import type { HourCycle } from '@crew/core/time/format';
import type { ReactElement } from 'react';
import { INTERRUPTED_FORM_PREFIX, isForSchedule, UNSAVED_LINE_PREFIX } from '@/lib/device/storage/keys';
import type { InterruptedForm } from '@/lib/helpers/leave-guard/interrupted';
import type { QueuedEdit } from '@/lib/subjects/schedule/queue';
import type { QueuedStamp } from '@/lib/subjects/schedule/stamp-queue';
import { keptMessage } from '@/lib/subjects/talkback/threads';
import { waitingRow, type WaitingHours } from '@/lib/subjects/timesheets/waiting';
import { discardUpload, type WaitingUpload } from '@/lib/subjects/uploads';
import { keptFiles } from '@/lib/subjects/uploads/kept-files';
import { keyOf } from '@/lib/subjects/uploads/sending';
import type { QueuedNote } from '@/lib/subjects/venue-notes';
import type { UnsentItem } from '@/lib/sync/unsent';
import { saveFile } from '@/lib/sync/unsent/save-file';
import { HoursSheet } from '../timesheets/components/HoursSheet';
import { describeBreak, describeHours, describeShow, describeSpan } from '../timesheets/wording';
import { MessageEditor } from './components/MessageEditor';

/** How one unsent item reads, and what can be done with it beyond Retry and Discard. */
export interface Description {
  title: string;
  /** What its writer would want back. */
  text?: string;
  /** In place of the show's name. */
  place?: string;
  /** Why a draft cannot be finished, where that is not because of its show. */
  stranded?: string;
  /** Its show has more to offer than Retry, such as comparing it with someone else's change. */
  settledInShow?: boolean;
  editor?: (onClose: () => void) => ReactElement;
  save?: () => Promise<void>;
  /** For a kind that has more to tidy than its entry. */
  discard?: () => Promise<void>;
}

const MESSAGE_TITLES: Record<QueuedMessage['kind'], string> = {
  text: 'Message',
  announcement: 'Announcement',
  quick: 'Quick reply',
  file: 'File for talkback',
};

function describeMessage(entry: OutboxEntry<QueuedMessage>): Description {
  const { kind, body, file } = entry.payload;
  return {
    title: MESSAGE_TITLES[kind],
    text: [file?.name, body].filter(Boolean).join('\n'),
    editor: file ? undefined : (onClose) => <MessageEditor entry={entry} onClose={onClose} />,
  };
}

/** The text is looked up, so that none is shown once the announcement is deleted or its show is lost. */
function describeConfirmation({
  payload,
}: OutboxEntry<{ threadId: string; messageId: string; answer?: string }>): Description {
  const announcement = keptMessage(payload.threadId, payload.messageId);
  const title = payload.answer ? `Answer to a check: ${payload.answer}` : 'Confirmation of an announcement';
  return { title, text: announcement?.body || announcement?.file?.name };
}

function describeUpload(entry: WaitingUpload): Description {
  const upload = entry.payload;
  return {
    title: upload.threadId ? MESSAGE_TITLES.file : 'File',
    text: `${upload.name} (${formatSize(upload.sizeBytes)})`,
    async save() {
      const source = await keptFiles.find(keyOf(upload));
      if (source === undefined) throw new Error('This device no longer has the file.');
      await saveFile(upload, source);
    },
    discard: () => discardUpload(entry),
  };
}

function describeQueuedHours(entry: WaitingHours, cycle: HourCycle): Description {
  const row = waitingRow(entry);
  const worked = `${describeSpan(row, cycle)}, ${describeHours(row.hours)} hours. Break: ${describeBreak(row)}`;
  return {
    title: entry.payload.personName ? `Hours of ${entry.payload.personName}` : 'Hours',
    place: describeShow(row),
    text: [worked, row.note].filter(Boolean).join('\n'),
    editor: (onClose) => <HoursSheet queued={entry} onClose={onClose} />,
  };
}

function describeScheduleEdit({ payload: { kind, text, body } }: OutboxEntry<QueuedEdit>): Description {
  const { label, stage, from, to, note, reason } = body as Partial<ItemInput & { reason: string }>;
  const typed = kind === 'undo' ? [] : [label, stage, from, to, note, reason];
  const unsaid = typed.filter((words) => words && !text.includes(words));
  return { title: 'Schedule change', text: [text, ...unsaid].join('\n'), settledInShow: true };
}

/** By the name of the outbox kind. */
const KINDS: Record<string, (entry: OutboxEntry<never>, cycle: HourCycle) => Description> = {
  message: describeMessage,
  confirmation: describeConfirmation,
  upload: describeUpload,
  'time-entry': describeQueuedHours,
  'item-stamp': ({ payload }: OutboxEntry<QueuedStamp>) => ({ title: 'Real time', text: payload.text }),
  'schedule-edit': describeScheduleEdit,
  'venue-note': ({ payload }: OutboxEntry<QueuedNote>) => ({ title: 'Venue note', text: payload.input.body }),
};

/** Every text in a payload but its ids, so that a kind with no description above can still be read and copied. */
function wordsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, inner]) => (/^id$|Ids?$/.test(name) ? [] : wordsIn(inner)));
}

export function describe({ entry, key, value }: UnsentItem, cycle: HourCycle): Description {
  if (entry) {
    const described = KINDS[entry.kind]?.(entry as OutboxEntry<never>, cycle);
    return described ?? { title: 'Change', text: wordsIn(entry.payload).join('\n') };
  }
  if (key.startsWith(INTERRUPTED_FORM_PREFIX)) {
    const { title, text } = JSON.parse(value) as InterruptedForm;
    const stranded = 'The app had to close it before it was saved. Copy what you need.';
    return { title: 'Unsaved form', place: title, text, stranded };
  }
  return {
    title: isForSchedule(key) ? 'Schedule line' : 'Message',
    text: key.startsWith(UNSAVED_LINE_PREFIX) ? (JSON.parse(value) as { text: string }).text : value,
  };
}
