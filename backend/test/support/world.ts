import { randomUUID } from 'node:crypto';
import * as t from '../../src/db/schema';
import { insertMedia, sampleProfile } from '../stand-in/factories';
import { partForm } from './uploads';

const on = (id, body?) => ({ params: { id }, body });
const written = (text) => ({ clientId: randomUUID(), text });

/** An investor with recognisable private values, who does everything that an investor can. */
async function plantInvestor(server, { startup, update }) {
  const mark = randomUUID().slice(0, 8);
  const planted = {
    email: `planted-${mark}@example.test`,
    displayName: `Planted Name ${mark}`,
    birthDate: '1961-07-23',
  };
  const [note, pushToken] = [`planted note ${mark}`, `planted-token-${mark}`];
  const [message, comment] = [written('A question'), written('A comment')];
  const person = await server.investor(planted);

  await person.call('registerPushToken', { body: { token: pushToken } });
  await person.call('markSeen', on(startup.id));
  await person.call('follow', on(startup.id));
  await person.call('rate', on(startup.id, { stars: 4 }));
  await person.call('signalInterest', on(startup.id, { level: 'interested' }));
  await person.call('saveNote', on(startup.id, { text: note }));
  await person.call('likeUpdate', on(update.id));
  const commentId = (await person.call('postComment', on(update.id, comment))).id;
  const { conversationId } = await person.call('messageStartup', on(startup.id, message));
  await person.call('fileReport', {
    body: { targetType: 'update', targetId: update.id, reason: 'misleading' },
  });
  const secrets = [person.id, person.token, ...Object.values(planted), note, pushToken];
  secrets.push(message.clientId, comment.clientId);
  return { ...person, commentId, conversationId, secrets };
}

async function reportComment(server, founder, targetId) {
  await founder.call('fileReport', { body: { targetType: 'comment', targetId, reason: 'spam' } });
  return (await server.ctx.db.select().from(t.reports)).find((r) => r.targetId === targetId).id;
}

async function oneByteUpload(person, kind) {
  const { id } = await person.call(`create${kind}`, { body: { type: 'photo', size: 1 } });
  await person.call(`send${kind}Part`, { params: { id, n: 0 }, form: partForm('x') });
  return id;
}

/**
 * One of everything, made through the routes. `ids` names a thing of each kind by the path segment
 * that comes before its id. `onPeople` hears of the onlookers before any investor acts.
 */
export async function buildWorld(server, onPeople?) {
  const { db } = server.ctx;
  const startup = await server.startup();
  const founder = await server.founderOf(startup);
  const coFounder = await server.founderOf(startup);
  const rival = await server.founderOf(await server.startup());
  const [staff, stranger] = [await server.staff(), await server.investor()];
  await onPeople?.([founder, rival, staff, stranger]);

  const update = await founder.call('postUpdate', { body: { ...written('News'), uploadIds: [] } });
  await stranger.call('follow', on(startup.id));
  await stranger.call('postComment', on(update.id, written('First')));
  const investor = await plantInvestor(server, { startup, update });
  await founder.call('sendMessage', on(investor.conversationId, written('An answer')));
  await investor.call('markConversationRead', on(investor.conversationId, { position: 2 }));

  // Blocks, removals and suspensions have lists of their own, which must not name anyone either.
  const nuisance = await plantInvestor(server, { startup, update });
  const nuisanceReport = await reportComment(server, founder, nuisance.commentId);
  const block = await founder.call('createBlock', { body: { commentId: nuisance.commentId } });
  await staff.call('suspendReported', on(nuisanceReport, { reason: 'Spam' }));

  await staff.call('sendForApproval', on(startup.id, { version: 1 }));
  await staff.call('inviteFounder', on(startup.id, { email: `${randomUUID()}@example.test` }));
  const review = await staff.call('getReview', on(startup.id));
  const news = await staff.call('announce', { body: { ...written('News'), title: 'Title' } });
  const [notice] = await db
    .insert(t.notices)
    .values({ userId: investor.id, subject: 'Removed', reason: 'Spam' })
    .returning();
  const claimableUntil = new Date(server.ctx.now().getTime() + 3_600_000);

  return {
    founder,
    rival,
    staff,
    investor,
    stranger,
    secrets: [...investor.secrets, ...nuisance.secrets],
    ids: {
      startups: startup.id,
      founders: coFounder.id,
      updates: update.id,
      comments: investor.commentId,
      conversations: investor.conversationId,
      blocks: block.id,
      reports: await reportComment(server, founder, investor.commentId),
      suspensions: (await staff.call('listSuspensions')).items[0].id,
      revisions: review.revision.id,
      invitations: review.invitations[0].id,
      announcements: news.id,
      notices: notice.id,
      uploads: await oneByteUpload(founder, 'Upload'),
      'application-uploads': await oneByteUpload(server.visitor, 'ApplicationUpload'),
    },
    /** Values for fields whose schema alone does not say what is valid. */
    fields: {
      ...sampleProfile(),
      content: sampleProfile(),
      commentId: investor.commentId,
      targetType: 'user',
      targetId: investor.conversationId,
      pitchUploadId: (await insertMedia(server.ctx, { claimableUntil })).id,
      password: 'a long password',
      birthDate: '1990-01-01',
      code: '12345678',
      confirm: 'CLOSE',
      newUpdate: true,
    },
  };
}
