import { randomUUID } from 'expo-crypto';
import { api } from './api';

/**
 * Pushes come over our own socket, so no token is asked of Apple or Google. This one is random
 * each time, and so links no two accounts to one phone.
 */
const pushToken = async () => `socket:${randomUUID()}`;

export async function registerPushToken(): Promise<void> {
  await api('registerPushToken', { body: { token: await pushToken() } });
}
