import { LIMITS } from '@founder-video/contract';
import { beforeAll, expect, test } from 'bun:test';
import { useServer } from '../support/server';
import { buildWorld } from '../support/world';
import { forAll, oddText } from './values';

const server = useServer();
let world;
beforeAll(async () => void (world = await buildWorld(server)));

const on = (kind, body?) => ({ params: { id: world.ids[kind] }, body });
const written = (text) => ({ clientId: crypto.randomUUID(), text });

/** Each writes a text, and answers what its reader is then given. */
const ROUND_TRIPS = {
  async 'a message'(text) {
    await world.investor.call('sendMessage', on('conversations', written(text)));
    return (await world.founder.call('listMessages', on('conversations'))).items[0].text;
  },
  async 'a quote'(text) {
    const body = { ...written('About this'), quote: { section: 'Market', text } };
    await world.investor.call('messageStartup', on('startups', body));
    return (await world.founder.call('listMessages', on('conversations'))).items[0].quote.text;
  },
  async 'a revealed name'(displayName) {
    await world.investor.call('updateMe', { body: { displayName } });
    await world.investor.call('setNameRevealed', on('conversations', { nameRevealed: true }));
    return (await world.founder.call('getConversation', on('conversations'))).title;
  },
  async 'a private note'(text) {
    await world.investor.call('saveNote', on('startups', { text }));
    return (await world.investor.call('listNoted')).items[0].note;
  },
  async 'a comment'(text) {
    await world.investor.call('postComment', on('updates', written(text)));
    return (await world.stranger.all('listComments', on('updates'))).at(-1).text;
  },
  async 'an update'(text) {
    const { id } = await world.founder.call('postUpdate', { body: written(text) });
    return (await world.investor.all('getFeed')).find((update) => update.id === id).text;
  },
  async "a report's note"(note) {
    const body = { targetType: 'startup', targetId: world.ids.startups, reason: 'other', note };
    await world.investor.call('fileReport', { body });
    const report = (await world.staff.all('listReports')).find((r) => r.targetType === 'startup');
    await world.staff.call('dismissReport', { params: { id: report.id } });
    return report.note;
  },
  async 'a profile'(text) {
    const { staff, founder, investor } = world;
    const { version, content } = (await staff.call('getReview', on('startups'))).draft;
    const edited = { ...content, name: text, faqs: [{ question: 'Why?', answer: text }] };
    const saved = await staff.call('saveDraft', on('startups', { version, content: edited }));
    await staff.call('sendForApproval', on('startups', saved));
    const { revision } = await founder.call('getOwnStartup');
    await founder.call('approveRevision', { params: { id: revision.id } });
    const { name, faqs } = await investor.call('getStartup', on('startups'));
    expect(name).toBe(text);
    return faqs[0].answer;
  },
};

test.each(Object.entries(ROUND_TRIPS))('odd but valid text in %s is read back whole', (_, trip) =>
  forAll(oddText(LIMITS.displayName), 15, async (text) => void expect(await trip(text)).toBe(text)),
);
