import { View } from 'react-native';

/** A browser runs CSS transitions itself. */
export const Sliding = View;
