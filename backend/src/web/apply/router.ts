import compression from 'compression';
import express, { Router } from 'express';
import path from 'node:path';
import { applyPage } from './page';

const here = import.meta.dirname;
const fonts = path.dirname(Bun.resolveSync('@fontsource-variable/inter', here));

async function bundleScript(): Promise<string> {
  const entrypoints = [path.join(here, 'browser/main.ts')];
  const { outputs } = await Bun.build({ entrypoints, target: 'browser', minify: true });
  return outputs[0]!.text();
}

/** The application page. Its script is bundled at the first request, so it needs no build step. */
export function applyRouter(): Router {
  let script: Promise<string> | undefined;
  return Router()
    .use(compression())
    .get('/', (_req, res) => res.set('Cache-Control', 'no-cache').send(applyPage))
    .get('/main.js', async (_req, res) => {
      const source = await (script ??= bundleScript());
      res.set('Cache-Control', 'no-cache').type('js').send(source);
    })
    .use('/fonts', express.static(fonts, { maxAge: '7d' }))
    .use(express.static(path.join(here, 'public')));
}
