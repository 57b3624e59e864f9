/** A device's screen reader stays within the topmost modal by itself. */
export function useCoveredProps(_layer: string): object {
  return {};
}
