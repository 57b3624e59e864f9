import { NOTICES_FILE } from '@crew/core/notices';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { showFailure } from '@/lib/helpers/overlays';
import { serverUrl } from '@/lib/session/server-address';

export function About(): ReactElement {
  return (
    <Section
      title="About"
      hint="Towns are from GeoNames, and their time zones from data © OpenStreetMap contributors. Opening the full list needs a connection."
    >
      <Button
        label="Licences and credits"
        icon="external-link"
        variant="secondary"
        onPress={() => Linking.openURL(`${serverUrl()}/${NOTICES_FILE}`).catch(showFailure)}
      />
    </Section>
  );
}
