import type { ReactElement } from 'react';
import { OrganisationChoices } from '@/components/accounts/OrganisationChoices';
import { Screen } from '@/components/Screen';

export function OrganisationsPage(): ReactElement {
  return (
    <Screen title="Organisations" back scroll narrow>
      <OrganisationChoices />
    </Screen>
  );
}
