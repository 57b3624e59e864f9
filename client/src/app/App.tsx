import type { ReactElement } from 'react';
import { View } from 'react-native';

export function App(): ReactElement {
  return <View />;
}
