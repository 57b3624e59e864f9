import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useWebApp, type Installability } from '@/lib/device/web-app/store';

export function InstallSettings(): ReactElement | null {
  const { installability, startsOffline, storageProtected } = useWebApp();
  if (!installability) return null;
  return (
    <Section title="Home screen and offline">
      <HowToInstall installability={installability} />
      {startsOffline && <Line icon="check-circle" text="Ready to start without a connection." />}
      {startsOffline && !storageProtected && (
        <Line
          icon="info"
          text="If the device runs out of space, the browser may clear what is saved. Installing makes that less likely."
        />
      )}
    </Section>
  );
}

function HowToInstall({ installability }: { installability: Installability }): ReactElement {
  switch (installability.kind) {
    case 'offered':
      return <Button label="Install" icon="download" onPress={installability.install} />;
    case 'installed':
      return <Line icon="check-circle" text="Installed on this device." />;
    case 'ios':
      return (
        <>
          <Line icon="share" text="1. Tap Share in the browser’s toolbar." />
          <Line icon="plus-square" text="2. Choose Add to Home Screen." />
          <Line icon="log-in" text="3. Open it from there and sign in once more." />
        </>
      );
    case 'browser-menu':
      return (
        <Line
          icon="download"
          text="To install, look for Install or Add to Home Screen in the browser’s menu."
        />
      );
    case 'insecure':
      return (
        <Banner message="This address is plain HTTP, and browsers install apps and start them offline only over HTTPS. Everything else works, and an open tab carries on offline. Whoever runs the server can add HTTPS." />
      );
  }
}

function Line({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} color={icon === 'check-circle' ? 'success' : 'muted'} />
      <Label style={styles.text}>{text}</Label>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
