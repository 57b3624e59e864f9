import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { ToggleRow, type ToggleProps } from '@/components/ToggleRow';

export function CheckRow(props: ToggleProps): ReactElement {
  const { value } = props;
  const box = (
    <Icon name={value ? 'check-square' : 'square'} size={24} color={value ? 'actionText' : 'muted'} />
  );
  return <ToggleRow role="checkbox" mark={box} {...props} />;
}
