import type { Headcount, Holder, Locals } from '@crew/core/passes/schemas';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatDayAndTime } from '@crew/core/time/format';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { EntryRow } from '@/components/tours/PartySheet/EntryRow';
import { useHourCycle } from '@/lib/device/preferences';
import { localsQuery } from '@/lib/subjects/passes';
import { useOnline } from '@/lib/sync/connection';
import { HeadcountCard } from './HeadcountCard';
import { HeadcountSheet } from './HeadcountSheet';
import { HolderSheet } from './HolderSheet';
import { PassPanel } from './PassPanel';

interface Props {
  show: Show;
  items: ScheduleItem[];
}

/** A day's local hands: the code that admits them, how many are called, and who has joined. */
export function LocalsSheet({ onClose, ...day }: Props & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Day pass" onClose={onClose}>
      <QueryState query={useQuery(localsQuery(day.show.id))}>
        {(locals) => <Contents {...day} locals={locals} />}
      </QueryState>
    </Sheet>
  );
}

function badgeOf({ invite, ended }: Holder): ReactElement | false {
  if (invite?.status === 'active') return <Badge label="On the roster" status="green" />;
  return invite ? <Badge label="Invited" status="amber" /> : ended && <Badge label="Ended" />;
}

function Contents({ show, items, locals }: Props & { locals: Locals }): ReactElement {
  const { pass, headcounts, holders } = locals;
  const cycle = useHourCycle();
  const online = useOnline();
  const [call, setCall] = useState<Headcount | 'new'>();
  const [holderId, setHolderId] = useState<string>();
  const holder = holders.find(({ memberId }) => memberId === holderId);

  function describeJoining({ headcountId, joinedAt }: Holder): string {
    const role = headcounts.find(({ id }) => id === headcountId)?.role;
    return `Joined ${formatDayAndTime(joinedAt, show.timezone, cycle)}${role ? ` · ${role}` : ''}`;
  }

  return (
    <>
      {!online && <Banner tone="info" message="Changing the day pass needs a connection" />}
      <PassPanel show={show} pass={pass} />
      <Label variant="caps" role="heading" aria-level={3}>
        Headcount calls
      </Label>
      {headcounts.map((each) => (
        <HeadcountCard
          key={each.id}
          day={show}
          headcount={each}
          items={items}
          onEdit={online ? () => setCall(each) : undefined}
        />
      ))}
      <Button
        label="Add a headcount call"
        icon="plus"
        variant="secondary"
        disabled={!online}
        onPress={() => setCall('new')}
      />
      <View>
        <Label variant="caps" role="heading" aria-level={3}>
          {holders.length > 0 ? `Joined · ${holders.length}` : 'Nobody has joined yet'}
        </Label>
        {holders.map((each) => (
          <EntryRow
            key={each.memberId}
            name={each.displayName}
            badge={badgeOf(each)}
            detail={describeJoining(each)}
            onEdit={() => setHolderId(each.memberId)}
          />
        ))}
      </View>
      {call && (
        <HeadcountSheet
          show={show}
          items={items}
          saved={call === 'new' ? undefined : call}
          previous={headcounts.at(-1)}
          onClose={() => setCall(undefined)}
        />
      )}
      {holder && <HolderSheet holder={holder} onClose={() => setHolderId(undefined)} />}
    </>
  );
}
