import { useState, type ReactElement } from 'react';
import { Extra } from '@/app/deferred/Extra';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SubTabs, type SubTab } from '@/components/SubTabs';
import { useBreakpoints } from '@/constants/layout';
import { useIsManager } from '@/lib/session';
import { HoursSheet } from './components/HoursSheet';
import { MyHoursTab } from './tabs/MyHoursTab';

type Tab = 'week' | 'review' | 'mine';

const REVIEW: SubTab<Tab> = { value: 'review', label: 'Review' };
const WEEK: SubTab<Tab> = { value: 'week', label: 'Week' };
const MINE: SubTab<Tab> = { value: 'mine', label: 'My hours' };

export function TimesheetsPage(): ReactElement {
  const manager = useIsManager();
  const { twoColumns } = useBreakpoints();
  const [chosen, setChosen] = useState<Tab>(manager ? 'week' : 'mine');
  const [logging, setLogging] = useState(false);
  const tab = chosen === 'review' && !manager ? 'mine' : chosen;
  return (
    <Screen
      title="Timesheets"
      footer={
        tab === 'mine' && (
          <Button label="Log hours" icon="plus" grow={!twoColumns} onPress={() => setLogging(true)} />
        )
      }
    >
      <SubTabs tabs={manager ? [WEEK, REVIEW, MINE] : [MINE, WEEK]} value={tab} onChange={setChosen} />
      {tab === 'review' && <Extra>{({ ReviewTab }) => <ReviewTab />}</Extra>}
      {tab === 'mine' && <MyHoursTab />}
      {tab === 'week' && <Extra>{({ WeekTab }) => <WeekTab />}</Extra>}
      {logging && <HoursSheet onClose={() => setLogging(false)} />}
    </Screen>
  );
}
