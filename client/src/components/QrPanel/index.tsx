import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';

interface Props {
  url: string;
  /** Names the picture for a screen reader. */
  label: string;
  caption: string;
  /** Buttons. */
  children: ReactNode;
}

/** An address as a QR code and as text. */
export function QrPanel({ url, label, caption, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.inset }]}>
      <View role="img" aria-label={label}>
        <QRCode value={url} size={200} quietZone={16} />
      </View>
      <Label variant="meta" selectable style={styles.centred}>
        {url}
      </Label>
      <Label variant="meta" style={styles.centred}>
        {caption}
      </Label>
      <Row wrap justify="center">
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.sm, padding: space.gutter, borderRadius: radius.button },
  centred: { maxWidth: '100%', textAlign: 'center' },
});
