import type { ReactElement } from 'react';
import { useInstallation } from '@/lib/session/account';
import { AcceptInvite } from './AcceptInvite';
import { CreateOrganisation } from './CreateOrganisation';
import { Memberships } from './Memberships';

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
