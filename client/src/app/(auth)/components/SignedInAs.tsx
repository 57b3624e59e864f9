import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { askToSignOut } from '@/lib/session/sign-out';
import { useSession } from '@/lib/session/store';

export function SignedInAs(): ReactElement {
  const email = useSession((state) => state.me?.user.email);
  return (
    <Row>
      <Label variant="meta" color="strong" style={styles.address}>
        Signed in as {email}
      </Label>
      <Button label="Sign out" variant="secondary" onPress={askToSignOut} />
    </Row>
  );
}

const styles = StyleSheet.create({ address: { flex: 1 } });
