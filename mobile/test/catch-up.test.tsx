import { WORDING } from '@founder-video/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { queryClient } from '@/services/queryClient';
import { killApp, phone, renderApp, server } from './support/app';
import { expectGone, press } from './support/controls';

const at = ({ id }, body?) => ({ params: { id }, body });
const written = (text) => ({ clientId: randomUUID(), text });

test('a thread that was paged back fetches what it missed, and not its history again', async () => {
  const startup = await server.startup();
  const [founder, investor] = [await server.founderOf(startup), await server.investor()];
  const { conversationId: id } = await investor.call('messageStartup', at(startup, written('Hi')));
  async function write(first, last) {
    await server.sql(`insert into messages (conversation_id, position, sender_id, from_founder, text)
      select '${id}', n, '${founder.id}', true, 'No. ' || n from generate_series(${first}, ${last}) n`);
    await server.sql(`update conversations set last_position = ${last} where id = '${id}'`);
  }
  await write(2, 200);
  await renderApp({ as: investor, url: `/conversations/${id}` });
  await screen.findByText('No. 200');
  const query = queryClient.getQueryCache().find({ queryKey: ['listMessages'], exact: false });
  const loaded = () => query.state.data.pages.flatMap((page) => page.items);
  await waitFor(() => {
    fireEvent(screen.getByTestId('messages'), 'endReached');
    expect([loaded().length, query.state.fetchStatus]).toEqual([200, 'idle']);
  });

  phone.setOnline(false);
  await screen.findByText(WORDING.offline);
  await write(201, 250);
  await server.sql(`update messages set removed = true where text = 'No. 200'`);
  // The change would show only if this page were read again.
  await server.sql(`update messages set text = 'Read again' where text = 'No. 2'`);
  phone.setOnline(true);

  await screen.findByText('No. 250');
  const expected = Array.from({ length: 250 }, (_, n) => 250 - n).filter((n) => n !== 200);
  expect(loaded().map(({ position }) => position)).toEqual(expected);
  expect(loaded().at(-2).text).toBe('No. 2');

  // A socket that died in the background still looks connected on return.
  phone.setAppState('background');
  await write(251, 251);
  phone.setAppState('active');
  await screen.findByText('No. 251');
  expect(loaded().at(-2).text).toBe('No. 2');
});

test("a founder's open screen follows the review by events", async () => {
  const startup = await server.startup({ name: 'Larch', status: 'in_review' });
  const [staff, founder] = [await server.staff(), await server.founderOf(startup)];
  await renderApp({ as: founder, url: '/updates' });
  await screen.findByText('Larch is in review');

  await staff.call('sendForApproval', at(startup, { version: 1 }));
  await screen.findByText('Awaiting your approval');
  await staff.call('suspendStartup', at(startup, { reason: 'Misleading figures' }));
  await screen.findByText('Larch is suspended');
});

test('a like made offline is Pending, and then found by a search of Liked updates', async () => {
  const startup = await server.startup();
  const [founder, investor] = [await server.founderOf(startup), await server.investor()];
  const earlier = await founder.call('postUpdate', { body: written('We hired.') });
  await founder.call('postUpdate', { body: written('We opened in Köln.') });
  await investor.call('follow', at(startup));
  await investor.call('likeUpdate', at(earlier));
  await renderApp({ as: investor, url: '/feed' });
  await screen.findByText('We hired.');

  phone.setOnline(false);
  await press('Like, 0 likes');
  await screen.findByText(WORDING.pending);
  phone.setOnline(true);
  await expectGone(WORDING.pending);

  await press('My interests', 'tab');
  await press('Liked updates', 'tab');
  await screen.findByText('We hired.');
  await press('Search');
  fireEvent.changeText(await screen.findByLabelText('Search liked updates'), 'koln');
  await expectGone('We hired.');
  await screen.findByText('We opened in Köln.');
  fireEvent.changeText(screen.getByLabelText('Search liked updates'), 'paris');
  await screen.findByText('Nothing found');
});

test('product news whose answer was lost goes out once, also when it is sent again after a restart', async () => {
  await renderApp({ as: await server.staff(), url: '/staff/news' });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Only once');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Captions are here.');
  await server.addFault({ fault: 'drop-answer', match: 'POST .*/announcements', times: 1 });
  await press('Send news');
  await press('Send');
  await screen.findByText(/^Can't reach the server/);
  killApp();

  await renderApp({ url: '/staff/news' });
  await press('Send news');
  await press('Send');
  await screen.findByRole('heading', { name: 'Only once' });
  expect(await server.sql('select title from announcements')).toEqual([{ title: 'Only once' }]);
});
