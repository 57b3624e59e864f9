import { formatPushAmount } from '@crew/core/schedule/push-reason';
import type { ScheduleItem, Stamps } from '@crew/core/schedule/schemas';
import {
  describeStamp,
  pushOfferFor,
  withStamps,
  type PushOffer,
  type StampField,
} from '@crew/core/schedule/stamps';
import type { Show } from '@crew/core/shows/schemas';
import { toInstant } from '@crew/core/time/instants';
import { useHourCycle } from '@/lib/device/preferences';
import { hideToast, showFailure, showToast } from '@/lib/helpers/overlays';
import { queueStamps } from '@/lib/subjects/schedule/stamps';
import type { OpenSheet } from '../ScheduleSheet';
import type { ScheduleList } from '../use-schedule-list';

export interface Stamping {
  /** Stamps the time of the tap, and says so with a push if it is late, or else with Undo. */
  stampNow: (item: ScheduleItem, field: StampField) => void;
  correct: (item: ScheduleItem, stamps: Stamps) => Promise<void>;
  pushOffer: (item: ScheduleItem) => { label: string; onPress: () => void } | undefined;
}

export function useStamping(show: Show, list: ScheduleList, onOpen: (sheet: OpenSheet) => void): Stamping {
  const cycle = useHourCycle();

  function wordsFor(item: ScheduleItem, fields: StampField[]): string {
    const said = fields.map((field) => describeStamp(item, field, show, cycle)).filter(Boolean);
    return said.length > 0
      ? `${item.label} ${said.join(', and ')}`
      : `Take back a real time of ${item.label}`;
  }

  const actionFor = (offer: PushOffer | undefined): ReturnType<Stamping['pushOffer']> =>
    offer && {
      label: `Push ${formatPushAmount(offer.minutes)}`,
      onPress() {
        // The toast may be offering the same push.
        hideToast();
        onOpen({ name: 'push', item: offer.from, minutes: offer.minutes });
      },
    };

  const correct: Stamping['correct'] = (item, stamps) =>
    queueStamps(item, stamps, wordsFor(withStamps(item, stamps), Object.keys(stamps) as StampField[]));

  function stampNow(item: ScheduleItem, field: StampField): void {
    const now = toInstant(Date.now());
    const stamped = withStamps(item, { [field]: now });
    const undo = { label: 'Undo', onPress: () => correct(stamped, { [field]: null }).catch(showFailure) };
    correct(item, { [field]: now }).then(
      () => showToast(wordsFor(stamped, [field]), actionFor(pushOfferFor(stamped, list.items, now)) ?? undo),
      showFailure,
    );
  }

  return {
    stampNow,
    correct,
    pushOffer: (item) => actionFor(pushOfferFor(item, list.items, list.now, list.saved.revisedAt)),
  };
}
