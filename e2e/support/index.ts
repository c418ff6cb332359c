import type { Role } from '@founder-video/contract';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {
  remoteServer,
  type Person,
  type RemoteServer,
} from '../../mobile/test/support/remoteServer';
import { savedSignIn } from '../../mobile/test/support/savedSignIn';
import { launchOptions, phoneOptions } from '../../scripts/lib/browser.mjs';
import { startStandIn } from '../../scripts/lib/stand-in.mjs';
import { enterPasscode } from './passcode';

export { enterPasscode, PASSCODE, passcodeGate } from './passcode';
export { checkScreen, expectAccessible } from './screenCheck';
export { setTextScale } from './textScale';
export { expect };
export type { Person };

interface OpenOptions extends BrowserContextOptions {
  /** A person, or a role's demo account. Without it the app starts signed out. */
  as?: Person | Role;
  url?: string;
  /** Unless told, the app follows a dark system. */
  appearance?: 'dark' | 'light' | 'system';
  /** Stays on the passcode screen instead of unlocking. */
  locked?: boolean;
}

/** Collects what no test may cause: a request to another host, or an uncaught error. */
function watch(context: BrowserContext, serverUrl: string, problems: string[]) {
  const checkHost = (url: string) => {
    const { protocol, host } = new URL(url);
    if (/^(http|ws)/.test(protocol) && host !== new URL(serverUrl).host) {
      problems.push(`Contacted another host: ${url}`);
    }
  };
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (failure) => problems.push(`Uncaught: ${failure.error().stack}`));
  // A request that the security policy stops is never made, but a phone has no such policy.
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text());
  });
}

function savedState(person?: Person, appearance?: string) {
  const { values, secrets } = person ? savedSignIn(person) : { values: {}, secrets: {} };
  return [
    ...Object.entries(values),
    ...Object.entries(secrets).map(([key, value]) => [`secure:${key}`, value]),
    ...(appearance ? [['appearance', JSON.stringify({ state: { appearance }, version: 0 })]] : []),
  ].map(([name, value]) => ({ name, value }));
}

export const test = base.extend<
  { problems: string[]; openApp: (options?: OpenOptions) => Promise<Page> },
  { server: RemoteServer & { url: string } }
>({
  ...phoneOptions,
  launchOptions,

  /** One stand-in for each worker, so a test that changes data should use accounts of its own. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    async ({}, use) => {
      const { url, stop } = await startStandIn();
      await use({ ...remoteServer(() => url), url });
      await stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  problems: [
    async ({ server }, use) => {
      const problems: string[] = [];
      await use(problems);
      await server.clearFaults();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  context: async ({ context, server, problems }, use) => {
    watch(context, server.url, problems);
    await use(context);
  },

  /** Opens the app on a phone of its own. Call it again for people side by side. */
  openApp: async ({ browser, server, problems }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ as, url = '/', appearance = 'system', locked, ...options } = {}) => {
      const person = typeof as === 'string' ? await server.demo(as) : as;
      const origins = [{ origin: server.url, localStorage: savedState(person, appearance) }];
      const context = await browser.newContext({
        storageState: { cookies: [], origins },
        colorScheme: 'dark',
        ...options,
      });
      contexts.push(context);
      watch(context, server.url, problems);
      const page = await context.newPage();
      await page.goto(url);
      if (person && !locked) await enterPasscode(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
