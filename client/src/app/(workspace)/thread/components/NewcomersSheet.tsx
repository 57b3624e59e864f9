import { counted } from '@crew/core/counted';
import type { Person } from '@crew/core/talkback/schemas';
import type { ThreadSummary } from '@crew/core/talkback/threads';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { ContactList } from '@/components/talkback/ContactList';
import { useChangeIds } from '@/lib/helpers/forms';
import { messageOf } from '@/lib/helpers/overlays';
import { addPeople } from '@/lib/subjects/talkback/groups';

export function NewcomersSheet({
  thread,
  onClose,
}: {
  thread: ThreadSummary;
  onClose: () => void;
}): ReactElement {
  const [chosen, setChosen] = useState<Person[]>([]);
  const named = useChangeIds();
  const adding = useMutation({
    mutationFn: () => addPeople(thread.id, named({ memberIds: chosen.map(({ memberId }) => memberId) })),
    onSuccess: onClose,
  });
  const footer = (
    <Button
      grow
      label={chosen.length > 0 ? `Add ${counted(chosen.length, 'person', 'people')}` : 'Add'}
      icon="user-plus"
      disabled={chosen.length === 0 || adding.isPending}
      onPress={() => adding.mutate()}
    />
  );
  return (
    <Sheet title="Add people" fill footer={footer} onClose={onClose}>
      <ContactList chosen={chosen} onChange={setChosen} except={thread.people} />
      <Label variant="meta">They will see what is written from now on, and nothing from before.</Label>
      {adding.error && <Banner tone="danger" message={messageOf(adding.error)} />}
    </Sheet>
  );
}
