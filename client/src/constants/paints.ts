import { StyleSheet, type TextStyle } from 'react-native';

type Paint<Property extends keyof TextStyle> = (value: TextStyle[Property]) => Pick<TextStyle, Property>;

/** Makes each value's style once. The web converts an inline style on every render, and a StyleSheet's only once. */
function paint<Property extends keyof TextStyle>(property: Property): Paint<Property> {
  const made = new Map<TextStyle[Property], TextStyle>();
  return (value) => {
    const style: TextStyle = made.get(value) ?? StyleSheet.create({ one: { [property]: value } }).one;
    made.set(value, style);
    return style;
  };
}

export const inked = paint('color');
export const filled = paint('backgroundColor');
export const outlined = paint('borderColor');
export const lettered = paint('fontSize');
