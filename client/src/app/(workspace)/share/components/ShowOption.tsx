import { datedCaption, nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { SHOW_STATUSES } from '@/lib/subjects/shows';

interface Props {
  show: Show;
  chosen: boolean;
  onPress: () => void;
}

export function ShowOption({ show, chosen, onPress }: Props): ReactElement {
  const colors = useColors();
  const paint = chosen
    ? { backgroundColor: colors.actionTint, borderColor: colors.actionText }
    : { borderColor: colors.controlLine };
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress} style={[styles.option, paint]}>
      <Icon name={chosen ? 'check-circle' : 'circle'} size={24} color={chosen ? 'actionText' : 'muted'} />
      <View style={styles.text}>
        <Label variant="strong" numberOfLines={2}>
          {nameOfDay(show)}
        </Label>
        <Label variant="meta">{datedCaption(show)}</Label>
      </View>
      {show.status !== 'confirmed' && <Badge {...SHOW_STATUSES[show.status]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: target.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
