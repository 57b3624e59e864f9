import { nounOfDay } from '@crew/core/shows/names';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { NowNextCard } from '@/components/schedule/NowNextCard';
import { ZoneCheckNotice } from '@/components/shows/ZoneCheckNotice';
import { space } from '@/constants/layout';
import { useOnline } from '@/lib/sync/connection';
import { DetailsRow } from './DetailsRow';
import type { OpenSheet } from './ScheduleSheet';
import type { Notice } from './use-manager-notices';
import { ZoneGuess } from './ZoneGuess';

interface Props {
  show: Show;
  items: ScheduleItem[];
  managing: boolean;
  notices: Notice[];
  nowAndNext: boolean;
  onOpen: (sheet: OpenSheet) => void;
}

/** What scrolls above the rows, or stands in for them on an empty day. */
export const ScheduleHeader = memo(function ScheduleHeader(props: Props): ReactElement {
  const { show, items, managing, notices, nowAndNext, onOpen } = props;
  const online = useOnline();
  return (
    <>
      {show.status === 'cancelled' && (
        <Banner
          tone="danger"
          icon="slash"
          message={`This ${nounOfDay(show)} is cancelled, so its schedule is closed`}
        />
      )}
      <ZoneGuess show={show} managing={managing} />
      <DetailsRow show={show} />
      {managing && online && <ZoneCheckNotice showId={show.id} />}
      {notices.map((notice) => (
        <Banner key={notice.icon} tone="info" {...notice} />
      ))}
      {nowAndNext && <NowNextCard show={show} />}
      {items.length === 0 && (
        <EmptyState
          icon="clock"
          title="No schedule yet"
          hint={
            managing
              ? 'Type the first item below, or start from a day sheet or a template.'
              : 'It appears here as soon as a production manager adds it.'
          }
        />
      )}
      {items.length === 0 && managing && online && (
        <Row wrap justify="center" style={styles.starters}>
          <Button
            label="Paste or import"
            icon="upload"
            variant="secondary"
            onPress={() => onOpen({ name: 'import' })}
          />
          <Button
            label="Apply a template"
            icon="copy"
            variant="secondary"
            onPress={() => onOpen({ name: 'template' })}
          />
        </Row>
      )}
    </>
  );
});

const styles = StyleSheet.create({ starters: { marginTop: -space.xl, marginBottom: space.lg } });
