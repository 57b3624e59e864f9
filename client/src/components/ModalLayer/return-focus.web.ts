/** react-native-web notes the opener only after mounting, when an `autoFocus` field has already taken over. */
export function rememberFocus(): () => void {
  const opener = document.activeElement;
  // Deferred until the closing modal's focus trap is gone.
  return () =>
    queueMicrotask(() => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
    });
}
