import { createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256', SHA512: 'SHA-512' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };

const hash = (algorithm: string, data) => createHash(algorithm.replace('-', '')).update(data);

export const getRandomBytes = (count: number) => Uint8Array.from(randomBytes(count));
export const getRandomBytesAsync = async (count: number) => getRandomBytes(count);
export const digest = async (algorithm: string, data) =>
  Uint8Array.from(hash(algorithm, data).digest()).buffer;
export const digestStringAsync = async (
  algorithm: string,
  text: string,
  { encoding = 'hex' } = {},
) => hash(algorithm, text).digest(encoding);
