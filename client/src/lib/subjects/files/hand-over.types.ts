import type { IconName } from '@/components/Icon';
import type { FileSummary } from '.';

/** How the original file leaves the app. */
export interface HandOver {
  label: string;
  icon: IconName;
  run(file: FileSummary): Promise<void>;
}
