import { counted } from '@crew/core/counted';
import { hasEdits, noCorrections } from '@crew/core/schedule-files/corrections';
import type { Review } from '@crew/core/schedule-files/review';
import { matchTourDays, type MatchedDay } from '@crew/core/schedule-files/tour-days';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Loading } from '@/components/QueryState/Loading';
import { Sheet } from '@/components/Sheet';
import { askToDiscard } from '@/lib/helpers/overlays';
import { detailsQuery } from '@/lib/subjects/details';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { reviewerOfDays, type OpenedFile } from '@/lib/subjects/schedule-files/review';
import { tourShowsQuery } from '@/lib/subjects/shows';
import { DaysReview } from './DaysReview';
import { FileReview } from './FileReview';

interface Props {
  show: Show;
  file: OpenedFile;
  onBack: () => void;
  onClose: () => void;
}

/** A file's review for the show that it was opened on and, on request, for the tour's other days in it. */
export function FileImport({ show, file, onBack, onClose }: Props): ReactElement {
  const { tabs } = file;
  const [own, setOwn] = useState(file.review);
  // By show id, once all days have been asked for.
  const [reviews, setReviews] = useState<Record<string, Review>>();
  const [opened, setOpened] = useState<Show>();
  const [ticked, setTicked] = useState<string[]>([]);
  const day = opened ?? show;
  const schedule = useQuery(scheduleQuery(day.id));
  const details = useQuery(detailsQuery(day.id));
  const { data: tour = [] } = useQuery({
    ...tourShowsQuery(show.tourId ?? ''),
    enabled: show.tourId !== null,
  });
  const match = matchTourDays(file.contents, tour);
  const otherCount = match.days.filter((each) => each.day.date !== show.date).length;

  /** Columns that were chosen on one day hold for the others with those headings, so all are then read afresh. */
  function listDays(known: Record<string, Review>): void {
    const choseColumns = known[day.id]?.corrections.columns !== undefined;
    const reviewDay = reviewerOfDays(tabs, show);
    const read = ({ day: each, tab }: MatchedDay<Show>): Review =>
      (!choseColumns && known[each.id]) || reviewDay(each, known[each.id]?.corrections ?? noCorrections(tab));
    setReviews(Object.fromEntries(match.days.map((each) => [each.day.id, read(each)])));
    setOpened(undefined);
  }

  function startListing(): void {
    const meant = match.days.filter(({ day: each, sharesDate }) => !sharesDate || each.id === show.id);
    setTicked(meant.map((each) => each.day.id));
    const isOwnTab = match.days.some((each) => each.day.id === show.id && each.tab === own.corrections.tab);
    listDays(isOwnTab ? { [show.id]: own } : {});
  }

  async function leave(held: Review[], action: () => void): Promise<void> {
    if (!held.some(({ corrections }) => hasEdits(corrections)) || (await askToDiscard())) action();
  }

  if (reviews && !opened) {
    return (
      <DaysReview
        match={match}
        reviews={reviews}
        ticked={ticked}
        onTick={setTicked}
        onOpen={setOpened}
        onBack={() => leave(Object.values(reviews), () => setReviews(undefined))}
        onClose={onClose}
      />
    );
  }
  if (!schedule.data || !details.data) {
    const failure = schedule.error ?? details.error;
    return (
      <Sheet title="Check before saving" onClose={onClose}>
        {failure ? <Banner tone="danger" message={failure.message} /> : <Loading />}
      </Sheet>
    );
  }
  const common = { show: day, schedule: schedule.data, details: details.data, tabs, onClose };
  const listed = reviews?.[day.id];
  if (reviews && listed) {
    return (
      <FileReview
        {...common}
        key="listed"
        title={`Check ${formatDay(day.date)}`}
        review={listed}
        onReview={(review) => setReviews({ ...reviews, [day.id]: review })}
        onBack={() => listDays(reviews)}
        onApplied={() => listDays(reviews)}
      />
    );
  }
  return (
    <FileReview
      {...common}
      review={own}
      banner={
        otherCount > 0 && (
          <Banner
            tone="info"
            icon="calendar"
            message={`It also has ${counted(otherCount, 'other day')} of this tour.`}
            action={{ label: 'Fill them all', onPress: startListing }}
          />
        )
      }
      onReview={setOwn}
      onBack={() => leave([own], onBack)}
      onApplied={onClose}
    />
  );
}
