import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useIsManager } from '@/lib/session';
import { useOnline } from '@/lib/sync/connection';
import { DaySheetButton } from './DaySheetButton';
import { QuickEntry } from './editor/QuickEntry';
import type { OpenSheet } from './ScheduleSheet';
import type { ScheduleList } from './use-schedule-list';

/** Below this width the three actions fit only without their icons. */
const ROOM_FOR_ICONS = 360;

interface Props extends Pick<ScheduleList, 'stage' | 'after'> {
  show: Show;
  managing: boolean;
  pushFrom: ScheduleItem | undefined;
  undoLast: (() => void) | undefined;
  onOpen: (sheet: OpenSheet) => void;
  onAdded: (item: Pick<ScheduleItem, 'id'>) => void;
}

/** Quick entry, the buttons and the menu under the list. */
export const ScheduleActions = memo(function ScheduleActions(props: Props): ReactElement {
  const { show, stage, after, managing, pushFrom, undoLast, onOpen, onAdded } = props;
  const manager = useIsManager();
  const online = useOnline();
  const roomy = useWindowDimensions().width >= ROOM_FOR_ICONS;
  const [menuOpen, setMenuOpen] = useState(false);

  const more = (
    <IconButton
      icon="more-horizontal"
      label="More for the schedule"
      variant="secondary"
      onPress={() => setMenuOpen(true)}
    />
  );

  return (
    <>
      {managing && (
        <QuickEntry
          show={show}
          stage={stage}
          after={after}
          onAdded={onAdded}
          onUnsettled={(draft) => onOpen({ name: 'new', draft })}
        >
          {more}
        </QuickEntry>
      )}
      <Row style={styles.actions}>
        {managing && (
          <Button
            label="Push"
            icon={roomy ? 'fast-forward' : undefined}
            variant="secondary"
            grow
            disabled={!pushFrom}
            onPress={() => pushFrom && onOpen({ name: 'push', item: pushFrom })}
          />
        )}
        <DaySheetButton show={show} withIcon={roomy} />
        {managing && (
          <Button
            label="Add item"
            icon={roomy ? 'plus' : undefined}
            grow
            onPress={() => onOpen({ name: 'new' })}
          />
        )}
        {manager && !managing && more}
      </Row>
      {menuOpen && (
        <ActionMenu
          title="Schedule"
          onClose={() => setMenuOpen(false)}
          actions={[
            undoLast !== undefined && {
              label: 'Undo the last push',
              icon: 'rotate-ccw',
              disabled: !managing,
              onPress: undoLast,
            },
            {
              label: 'Paste or import',
              icon: 'upload',
              disabled: !managing || !online,
              onPress: () => onOpen({ name: 'import' }),
            },
            {
              label: 'Apply a template',
              icon: 'copy',
              disabled: !managing || !online,
              onPress: () => onOpen({ name: 'template' }),
            },
            { label: 'Who has seen it', icon: 'eye', onPress: () => onOpen({ name: 'views' }) },
            { label: 'History', icon: 'list', onPress: () => onOpen({ name: 'history' }) },
          ]}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ actions: { marginTop: 'auto' } });
