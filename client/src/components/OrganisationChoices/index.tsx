import { ROLE_NAMES } from '@crew/core/members/roles';
import { acceptInviteInput, organisationInput } from '@crew/core/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { FormButtons } from '@/components/FormButtons';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/forms';
import { readInviteLink, setInviteCode } from '@/lib/links';
import { showFailure } from '@/lib/overlays';
import { refreshMe, requestToken, switchOrganisation, useInstallation } from '@/lib/session/account';
import { useSession } from '@/lib/session/store';

const codeOrLink = z.object({
  code: z
    .string()
    .transform((typed) => readInviteLink(typed)?.code ?? typed)
    .pipe(acceptInviteInput.shape.code),
});

/** The three ways into an organisation: one I am in, an invite, or a new one. */
export function OrganisationChoices(): ReactElement {
  const mayCreate = useInstallation()?.newOrganisations !== false;
  return (
    <>
      <Memberships />
      <AcceptInvite />
      {mayCreate && <CreateOrganisation />}
    </>
  );
}

async function openOrganisation(orgId: string): Promise<void> {
  await switchOrganisation(orgId);
  setInviteCode(undefined);
}

export function Memberships(): ReactElement | null {
  const me = useSession((state) => state.me);
  if (!me?.memberships.length) return null;
  return (
    <Section title="Your organisations">
      {me.memberships.map(({ orgId, name, role }) => (
        <Row key={orgId}>
          <View style={styles.name}>
            <Label variant="strong">{name}</Label>
            <Label variant="meta">{ROLE_NAMES[role]}</Label>
          </View>
          {orgId === me.organisation?.id ? (
            <Badge label="Current" status="green" />
          ) : (
            <Button
              label="Open"
              accessibilityLabel={`Open ${name}`}
              variant="secondary"
              onPress={() => openOrganisation(orgId).catch(showFailure)}
            />
          )}
        </Row>
      ))}
    </Section>
  );
}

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

function CreateOrganisation(): ReactElement {
  const form = useForm({ resolver: zodResolver(organisationInput), defaultValues: { name: '' } });
  const create = useSubmit(form, ({ name }, clientId) => requestToken('/organisations', { name, clientId }));
  return (
    <Section title="Start your own" hint="You become its owner, and invite the rest.">
      <TextField control={form.control} name="name" label="Organisation name" onSubmitEditing={create} />
      <FormButtons control={form.control} onSubmit={create} submitLabel="Create organisation" />
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
