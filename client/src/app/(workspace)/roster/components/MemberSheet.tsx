import { counted } from '@crew/core/counted';
import { isManager, ROLE_NAMES } from '@crew/core/members/roles';
import { MEMBER_FIELDS, memberPatch, type Invite, type Member } from '@crew/core/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/ChoiceField';
import { useRecordEdit } from '@/components/ConflictSheet/use-record-edit';
import { FormButtons } from '@/components/FormButtons';
import { Label } from '@/components/Label';
import { AddressSheet } from '@/components/roster/AddressSheet';
import { InviteCode } from '@/components/roster/InviteCode';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { askToConfirm, showFailure, type Question } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import {
  editMember,
  GRANTED_ROLES,
  handOverOwnership,
  hasExpired,
  inviteAgain,
  removeMember,
  rosterQuery,
} from '@/lib/subjects/roster';
import { standingOf } from '../standing';

interface Props {
  member: Member;
  mailed?: boolean;
  onInvited: (invite: Invite) => void;
  onClose: () => void;
}

/** What taking away a production manager's rights does to the pending invites, if there are any. */
function useInviteExpiry(member: Member): string | undefined {
  const { data: roster = [] } = useQuery(rosterQuery);
  const pending = roster.filter((each) => each.status === 'invited' && !hasExpired(each)).length;
  if (pending === 0 || member.status !== 'active' || !isManager(member.role)) return undefined;
  return `${counted(pending, 'pending invite')} will expire, since a production manager can read the codes. Resend what you still want from Roster.`;
}

export function MemberSheet({ member, mailed, onInvited, onClose }: Props): ReactElement {
  const editable = { ...member, role: GRANTED_ROLES.find(({ value }) => value === member.role)?.value };
  const form = useForm({
    resolver: zodResolver(memberPatch),
    defaultValues: {
      role: editable.role,
      department: member.department ?? '',
      displayName: member.displayName,
      phone: member.phone ?? '',
    },
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const { saveEdit, conflicts } = useRecordEdit({
    form,
    live: editable,
    subject: member.displayName,
    names: MEMBER_FIELDS,
    describe: { role: ({ role }) => ROLE_NAMES[role ?? 'owner'] },
  });
  const expiry = useInviteExpiry(member);
  const save = useSubmit(form, async (values) => {
    const demoting = {
      title: `Make ${member.displayName} crew?`,
      message: expiry,
      confirmLabel: 'Make crew',
    };
    if (expiry && values.role === 'crew' && !(await askToConfirm(demoting))) return;
    await saveEdit(values, (patch) => editMember(member, patch));
    onClose();
  });

  return (
    <Sheet
      title={member.displayName}
      badge={standingOf(member)}
      dirty={isDirty}
      onClose={onClose}
      footer={isDirty && ((dismiss) => <FormButtons control={control} onSubmit={save} onCancel={dismiss} />)}
    >
      {member.email !== member.displayName && (
        <Label selectable>{[member.email, member.phone].filter(Boolean).join(' · ')}</Label>
      )}
      <InviteCode member={member} mailed={mailed} />
      {member.role === 'owner' ? (
        <Label variant="meta">The owner stays until they hand over ownership to another member.</Label>
      ) : member.status === 'listed' ? (
        <Label variant="meta">
          They do not sign in, and owe no confirmations. You give them calls and enter their hours.
        </Label>
      ) : (
        <ChoiceField control={control} name="role" label="Role" options={GRANTED_ROLES} />
      )}
      <TextField control={control} name="department" label="Department" onSubmitEditing={save} />
      {member.status !== 'active' && (
        <>
          <TextField
            control={control}
            name="displayName"
            label="Name"
            autoCapitalize="words"
            onSubmitEditing={save}
          />
          <TextField control={control} name="phone" label="Phone" inputMode="tel" onSubmitEditing={save} />
        </>
      )}
      {conflicts}
      {member.role !== 'owner' && <MemberActions member={member} onInvited={onInvited} onClose={onClose} />}
    </Sheet>
  );
}

function MemberActions({ member, onInvited, onClose }: Props): ReactElement {
  const iAmOwner = useMe().member.role === 'owner';
  const name = member.displayName;
  const expiry = useInviteExpiry(member);
  const [inviting, setInviting] = useState(false);
  const listed = member.status === 'listed';
  const resend = useMutation({ mutationFn: inviteAgain, onSuccess: onInvited, onError: showFailure });

  async function afterAsking(question: Question, act: (member: Member) => Promise<void>): Promise<void> {
    if (await askToConfirm({ ...question, danger: true })) await act(member).then(onClose, showFailure);
  }

  if (member.status === 'invited') {
    const revoking = {
      title: `Revoke the invite for ${name}?`,
      message: 'Its code and link stop working.',
      confirmLabel: 'Revoke',
    };
    return (
      <Row wrap justify="flex-end">
        <Button label="Revoke invite" variant="danger" onPress={() => afterAsking(revoking, removeMember)} />
        <Button
          label="Resend with a new code"
          variant="secondary"
          loading={resend.isPending}
          onPress={() => resend.mutate(member)}
        />
      </Row>
    );
  }

  const removing = {
    title: `Remove ${name}?`,
    message:
      `They ${listed ? '' : 'lose access at once and '}leave the crew of coming shows. Their messages, hours and past calls remain. ${expiry ?? ''}`.trim(),
    confirmLabel: 'Remove',
  };
  const handingOver = {
    title: `Make ${name} the owner?`,
    message: 'You become a production manager, and only they can hand it back.',
    confirmLabel: 'Hand over',
  };
  return (
    <Row wrap justify="flex-end">
      <Button label="Remove member" variant="danger" onPress={() => afterAsking(removing, removeMember)} />
      {listed && (
        <Button label="Add an address" icon="mail" variant="secondary" onPress={() => setInviting(true)} />
      )}
      {inviting && (
        <AddressSheet
          memberId={member.id}
          name={name}
          onInvited={onInvited}
          onClose={() => setInviting(false)}
        />
      )}
      {iAmOwner && !listed && (
        <Button
          label="Make owner"
          variant="secondary"
          onPress={() => afterAsking(handingOver, handOverOwnership)}
        />
      )}
    </Row>
  );
}
