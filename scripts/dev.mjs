import { networkInterfaces } from 'node:os';
import { DEMO_COMMAND, prepareDemo } from './lib/demo.mjs';
import { announce, main, run, start } from './lib/run.mjs';

const port = process.env.PORT ?? '4000';

function localNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

await main(async () => {
  // Mailed links and invitations open the web app on the server's own address.
  await prepareDemo();

  announce('Starting the demo server and Metro. Anyone on this network can open the demo.');
  const server = start(...DEMO_COMMAND, {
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
