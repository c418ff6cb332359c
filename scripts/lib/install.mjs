import { existsSync } from 'node:fs';
import path from 'node:path';
import { announce, root, run } from './run.mjs';
import { unlessFresh } from './stamp.mjs';

export function installPackages() {
  const inputs = ['package-lock.json'];
  return unlessFresh({ stamp: 'node_modules/.installed-from', inputs }, async () => {
    announce('Installing packages');
    // `npm ci` would throw away an install that is complete, or nearly so.
    const hasInstall = existsSync(path.join(root, 'node_modules/.package-lock.json'));
    await run('npm', [hasInstall ? 'install' : 'ci', '--include=dev', '--no-audit', '--no-fund']);
  });
}
