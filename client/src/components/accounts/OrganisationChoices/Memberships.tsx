import { ROLE_NAMES } from '@crew/core/members/roles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { setInviteCode } from '@/lib/device/links';
import { askToConfirm, showFailure } from '@/lib/helpers/overlays';
import { leaveInherited, switchOrganisation } from '@/lib/session/organisations';
import { useSession } from '@/lib/session/store';

async function openOrganisation(orgId: string): Promise<void> {
  await switchOrganisation(orgId);
  setInviteCode(undefined);
}

async function leave(orgId: string, name: string): Promise<void> {
  const message = 'You would need a new invite to come back.';
  if (!(await askToConfirm({ title: `Leave ${name}?`, message, confirmLabel: 'Leave', danger: true })))
    return;
  await leaveInherited(orgId);
}

export function Memberships(): ReactElement | null {
  const me = useSession((state) => state.me);
  if (!me?.memberships.length) return null;
  return (
    <Section title="Your organisations">
      {me.memberships.some(({ inherited }) => inherited) && (
        <Banner message="Joined before this address was proven to be yours, so perhaps by someone else. Open only an organisation that you know." />
      )}
      {me.memberships.map(({ orgId, name, role, inherited }) => (
        <Row key={orgId}>
          <View style={styles.name}>
            <Label variant="strong">{name}</Label>
            <Label variant="meta">{ROLE_NAMES[role]}</Label>
          </View>
          {inherited && (
            <Button
              label="Leave"
              accessibilityLabel={`Leave ${name}`}
              variant="danger"
              onPress={() => leave(orgId, name).catch(showFailure)}
            />
          )}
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

const styles = StyleSheet.create({ name: { flex: 1 } });
