import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { CrewListSheet } from '@/components/roster/CrewListSheet';
import { Sheet } from '@/components/Sheet';
import { SubTabs } from '@/components/SubTabs';
import { useOnline } from '@/lib/sync/connection';
import { partyQuery, tourCallsQuery } from '@/lib/subjects/party';
import { AddPeopleSheet } from './AddPeopleSheet';
import { CallRuleSheet } from './CallRuleSheet';
import { CallRuleList } from './CallRuleList';
import { PeopleList } from './PeopleList';

const TABS = [
  { value: 'people', label: 'People' },
  { value: 'calls', label: 'Calls' },
] as const;

interface Props {
  tourId: string;
  onClose: () => void;
}

/** Who travels with a tour, and when they are called. For production managers. Each change is saved at once. */
export function PartySheet({ tourId, onClose }: Props): ReactElement {
  const online = useOnline();
  const partyState = useQuery(partyQuery(tourId));
  const callsState = useQuery(tourCallsQuery(tourId));
  const [tab, setTab] = useState<'people' | 'calls'>('people');
  const [adding, setAdding] = useState(false);
  const [importing, setImporting] = useState(false);
  const stopAdding = (): void => setAdding(false);

  const footer = (
    <>
      {tab === 'people' && (
        <Button
          label="Import a list"
          icon="upload"
          variant="secondary"
          disabled={!online}
          onPress={() => setImporting(true)}
        />
      )}
      <Button
        label={tab === 'people' ? 'Add people' : 'Add a call'}
        icon={tab === 'people' ? 'user-plus' : 'plus'}
        disabled={!online || !partyState.data || !callsState.data}
        onPress={() => setAdding(true)}
      />
    </>
  );

  return (
    <Sheet title="Party" fill footer={footer} onClose={onClose}>
      <SubTabs tabs={TABS} value={tab} onChange={setTab} />
      {!online && <Banner tone="info" message="Changing the party needs a connection" />}
      {importing && <CrewListSheet tourId={tourId} onClose={() => setImporting(false)} />}
      <QueryState query={partyState}>
        {(party) => (
          <QueryState query={callsState}>
            {(calls) => {
              const tour = { tourId, party, calls };
              return tab === 'people' ? (
                <>
                  <PeopleList {...tour} />
                  {adding && <AddPeopleSheet {...tour} onClose={stopAdding} />}
                </>
              ) : (
                <>
                  <CallRuleList {...tour} />
                  {adding && <CallRuleSheet {...tour} onClose={stopAdding} />}
                </>
              );
            }}
          </QueryState>
        )}
      </QueryState>
    </Sheet>
  );
}
