export interface KeyValueStore {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: string][]>;
}

export interface DeviceStorage extends KeyValueStore {
  /** A small second store with a quota of its own, where the platform has one. Reads cover both. */
  setInReserve?(key: string, value: string): Promise<void>;
}
