import { listNames } from '@crew/core/list-names';
import { describeOrphanedCalls } from '@crew/core/party/rules';
import type { Assignment } from '@crew/core/crew/schemas';
import { describeAudience, isForEveryone } from '@crew/core/schedule/audience';
import {
  crossesZones,
  formatItemEnd,
  formatItemStart,
  formatOwnStart,
  formatRoute,
  isJourney,
  startDayOf,
} from '@crew/core/schedule/journeys';
import { pendingRemoval } from '@crew/core/schedule/pending';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import { formatExactTime } from '@crew/core/time/exact-time';
import { formatMinutes } from '@crew/core/time/format';
import { minutesBetween } from '@crew/core/time/instants';
import { dateIn, zoneLabel } from '@crew/core/time/zones';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useHourCycle } from '@/lib/device/preferences';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { queueEdit } from '@/lib/subjects/schedule/queue';
import { CalendarButton } from './CalendarButton';
import { MARK_STATUS, type ScheduleRow } from './list/rows';
import { MinuteButtons } from './MinuteButtons';
import { RealTimes } from './stamps/RealTimes';
import type { Stamping } from './stamps/use-stamping';

const STEPS = [-15, -5, 5, 15];
const NAMES_SHOWN = 8;

export interface ItemTools {
  /** An edit of mine to the item is still on its way. */
  saving: boolean;
  /** Undefined until the item itself is saved. */
  savedStart: string | undefined;
  stamping: Stamping;
  onStep: (minutes: number) => void;
  onStepsEnd: () => void;
  onEdit: () => void;
  onPush: () => void;
  /** Undefined at that end of the list. */
  onUp: (() => void) | undefined;
  onDown: (() => void) | undefined;
}

interface Props {
  show: Show;
  row: ScheduleRow;
  crew: Assignment[];
  /** Given to someone who can edit now. */
  tools: ItemTools | undefined;
  onClose: () => void;
}

export function ItemSheet({ show, row, crew, tools, onClose }: Props): ReactElement {
  const { item, mark, warning } = row;
  const cycle = useHourCycle();
  const { saving, savedStart, onStepsEnd } = tools ?? {};
  useEffect(() => onStepsEnd, [onStepsEnd]);
  const { startsAt, endsAt } = item;
  const followers = crew.filter((call) => call.follows?.itemId === item.id).map((call) => call.displayName);
  const facts = [
    formatDay(dateIn(startsAt, startDayOf(item, show).timezone)),
    !crossesZones(item, show) && zoneLabel(show.timezone),
    endsAt && formatMinutes(minutesBetween(startsAt, endsAt)),
    item.stage,
    item.locked && 'Locked',
    item.tbc && 'To be confirmed',
  ];

  async function remove(): Promise<void> {
    const message = describeOrphanedCalls(crew.filter((call) => call.follows?.itemId === item.id));
    if (!(await askToDelete(item.label, message))) return;
    onStepsEnd?.();
    onClose();
    await queueEdit(pendingRemoval(item), `Delete ${item.label}`).catch(showFailure);
  }

  const footer = tools && (
    <>
      <Button label="Delete" variant="danger" onPress={remove} />
      <Button label="Push" icon="fast-forward" variant="secondary" grow onPress={tools.onPush} />
      <Button label="Edit" icon="edit-2" grow onPress={tools.onEdit} />
    </>
  );

  return (
    <Sheet
      title={item.label}
      badge={mark && { label: mark, status: MARK_STATUS[mark] }}
      footer={footer}
      onClose={onClose}
    >
      <View>
        <Label variant="page" color={saving ? 'actionText' : 'strong'} aria-live="polite">
          {formatItemStart(item, show, cycle)}
          {endsAt && ` to ${formatItemEnd(item, show, cycle)}`}
        </Label>
        <Label variant="meta">{facts.filter(Boolean).join(' · ')}</Label>
      </View>
      {isJourney(item) && (
        <Label variant="card" selectable>
          {formatRoute(item)}
        </Label>
      )}
      {!isForEveryone(item) && <Label>For {describeAudience(item, crew)}</Label>}
      {item.note && <Label selectable>{item.note}</Label>}
      <RealTimes show={show} item={item} stamping={tools?.stamping} />
      {tools && (
        <Field
          label="Nudge this item"
          hint={
            saving && savedStart && savedStart !== startsAt
              ? `Moving from ${formatOwnStart({ ...item, startsAt: savedStart }, show, cycle, formatExactTime)}…`
              : 'Saves as you tap, and posts once to talkback'
          }
        >
          <MinuteButtons steps={STEPS} onPress={tools.onStep} />
        </Field>
      )}
      {warning && <Banner icon="alert-triangle" message={warning} />}
      {followers.length > 0 && (
        <Field label="Calls that follow it">
          <Label>{listNames(followers, NAMES_SHOWN)}</Label>
        </Field>
      )}
      {tools && (
        <Row>
          <Button
            label="Move up"
            icon="arrow-up"
            variant="secondary"
            grow
            disabled={!tools.onUp}
            onPress={() => tools.onUp?.()}
          />
          <Button
            label="Move down"
            icon="arrow-down"
            variant="secondary"
            grow
            disabled={!tools.onDown}
            onPress={() => tools.onDown?.()}
          />
        </Row>
      )}
      <CalendarButton show={show} item={item} />
    </Sheet>
  );
}
