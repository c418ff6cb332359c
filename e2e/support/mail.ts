import { expect } from '@playwright/test';
import type { RemoteServer } from '../../mobile/test/support/remoteServer';

export async function lastMailTo(server: RemoteServer, email: string): Promise<string> {
  const find = async () => (await server.mails()).findLast(({ to }) => to === email);
  await expect.poll(find).toBeDefined();
  return (await find()).text;
}

/** Where the link in the latest mail to an address leads. */
export async function mailedPath(server: RemoteServer, email: string) {
  const { pathname, search } = new URL((await lastMailTo(server, email)).match(/http\S+/)![0]);
  return pathname + search;
}
