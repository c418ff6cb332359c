import AsyncStorage from '@react-native-async-storage/async-storage';
import type { secureStorage as phoneStorage } from './secureStorage';

/** Browsers have no keychain, so the web build keeps secrets in its origin's storage. */
export const secureStorage: typeof phoneStorage = {
  get: (key) => AsyncStorage.getItem(`secure:${key}`),
  set: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  remove: (key) => AsyncStorage.removeItem(`secure:${key}`),
};
