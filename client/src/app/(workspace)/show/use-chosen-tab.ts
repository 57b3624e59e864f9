import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ScreenProps, ShowTab } from '@/app/params';
import { afterPaint } from '@/lib/helpers/after-paint';

type Props = ScreenProps<'Show'>;

/** The tab in the address. A pressed one is drawn first, since a new address renders every navigator again. */
export function useChosenTab(): [ShowTab | undefined, (tab: ShowTab) => void] {
  const navigation = useNavigation<Props['navigation']>();
  const { params } = useRoute<Props['route']>();
  const [pressed, press] = useState<ShowTab>();
  useEffect(() => {
    if (!pressed) return;
    return afterPaint(() => {
      navigation.setParams({ tab: pressed, messageId: undefined });
      press(undefined);
    });
  }, [navigation, pressed]);
  return [pressed ?? params.tab, press];
}
