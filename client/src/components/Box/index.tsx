import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { BoxProps } from './types';

/** A view that is never measured or touched. To place a child absolutely, give it `position: 'relative'`. */
export const Box: ComponentType<BoxProps> = View;
