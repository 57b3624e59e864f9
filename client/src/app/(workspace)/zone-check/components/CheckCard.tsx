import { nameOfDay } from '@crew/core/shows/names';
import { counted } from '@crew/core/counted';
import type { CheckedTimes, DoubtfulTime, ZoneCheck } from '@crew/core/shows/zone-checks';
import { formatDay } from '@crew/core/time/dates';
import { formatExactTime } from '@crew/core/time/exact-time';
import { formatMinutes } from '@crew/core/time/format';
import { minutesBetween } from '@crew/core/time/instants';
import { zoneLabel } from '@crew/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { useOnline } from '@/lib/sync/connection';

export type Answer =
  { state: 'saving' } | ({ state: 'saved' } & CheckedTimes) | { state: 'failed'; error: string };

interface Props {
  check: ZoneCheck;
  answer: Answer | undefined;
  /** The times that are unticked, of every show. */
  leftOut: string[];
  onLeaveOut: (ids: string[]) => void;
  onAnswer: (move: string[]) => void;
}

function moveLabel(times: DoubtfulTime[]): string {
  const [minutes, other] = new Set(
    times.map(({ instant, alternative }) => minutesBetween(instant, alternative)),
  );
  if (minutes === undefined || other !== undefined) return 'Move the ticked times';
  return `Move ${formatMinutes(Math.abs(minutes))} ${minutes < 0 ? 'earlier' : 'later'}`;
}

export function CheckCard({ check, answer, leftOut, onLeaveOut, onAnswer }: Props): ReactElement {
  const cycle = useHourCycle();
  const online = useOnline();
  const title = `${formatDay(check.date)} · ${nameOfDay(check)}`;
  const ticked = check.times.filter(({ id }) => !leftOut.includes(id));
  const saved = answer?.state === 'saved' ? answer : undefined;
  const moved = check.times.filter(({ id, instant }) => (saved?.instants[id] ?? instant) !== instant);
  const decided = answer !== undefined && answer.state !== 'failed';
  const read = (instant: string): string => formatExactTime(instant, check, cycle);

  function hintOf({ id, instant, alternative }: DoubtfulTime): string {
    if (!saved) return `Reads ${read(instant)} · move to ${read(alternative)}`;
    const now = saved.instants[id] ?? instant;
    return `${now === instant ? 'Stays at' : 'Moved to'} ${read(now)}`;
  }

  return (
    <Card stripe={saved ? 'green' : 'amber'} accessibilityLabel={title} style={styles.card}>
      <View>
        <Label variant="card">{title}</Label>
        <Row justify="space-between">
          <Label variant="meta">{zoneLabel(check.timezone)}</Label>
          <View role="status">
            <Badge
              status={saved ? 'green' : 'amber'}
              label={saved ? `${counted(moved.length, 'time')} moved` : 'To check'}
            />
          </View>
        </Row>
      </View>
      <View>
        {check.times.map((time) => (
          <CheckRow
            key={time.id}
            label={time.name}
            hint={hintOf(time)}
            value={(saved ? moved : ticked).includes(time)}
            disabled={decided}
            onChange={(on) => onLeaveOut(on ? leftOut.filter((id) => id !== time.id) : [...leftOut, time.id])}
          />
        ))}
      </View>
      <Row wrap>
        <Button
          label="Right as they are"
          variant="secondary"
          grow
          disabled={decided || !online}
          onPress={() => onAnswer([])}
        />
        <Button
          label={moveLabel(ticked)}
          grow
          disabled={decided || !online || ticked.length === 0}
          onPress={() => onAnswer(ticked.map(({ id }) => id))}
        />
      </Row>
      {answer?.state === 'failed' && <Banner tone="danger" message={answer.error} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
