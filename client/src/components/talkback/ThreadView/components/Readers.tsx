import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { useThreadTools } from '../context';

/** Says who will read what is typed below it. */
export function Readers(): ReactElement {
  const { readers } = useThreadTools().description;
  return (
    <Row style={styles.line}>
      <Icon name="eye" size={13} color="strong" />
      <Label variant="small" color="strong" bold numberOfLines={2} style={styles.text}>
        {readers}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6, paddingHorizontal: space.xs, paddingBottom: space.xs },
  text: { flex: 1 },
});
