import { addDays } from '@crew/core/time/dates';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { NoTemplates } from '@/components/schedule/TemplateChoice';
import { Screen } from '@/components/Screen';
import { TourSheet } from '@/components/tours/TourSheet';
import { useToday } from '@/lib/helpers/now';
import { useRunningShows } from '@/lib/subjects/shows';
import { templatesQuery } from '@/lib/subjects/templates';
import { toursQuery } from '@/lib/subjects/tours';
import { TemplateCard } from './components/TemplateCard';
import { TourCard } from './components/TourCard';

const USUAL_TOUR_DAYS = 30;
const LISTS = [
  { value: 'tours', label: 'Tours' },
  { value: 'templates', label: 'Templates' },
];

export function ToursPage({ navigation }: ScreenProps<'Tours'>): ReactElement {
  const today = useToday();
  const running = useRunningShows();
  const [list, setList] = useState('tours');
  const [creating, setCreating] = useState(false);
  const tours = useQuery(toursQuery);
  const templates = useQuery(templatesQuery);

  return (
    <Screen title="Tours" narrow>
      <Row wrap justify="space-between">
        <ChipRow label="Which list" options={LISTS} value={list} onChange={setList} />
        <Button label="New tour" icon="plus" onPress={() => setCreating(true)} />
      </Row>
      {list === 'tours' ? (
        <CardList
          key="tours"
          query={tours}
          renderItem={(tour) => (
            <TourCard
              tour={tour}
              today={today}
              isRunning={running.some(({ tourId }) => tourId === tour.id)}
            />
          )}
          empty={
            <EmptyState
              icon="truck"
              title="No tours yet"
              hint="Start one, paste in its dates, then give them all a schedule and a crew at once."
            />
          }
        />
      ) : (
        <CardList
          key="templates"
          query={templates}
          renderItem={(template) => <TemplateCard template={template} />}
          empty={<NoTemplates />}
        />
      )}
      {creating && (
        <TourSheet
          tour={{ name: '', startDate: today, endDate: addDays(today, USUAL_TOUR_DAYS - 1) }}
          onSaved={({ id }) => navigation.navigate('Tour', { tourId: id })}
          onClose={() => setCreating(false)}
        />
      )}
    </Screen>
  );
}
