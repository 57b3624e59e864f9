/** The code of a key that an input method has taken. */
const INPUT_METHOD_KEY = 229;

/**
 * Keeps the keys that compose Japanese or Chinese text from the app, where Enter would send and Escape would close.
 * Safari ends the composition before its last key (WebKit bug 165004), so only the key's code tells there.
 */
export function leaveComposingKeysAlone(): void {
  let composing = false;
  function screen(event: KeyboardEvent): void {
    if (event.type === 'keydown') composing = event.isComposing || event.keyCode === INPUT_METHOD_KEY;
    if (composing) event.stopPropagation();
  }
  window.addEventListener('keydown', screen, { capture: true });
  window.addEventListener('keyup', screen, { capture: true });
}
