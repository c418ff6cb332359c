import { DEMO_COMMAND, prepareDemo } from './lib/demo.mjs';
import { announce, main, run } from './lib/run.mjs';

await main(async () => {
  await prepareDemo();
  announce('Starting the demo');
  await run(...DEMO_COMMAND);
});
