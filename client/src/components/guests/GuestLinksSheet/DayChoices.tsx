import type { GuestChoices } from '@crew/core/guests/schemas';
import { stagesOf } from '@crew/core/schedule/items';
import type { Home } from '@crew/core/tours/homes';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { loadMore } from '@/components/PagedList/NextPage';
import { filesQuery } from '@/lib/subjects/files';
import { plotsQuery } from '@/lib/subjects/plots';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { itemsOf } from '@/lib/sync/api';
import { Ticks } from './Ticks';

interface Props {
  dayId: string;
  /** Offers the tour's own files and plots, and not that day's. */
  wholeTour: boolean;
  choices: Pick<GuestChoices, 'sections' | 'stage' | 'fileIds' | 'plotIds'>;
  onChange: (changed: Partial<GuestChoices>) => void;
}

function More({
  query,
  things,
}: {
  query: UseInfiniteQueryResult<unknown>;
  things: string;
}): ReactElement | null {
  if (query.isError) return <Button label={`Load ${things} again`} variant="plain" onPress={query.refetch} />;
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={`More ${things}`}
      variant="plain"
      loading={query.isFetchingNextPage}
      onPress={() => loadMore(query)}
    />
  );
}

/** The stages, files and plots that a day has to choose from. */
export function DayChoices({ dayId, wholeTour, choices, onChange }: Props): ReactElement {
  const items = useQuery(scheduleQuery(dayId)).data?.items ?? [];
  const files = useInfiniteQuery(filesQuery(dayId));
  const plots = useInfiniteQuery(plotsQuery(dayId));
  const stages = stagesOf([choices, ...items]).sort();
  const isOffered = ({ tourId }: Partial<Home>): boolean => !wholeTour || Boolean(tourId);
  return (
    <>
      {choices.sections.includes('schedule') && stages.length > 0 && (
        <Field label="Stage" hint="With one stage, the schedule has only the items on that stage.">
          <ChipRow
            label="Stage"
            options={['', ...stages].map((value) => ({ value, label: value || 'Whole schedule' }))}
            value={choices.stage ?? ''}
            onChange={(stage) => onChange({ stage: stage || null })}
          />
        </Field>
      )}
      <Ticks
        label="Files"
        options={itemsOf(files.data)
          .filter((file) => file.status === 'ready' && isOffered(file))
          .map(({ id, name }) => ({ value: id, label: name }))}
        values={choices.fileIds}
        onChange={(fileIds) => onChange({ fileIds })}
      />
      <More query={files} things="files" />
      <Ticks
        label="Stage plots"
        options={itemsOf(plots.data)
          .filter(isOffered)
          .map(({ id, title }) => ({ value: id, label: title }))}
        values={choices.plotIds}
        onChange={(plotIds) => onChange({ plotIds })}
      />
      <More query={plots} things="plots" />
    </>
  );
}
