/** A phone has the whole app already. */
export function useLaterCode(): void {}
