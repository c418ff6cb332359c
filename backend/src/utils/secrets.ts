import { createHmac, randomBytes, type KeyObject } from 'node:crypto';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** Stands in for a value that must be recognised later, but not stored. */
export const fingerprint = (secret: KeyObject, value: string): string =>
  createHmac('sha256', secret).update(value).digest('base64url');
