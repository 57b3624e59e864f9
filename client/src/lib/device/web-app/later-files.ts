/** A phone has the whole app already. */
export function storeLaterFiles(_quietMs: number, _onQuiet: () => void): () => void {
  return () => undefined;
}
