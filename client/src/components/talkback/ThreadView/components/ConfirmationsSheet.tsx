import { joined } from '@crew/core/details/sheet-parts';
import { excerpt, groupConfirmations } from '@crew/core/talkback/rules';
import type { Confirmation, Contact, Message } from '@crew/core/talkback/schemas';
import { confirmationCount, groupByDepartment } from '@crew/core/talkback/tally';
import { formatDayAndTime } from '@crew/core/time/format';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { PhoneButton } from '@/components/PhoneButton';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { Sheet } from '@/components/Sheet';
import { describeReach } from '@/components/talkback/Reach/steps';
import { TextUnreached } from '@/components/talkback/Reach/TextUnreached';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { useMe } from '@/lib/session';
import { confirmationsQuery, lastNudge, type NudgeOutcome } from '@/lib/subjects/talkback/queries';
import { useThreadTools } from '../context';
import { PersonLine } from './PersonLine';
import { ReachSheet } from './ReachSheet';

interface Props {
  message: Message;
  nudging: UseMutationResult<void, Error, Message>;
  onClose: () => void;
}

/** Those who have not heard come first, under their headings. A check goes by department. */
function rowsOf(all: Confirmation[], awaited: string | undefined): (string | Confirmation)[] {
  if (awaited) return groupByDepartment(all, awaited).flatMap(({ heading, people }) => [heading, ...people]);
  const { notSeen, read, confirmed } = groupConfirmations(all);
  return Object.entries({ 'Not seen': notSeen, Read: read, Confirmed: confirmed }).flatMap(
    ([name, people]) => [`${name} · ${people.length}`, ...people],
  );
}

/** Nothing has got to them, or they still owe it and the last nudge did not get to them. */
function isUnreached(
  { memberId, reach, confirmedAt }: Confirmation,
  outcome: NudgeOutcome | undefined,
): boolean {
  const missedNudge = outcome?.unreachable.some((one) => one.memberId === memberId) ?? false;
  return !confirmedAt && (reach === 'none' || missedNudge);
}

/** An automatic post is not confirmed, so its list has only who was reached. */
export function ConfirmationsSheet(props: Props): ReactElement {
  return props.message.kind === 'system' ? <ReachSheet {...props} /> : <AnnouncementSheet {...props} />;
}

/** For a PM: who has confirmed an announcement, who has only read it, and who has not seen it. */
function AnnouncementSheet({ message, nudging, onClose }: Props): ReactElement {
  const { description, readOnly, nudge } = useThreadTools();
  const { member } = useMe();
  const query = useQuery(confirmationsQuery(description.showId, message.id));
  const outcome = lastNudge(description.showId, message);
  const owing = (query.data ?? []).filter((one) => !one.confirmedAt && one.memberId !== member.id).length;
  const awaited = message.answers?.[0];
  const given = query.data?.filter(({ answer }) => answer === awaited).length ?? 0;
  const count =
    query.data && confirmationCount({ ...message, answerCounts: [given], assignedCount: query.data.length });
  const nudgeButton = (
    <Button
      grow
      icon="bell"
      label={`Nudge ${owing}`}
      loading={nudging.isPending}
      onPress={() => nudge(message)}
    />
  );

  return (
    <Sheet
      fill
      title={awaited ? (count ?? 'Answers') : 'Confirmations'}
      onClose={onClose}
      footer={owing > 0 && !readOnly && nudgeButton}
    >
      <Label numberOfLines={2}>{excerpt(message)}</Label>
      {nudging.error && <Banner message={nudging.error.message} />}
      <QueryState query={query}>
        {(all) => (
          <RecyclingList
            tabIndex={0}
            data={rowsOf(all, awaited)}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.memberId)}
            getItemType={(row) => typeof row}
            ListHeaderComponent={
              <View style={styles.outcome}>
                <TextUnreached
                  message={message}
                  title={description.title}
                  unreached={all.filter((one) => isUnreached(one, outcome))}
                />
                {outcome && <Outcome {...outcome} />}
              </View>
            }
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <Label variant="caps" role="heading" aria-level={3} style={styles.heading}>
                  {item}
                </Label>
              ) : (
                <PersonRow {...item} awaited={awaited} />
              )
            }
          />
        )}
      </QueryState>
    </Sheet>
  );
}

function Outcome({ notified, mailed, stillMailing, unreachable, at }: NudgeOutcome): ReactElement {
  const { timezone } = useThreadTools().description;
  const cycle = useHourCycle();
  const names = (people: Contact[]): string => people.map(({ displayName }) => displayName).join(', ');
  return (
    <View style={styles.outcome}>
      <Label variant="meta">Your nudge of {formatDayAndTime(at, timezone, cycle)}</Label>
      {unreachable.length > 0 && (
        <Banner tone="danger" icon="phone-call" message={`Could not reach: ${names(unreachable)}`} />
      )}
      {stillMailing.length > 0 && (
        <Banner icon="mail" message={`Mail was still on its way to: ${names(stillMailing)}`} />
      )}
      {mailed.length > 0 && <Banner tone="info" icon="mail" message={`Mailed: ${names(mailed)}`} />}
      {notified.length > 0 && (
        <Banner tone="success" icon="bell" message={`Nudged in the app: ${names(notified)}`} />
      )}
    </View>
  );
}

/** `awaited` is a check's first answer. Anyone who has not given it is still missing. */
function PersonRow({ awaited, ...person }: Confirmation & { awaited: string | undefined }): ReactElement {
  const { displayName, department, phone, readAt, confirmedAt, answer, answeredAt } = person;
  const { timezone } = useThreadTools().description;
  const cycle = useHourCycle();
  const at = answeredAt ?? confirmedAt ?? readAt;
  const step = answer ? 'Answered' : confirmedAt ? `Confirmed${awaited ? ', no answer,' : ''}` : 'Read';
  const when = at && `${step} ${formatDayAndTime(at, timezone, cycle)}`;
  const detail = joined(awaited ? !when && 'Not seen' : department, when ?? describeReach(person));
  const missing = awaited ? answer !== awaited : !confirmedAt;
  return (
    <PersonLine name={displayName} detail={detail}>
      {answer && <Badge label={answer} status={missing ? 'amber' : 'green'} />}
      {phone && missing && <PhoneButton name={displayName} phone={phone} />}
    </PersonLine>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.gutter, paddingBottom: space.xs },
  outcome: { gap: space.sm },
});
