import { inviteLink, type Member } from '@crew/core/members/schemas';
import { formatDay } from '@crew/core/time/dates';
import { dateIn, deviceZone } from '@crew/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { copyText } from '@/lib/device/clipboard';
import { useMe } from '@/lib/session';
import { useInstallation } from '@/lib/session/account';
import { serverUrl } from '@/lib/session/server-address';
import { hasExpired } from '@/lib/subjects/roster';

/** A pending invite as text, a link and a QR code. `mailed` is known only just after it was made. */
export function InviteCode({ member, mailed }: { member: Member; mailed?: boolean }): ReactElement | null {
  const colors = useColors();
  const publicUrl = useInstallation()?.publicUrl;
  const { mailHeld } = useMe();
  const { inviteCode, inviteExpiresAt, email } = member;
  if (!inviteCode || !inviteExpiresAt) return null;
  if (hasExpired(member)) return <Banner message="This invite has expired. Resend it for a new code." />;

  const link = inviteLink(publicUrl ?? serverUrl(), inviteCode);
  return (
    <>
      {mailed === true && publicUrl !== null && <Banner tone="success" message={`Mailed to ${email}`} />}
      {mailed === true && publicUrl === null && (
        <Banner
          message={`Mailed to ${email}, with the code but no address to open, because the server has no PUBLIC_URL. Send them the link too.`}
        />
      )}
      {mailed === false && (
        <Banner
          tone="info"
          message={`No mail was sent${mailHeld ? ', because the owner has not confirmed their address in Settings' : ''}. Pass on the code, the link or the QR code.`}
        />
      )}
      <View style={[styles.panel, { backgroundColor: colors.inset }]}>
        <View role="img" aria-label="QR code of the invite link">
          <QRCode value={link} size={168} quietZone={16} />
        </View>
        <Label variant="time" selectable style={styles.code}>
          {inviteCode}
        </Label>
        <Label variant="meta" selectable style={styles.centred}>
          {link}
        </Label>
        <Label variant="meta" style={styles.centred}>
          Works once, until {formatDay(dateIn(inviteExpiresAt, deviceZone()))}
        </Label>
        <Row wrap justify="center">
          <Button label="Copy link" icon="link" variant="secondary" onPress={() => copyText(link)} />
          <Button label="Copy code" icon="copy" variant="secondary" onPress={() => copyText(inviteCode)} />
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.sm, padding: space.gutter, borderRadius: radius.button },
  code: { letterSpacing: 2 },
  centred: { maxWidth: '100%', textAlign: 'center' },
});
