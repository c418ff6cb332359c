import { phone } from '../../support/phone';

export default {
  getItem: async (key: string) => phone.disk.get(key) ?? null,
  setItem: async (key: string, value: string) => void phone.disk.set(key, value),
  removeItem: async (key: string) => void phone.disk.delete(key),
  getAllKeys: async () => [...phone.disk.keys()],
};
