import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/**
 * Options for a store that is kept on the phone and read back by `restoreSavedState`. A store that
 * changes shape raises its version and adds a `migrate`, since what people typed must still open.
 */
export function savedAs<State>(name: string, version: number): PersistOptions<State> {
  return { name, version, storage: createJSONStorage(() => AsyncStorage), skipHydration: true };
}
