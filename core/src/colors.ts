/** Fills that carry white text, the same in both themes. */
export const statusColors = {
  green: '#027A3A',
  blue: '#0073E6',
  amber: '#B45309',
  red: '#C0392B',
  grey: '#6B7280',
} as const;
export type Status = keyof typeof statusColors;

export const lightColors = {
  gradientTop: '#FFFFFF',
  gradientBottom: '#FFA500',
  /** Opaque: sheets, menus, the drawer and inputs. */
  surface: '#FFFFFF',
  card: 'rgba(255, 255, 255, 0.95)',
  /** A card for what is over. Muted text keeps its contrast on it. */
  pastCard: '#F0F0F2',
  /** A panel inside a card or sheet. */
  inset: '#F6F7F9',
  track: 'rgba(255, 255, 255, 0.45)',
  chip: 'rgba(255, 255, 255, 0.85)',
  /** The only text colour with enough contrast directly on the gradient. */
  strong: '#0C0C1B',
  text: '#424242',
  muted: '#666666',
  action: '#0073E6',
  onAction: '#FFFFFF',
  actionText: '#005BB8',
  actionTint: '#E8F2FD',
  accent: '#FFA500',
  onAccent: '#0C0C1B',
  line: '#E3E3E5',
  /** Around a button or chip that has the colour of the card or sheet under it. */
  controlLine: '#CFD1D6',
  inputBorder: '#8A8A8A',
  warning: '#8A5C00',
  warningTint: '#FFF8E6',
  danger: '#B91C1C',
  dangerTint: '#F8E8E8',
  success: '#027A3A',
  successTint: '#E9F6EE',
  hovered: 'rgba(12, 12, 27, 0.05)',
  pressed: 'rgba(12, 12, 27, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.08)',
};
export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  gradientTop: '#0C0C1B',
  gradientBottom: '#0C0C1B',
  surface: '#1B1B2F',
  card: '#1B1B2F',
  pastCard: '#12121F',
  inset: '#24243C',
  track: '#151527',
  chip: '#1B1B2F',
  strong: '#F5F5FA',
  text: '#DCDCE6',
  muted: '#A6A6BC',
  actionText: '#7DB8FF',
  actionTint: '#14294A',
  line: '#2E2E48',
  controlLine: '#4C4C6E',
  warning: '#FFC75F',
  warningTint: '#33260F',
  danger: '#FF9C94',
  dangerTint: '#3A1A1F',
  success: '#6FD99B',
  successTint: '#12301F',
  // No lighter than `action`, whose white lettering has no contrast to spare.
  hovered: 'rgba(100, 100, 140, 0.15)',
  pressed: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};
