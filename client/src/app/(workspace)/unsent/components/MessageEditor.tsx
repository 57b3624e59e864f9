import type { OutboxEntry } from '@crew/core/outbox/entry';
import type { QueuedMessage } from '@crew/core/talkback/outgoing';
import { messageInput } from '@crew/core/talkback/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '@/components/FormSheet';
import { SwitchField } from '@/components/SwitchField';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { newId } from '@/lib/helpers/ids';
import { messageQueue } from '@/lib/subjects/talkback/outgoing';

const correction = z.object({
  body: messageInput.options[0].shape.body,
  announce: z.boolean(),
  addressed: z.boolean(),
  reply: z.boolean(),
});

interface Props {
  entry: OutboxEntry<QueuedMessage>;
  onClose: () => void;
}

export function MessageEditor({ entry: { id, payload }, onClose }: Props): ReactElement {
  const wasAnnouncement = payload.kind === 'announcement';
  const wasAddressed = Boolean(payload.to);
  const wasReply = Boolean(payload.replyToId);
  const form = useForm({
    resolver: zodResolver(correction),
    defaultValues: {
      body: payload.body,
      announce: wasAnnouncement,
      addressed: wasAddressed,
      reply: wasReply,
    },
  });

  const submit = useSubmit(form, async ({ body, announce, addressed, reply }) => {
    const unchanged =
      body === payload.body &&
      announce === wasAnnouncement &&
      addressed === wasAddressed &&
      reply === wasReply;
    const corrected: QueuedMessage = {
      ...payload,
      ...(!reply && { replyToId: null, quote: undefined }),
      spareIds: [...(payload.spareIds ?? []), newId()],
      ...(announce
        ? { kind: 'announcement', to: addressed ? payload.to : null }
        : { kind: 'text', to: null, answers: null }),
      fileId: null,
      body,
    };
    await messageQueue.replace(id, unchanged ? payload : corrected);
    onClose();
  });

  return (
    <FormSheet
      title="Edit message"
      control={form.control}
      submitLabel="Send"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={form.control} name="body" label="Message" multiline />
      {wasAnnouncement && (
        <SwitchField control={form.control} name="announce" label="Send as an announcement" />
      )}
      {wasAddressed && (
        <SwitchField control={form.control} name="addressed" label="Ask only those I chose to confirm" />
      )}
      {wasReply && <SwitchField control={form.control} name="reply" label="Send as a reply" />}
    </FormSheet>
  );
}
