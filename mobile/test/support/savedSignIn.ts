import { createHash, pbkdf2Sync } from 'node:crypto';

export const PASSCODE = '135790';

function savedLock() {
  const [salt, rounds] = ['00', 1];
  const digest = createHash('sha256')
    .update(salt + PASSCODE)
    .digest('hex');
  const hash = pbkdf2Sync(digest, salt, rounds, 32, 'sha256').toString('hex');
  const passcodeHash = { salt, rounds, hash };
  return {
    version: 1,
    passcodeHash,
    biometricsEnabled: false,
    failedAttempts: 0,
    lockedUntil: null,
  };
}

/** What the app has saved once a person has signed in and chosen `PASSCODE`. */
export function savedSignIn({ token, user }: { token: string; user: object }) {
  return {
    values: { user: JSON.stringify({ version: 1, user }) },
    secrets: { token, lock: JSON.stringify(savedLock()) },
  };
}
