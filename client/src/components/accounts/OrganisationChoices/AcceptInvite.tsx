import { acceptInviteInput } from '@crew/core/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormButtons } from '@/components/FormButtons';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { readInviteLink, setInviteCode } from '@/lib/device/links';
import { useSubmit } from '@/lib/helpers/forms';
import { useSession } from '@/lib/session/store';
import { acceptInvite, joinedWith, previewInvite } from '@/lib/subjects/invites';

const codeOrLink = z.object({
  code: z
    .string()
    .transform((typed) => readInviteLink(typed)?.code ?? typed)
    .pipe(acceptInviteInput.shape.code),
});

/** A typed code that was made for me is accepted at once. Any other is opened as its link would be. */
export function AcceptInvite(): ReactElement {
  const me = useSession((state) => state.me);
  const form = useForm({ resolver: zodResolver(codeOrLink), defaultValues: { code: '' } });
  const accept = useSubmit(form, async ({ code }) => {
    const isForMe = !joinedWith(me, code) && (await previewInvite(code)).email === me?.user.email;
    if (isForMe) await acceptInvite(code);
    else setInviteCode(code);
  });
  return (
    <Section title="Join a crew" hint="Your production manager has the code or a link.">
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={accept}
      />
      <FormButtons control={form.control} onSubmit={accept} submitLabel="Accept invite" />
    </Section>
  );
}
