import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SubTabs, type SubTab } from '@/components/SubTabs';
import { useBreakpoints } from '@/constants/layout';
import { useIsManager } from '@/lib/session';
import { HoursSheet } from './components/HoursSheet';
import { MyHoursTab } from './tabs/MyHoursTab';
import { ReviewTab } from './tabs/ReviewTab';
import { TotalsTab } from './tabs/TotalsTab';

type Tab = 'review' | 'mine' | 'totals';

const REVIEW: SubTab<Tab> = { value: 'review', label: 'Review' };
const FOR_EVERYONE: SubTab<Tab>[] = [
  { value: 'mine', label: 'My hours' },
  { value: 'totals', label: 'Totals' },
];

export function TimesheetsPage(): ReactElement {
  const manager = useIsManager();
  const { twoColumns } = useBreakpoints();
  const [chosen, setChosen] = useState<Tab>('review');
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
      <SubTabs tabs={manager ? [REVIEW, ...FOR_EVERYONE] : FOR_EVERYONE} value={tab} onChange={setChosen} />
      {tab === 'review' && <ReviewTab />}
      {tab === 'mine' && <MyHoursTab />}
      {tab === 'totals' && <TotalsTab />}
      {logging && <HoursSheet onClose={() => setLogging(false)} />}
    </Screen>
  );
}
