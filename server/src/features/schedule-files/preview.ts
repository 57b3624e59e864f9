import { previewOfTabs } from '@crew/core/schedule-files/preview';
import type { HalfDay, Preview, ReadingChoices } from '@crew/core/schedule-files/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { tabsOf } from './tabs';

export interface PreviewJob {
  bytes: Uint8Array;
  day: ShowDay;
  assume?: HalfDay;
  choices?: ReadingChoices;
}

export async function previewFile({ bytes, day, assume, choices }: PreviewJob): Promise<Preview> {
  return previewOfTabs(await tabsOf(bytes), day, { ...choices, assume });
}
