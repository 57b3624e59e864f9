import { acceptInviteInput } from '@crew/core/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormButtons } from '@/components/FormButtons';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/forms';
import { readInviteLink, setInviteCode } from '@/lib/links';
import { refreshMe, requestToken } from '@/lib/session/account';

const codeOrLink = z.object({
  code: z
    .string()
    .transform((typed) => readInviteLink(typed)?.code ?? typed)
    .pipe(acceptInviteInput.shape.code),
});

/** `linkedCode` is the code of the invite link that was opened, which can also be put aside. */
export function AcceptInvite({ linkedCode }: { linkedCode?: string }): ReactElement {
  const form = useForm({ resolver: zodResolver(codeOrLink), values: { code: linkedCode ?? '' } });
  const accept = useSubmit(form, async (invite) => {
    try {
      await requestToken('/invites/accept', invite);
      setInviteCode(undefined);
    } finally {
      // The token tells nothing to someone invited back after removal, or whose first answer was lost.
      await refreshMe();
    }
  });
  return (
    <Section
      title={linkedCode ? 'You are invited' : 'Join a crew'}
      hint={
        linkedCode
          ? 'Accept to join the crew and see your shows.'
          : 'Your production manager has the code or a link.'
      }
    >
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={accept}
      />
      <FormButtons control={form.control} onSubmit={accept} submitLabel="Accept invite">
        {linkedCode && (
          <Button label="Not now" variant="secondary" onPress={() => setInviteCode(undefined)} />
        )}
      </FormButtons>
    </Section>
  );
}
