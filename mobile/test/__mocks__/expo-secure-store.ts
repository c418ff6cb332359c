import { phone } from '../support/phone';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function keychain(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  if (phone.isLocked) throw new Error('User interaction is not allowed.');
  return phone.keychain;
}

export const getItemAsync = async (key: string) => keychain(key).get(key) ?? null;
export const setItemAsync = async (key: string, value: string) =>
  void keychain(key).set(key, value);
export const deleteItemAsync = async (key: string) => void keychain(key).delete(key);
