import type { IconName } from '@/components/Icon';
import type { ShowFile } from '.';

/** How the original file leaves the app. */
export interface HandOver {
  label: string;
  icon: IconName;
  run(file: ShowFile): Promise<void>;
}
