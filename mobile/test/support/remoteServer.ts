import {
  pathOf,
  routes,
  type Role,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@founder-video/contract';

export const DEMO_PASSWORD = 'demo-password';

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

export type Person = Awaited<ReturnType<RemoteServer['demo']>>;
export type RemoteServer = ReturnType<typeof remoteServer>;

/** Drives a stand-in server from outside its process, for the app's and the browser's tests. */
export function remoteServer(urlOf: () => string | Promise<string>) {
  async function send(method: string, path: string, body?: unknown, token?: string) {
    const response = await fetch(`${await urlOf()}${path}`, {
      method: method.toUpperCase(),
      headers: {
        'content-type': 'application/json',
        // A kept connection goes stale unnoticed while jest is busy compiling.
        connection: 'close',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  const callAs =
    (token?: string) =>
    <N extends RouteName>(name: N, input?: RouteInput<N>): Promise<RouteOutput<N>> => {
      const { params, query = {}, body } = (input ?? {}) as AnyInput;
      const search = new URLSearchParams(
        Object.entries(query).filter(([, value]) => value != null),
      );
      return send(
        routes[name].method,
        `/api${pathOf(routes[name], params)}?${search}`,
        body,
        token,
      );
    };

  async function person(token: string) {
    const call = callAs(token);
    const user = await call('getMe');
    return { ...user, user, token, password: DEMO_PASSWORD, call };
  }

  const control = (name: string, body = {}) => send('post', `/stand-in/${name}`, body);
  const account = async (values = {}) => person((await control('account', values)).token);

  return {
    /** Calls a route signed out. A refusal throws. */
    call: callAs(),
    control,

    async demo(role: Role) {
      const body = { email: `${role}@example.test`, password: DEMO_PASSWORD };
      return person((await callAs()('signIn', { body })).token);
    },
    investor: account,
    staff: () => account({ role: 'staff', displayName: 'Fictional Staff' }),
    founderOf: (startup: { id: string }, values = {}) =>
      account({
        role: 'founder',
        displayName: 'Fictional Founder',
        startupId: startup.id,
        ...values,
      }),
    /** A live startup whose pitch has no file behind it. */
    startup: (values = {}) => control('startup', values),

    addFault: (fault: object) => control('add-fault', fault),
    clearFaults: () => control('clear-faults'),
    dropSockets: () => control('drop-sockets'),
    mails: () => control('mails'),
    pushes: () => control('pushes'),
    sql: (query: string) => control('sql', { query }),
  };
}
