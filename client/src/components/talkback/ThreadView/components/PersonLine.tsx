import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space, target } from '@/constants/layout';

interface Props {
  name: string;
  detail: string;
  /** At the end of the line. */
  children: ReactNode;
}

/** One person in a PM's list of how far a message has got. */
export function PersonLine({ name, detail, children }: Props): ReactElement {
  return (
    <Row testID="confirmation" style={styles.person}>
      <Avatar name={name} />
      <View style={styles.name}>
        <Label variant="strong" numberOfLines={2}>
          {name}
        </Label>
        {detail !== '' && <Label variant="meta">{detail}</Label>}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { minHeight: target.glove, gap: space.gutter, paddingVertical: space.xs },
  name: { flex: 1 },
});
