import bcrypt from 'bcrypt';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

const BCRYPT_COST = 10;

// Compared against when there is no password, so that the answer takes as long.
const UNMATCHABLE_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

/** A burst of sign-ins gets half the cores, so that people who are signed in can go on reading. */
const inTurn = pLimit(Math.ceil(availableParallelism() / 2));

export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => bcrypt.hash(password, BCRYPT_COST));

export const passwordMatches = (password: string, hash?: string | null): Promise<boolean> =>
  inTurn(() => bcrypt.compare(password, hash ?? UNMATCHABLE_HASH));
