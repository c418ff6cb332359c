import type { Pool } from 'pg';
import { batched } from '../utils/batched';

const NOTIFY = 'SELECT pg_notify($1, $2)';
const NOTIFY_ALL =
  'select pg_notify(channel, payload) from unnest((select $1::text[]), (select $2::text[])) as sent (channel, payload)';

/**
 * The pool as socket.io's adapter should see it. Left alone, the adapter publishes each event in a
 * transaction of its own. And when its listening connection drops it takes another, but never
 * hands the dead one back and tells nobody that events went unheard.
 */
export function adapterPool(pool: Pool, onListeningAgain: () => void): Pool {
  let wasLost = false;
  async function connect() {
    const client = await pool.connect();
    client.once('end', () => {
      wasLost = true;
      client.release(true);
    });
    if (wasLost) onListeningAgain();
    return client;
  }

  const publish = batched(async (events: readonly string[][]) => {
    const channels = events.map(([channel]) => channel);
    const result = await pool.query(NOTIFY_ALL, [channels, events.map(([, payload]) => payload)]);
    return events.map(() => result);
  });
  const query = (text: string, values: string[]) =>
    text === NOTIFY ? publish(values) : pool.query(text, values);

  return { connect, query } as Pool;
}
