import { networkInterfaces } from 'node:os';
import { installPackages } from './lib/install.mjs';
import { announce, main, run, start } from './lib/run.mjs';
import { requirePrograms } from './lib/system-programs.mjs';
import { buildWeb } from './lib/web-build.mjs';

const port = process.env.PORT ?? '4000';

function localNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

await main(async () => {
  await installPackages();
  await requirePrograms('ffmpeg').catch((error) => {
    announce(`Everything but video uploads will work. ${error.message}`);
  });
  // Mailed links and invitations open the web app on the server's own address.
  await buildWeb();

  announce('Starting the demo server and Metro. Anyone on this network can open the demo.');
  const server = start('bun', ['backend/src/cli.ts', 'demo'], {
    env: {
      HOST: '0.0.0.0',
      PORT: port,
      PUBLIC_URL: `http://${localNetworkAddress() ?? 'localhost'}:${port}`,
      CORS_ORIGIN: '*',
    },
    // The keyboard belongs to Metro.
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => server.kill());
  server.unref();
  await run('expo', ['start', ...process.argv.slice(2)], {
    cwd: 'mobile',
    env: { EXPO_PUBLIC_DEV_SERVER_PORT: port },
  });
});
