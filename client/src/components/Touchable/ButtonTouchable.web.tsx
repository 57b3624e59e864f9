/** In a browser a ripple is four components for each button, and a screen has many. */
export { PlainTouchable as ButtonTouchable } from './PlainTouchable';
