import { program } from 'commander';
import { runDemo } from './commands/demo';
import { inviteStaff } from './commands/invite-staff';
import { runApi, runWorker } from './commands/production';
import { readEnv, SetupError } from './config/env';

program.name('founder-video').description('Settings come from environment variables.');

program
  .command('demo')
  .description('run everything in one process, with fictional data')
  .action(() => runDemo(readEnv(process.env)));

program
  .command('serve')
  .description('run a production API process')
  .action(() => runApi(readEnv(process.env)));

program
  .command('worker')
  .description('run a production worker: video, mail, notifications and deletion')
  .action(() => runWorker(readEnv(process.env)));

program
  .command('invite-staff <email>')
  .description('invite someone to create a staff account')
  .action((email: string) => inviteStaff(readEnv(process.env), email));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
}
