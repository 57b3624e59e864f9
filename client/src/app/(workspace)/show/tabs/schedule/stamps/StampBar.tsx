import { dueStamps } from '@crew/core/schedule/stamps';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { showFailure } from '@/lib/helpers/overlays';
import { stampQueue } from '@/lib/subjects/schedule/stamp-queue';
import type { ScheduleList } from '../use-schedule-list';
import type { Stamping } from './use-stamping';

const LONG_LABEL = /^(.{22}).{2,}$/u;

interface Props {
  showId: string;
  list: ScheduleList;
  stamping: Stamping;
}

/** While the day runs: one tap for the item that is due to start, and one for the item under way. */
export function StampBar({ showId, list, stamping }: Props): ReactElement {
  const unsent = stampQueue.useEntries((stamp) => stamp.showId === showId);
  const due = dueStamps(
    list.rows.map(({ item }) => item),
    list.now,
  );
  return (
    <>
      {unsent.map(
        ({ id, payload, refusal }) =>
          refusal && (
            <Banner
              key={id}
              tone="danger"
              message={`“${payload.text}” was not saved. ${refusal.message}`}
              action={{ label: 'Discard', onPress: () => stampQueue.discard(id).catch(showFailure) }}
            />
          ),
      )}
      {due.length > 0 && (
        <Row role="group" aria-label="Record the real time">
          {due.map((item) => (
            <Button
              key={item.id}
              label={`${item.label.replace(LONG_LABEL, '$1…')} ${item.happenedAt ? 'ended' : 'started'}`}
              icon={item.happenedAt ? 'check' : 'play'}
              variant="secondary"
              grow
              onPress={() => stamping.stampNow(item, item.happenedAt ? 'endedAt' : 'happenedAt')}
            />
          ))}
        </Row>
      )}
    </>
  );
}
