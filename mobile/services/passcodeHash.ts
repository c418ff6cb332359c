import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes } from 'expo-crypto';

/** Few enough for an interpreter. Each hash stores its own count, so this can rise later. */
const ROUNDS = 5000;

export interface PasscodeHash {
  salt: string;
  rounds: number;
  hash: string;
}

// expo-crypto has no slow hash, so its digest is stretched with PBKDF2.
async function stretch(passcode: string, salt: string, rounds: number): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + passcode);
  return bytesToHex(await pbkdf2Async(sha256, digest, salt, { c: rounds }));
}

export async function hashPasscode(passcode: string): Promise<PasscodeHash> {
  const salt = bytesToHex(getRandomBytes(16));
  return { salt, rounds: ROUNDS, hash: await stretch(passcode, salt, ROUNDS) };
}

export async function matchesHash(
  passcode: string,
  { salt, rounds, hash }: PasscodeHash,
): Promise<boolean> {
  return (await stretch(passcode, salt, rounds)) === hash;
}
