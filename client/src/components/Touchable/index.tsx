import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '@/constants/theme';
import { pressOnSpace } from './space-key';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & { children: ReactNode };

/** Anything tappable: shows the press inside its own corners. A button unless given another role. */
export function Touchable({ children, role = 'button', ...pressable }: Props): ReactElement {
  return (
    <TouchableRipple
      role={role}
      {...pressOnSpace(role)}
      borderless
      rippleColor={useColors().pressed}
      {...pressable}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
