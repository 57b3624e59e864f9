import { counted } from '@crew/core/counted';
import { AT_FIRST_ITEM, audienceKey, describeTourCall } from '@crew/core/party/rules';
import type { CallRule } from '@crew/core/party/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Label } from '@/components/Label';
import { RecyclingList } from '@/components/RecyclingList';
import { useOnline } from '@/lib/sync/connection';
import { askToConfirm, showFailure } from '@/lib/helpers/overlays';
import { setTourCalls } from '@/lib/subjects/party';
import { CallRuleSheet } from './CallRuleSheet';
import { EntryRow } from './EntryRow';
import { audienceName, type TourParty } from './tour-party';

const isForEveryone = ({ memberId, department }: CallRule): boolean => !memberId && !department;

export function CallRuleList(tour: TourParty): ReactElement {
  const { tourId, party, calls } = tour;
  const { rules, dayCallCount } = calls;
  const online = useOnline();
  const [editing, setEditing] = useState<CallRule>();
  const general = rules.find(isForEveryone) ?? { memberId: null, department: null, ...AT_FIRST_ITEM };
  const replacing = useMutation({
    mutationFn: () => setTourCalls(tourId, { rules, basedOn: rules, replaceDayCalls: true }),
    onError: showFailure,
  });

  async function replaceDayCalls(): Promise<void> {
    const title = `Replace ${counted(dayCallCount, 'call')}?`;
    const message =
      'The party gets the tour’s calls on every coming day. Anyone whose time changes is notified.';
    if (await askToConfirm({ title, message, confirmLabel: 'Replace', danger: true })) replacing.mutate();
  }

  return (
    <>
      <Label variant="meta">
        A person’s own call comes before their department’s, and that before everyone’s.
      </Label>
      {dayCallCount > 0 && (
        <Banner
          tone="info"
          message={`${counted(dayCallCount, 'call was', 'calls were')} set on the day itself and will not follow these`}
          action={online && !replacing.isPending ? { label: 'Replace', onPress: replaceDayCalls } : undefined}
        />
      )}
      <RecyclingList
        data={[general, ...rules.filter((rule) => rule !== general)]}
        tabIndex={0}
        keyExtractor={audienceKey}
        renderItem={({ item: rule }) => (
          <EntryRow
            name={audienceName(rule, party)}
            detail={describeTourCall(rule)}
            onEdit={() => setEditing(rule)}
          />
        )}
      />
      {editing && <CallRuleSheet {...tour} rule={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
