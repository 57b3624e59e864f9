import { counted } from '@crew/core/counted';
import { detailsToSave, type DetailOutcome } from '@crew/core/schedule-files/details';
import { ticketGuess } from '@crew/core/schedule-files/own-clocks';
import { planRows } from '@crew/core/schedule-files/plan';
import { planReviewedDetails, type Review } from '@crew/core/schedule-files/review';
import type { ImportInput } from '@crew/core/schedule-files/schemas';
import { countsOf, describeImport } from '@crew/core/schedule-files/summary';
import type { MatchedDay, TourMatch } from '@crew/core/schedule-files/tour-days';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import { TimeSettler } from '@crew/core/time/settle';
import { useMutation, useQueries, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { wordAudience } from '@/components/details/DetailsSheet/wording';
import { Label } from '@/components/Label';
import { RecyclingList } from '@/components/RecyclingList';
import { useSettling } from '@/components/schedule/SettleSheet/use-settling';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/lib/helpers/overlays';
import { tourDetailsQuery } from '@/lib/subjects/details';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { importRows } from '@/lib/subjects/schedule-files';
import { DayCard } from './DayCard';

const STRAYS_NAMED = 8;

interface Props {
  match: TourMatch<Show>;
  /** By show id. */
  reviews: Record<string, Review>;
  ticked: string[];
  onTick: (ticked: string[]) => void;
  onOpen: (day: Show) => void;
  onBack: () => void;
  onClose: () => void;
}

interface PlannedImport extends MatchedDay<Show> {
  review: Review;
  summary: string;
  cautions: string[];
  /** Undefined while it loads, and where nothing would change. */
  input: ImportInput | undefined;
}

interface Run {
  days: PlannedImport[];
  due: { day: Show; input: ImportInput }[];
}

/** A day can be applied unopened, so its card says where a detail loses its text or is read beyond the party. */
function cautionOf(outcome: DetailOutcome, day: Show): string[] {
  if (outcome.kind !== 'edit') return [];
  const { label, text, audience } = outcome.detail;
  if (!text && audience === 'party') return [];
  return [`${text ? 'Replaces' : 'Fills in'} ${label} (${wordAudience(audience, day).name})`];
}

/** The tour's days that a file would fill. Each is saved as a change of its own, with its own post. */
export function DaysReview({ match, reviews, ticked, onTick, onOpen, onBack, onClose }: Props): ReactElement {
  const { withSettling, settleSheet } = useSettling();
  const [savedCount, setSavedCount] = useState(0);

  const apply = useMutation({
    async mutationFn({ due: all }: Run) {
      setSavedCount(0);
      for (const [index, { day, input }] of all.entries()) {
        await withSettling((settled) => importRows(day.id, { ...input, settled })).catch((error: Error) => {
          const before = index > 0 ? `${counted(index, 'day')} saved. ` : '';
          throw new Error(`${before}Stopped at ${formatDay(day.date)}: ${error.message}`);
        });
        setSavedCount(index + 1);
      }
    },
    onSuccess(_result, { due: all }) {
      onClose();
      showToast(`${counted(all.length, 'day')} updated`);
    },
  });

  // Each saved day would otherwise fetch the tour's details again, and have every day planned anew.
  const enabled = !apply.isPending;
  const schedules = useQueries({
    queries: match.days.map(({ day }) => ({ ...scheduleQuery(day.id), enabled })),
  });
  const tourDetails = useQuery({ ...tourDetailsQuery(match.days[0]?.day.tourId ?? ''), enabled });

  function planDay(matched: MatchedDay<Show>, index: number): PlannedImport | [] {
    const { day } = matched;
    const [review, schedule] = [reviews[day.id], schedules[index]?.data];
    if (!review) return [];
    if (!schedule || !tourDetails.data)
      return { ...matched, review, summary: 'Loading…', cautions: [], input: undefined };
    const plan = planRows(review.rows, schedule.items, day, new TimeSettler());
    const removeIds = plan.unmatched
      .map(({ id }) => id)
      .filter((id) => review.corrections.removeIds.includes(id));
    const saved = tourDetails.data.find(({ showId }) => showId === day.id)?.details ?? [];
    const detailOutcomes = planReviewedDetails(review, saved, day.id);
    const details = detailsToSave(review.details, detailOutcomes);
    const cautions = [
      ...review.rows.flatMap((row, at) => {
        const guess = ticketGuess(row, plan.outcomes[at], day);
        return guess ? `${row.label}: ${guess.message}` : [];
      }),
      ...detailOutcomes.flatMap((outcome) => cautionOf(outcome, day)),
    ];
    const counts = { ...countsOf(plan, removeIds.length), details: details.length };
    const input: ImportInput = {
      source: 'import',
      rows: review.rows,
      details,
      removeIds,
      revision: schedule.revision,
    };
    const changes = Object.values(counts).some(Boolean);
    return {
      ...matched,
      review,
      cautions,
      summary: describeImport(counts, 'planned'),
      input: changes ? input : undefined,
    };
  }
  const days = apply.isPending ? apply.variables.days : match.days.flatMap(planDay);
  const due = days.flatMap(({ day, input }) => (input && ticked.includes(day.id) ? { day, input } : []));

  const queries = [tourDetails, ...schedules];
  const failure = apply.error ?? queries.find(({ data, error }) => error && !data)?.error;
  const strays = match.strayDates.slice(0, STRAYS_NAMED).map(formatDay);
  const unnamed = match.strayDates.length - strays.length;
  const strayBanner = (
    <Banner
      message={`Left out, since the tour has no day then: ${strays.join('; ')}${unnamed > 0 ? ` and ${unnamed} more` : ''}`}
    />
  );
  return (
    <Sheet
      title="Fill the tour’s days"
      fill
      dirty
      onClose={onClose}
      footer={
        <>
          <Label variant="meta" color="text" bold role="status" style={styles.summary}>
            {apply.isPending
              ? `${savedCount} of ${apply.variables.due.length} saved`
              : `${counted(due.length, 'day')} to update`}
          </Label>
          <Button label="Back" variant="secondary" disabled={apply.isPending} onPress={onBack} />
          <Button
            label="Apply"
            loading={apply.isPending}
            disabled={due.length === 0 || queries.some(({ data }) => !data)}
            onPress={() => apply.mutate({ days, due })}
          />
        </>
      }
    >
      <RecyclingList
        data={days}
        keyExtractor={({ day }) => day.id}
        ListHeaderComponent={strays.length > 0 ? strayBanner : undefined}
        renderItem={({ item }) => (
          <DayCard
            {...item}
            ticked={ticked.includes(item.day.id)}
            onTick={(on) => onTick(on ? [...ticked, item.day.id] : ticked.filter((id) => id !== item.day.id))}
            onOpen={() => !apply.isPending && onOpen(item.day)}
          />
        )}
      />
      {failure && <Banner tone="danger" message={failure.message} />}
      {settleSheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
