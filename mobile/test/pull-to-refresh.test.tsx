import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { RefreshControl } from 'react-native';
import { phone, renderApp, server } from './support/app';

const control = () => screen.UNSAFE_getByType(RefreshControl).props;
const pull = () => act(async () => control().onRefresh());
const expectSettled = () => waitFor(() => expect(control().refreshing).toBe(false));

async function open(urlOf) {
  const startup = await server.startup();
  const [founder, investor] = [await server.founderOf(startup), await server.investor()];
  const body = { clientId: randomUUID(), text: 'Before' };
  const { id } = await founder.call('postUpdate', { body });
  await investor.call('follow', { params: { id: startup.id } });
  await renderApp({ as: investor, url: urlOf(id) });
  await screen.findByText('Before');
  // No event announces this change, so only a refresh can bring it.
  return () => server.sql(`update updates set text = 'After' where id = '${id}'`);
}

test.each([
  ['the Feed', () => '/feed'],
  ['an update', (id) => `/update/${id}`],
])('pulling %s spins until it shows what has changed', async (_, urlOf) => {
  const change = await open(urlOf);
  await change();
  await pull();
  expect(control().refreshing).toBe(true);
  await screen.findByText('After');
  await expectSettled();
});

test('a pull that fails says so and keeps the rows, and one made offline does not spin', async () => {
  await open(() => '/feed');
  await server.addFault({ fault: 500, match: 'GET /api/feed' });
  await pull();
  await screen.findByText(/^Couldn't refresh\. Something went wrong/);
  await expectSettled();
  expect(screen.getByText('Before')).toBeOnTheScreen();

  await act(async () => phone.setOnline(false));
  await pull();
  await expectSettled();
  expect(screen.getByText('Before')).toBeOnTheScreen();
});
