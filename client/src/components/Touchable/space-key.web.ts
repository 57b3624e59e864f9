import type { KeyboardEvent } from 'react';

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web gives Space only to buttons, and people expect it of checkboxes, switches and tabs too. */
export function pressOnSpace(role: string): object {
  return role === 'button' || role === 'link' ? {} : { onKeyDown: clickOnSpace };
}
