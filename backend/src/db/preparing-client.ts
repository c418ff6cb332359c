import pg, { type QueryConfig } from 'pg';

/** Some statements differ with the length of a list, and each name takes memory on the server. */
const MOST_NAMES = 500;

const names = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!names.has(text) && names.size < MOST_NAMES) names.set(text, `text_${names.size}`);
  return names.get(text);
}

/** Names each statement that has parameters, so that PostgreSQL parses and plans it only once. */
export class PreparingClient extends pg.Client {
  override query(statement: unknown, values?: unknown, callback?: unknown): never {
    const config = (typeof statement === 'string' ? { text: statement } : statement) as QueryConfig;
    const isUnnamed = !config.name && Array.isArray(values) && values.length > 0;
    const named = isUnnamed ? { ...config, name: nameOf(config.text) } : statement;
    return super.query(named as never, values as never, callback as never) as never;
  }
}
