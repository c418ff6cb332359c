import type { Pool } from 'pg';

/**
 * The pool as socket.io's adapter should see it. When its listening connection drops, the adapter
 * takes another, but never hands the dead one back and tells nobody that events went unheard.
 */
export function listeningPool(pool: Pool, onListeningAgain: () => void): Pool {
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
  return { connect, query: pool.query.bind(pool) } as Pool;
}
