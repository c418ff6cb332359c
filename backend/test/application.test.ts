import { expect, test } from 'bun:test';
import { insertMedia, sampleProfile } from './stand-in/factories';
import { useServer } from './support/server';

const server = useServer();

const newVideo = async () => (await insertMedia(server.ctx, { uploaderId: null })).id;
const send = (body) => server.visitor.attempt('apply', { body });

/** An application that arrived, and a way to read what staff hold under a name. */
async function applied() {
  const name = crypto.randomUUID();
  const { captions: _, ...profile } = sampleProfile(name);
  const body = {
    ...profile,
    clientId: crypto.randomUUID(),
    contactName: 'Fictional Applicant',
    contactEmail: `${name}@example.test`,
    pitchUploadId: await newVideo(),
  };
  await server.visitor.call('apply', { body });
  const staff = await server.staff();
  async function filed() {
    const items = (await staff.all('listReviews')).filter((item) => item.name === name);
    return Promise.all(items.map(({ id }) => staff.call('getReview', { params: { id } })));
  }
  const [first] = await filed();
  return { body, staff, filed, first, params: { id: first.id } };
}

async function mailsTo(address) {
  await server.settleJobs();
  return server.mails.filter(({ to }) => to === address).length;
}

test('the same application sent again changes nothing, even once it is picked up', async () => {
  const { body, staff, filed, params } = await applied();
  const answers = await Promise.all([send(body), send(body)]);
  expect(await mailsTo(body.contactEmail)).toBe(1);
  await staff.call('pickUpStartup', { params });
  answers.push(await send(body));

  expect(answers.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(await filed()).toMatchObject([{ draft: { version: 1 } }]);
});

test('an edit after a lost answer corrects the application and files no second one', async () => {
  const { body, staff, filed, first, params } = await applied();
  const contactEmail = `corrected-${body.contactEmail}`;
  const pitchUploadId = await newVideo();
  await send({ ...body, tagline: 'A first edit' });
  await send({ ...body, tagline: 'A second edit', contactEmail, pitchUploadId });

  const reviews = await filed();
  expect(reviews).toMatchObject([
    {
      tagline: 'A second edit',
      contact: { email: contactEmail },
      draft: { content: { tagline: 'A second edit' } },
    },
  ]);
  expect(reviews[0].draft.pitch.pitchVideoUrl).toContain(pitchUploadId);
  expect(await mailsTo(contactEmail)).toBe(1);

  const { version, content } = first.draft;
  const staleSave = await staff.attempt('saveDraft', { params, body: { version, content } });
  expect(staleSave.status).toBe(409);
});

test.each(['pickUpStartup', 'saveDraft'])('after %s an edit is refused, with why', async (step) => {
  const { body, staff, filed, first, params } = await applied();
  const { version, content } = first.draft;
  await staff.call(step, { params, ...(step === 'saveDraft' && { body: { version, content } }) });

  const answer = await send({ ...body, tagline: 'Too late', pitchUploadId: await newVideo() });
  expect(answer.status).toBe(409);
  expect(answer.body.fields.clientId).toContain('its review has begun');
  expect(await filed()).toMatchObject([{ draft: { content } }]);
});
