import { addressProofInput } from '@crew/core/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CodeField } from '@/components/accounts/CodeField';
import { Button } from '@/components/Button';
import { FormButtons } from '@/components/FormButtons';
import { Section } from '@/components/Section';
import { useSubmit } from '@/lib/helpers/forms';
import { showFailure, showToast } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { mailCode, proveAddress, refreshMe } from '@/lib/session/account';

/** For an owner whose organisation's mail is held. */
export function AddressProof(): ReactElement {
  const { user, organisation } = useMe();
  const [sent, setSent] = useState(false);
  const asking = useMutation({
    mutationFn: () => mailCode(user.email),
    onSuccess: () => setSent(true),
    onError: showFailure,
  });
  const form = useForm({ resolver: zodResolver(addressProofInput), defaultValues: { code: '' } });
  const prove = useSubmit(form, async ({ code }) => {
    await proveAddress(code);
    showToast('Address confirmed');
    await refreshMe();
  });
  const ask = { loading: asking.isPending, onPress: () => asking.mutate() };

  return (
    <Section
      title="Confirm your address"
      hint={`${organisation.name} mails no invites or announcements until you enter a code sent to ${user.email}.`}
    >
      {sent ? (
        <>
          <CodeField control={form.control} name="code" onSubmit={prove} />
          <FormButtons control={form.control} onSubmit={prove} submitLabel="Confirm address">
            <Button label="New code" variant="plain" {...ask} />
          </FormButtons>
        </>
      ) : (
        <Button label="Mail me a code" icon="mail" {...ask} />
      )}
    </Section>
  );
}
