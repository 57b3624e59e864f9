import { daysBetween, formatDay } from '@crew/core/time/dates';
import { toInstant } from '@crew/core/time/instants';
import { dateIn } from '@crew/core/time/zones';
import { WEEKDAY_NAMES, weekdayOf } from '@crew/core/timesheets/overtime';
import { isUnlogged } from '@crew/core/timesheets/sheet';
import type { CrewDay } from '@crew/core/timesheets/sheet-schemas';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useNow } from '@/lib/helpers/now';
import { useRecentDays } from '../use-recent-days';
import { HoursSheet } from './HoursSheet';

/** After this, only Timesheets reminds. Someone who is not paid by the hour is then left in peace. */
const NOTICE_DAYS = 2;

/** Latest first. */
function useUnloggedDays(now: number): CrewDay[] {
  return (useRecentDays() ?? []).filter((day) => isUnlogged(day, toInstant(now))).reverse();
}

interface Props {
  days: CrewDay[];
  describe: (day: CrewDay) => string;
}

function Reminders({ days, describe }: Props): ReactElement {
  const [logging, setLogging] = useState<string>();
  return (
    <>
      {days.map((day) => (
        <Banner
          key={day.showId}
          icon="clock"
          message={describe(day)}
          action={{ label: 'Log them', onPress: () => setLogging(day.showId) }}
        />
      ))}
      {logging && <HoursSheet showId={logging} onClose={() => setLogging(undefined)} />}
    </>
  );
}

/** Every recent day that I worked and have not logged. */
export function UnloggedDays(): ReactElement {
  const describe = ({ date, venueName }: CrewDay): string => `No hours for ${formatDay(date)} · ${venueName}`;
  return <Reminders days={useUnloggedDays(useNow())} describe={describe} />;
}

/** One line for the first screen, about the latest such day. */
export function HoursNotice(): ReactElement {
  const now = useNow();
  const days = useUnloggedDays(now)
    .slice(0, 1)
    .filter(({ date, timezone }) => daysBetween(date, dateIn(now, timezone)) <= NOTICE_DAYS);
  const describe = ({ date }: CrewDay): string => `${WEEKDAY_NAMES[weekdayOf(date)]}’s hours are not logged`;
  return <Reminders days={days} describe={describe} />;
}
