import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true }).filter((file) => file.endsWith(ending));

/** `(app)/startups/[id]/index.tsx` as `/startups/[id]`. */
const routeOf = (file) =>
  `/${file.replaceAll(path.sep, '/').replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`;

// `checkScreen` itself fails unless the route that it is given is the one showing.
test('every route of the app is named in a screen check', () => {
  const routes = filesIn(path.join(__dirname, '../mobile/app'), '.tsx')
    .map(routeOf)
    // The root only redirects.
    .filter((route) => route !== '/' && !route.endsWith('_layout'));
  const checked = filesIn(__dirname, '.spec.ts')
    .map((file) => readFileSync(path.join(__dirname, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(/await checkScreen\(\w+, '(.+?)'\)/g)])
    .map(([, route]) => route);

  expect(new Set(checked)).toEqual(new Set(routes));
});
