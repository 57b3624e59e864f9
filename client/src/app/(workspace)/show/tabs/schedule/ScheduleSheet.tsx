import type { PendingPush } from '@crew/core/schedule/pending';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { ReactElement } from 'react';
import { Extra } from '@/app/deferred/Extra';
import { HistorySheet } from './changes/HistorySheet';
import { ViewsSheet } from './changes/ViewsSheet';
import { EditItemSheet } from './editor/EditItemSheet';
import type { ItemValues } from './editor/item-form';
import { NewItemSheet } from './editor/NewItemSheet';
import { ItemSheet, type ItemTools } from './ItemSheet';
import { PushSheet } from './push/PushSheet';
import type { Stamping } from './stamps/use-stamping';
import type { ScheduleList } from './use-schedule-list';

export type OpenSheet =
  | { name: 'item' | 'edit' | 'retime'; item: ScheduleItem }
  | { name: 'push'; item: ScheduleItem; minutes?: number }
  | { name: 'new'; draft?: Partial<ItemValues> }
  | { name: 'import' | 'template' | 'history' | 'views' };

interface Props {
  show: Show;
  list: ScheduleList;
  sheet: OpenSheet;
  editable: boolean;
  stamping: Stamping;
  onOpen: (sheet: OpenSheet | undefined) => void;
  onAdded: (item: Pick<ScheduleItem, 'id'>) => void;
  onPushed: (push: PendingPush, summary: string) => void;
}

/** Whichever of the tab's sheets is open. Each is given the live schedule, not a copy. */
export function ScheduleSheet({
  show,
  list,
  sheet,
  editable,
  stamping,
  onOpen,
  onAdded,
  onPushed,
}: Props): ReactElement | null {
  const { items, saved, rows, stages, stage, after, crew } = list;
  const common = { show, onClose: () => onOpen(undefined) };

  function toolsFor(item: ScheduleItem): ItemTools {
    const [above, below] = [list.neighbourOf(item, -1), list.neighbourOf(item, 1)];
    return {
      saving: list.isSaving(item),
      savedStart: saved.items.find(({ id }) => id === item.id)?.startsAt,
      stamping,
      onStep: (minutes) => list.step(item, minutes),
      onStepsEnd: list.endSteps,
      onEdit: () => onOpen({ name: 'edit', item }),
      onPush: () => onOpen({ name: 'push', item }),
      onUp: above && (() => list.moveTo(item, above)),
      onDown: below && (() => list.moveTo(item, below)),
    };
  }

  switch (sheet.name) {
    case 'item': {
      const row = rows.find(({ item }) => item.id === sheet.item.id);
      if (!row) return null;
      return (
        <ItemSheet {...common} row={row} crew={crew} tools={editable ? toolsFor(row.item) : undefined} />
      );
    }
    case 'edit':
    case 'retime': {
      const live = items.find(({ id }) => id === sheet.item.id);
      const focus = sheet.name === 'retime' ? 'start' : undefined;
      return <EditItemSheet {...common} opened={sheet.item} live={live} stages={stages} focus={focus} />;
    }
    case 'new':
      return (
        <NewItemSheet
          {...common}
          stages={stages}
          stage={stage}
          after={after}
          draft={sheet.draft}
          onAdded={onAdded}
        />
      );
    case 'push':
      return (
        <PushSheet
          {...common}
          items={items}
          crew={crew}
          fromId={sheet.item.id}
          offered={sheet.minutes}
          onPushed={onPushed}
        />
      );
    case 'import':
      return <Extra onClose={common.onClose}>{({ ImportSheet }) => <ImportSheet {...common} />}</Extra>;
    case 'template':
      return (
        <Extra onClose={common.onClose}>
          {({ ApplyTemplateSheet }) => <ApplyTemplateSheet {...common} />}
        </Extra>
      );
    case 'history':
      return <HistorySheet {...common} />;
    case 'views':
      return <ViewsSheet {...common} />;
  }
}
