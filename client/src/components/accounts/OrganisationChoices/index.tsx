import type { ReactElement } from 'react';
import { useSession } from '@/lib/session/store';
import { AcceptInvite } from './AcceptInvite';
import { CreateOrganisation } from './CreateOrganisation';
import { Memberships } from './Memberships';

/** The three ways into an organisation: one I am in, an invite, or a new one. */
export function OrganisationChoices(): ReactElement {
  const mayCreate = useSession(({ me }) => me?.mayCreateOrganisation);
  return (
    <>
      <Memberships />
      <AcceptInvite />
      {mayCreate && <CreateOrganisation />}
    </>
  );
}
