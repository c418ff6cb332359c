import { installPackages } from './install.mjs';
import { announce } from './run.mjs';
import { requirePrograms } from './system-programs.mjs';
import { buildWeb } from './web-build.mjs';

/** The installed command, so that a killed demo leaves no server or ffmpeg behind. */
export const DEMO_COMMAND = [process.execPath, ['backend/bin/founder-video.mjs', 'demo']];

export async function prepareDemo() {
  await installPackages();
  await requirePrograms('ffmpeg').catch((error) => {
    announce(`Everything but video uploads will work. ${error.message}`);
  });
  await buildWeb();
}
