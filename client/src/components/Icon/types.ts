import type Feather from '@expo/vector-icons/Feather';
import type { ColorName } from '@/constants/colors';

export type IconName = keyof typeof Feather.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}
