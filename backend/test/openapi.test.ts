import { routes } from '@founder-video/contract';
import { expect, test } from 'bun:test';
import { useServer } from './support/server';

const server = useServer();

test('every route of the contract is served and documented, once', async () => {
  const { paths } = await server.visitor.call('openApi');
  const operations = Object.values(paths).flatMap((methods) => Object.values(methods));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
});

test('no route or table has a place for money', async () => {
  const MONEY = /amount|valuation|price|payment|currency|iban/i;
  expect(JSON.stringify(await server.visitor.call('openApi'))).not.toMatch(MONEY);
  const { rows } = await server.ctx.db.execute(
    `select column_name from information_schema.columns where table_schema = 'public'`,
  );
  expect(rows.length).toBeGreaterThan(100);
  expect(JSON.stringify(rows)).not.toMatch(MONEY);
});
