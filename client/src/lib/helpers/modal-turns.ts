// Only iOS needs modals to take turns. Here nothing waits, since a browser opens its pickers only straight from a tap.

export function useModalTurn(_depth: number): boolean {
  return true;
}

export function afterModals(act: () => void): void {
  act();
}

export async function modalsSettled(): Promise<void> {}

export function withSystemSheet<Result>(open: () => Promise<Result>): Promise<Result> {
  return open();
}
