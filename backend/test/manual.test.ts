import { serverEvents, WATCH_UPDATE } from '@founder-video/contract';
import { expect, test } from 'bun:test';
import { join } from 'node:path';
import { SETTING_NAMES } from '../src/config/env';

async function missingFrom(page, names) {
  const text = await Bun.file(join(import.meta.dirname, '../../docs', page)).text();
  return names.filter((name) => !text.includes(`\`${name}\``));
}

test('the deployment page lists every setting', async () => {
  expect(await missingFrom('deployment.md', SETTING_NAMES)).toEqual([]);
});

test('the API page lists every socket event', async () => {
  expect(await missingFrom('api.md', [...Object.keys(serverEvents), WATCH_UPDATE])).toEqual([]);
});
