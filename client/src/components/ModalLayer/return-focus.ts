/** A device's own modal puts the screen reader's focus back. */
export function rememberFocus(): () => void {
  return () => undefined;
}
