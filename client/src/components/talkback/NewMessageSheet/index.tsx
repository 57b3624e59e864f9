import { NAME_LIMIT } from '@crew/core/fields';
import { listBriefly, namesOf } from '@crew/core/talkback/readers';
import type { Person } from '@crew/core/talkback/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { messageOf } from '@/lib/helpers/overlays';
import { contactsQuery } from '@/lib/subjects/talkback/groups';
import { ContactList } from '../ContactList';
import { DepartmentChips } from '../DepartmentChips';
import { useStartThread } from '../use-start-thread';

/** Opens a private thread with one person, several or a department. */
export function NewMessageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const contacts = useQuery(contactsQuery).data ?? [];
  const [chosen, setChosen] = useState<Person[]>([]);
  const [name, setName] = useState('');
  const start = useStartThread(onClose);
  const isGroup = chosen.length > 1;
  const title = (isGroup && name.trim()) || null;

  const footer = (
    <Button
      grow
      label={isGroup ? `Start a group of ${chosen.length + 1}` : 'Write'}
      icon="edit"
      disabled={chosen.length === 0 || start.isPending}
      onPress={() => start.mutate({ memberIds: chosen.map(({ memberId }) => memberId), title })}
    />
  );
  return (
    <Sheet title="New message" fill footer={footer} dirty={title !== null && start.isIdle} onClose={onClose}>
      <ContactList
        chosen={chosen}
        onChange={setChosen}
        header={
          <DepartmentChips
            people={contacts}
            disabled={start.isPending}
            onPick={(department, memberIds) => start.mutate({ memberIds, title: department })}
          />
        }
      />
      {isGroup && (
        <Input
          aria-label="Group name (optional)"
          placeholder="Group name (optional)"
          value={name}
          maxLength={NAME_LIMIT}
          onChangeText={setName}
        />
      )}
      <Label variant="meta" role="status" numberOfLines={2}>
        {chosen.length > 0
          ? `Only ${listBriefly(['you', ...namesOf(chosen)], 5)} can read it.`
          : 'Only you and the people you choose can read it.'}
      </Label>
      {start.error && <Banner tone="danger" message={messageOf(start.error)} />}
    </Sheet>
  );
}
