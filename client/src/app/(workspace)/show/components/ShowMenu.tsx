import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ShowTabProps } from '@/app/params';

export function ShowMenu({ show }: ShowTabProps): ReactElement {
  return <View testID={show.id} />;
}
