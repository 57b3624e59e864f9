import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: screen readers skip it, so whatever holds it carries the words. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
