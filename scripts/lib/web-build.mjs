import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { announce, root, run } from './run.mjs';
import { unlessFresh } from './stamp.mjs';

const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg|ico)$/;
const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** The server sends these copies as they are, so they are compressed harder than it could afford. */
async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    files.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = await readFile(file);
      const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
      await writeFile(`${file}.br`, await brotli(bytes, { params }));
      await writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
    }),
  );
}

export function buildWeb() {
  const inputs = ['mobile', 'contract/src', 'package-lock.json', 'scripts/lib/web-build.mjs'];
  const skipped = /^(\..*|node_modules|dist|test|ios|android|.*\.tsbuildinfo|expo-env\.d\.ts)$/;
  return unlessFresh({ stamp: 'mobile/dist/.built-from', inputs, skipped }, async () => {
    announce('Building the web app (a minute or two the first time)');
    // Built aside, so that a failed build leaves the last one in place.
    const staging = path.join(root, 'mobile/.cache/web');
    const dist = path.join(root, 'mobile/dist');
    await run('expo', ['export', '--platform', 'web', '--output-dir', staging], {
      cwd: 'mobile',
      // The web build always talks to the server that serves it.
      env: { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_URL: '', EXPO_PUBLIC_DEV_SERVER_PORT: '' },
      // `npm pack --json` reads standard output.
      stdio: ['ignore', 2, 2],
    });
    await precompress(staging);
    await rm(dist, { recursive: true, force: true });
    await rename(staging, dist);
  });
}
