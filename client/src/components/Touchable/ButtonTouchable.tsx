import type { ComponentType } from 'react';
import { Touchable } from '.';
import type { PlainTouchableProps } from './types';

/** What a button is made of: on a phone, Paper's ripple. */
export const ButtonTouchable: ComponentType<PlainTouchableProps> = Touchable;
