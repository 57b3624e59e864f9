import type { Tx } from './store';

/**
 * What `read` finds for each key, from the transaction's memory where it has one. Use it only for what no write
 * with `keepsRights` can change. The values are shared, so nobody may alter them.
 */
export async function recall<Value extends object>(
  { memory }: Tx,
  keys: string[],
  read: (keys: string[]) => Promise<Iterable<[string, Value]>>,
): Promise<Map<string, Value>> {
  const found = new Map<string, Value>();
  const missing = new Set<string>();
  for (const key of keys) {
    const value = memory?.get(key);
    if (value) found.set(key, value as Value);
    else missing.add(key);
  }
  for (const [key, value] of missing.size > 0 ? await read([...missing]) : []) {
    found.set(key, value);
    memory?.set(key, value);
  }
  return found;
}
