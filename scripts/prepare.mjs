import { existsSync } from 'node:fs';
import path from 'node:path';
import { main, root, run } from './lib/run.mjs';
import { buildWeb } from './lib/web-build.mjs';

// Installing from a git address packs a clone without running `prepack`. npm marks that case so.
const isGitInstall = process.env._PACOTE_NO_PREPARE_ !== undefined;
const isCheckout = ['.git', 'node_modules/husky'].every((name) =>
  existsSync(path.join(root, name)),
);

await main(async () => {
  if (isGitInstall) await buildWeb();
  else if (isCheckout) await run('husky', []);
});
