import { useEffect } from 'react';
import { extrasCode } from '@/app/deferred/extras-code';
import { pickerCode } from '@/components/Field/picker-code';
import { storeLaterFiles } from '@/lib/device/web-app/later-files';
import { useIsManager } from '@/lib/session';

const CREW_QUIET_MS = 5_000;
/** A manager's next tap may well need the extras. */
const MANAGER_QUIET_MS = 1_000;

/** Fetches the rest of the web app once the device has caught up, so that the two never compete for a weak link. */
export function useLaterCode(): void {
  const isManager = useIsManager();
  useEffect(
    () =>
      storeLaterFiles(isManager ? MANAGER_QUIET_MS : CREW_QUIET_MS, () => {
        // Over plain HTTP nothing stores the files, so the open tab has to hold them.
        const hasNoWorker = !('serviceWorker' in navigator);
        if (isManager || hasNoWorker) void extrasCode.load();
        if (hasNoWorker) void pickerCode.load();
      }),
    [isManager],
  );
}
