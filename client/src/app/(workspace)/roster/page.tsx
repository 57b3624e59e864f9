import { ROLE_NAMES } from '@crew/core/members/roles';
import type { Member } from '@crew/core/members/schemas';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ChipRow, type Choice } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { CrewListSheet } from '@/components/roster/CrewListSheet';
import { InviteSheet } from '@/components/roster/InviteSheet';
import { LoopbackNotice } from '@/components/roster/LoopbackNotice';
import { MailNotice } from '@/components/roster/MailNotice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { TableHeader, TableRow, type Column } from '@/components/StackingTable';
import { rosterQuery, searchMembers } from '@/lib/subjects/roster';
import { MemberSheet } from './components/MemberSheet';
import { standingOf } from './standing';

type Filter = 'all' | 'invited';
const FILTERS: Choice<Filter>[] = [
  { value: 'all', label: 'Everyone' },
  { value: 'invited', label: 'Invited' },
];

const COLUMNS: Column<Member>[] = [
  { title: 'Name', flex: 2, cell: (member) => <Name member={member} /> },
  { title: 'Role', flex: 1.3, cell: ({ role }) => ROLE_NAMES[role] },
  { title: 'Department', cell: ({ department }) => department },
  { title: 'Status', flex: 0.7, cell: (member) => <Badge {...standingOf(member)} /> },
];

function Name({ member: { displayName, email, phone } }: { member: Member }): ReactElement {
  return (
    <>
      <Label variant="strong">{displayName}</Label>
      {email !== displayName && (
        <Label variant="meta" numberOfLines={1}>
          {email || phone}
        </Label>
      )}
    </>
  );
}

export function RosterPage(): ReactElement {
  const roster = useQuery(rosterQuery);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [inviting, setInviting] = useState(false);
  const [importing, setImporting] = useState(false);
  const [opened, setOpened] = useState<{ id: string; mailed?: boolean }>();
  const openedMember = roster.data?.find(({ id }) => id === opened?.id);

  const members = useMemo(
    () =>
      roster.data &&
      searchMembers(roster.data, search).filter(({ status }) => filter === 'all' || status === filter),
    [roster.data, search, filter],
  );

  const header = (
    <>
      <LoopbackNotice />
      <MailNotice byPerson />
      <SearchBox label="Search the roster" value={search} onChange={setSearch} />
      <Row wrap justify="space-between">
        <ChipRow label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        <Row>
          <Button
            label="Import a list"
            icon="upload"
            variant="secondary"
            onPress={() => setImporting(true)}
          />
          <Button label="Invite" icon="user-plus" onPress={() => setInviting(true)} />
        </Row>
      </Row>
      <TableHeader columns={COLUMNS} />
    </>
  );
  const nobody = search ? (
    <EmptyState icon="search" title="Nobody matches" hint="Try a name, an address or a department." />
  ) : (
    <EmptyState icon="mail" title="No pending invites" hint="Invite someone by their email address." />
  );

  return (
    <Screen title="Roster">
      <CardList
        query={{ ...roster, data: members }}
        header={header}
        empty={nobody}
        renderItem={(member) => (
          <TableRow
            columns={COLUMNS}
            item={member}
            stripe={standingOf(member).status}
            onPress={() => setOpened({ id: member.id })}
          />
        )}
      />
      {inviting && <InviteSheet onInvited={setOpened} onClose={() => setInviting(false)} />}
      {importing && <CrewListSheet onClose={() => setImporting(false)} />}
      {openedMember && (
        <MemberSheet
          member={openedMember}
          mailed={opened?.mailed}
          onInvited={setOpened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
