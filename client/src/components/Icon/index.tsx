import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { useColors } from '@/constants/theme';
import type { IconProps } from './types';

export type { IconName } from './types';

/** Decoration: screen readers skip it, so whatever holds it carries the words. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
