/** A device's own keyboard support presses whatever has the focus. */
export function pressOnSpace(_role: string): object {
  return {};
}
