import { checkInstall, sources } from './lib/check-install.mjs';
import { installPackages } from './lib/install.mjs';
import { startPostgres } from './lib/postgres.mjs';
import { announce, main, run } from './lib/run.mjs';
import { requirePrograms } from './lib/system-programs.mjs';
import { buildWeb } from './lib/web-build.mjs';

const ALL_BUT_PRODUCTION = ['--path-ignore-patterns=test/production/**'];

async function serverTests(args, env) {
  await requirePrograms('ffmpeg');
  await run('bun', ['test', ...args], { cwd: 'backend', env });
}

const steps = {
  format: () => run('prettier', ['--check', '--cache', '.']),
  lint: () => run('eslint', ['--max-warnings=0', '.']),
  types: async () => {
    for (const folder of ['contract', 'backend', 'mobile', 'bench'])
      await run('tsc', ['-p', folder]);
  },
  server: () => serverTests(ALL_BUT_PRODUCTION, { TEST_DATABASE_URL: '' }),
  postgres: async () => {
    const postgres = await startPostgres();
    await serverTests(ALL_BUT_PRODUCTION, { TEST_DATABASE_URL: postgres.url }).finally(
      postgres.stop,
    );
  },
  // These mostly wait, each file on a PostgreSQL server of its own.
  production: () => serverTests(['--parallel=3', './test/production']),
  app: async () => {
    await requirePrograms('ffmpeg');
    await run('jest', [], { cwd: 'mobile' });
  },
  browser: async () => {
    await requirePrograms('ffmpeg', 'chromium');
    await buildWeb();
    await run('playwright', ['test']);
  },
  package: () => checkInstall(sources.tarball),
  'git-install': () => checkInstall(sources.git),
};

/** A git install repeats the whole install and web build, so it runs only when asked for. */
const usualSteps = Object.keys(steps).filter((name) => name !== 'git-install');

await main(async () => {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !Object.hasOwn(steps, name));
  if (unknown)
    throw new Error(`No step "${unknown}". Choose from: ${Object.keys(steps).join(', ')}.`);
  await installPackages();

  const report = [];
  for (const name of asked.length > 0 ? asked : usualSteps) {
    announce(`Checking: ${name}`);
    const startedAt = Date.now();
    const error = await steps[name]().catch((failure) => failure);
    const seconds = Math.round((Date.now() - startedAt) / 1000);
    report.push(`${error ? '✗' : '✓'} ${name} (${seconds} s) ${error?.message ?? ''}`);
    if (error) process.exitCode = 1;
  }
  console.log(`\n${report.join('\n')}`);
});
