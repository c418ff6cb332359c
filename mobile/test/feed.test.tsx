import { WORDING } from '@founder-video/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { killApp, phone, renderApp, server } from './support/app';
import { expectGone, press } from './support/controls';

const at = ({ id }, body?) => ({ params: { id }, body });
const written = (text) => ({ clientId: randomUUID(), text });
const button = (name) => screen.findByRole('button', { name });
const type = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), text);

const NEWS = 'We opened a workshop.';

async function scene() {
  const startup = await server.startup({ name: 'Alder' });
  const [founder, investor] = [await server.founderOf(startup), await server.investor()];
  const update = await founder.call('postUpdate', { body: written(NEWS) });
  await investor.call('follow', at(startup));
  const published = async () => (await founder.call('listComments', at(update))).items;
  return { founder, investor, update, published };
}

test('a like counts at once and is undone when refused; blocking the author empties the Feed', async () => {
  const { founder, investor, update } = await scene();
  await renderApp({ as: investor, url: '/feed' });
  await server.addFault({ fault: 403, match: 'PUT .*/like', times: 1 });
  await press('Like, 0 likes');
  expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeTruthy();
  await screen.findByText(/^Your like was not saved\./);

  await press('Like, 0 likes');
  await waitFor(async () =>
    expect((await founder.call('getUpdate', at(update))).likeCount).toBe(1),
  );
  await button('Unlike, 1 like');

  await press('Update options');
  await press('Block author');
  await press('Block');
  await screen.findByText(WORDING.noUpdates);
});

test('a comment written offline survives a restart as Pending, then is published once', async () => {
  const { investor, update, published } = await scene();
  await renderApp({ as: investor, url: '/feed' });
  await screen.findByText(NEWS);
  await waitFor(() => expect(phone.disk.get('cache')).toContain(NEWS));
  await act(async () => phone.setOnline(false));
  await screen.findByText(WORDING.offline);
  fireEvent.press(screen.getByText(NEWS));
  await type('Written on a plane');
  await press('Send');
  await screen.findByText(WORDING.pending);

  killApp();
  await renderApp({ url: `/update/${update.id}` });
  await screen.findByText(NEWS);
  await screen.findByText(WORDING.pending);
  await screen.findByLabelText('1 comment');
  expect(await published()).toEqual([]);

  await server.addFault({ fault: 'drop-answer', match: 'POST .*/comments', times: 1 });
  await act(async () => phone.setOnline(true));
  await expectGone(WORDING.pending);
  expect(screen.getAllByText('Written on a plane').length).toBe(1);
  await screen.findByLabelText('1 comment');
  expect(await published()).toMatchObject([{ author: 'Investor 1', text: 'Written on a plane' }]);
});

test('a comment on an update that was deleted meanwhile keeps its text and says why', async () => {
  const { founder, investor, update } = await scene();
  await renderApp({ as: investor, url: `/update/${update.id}` });
  await type('a'.repeat(1001));
  expect(await button('Send')).toBeDisabled();
  await screen.findByText('Too long to send: 1001 / 1000');

  await act(async () => phone.setOnline(false));
  await type('Too late');
  await press('Send');
  await founder.call('deleteUpdate', at(update));
  await act(async () => phone.setOnline(true));
  await screen.findByText('Not sent');
  await expectGone(NEWS);
  expect(screen.getByText('Too late')).toBeTruthy();
  await press('Discard');
  await expectGone('Too late');
});

test('a founder replies, reports by long press, and deletes a comment and the update', async () => {
  const { founder, investor, update, published } = await scene();
  const question = await investor.call('postComment', at(update, written('Where is it?')));
  const app = await renderApp({ as: founder });
  await press('Open comments, 1 comment');
  await press("Reply to Investor 1's comment");
  await type('In Porto.');
  await press('Send');
  await button('Options for your comment');
  expect((await published())[1]).toMatchObject({ parentId: question.id, isFounder: true });
  expect(screen.getByText('Founder')).toBeTruthy();

  await press('Options for your comment');
  await press('Delete comment');
  await press('Delete');
  await expectGone('In Porto.');
  await screen.findByLabelText('1 comment');

  fireEvent(screen.getByText('Where is it?'), 'longPress');
  await press('Report');
  fireEvent.press(await screen.findByRole('radio', { name: /^Spam/ }));
  await press('Send report');
  const reports = () => server.sql(`select reason from reports where target_id = '${question.id}'`);
  await waitFor(async () => expect(await reports()).toEqual([{ reason: 'spam' }]));

  await press('Update options');
  await press('Delete update');
  await press('Delete');
  await screen.findByText('No updates yet');
  expect(app.getPathname()).toBe('/updates');
});
