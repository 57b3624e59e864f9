/** A sheet shrinks for the keyboard after the browser has scrolled, which can leave the field under its footer. */
export function revealFocusedField(): void {
  const focused = document.activeElement;
  if (focused?.matches('input, textarea')) focused.scrollIntoView({ block: 'nearest' });
}
