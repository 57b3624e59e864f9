import { counted } from '@crew/core/counted';
import type { Member } from '@crew/core/members/schemas';
import { PLAIN_ROLE } from '@crew/core/party/rules';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '@/components/CheckRow';
import { FormButtons } from '@/components/FormButtons';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { InviteNewcomer } from '@/components/roster/InviteNewcomer';
import { Row } from '@/components/Row';
import { SearchBox } from '@/components/SearchBox';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/layout';
import { useSubmit } from '@/lib/helpers/forms';
import { showToast } from '@/lib/helpers/overlays';
import { setParty } from '@/lib/subjects/party';
import { memberHint, rosterQuery, searchMembers } from '@/lib/subjects/roster';
import type { TourParty } from './tour-party';

export function AddPeopleSheet({
  tourId,
  party,
  onClose,
}: TourParty & { onClose: () => void }): ReactElement {
  const roster = useQuery(rosterQuery);
  const form = useForm();
  /** Of those chosen, by member id. */
  const [roles, setRoles] = useState(new Map<string, string>());
  const [search, setSearch] = useState('');
  const inParty = new Set(party.map(({ memberId }) => memberId));
  const free = (roster.data ?? []).filter(({ id }) => roles.has(id) || !inParty.has(id));
  const listed = searchMembers(free, search);

  function choose(members: Member[], chosen: boolean): void {
    const next = new Map(roles);
    for (const { id, department } of members) {
      if (chosen) next.set(id, roles.get(id) ?? department ?? PLAIN_ROLE);
      else next.delete(id);
    }
    setRoles(next);
  }

  const submit = useSubmit(form, async () => {
    const joining = [...roles].map(([memberId, role]) => ({ memberId, role: role.trim() || PLAIN_ROLE }));
    const staying = party.filter(({ memberId }) => !roles.has(memberId));
    await setParty(tourId, { people: [...staying, ...joining], basedOn: party });
    onClose();
    showToast(`${counted(joining.length, 'person', 'people')} added to every coming day`);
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
      title="Add to the party"
      fill
      onClose={onClose}
      dirty={roles.size > 0}
      footer={
        <FormButtons
          control={form.control}
          submitLabel={roles.size > 0 ? `Add ${counted(roles.size, 'person', 'people')}` : 'Add'}
          disabled={roles.size === 0}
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
            {() => (
              <Label style={styles.member}>
                {free.length > 0
                  ? 'Nobody on the roster matches.'
                  : 'Everyone on the roster is in the party.'}
              </Label>
            )}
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
