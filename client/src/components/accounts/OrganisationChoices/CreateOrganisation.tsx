import { organisationInput } from '@crew/core/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormButtons } from '@/components/FormButtons';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { createOrganisation } from '@/lib/session/organisations';

export function CreateOrganisation(): ReactElement {
  const form = useForm({ resolver: zodResolver(organisationInput), defaultValues: { name: '' } });
  const create = useSubmit(form, (input, repeatable) => createOrganisation(repeatable(input)));
  return (
    <Section title="Start your own" hint="You become its owner, and invite the rest.">
      <TextField control={form.control} name="name" label="Organisation name" onSubmitEditing={create} />
      <FormButtons control={form.control} onSubmit={create} submitLabel="Create organisation" />
    </Section>
  );
}
