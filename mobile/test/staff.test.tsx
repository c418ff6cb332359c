import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { killApp, renderApp, server } from './support/app';
import { press, type } from './support/controls';
import { File, files, PhoneFormData } from './support/phoneFiles';

jest.mock('expo-file-system', () => require('./support/phoneFiles'));
globalThis.FormData = PhoneFormData;

const reviewOf = (staff, { id }) => staff.call('getReview', { params: { id } });

async function reportedComment() {
  const startup = await server.startup();
  const [founder, author, reporter] = await Promise.all([
    server.founderOf(startup),
    server.investor(),
    server.investor(),
  ]);
  const text = `Buy my coins ${randomUUID()}`;
  const update = await founder.call('postUpdate', { body: { clientId: randomUUID(), text: 'Hi' } });
  const body = { clientId: randomUUID(), text };
  const comment = await author.call('postComment', { params: { id: update.id }, body });
  await reporter.call('fileReport', {
    body: { targetType: 'comment', targetId: comment.id, reason: 'spam' },
  });
  return { author, text };
}

async function pressOnReport(text, name) {
  let card = await screen.findByText(text);
  while (card.props.role !== 'group') card = card.parent;
  fireEvent.press(within(card).getByRole('button', { name }));
}

test('draft edits outlast a restart and a save conflict', async () => {
  const startup = await server.startup({ status: 'in_review' });
  const [staff, colleague] = await Promise.all([server.staff(), server.staff()]);
  const url = `/staff/startups/${startup.id}/edit`;
  await renderApp({ as: staff, url });
  await type('Tagline', 'Mine');
  await press('Video', 'tab');
  files.set('file:///cache/a.vtt', Buffer.from('WEBVTT\n\n00:01.000 --> 00:02.500\nOlá\n'));
  File.pickFileAsync = async () => ({ result: new File('file:///cache/a.vtt'), canceled: false });
  await press('Read an SRT or WebVTT file');
  await press('Replace');
  await screen.findByDisplayValue('Olá');
  await type('To second', '3,5');

  killApp();
  await renderApp({ url });
  await screen.findByDisplayValue('Mine');
  const { version, content } = (await reviewOf(staff, startup)).draft;
  await colleague.call('saveDraft', {
    params: { id: startup.id },
    body: { version, content: { ...content, tagline: 'Theirs', market: 'Their market' } },
  });
  await press('Save draft');
  await press('Keep mine');
  await press('Save draft');
  await screen.findByText('Draft saved');
  expect((await reviewOf(staff, startup)).draft.content).toMatchObject({
    tagline: 'Mine',
    market: 'Their market',
    captions: [{ start: 1, end: 3.5, text: 'Olá' }],
  });
});

test('staff feature, rank, invite and suspend, and the founder is told why', async () => {
  const startup = await server.startup({ name: 'Fictional Kites' });
  const staff = await server.staff();
  await renderApp({ as: staff });
  await press(/Fictional Kites/, 'link');
  await press('Featured', 'switch');
  await press('Feature');
  await press(/^Rank/);
  await type('Rank', '7');
  await press('Save rank');
  await screen.findByText('Featured #7');
  await press(/^Rank/);
  expect(await screen.findByLabelText('Rank')).toHaveDisplayValue('7');
  await press('Save rank');
  await press('Invite a founder');
  await type('Email', 'kite@example.test');
  await press('Send invitation');
  await screen.findByText('kite@example.test');
  await press('Suspend');
  await type('Reason', 'The traction is invented.');
  await press('Suspend startup');
  await screen.findByRole('button', { name: 'Restore' });

  killApp();
  await renderApp({ as: await server.founderOf(startup) });
  await screen.findByText('Fictional Kites is suspended');
  expect(screen.getByText('The traction is invented.')).toBeOnTheScreen();
});

test('a founder cannot approve a version that arrived unseen', async () => {
  const startup = await server.startup({ status: 'in_review' });
  const staff = await server.staff();
  const send = () =>
    staff.call('sendForApproval', { params: { id: startup.id }, body: { version: 1 } });
  await send();
  await renderApp({ as: await server.founderOf(startup), url: '/approval' });
  await press('Approve');
  await send();
  await press('Approve and go live');
  await press('Read it');
  expect((await reviewOf(staff, startup)).status).toBe('awaiting_founder');
  await press('Approve');
  await press('Approve and go live');
  await screen.findByText('Fictional Works is live');
});

test.each([
  ['live', 'Live'],
  ['in_review', 'In review'],
])('Restore returns a suspended startup to %s, where it was', async (status, label) => {
  const [startup, staff] = await Promise.all([server.startup({ status }), server.staff()]);
  await staff.call('suspendStartup', { params: { id: startup.id }, body: { reason: 'A doubt.' } });
  await renderApp({ as: staff, url: `/staff/startups/${startup.id}` });
  await screen.findByText('A doubt.');
  await press('Restore');

  await screen.findByText(label);
  expect(screen.queryByText('A doubt.')).toBeNull();
  expect((await reviewOf(staff, startup)).status).toBe(status);
});

test('staff remove, suspend and undo, and an author reads why their comment went', async () => {
  const [removed, suspended] = [await reportedComment(), await reportedComment()];
  await renderApp({ as: await server.staff(), url: '/reports' });
  await pressOnReport(removed.text, 'Remove content');
  await type('Reason', 'No advertising.');
  await press('Remove');
  await screen.findByText('Content removed');
  await pressOnReport(suspended.text, 'Suspend user');
  await type('Reason', 'Repeated spam.');
  await press('Suspend');
  await screen.findByText('User suspended');
  await press('Dismiss');
  await press('Dismiss report');
  await screen.findByText('No open reports');
  await press('Suspended accounts');
  await screen.findByText('Repeated spam.');
  await press('Undo');
  await press('Undo suspension');
  await screen.findByText('Nobody is suspended');

  killApp();
  await renderApp({ as: removed.author, url: '/feed' });
  await screen.findByText('No advertising.');
  await press('I understand');
  await waitFor(async () => expect((await removed.author.call('listNotices')).items).toEqual([]));
});

test('product news is kept while it is written, and opens once sent', async () => {
  await renderApp({ as: await server.staff(), url: '/staff/news' });
  await type('Title', 'Captions are here');
  killApp();
  const app = await renderApp({ url: '/staff/news' });
  await type('Text', 'Every pitch has them.');
  await press('Send news');
  await press('Send');
  await screen.findByRole('heading', { name: 'Captions are here' });
  expect(app.getPathname()).toMatch(/^\/announcements\//);
});
