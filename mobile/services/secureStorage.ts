import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The iOS keychain outlives the app. This marker does not, so it tells a leftover from ours. */
const markerOf = (key: string) => `secure:${key}`;

/** Secrets that stay on this device. Reads reject while the phone is locked. */
export const secureStorage = {
  async get(key: string): Promise<string | null> {
    if (await AsyncStorage.getItem(markerOf(key))) return SecureStore.getItemAsync(key, options);
    await SecureStore.deleteItemAsync(key, options);
    return null;
  },

  async set(key: string, value: string): Promise<void> {
    await Promise.all([
      SecureStore.setItemAsync(key, value, options),
      AsyncStorage.setItem(markerOf(key), 'set'),
    ]);
  },

  async remove(key: string): Promise<void> {
    await Promise.all([
      SecureStore.deleteItemAsync(key, options),
      AsyncStorage.removeItem(markerOf(key)),
    ]);
  },
};
