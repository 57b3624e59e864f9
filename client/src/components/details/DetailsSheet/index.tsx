import { counted } from '@crew/core/counted';
import { isBlank, withNewLabels } from '@crew/core/details/day';
import type { Detail } from '@crew/core/details/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { useIsManager } from '@/lib/session';
import { detailsQuery, lastVisitDetailsQuery } from '@/lib/subjects/details';
import { useOnline } from '@/lib/sync/connection';
import { DetailCard } from './DetailCard';
import { DetailForm } from './DetailForm';
import { LastVisitSheet } from './LastVisitSheet';

/** A day's hotel, contacts, Wi-Fi and the rest. Mount it only while open. */
export function DetailsSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const query = useQuery(detailsQuery(show.id));
  const manager = useIsManager();
  const editable = useOnline() && manager;
  const { data: lastVisit = [] } = useQuery({
    ...lastVisitDetailsQuery(show.id),
    enabled: manager && show.venueId !== null,
  });
  const [open, setOpen] = useState<Detail | 'new' | 'last-visit'>();
  const close = (): void => setOpen(undefined);
  const details = query.data ?? [];
  const offered = withNewLabels(
    lastVisit,
    details.filter((detail) => !isBlank(detail)),
  );

  const hint = manager
    ? 'Add the hotel, contacts, Wi-Fi and parking, and choose who sees each.'
    : 'They appear here as soon as a production manager adds them.';
  return (
    <Sheet
      title={`Details for ${formatDay(show.date)}`}
      onClose={onClose}
      footer={
        manager && (
          <Button label="Add detail" icon="plus" disabled={!editable} onPress={() => setOpen('new')} />
        )
      }
    >
      {manager && !editable && (
        <Banner icon="wifi-off" message="Details can be changed once you are back online." />
      )}
      {editable && offered.length > 0 && (
        <Banner
          tone="info"
          icon="rotate-ccw"
          message={`${counted(offered.length, 'detail')} from your last visit here`}
          action={{ label: 'Choose', onPress: () => setOpen('last-visit') }}
        />
      )}
      <QueryState query={query}>
        {() =>
          details.length === 0 ? (
            <EmptyState icon="info" title="No details yet" hint={hint} />
          ) : (
            details.map((detail) => (
              <DetailCard
                key={detail.id}
                detail={detail}
                show={show}
                onEdit={editable ? () => setOpen(detail) : undefined}
              />
            ))
          )
        }
      </QueryState>
      {open === 'last-visit' && (
        <LastVisitSheet show={show} details={details} offered={offered} onClose={close} />
      )}
      {open && open !== 'last-visit' && (
        <DetailForm
          show={show}
          details={details}
          detail={open === 'new' ? undefined : open}
          onClose={close}
        />
      )}
    </Sheet>
  );
}
