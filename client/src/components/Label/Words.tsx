import type { ComponentType } from 'react';
import { Text } from 'react-native';
import type { WordsProps } from './types';

export const Words: ComponentType<WordsProps> = Text;
