import { installPackages } from './lib/install.mjs';
import { announce, main, run } from './lib/run.mjs';
import { requirePrograms } from './lib/system-programs.mjs';
import { buildWeb } from './lib/web-build.mjs';

await main(async () => {
  await installPackages();
  await requirePrograms('ffmpeg').catch((error) => {
    announce(`Everything but video uploads will work. ${error.message}`);
  });
  await buildWeb();
  announce('Starting the demo');
  await run('bun', ['backend/src/cli.ts', 'demo']);
});
