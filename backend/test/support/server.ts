import { afterAll, beforeAll, setDefaultTimeout } from 'bun:test';
import { insertAccount, insertStartup } from '../stand-in/factories';
import { startStandIn } from '../stand-in/stand-in';
import { callerFor } from './caller';
import { openSocket } from './sockets';

/** One stand-in for a test file. Its fields are filled in before the first test. */
export function useServer(options?) {
  setDefaultTimeout(120_000);
  const server = {
    /** Calls and a socket for whoever holds `token`. */
    as: (token?) => ({
      ...callerFor(server.url, token),
      listen: () => openSocket(server.url, token),
    }),
    account: async (values) => {
      const account = await insertAccount(server.ctx, values);
      return { ...account, ...server.as(account.token) };
    },
    investor: (values?) => server.account(values),
    staff: () => server.account({ role: 'staff', displayName: 'Fictional Staff' }),
    founderOf: (startup, values?) =>
      server.account({
        role: 'founder',
        displayName: 'Fictional Founder',
        startupId: startup.id,
        ...values,
      }),
    startup: (values?) => insertStartup(server.ctx, values),
  };
  beforeAll(async () => {
    Object.assign(server, await startStandIn(options));
    server.visitor = server.as();
  });
  afterAll(() => server.stop());
  return server;
}
