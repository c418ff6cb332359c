import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { batched } from '../utils/batched';

interface Usage {
  key: string;
  points: number;
  expire: string;
}

// In the order of their keys, so that two batches cannot deadlock.
const COUNT_USES = `
  insert into rate_limits as saved (key, points, expire)
  select key, count(*), $2::bigint + $3::bigint from unnest((select $1::text[])) as key
  group by key order by key
  on conflict (key) do update set
    points = excluded.points + case when saved.expire > $2 then saved.points else 0 end,
    expire = case when saved.expire > $2 then saved.expire else excluded.expire end
  returning key, points, expire`;

/** The library's PostgreSQL store, with the uses that arrive together counted in one statement. */
export class PostgresRateCounter extends RateLimiterPostgres {
  constructor(
    private readonly pool: Pool,
    options: { keyPrefix: string; points: number; duration: number },
  ) {
    const table = { tableName: 'rate_limits', tableCreated: true };
    super({ ...options, ...table, storeClient: pool, storeType: 'pool' });
  }

  private readonly countUse = batched(async (keys: readonly string[]) => {
    const values = [keys, Date.now(), this.duration * 1000];
    const { rows } = await this.pool.query<Usage>(COUNT_USES, values);
    return keys.map((key, index) => {
      const usage = rows.find((row) => row.key === key)!;
      const laterUses = keys.slice(index + 1).filter((other) => other === key).length;
      return { ...usage, points: usage.points - laterUses };
    });
  });

  /** The library's hook for a store. Only `consume` reaches it here, with one point a call. */
  protected async _upsert(key: string): Promise<{ rows: Usage[] }> {
    return { rows: [await this.countUse(key)] };
  }
}
