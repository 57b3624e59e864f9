import { ROLE_NAMES } from '@crew/core/members/roles';
import { isTemporary } from '@crew/core/refusal';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { setInviteCode } from '@/lib/device/links';
import { showFailure } from '@/lib/helpers/overlays';
import { switchOrganisation } from '@/lib/session/organisations';
import { useSession } from '@/lib/session/store';
import { acceptInvite, joinedWith, useInvitePreview } from '@/lib/subjects/invites';

const putAside = (): void => setInviteCode(undefined);

/** The invite whose link was opened. One that I have already used leads to my shows. */
export function OpenedInvite({ code }: { code: string }): ReactElement | null {
  const orgId = useSession(({ me }) => joinedWith(me, code));
  useEffect(() => {
    if (orgId) void switchOrganisation(orgId).catch(showFailure).then(putAside);
  }, [orgId]);
  return orgId ? null : <Offer code={code} />;
}

function Offer({ code }: { code: string }): ReactElement {
  const myAddress = useSession(({ me }) => me?.user.email);
  const preview = useInvitePreview(code);
  const accepting = useMutation({ mutationFn: acceptInvite });

  if (preview.error && !isTemporary(preview.error)) {
    return (
      <Section title="This invite no longer works" hint={preview.error.message}>
        <Button label="Continue" onPress={putAside} />
      </Section>
    );
  }
  const isForMe = preview.data?.email === myAddress;
  return (
    <Section title="You are invited">
      <QueryState query={preview}>
        {({ organisationName, role, email }) => (
          <>
            <Fact label="Organisation" value={organisationName} />
            <Fact label="Role" value={ROLE_NAMES[role]} />
            <Fact label="Made for" value={email} />
            {!isForMe && (
              <Banner
                message={`You are signed in as ${myAddress}. Accept only if this invite was meant for you: it works once.`}
              />
            )}
          </>
        )}
      </QueryState>
      {accepting.error && <Banner tone="danger" message={accepting.error.message} />}
      <Row wrap justify="flex-end">
        <Button label="Not now" variant="secondary" onPress={putAside} />
        {preview.data && (
          <Button
            label={isForMe ? 'Accept invite' : 'Accept anyway'}
            variant={isForMe ? undefined : 'secondary'}
            loading={accepting.isPending}
            onPress={() => accepting.mutate(code)}
          />
        )}
      </Row>
    </Section>
  );
}
