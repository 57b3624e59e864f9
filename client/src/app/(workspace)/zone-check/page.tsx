import type { ZoneCheck } from '@crew/core/shows/zone-checks';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { Screen } from '@/components/Screen';
import { useHeldRows } from '@/lib/helpers/held-rows';
import { answerZoneCheck, zoneChecksQuery } from '@/lib/subjects/zone-checks';
import { CheckCard, type Answer } from './components/CheckCard';

export function ZoneCheckPage(): ReactElement {
  const query = useQuery({ ...zoneChecksQuery, refetchOnMount: 'always' });
  const { rows: checks, hold } = useHeldRows(query.data ?? []);
  const [answers, setAnswers] = useState<Record<string, Answer>>({});
  const [leftOut, setLeftOut] = useState<string[]>([]);

  async function answer(check: ZoneCheck, move: string[]): Promise<void> {
    const note = (outcome: Answer): void => setAnswers((all) => ({ ...all, [check.id]: outcome }));
    hold(check);
    note({ state: 'saving' });
    await answerZoneCheck(check.id, move).then(
      ({ instants }) => note({ state: 'saved', instants }),
      (error: Error) => note({ state: 'failed', error: error.message }),
    );
  }

  return (
    <Screen title="Check times" back narrow>
      <CardList
        query={{ ...query, data: query.data && checks }}
        header={
          checks.length > 0 ? (
            <Label>
              The clock rules for these places have changed, so a time entered earlier may now read
              differently than you meant. Compare each show with its advance. Moving an item posts in its
              talkback, as any edit does.
            </Label>
          ) : undefined
        }
        renderItem={(check) => (
          <CheckCard
            check={check}
            answer={answers[check.id]}
            leftOut={leftOut}
            onLeaveOut={setLeftOut}
            onAnswer={(move) => void answer(check, move)}
          />
        )}
        empty={
          <EmptyState
            icon="check-circle"
            title="Nothing to check"
            hint="No coming show has times that a change of time zone rules left in doubt."
          />
        }
      />
    </Screen>
  );
}
