import { counted } from '@crew/core/counted';
import type { Member } from '@crew/core/members/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import { tourCrewInput } from '@crew/core/tours/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '@/components/CheckRow';
import { FormButtons } from '@/components/FormButtons';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { NumberField } from '@/components/NumberField';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { InviteNewcomer } from '@/components/roster/InviteNewcomer';
import { Row } from '@/components/Row';
import { SearchBox } from '@/components/SearchBox';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/layout';
import { useChangeIds, useSubmit } from '@/lib/helpers/forms';
import { showToast } from '@/lib/helpers/overlays';
import { memberHint, PLAIN_ROLE, rosterQuery, searchMembers } from '@/lib/subjects/roster';
import { assignTourCrew } from '@/lib/subjects/tours';
import { ShowChoice, upcomingIds } from './ShowChoice';

const callForm = tourCrewInput.pick({ minutesBefore: true });
const DATES_NAMED = 3;

function whyLeftOut(unscheduled: Pick<Show, 'date'>[]): string {
  const dates = unscheduled.slice(0, DATES_NAMED).map(({ date }) => formatDay(date));
  const more = unscheduled.length > DATES_NAMED ? '…' : '';
  return `No schedule yet on ${counted(unscheduled.length, 'show')} (${dates.join(', ')}${more}), so a call has nothing to follow. Add one, then assign again.`;
}

interface Props {
  tourId: string;
  shows: Show[];
  onClose: () => void;
}

export function TourCrewSheet({ tourId, shows, onClose }: Props): ReactElement {
  const roster = useQuery(rosterQuery);
  const form = useForm({ resolver: zodResolver(callForm), defaultValues: { minutesBefore: 30 } });
  const [showIds, setShowIds] = useState(() => upcomingIds(shows));
  /** Of those chosen, by member id. */
  const [roles, setRoles] = useState(new Map<string, string>());
  const [search, setSearch] = useState('');
  const listed = searchMembers(roster.data ?? [], search);

  function choose(members: Member[], chosen: boolean): void {
    const next = new Map(roles);
    for (const { id, department } of members) {
      if (chosen) next.set(id, roles.get(id) ?? department ?? PLAIN_ROLE);
      else next.delete(id);
    }
    setRoles(next);
  }

  const withClientId = useChangeIds();
  const submit = useSubmit(form, async ({ minutesBefore }) => {
    const crew = [...roles].map(([memberId, role]) => ({ memberId, role: role.trim() || PLAIN_ROLE }));
    const { assigned, unscheduled } = await assignTourCrew(
      tourId,
      withClientId({ crew, minutesBefore, showIds }),
    );
    const done = `${counted(assigned, 'call')} added`;
    if (unscheduled.length > 0) throw new Error(`${done}. ${whyLeftOut(unscheduled)}`);
    onClose();
    showToast(done);
  });

  function renderMember(member: Member): ReactElement {
    const { id, displayName } = member;
    const role = roles.get(id);
    return (
      <Row style={styles.member}>
        <View style={styles.name}>
          <CheckRow
            label={displayName}
            hint={memberHint(member)}
            value={role !== undefined}
            onChange={(chosen) => choose([member], chosen)}
          />
        </View>
        {role !== undefined && (
          <Input
            aria-label={`Role of ${displayName}`}
            placeholder={PLAIN_ROLE}
            value={role}
            onChangeText={(text) => setRoles(new Map(roles).set(id, text))}
            style={styles.role}
          />
        )}
      </Row>
    );
  }

  return (
    <Sheet
      title="Assign crew to the tour"
      fill
      onClose={onClose}
      dirty={roles.size > 0}
      footer={
        <FormButtons
          control={form.control}
          submitLabel={roles.size > 0 ? `Assign ${counted(roles.size, 'person', 'people')}` : 'Assign'}
          disabled={roles.size === 0 || showIds.length === 0}
          onSubmit={submit}
        >
          <InviteNewcomer onInvited={(invite) => choose([invite], true)} />
        </FormButtons>
      }
    >
      <RecyclingList
        data={listed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderMember(item)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.head}>
            <NumberField
              control={form.control}
              name="minutesBefore"
              label="Call, in minutes before each day’s first item"
              hint="It moves with that item. Anyone already on a show keeps their call."
            />
            <ShowChoice shows={shows} value={showIds} onChange={setShowIds} />
            <SearchBox label="Search by name or department" value={search} onChange={setSearch} />
            <Row>
              <View style={styles.name}>
                {listed.length > 1 && (
                  <CheckRow
                    label={search ? 'Everyone found' : 'Everyone'}
                    value={listed.every(({ id }) => roles.has(id))}
                    onChange={(chosen) => choose(listed, chosen)}
                  />
                )}
              </View>
              {listed.some(({ id }) => roles.has(id)) && (
                <Label variant="caps" style={[styles.role, styles.overRoles]}>
                  Role
                </Label>
              )}
            </Row>
          </View>
        }
        ListEmptyComponent={
          <QueryState query={roster}>
            {() => <Label style={styles.member}>Nobody on the roster matches.</Label>}
          </QueryState>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.gutter },
  member: { paddingVertical: space.xs },
  name: { flex: 1 },
  role: { width: '42%' },
  overRoles: { alignSelf: 'flex-end' },
});
