import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { PlainTouchable } from '@/components/Touchable/PlainTouchable';
import { space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useOnline } from '@/lib/sync/connection';

interface Props {
  name: string;
  badge?: ReactNode;
  detail: string;
  note?: string;
  onEdit: () => void;
}

/** A person or a call. It opens for editing while there is a connection. */
export function EntryRow({ name, badge, detail, note, onEdit }: Props): ReactElement {
  const online = useOnline();
  const { line } = useColors();
  const Body = online ? PlainTouchable : View;
  return (
    <Body {...(online && { onPress: onEdit })} style={[styles.row, { borderColor: line }]}>
      <View style={styles.words}>
        <Row wrap>
          <Label variant="strong" style={styles.name}>
            {name}
          </Label>
          {badge}
        </Row>
        <Label variant="meta" color="text">
          {detail}
        </Label>
        {note && <Label variant="meta">{note}</Label>}
      </View>
      {online && <Icon name="chevron-right" />}
    </Body>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: target.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
  name: { flexShrink: 1 },
});
