import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';

function* filesUnder(entry, skipped) {
  if (!statSync(path.join(root, entry)).isDirectory()) return yield entry;
  for (const name of readdirSync(path.join(root, entry)).sort()) {
    if (!skipped?.test(name)) yield* filesUnder(path.join(entry, name), skipped);
  }
}

/** Runs `work` unless the stamp file shows that it last ran on the same inputs. */
export async function unlessFresh({ stamp, inputs, skipped }, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => [...filesUnder(input, skipped)])) {
    hash.update(file).update(readFileSync(path.join(root, file)));
  }
  const digest = hash.digest('hex');
  const stampPath = path.join(root, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === digest) return;
  await work();
  writeFileSync(stampPath, digest);
}
