import { requireNativeModule } from 'expo';

/** The app's own module in `client/modules/stray-modals`, which only iOS has. */
interface StrayModals {
  dismissAbove(kept: number): Promise<void>;
}

/** Dismisses whatever iOS has presented above the lowest `kept` modals. */
export function dismissAbove(kept: number): Promise<void> {
  return requireNativeModule<StrayModals>('StrayModals').dismissAbove(kept);
}
