import { installPackages } from './lib/install.mjs';
import { announce, main, run } from './lib/run.mjs';

// Bundling for phones catches imports that only the web build accepts.
await main(async () => {
  await installPackages();
  announce('Exporting the iOS and Android bundles');
  // The Hermes compiler on npm has no build for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await run('expo', ['export', ...platforms, ...bytecode, '--output-dir', '.cache/phones'], {
    cwd: 'mobile',
  });
});
