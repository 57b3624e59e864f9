/** A phone app has no tab to close or reload. */
export function warnBeforeUnload(): () => void {
  return () => undefined;
}
