import { installPackages } from './lib/install.mjs';
import { main } from './lib/run.mjs';
import { buildWeb } from './lib/web-build.mjs';

await main(async () => {
  await installPackages();
  await buildWeb();
});
