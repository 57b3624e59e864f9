import { previewOfTabs } from '@crew/core/schedule-files/preview';
import type { HalfDay, Preview, ReadingChoices, TableQuery } from '@crew/core/schedule-files/schemas';
import type { Tab } from '@crew/core/tables/source';
import type { ShowDay } from '@crew/core/time/clock';
import type { DateSpan } from './calendar';
import { tooBigToRead } from './limits';
import { tabsOf } from './tabs';

/** A device reads what it is sent without the worker's limits, and over a weak signal. */
const SENT_CHARACTER_LIMIT = 3_000_000;
const HAS_A_SEPARATOR = /[\t,;|].*[\t,;|]|^\s*\d+[\t,;|]|\t/;

export interface PreviewJob {
  bytes: Uint8Array;
  day: ShowDay;
  assume?: HalfDay;
  choices?: ReadingChoices;
}

export async function previewFile({ bytes, day, assume, choices }: PreviewJob): Promise<Preview> {
  return previewOfTabs(await tabsOf(bytes, { from: day.date, until: day.date }), day, { ...choices, assume });
}

export async function tablesOfFile({
  bytes,
  span,
  holds,
}: TableQuery & {
  bytes: Uint8Array;
  span: DateSpan;
}): Promise<{ tabs: Tab[] }> {
  const tabs = await tabsOf(bytes, span, holds === 'text' ? HAS_A_SEPARATOR : undefined);
  if (JSON.stringify(tabs).length > SENT_CHARACTER_LIMIT) throw tooBigToRead();
  return { tabs };
}
