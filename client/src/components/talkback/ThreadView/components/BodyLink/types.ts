import type { ColorName } from '@/constants/colors';

export interface BodyLinkProps {
  address: string;
  text: string;
  color: ColorName;
}
