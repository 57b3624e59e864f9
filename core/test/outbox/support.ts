export function memoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    entries: async (prefix: string) => [...values].filter(([key]) => key.startsWith(prefix)),
    set: async (key: string, value: string): Promise<unknown> => values.set(key, value),
    remove: async (key: string) => values.delete(key),
  };
}

export function startTimer(task: () => void, delayMs: number) {
  const timer = setTimeout(task, delayMs);
  return () => clearTimeout(timer);
}
