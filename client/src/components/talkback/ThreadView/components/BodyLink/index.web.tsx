import type { ReactElement } from 'react';
import { useColors } from '@/constants/theme';
import type { BodyLinkProps } from './types';

export function BodyLink({ address, text, color }: BodyLinkProps): ReactElement {
  return (
    <a href={address} target="_blank" rel="noopener noreferrer" style={{ color: useColors()[color] }}>
      {text}
    </a>
  );
}
