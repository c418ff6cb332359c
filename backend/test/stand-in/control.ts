import { json, Router } from 'express';
import { insertAccount, insertStartup } from './factories';
import type { StandIn } from './stand-in';

/** How tests in other processes steer the stand-in. Every route takes and answers JSON. */
export function controlRouter(standIn: StandIn): Router {
  const { ctx } = standIn;
  const router = Router().use(json());
  const control = (name: string, act: (body: never) => unknown): Router =>
    router.post(`/${name}`, async (req, res) => res.json((await act(req.body as never)) ?? null));

  const settled = <Result>(result: Result) => standIn.settleJobs().then(() => result);

  control('add-fault', (fault) => standIn.faults.add(fault));
  control('clear-faults', () => standIn.faults.clear());
  control('drop-sockets', () =>
    ctx.realtime.io.of('/').sockets.forEach(({ conn }) => conn.close()),
  );
  control('mails', () => settled(standIn.mails));
  control('pushes', () => settled(standIn.pushes));
  control('advance-clock', ({ ms }) => standIn.advanceClock(ms));
  control('account', (values) => insertAccount(ctx, values));
  control('startup', (values) => insertStartup(ctx, values));
  control('sql', async ({ query }) => (await ctx.db.execute(query)).rows);
  return router;
}
