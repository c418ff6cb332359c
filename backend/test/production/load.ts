import { expect } from 'bun:test';
import { eventually } from '../support/sockets';
import { smallPhoto, upload } from '../support/uploads';

const INVESTORS = 4;

/** Calls as the app does behind a load balancer: a lost or failed call is repeated elsewhere. */
export function persistentCaller(person, apis, failures = []) {
  let turn = 0;
  async function attempt(name, input) {
    for (const deadline = Date.now() + 120_000; Date.now() < deadline; await Bun.sleep(50)) {
      const api = apis[turn++ % apis.length];
      const answer = await person.on(api).attempt(name, input).catch(unlessLostConnection);
      if (answer && answer.status < 500) return answer;
      if (answer) failures.push(answer.status);
    }
    throw new Error(`${name} never got through.`);
  }
  async function call(name, input) {
    const { status, body, text } = await attempt(name, input);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${text}`);
    return body;
  }
  return { attempt, call };
}

function unlessLostConnection(error) {
  if (!error.code) throw error;
}

/** Investors write, comment and like while a founder posts photos, until `finish()` checks it all. */
export async function startLoad(cluster) {
  const failures = [];
  const callerOf = (person) => persistentCaller(person, cluster.apis, failures);
  const startup = await cluster.startup();
  const founder = await cluster.founderOf(startup);
  const post = (text, uploadIds = []) => ({
    body: { clientId: crypto.randomUUID(), text, uploadIds },
  });
  const first = await callerOf(founder).call('postUpdate', post('First'));
  const investors = await Promise.all(Array.from({ length: INVESTORS }, () => cluster.account()));

  let isRunning = true;
  const repeat = (step) => {
    const loop = { acknowledged: [] };
    loop.done = (async () => {
      while (isRunning) {
        const text = `Number ${loop.acknowledged.length}`;
        await step(text, loop.acknowledged.length);
        loop.acknowledged.push(text);
        await Bun.sleep(40);
      }
    })();
    return loop;
  };

  const writing = investors.map(callerOf).map(({ call }) =>
    repeat(async (text, round) => {
      const body = { clientId: crypto.randomUUID(), text };
      await call('messageStartup', { params: { id: startup.id }, body });
      await call('postComment', { params: { id: first.id }, body });
      await call(round % 2 ? 'unlikeUpdate' : 'likeUpdate', { params: { id: first.id } });
    }),
  );
  const posting = repeat(async (text) => {
    const photo = await upload(callerOf(founder), await smallPhoto(), 'photo');
    await callerOf(founder).call('postUpdate', post(text, [photo.id]));
  });

  const textsOf = async (table, column, { id }) =>
    (
      await cluster.sql(`select text from ${table} where ${column} = '${id}' order by created_at`)
    ).map(({ text }) => text);

  return {
    /** The statuses of the calls that the server answered with an error of its own. */
    failures,

    /** Waits until every investor has had more writes acknowledged. */
    async progress() {
      const before = writing.map((loop) => loop.acknowledged.length);
      await eventually(() => {
        writing.forEach((loop, n) =>
          expect(loop.acknowledged.length).toBeGreaterThan(before[n] + 1),
        );
      }, 90);
    },

    async finish() {
      isRunning = false;
      await Promise.all([...writing, posting].map((loop) => loop.done));
      await cluster.expectNoJobLeft();

      for (const [n, { acknowledged }] of writing.entries()) {
        expect(await textsOf('messages', 'sender_id', investors[n])).toEqual(acknowledged);
        expect(await textsOf('comments', 'author_id', investors[n])).toEqual(acknowledged);
      }
      expect(await textsOf('updates', 'author_id', founder)).toEqual([
        'First',
        ...posting.acknowledged,
      ]);
      const rounds = writing.map((loop) => loop.acknowledged.length);
      expect(await callerOf(founder).call('getUpdate', { params: { id: first.id } })).toMatchObject(
        {
          commentCount: rounds.reduce((sum, count) => sum + count),
          likeCount: rounds.filter((count) => count % 2 === 1).length,
        },
      );
      expect(await cluster.sql(`select id from media where state = 'processing'`)).toEqual([]);
    },
  };
}
