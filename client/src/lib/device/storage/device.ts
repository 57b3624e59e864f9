import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './types';

async function keys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

export const deviceStorage: DeviceStorage = {
  get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys,
  async entries(prefix) {
    const pairs = await AsyncStorage.multiGet(await keys(prefix));
    return pairs.filter((pair): pair is [string, string] => pair[1] !== null);
  },
};
