import Animated from 'react-native-reanimated';

/** A view that follows the CSS transitions in its style. */
export const Sliding = Animated.View;
