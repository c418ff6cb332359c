import { WORDING } from '@founder-video/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { enterPasscode, killApp, renderApp, server, signInAs } from './support/app';
import { pickBirthDate, press, type } from './support/controls';

const linksSentTo = async (email) =>
  (await server.mails())
    .filter(({ to }) => to === email)
    .map(({ text }) => text.match(/\/invitation\?\S+/)[0]);

async function invited(email = `${randomUUID()}@example.test`) {
  const [startup, staff] = await Promise.all([server.startup(), server.staff()]);
  await staff.call('inviteFounder', { params: { id: startup.id }, body: { email } });
  const [link] = await linksSentTo(email);
  return { startup, staff, email, link };
}

async function openLink(url) {
  killApp();
  await renderApp({ url });
}

test('an invitee under 18 is stopped, and the invitation still works for an adult', async () => {
  const { startup, email, link } = await invited();
  const accounts = () => server.sql(`select startup_id from users where email = '${email}'`);
  await renderApp({ url: link });
  await type('Your name', 'Fictional Invitee');
  await type('Password', 'correct horse');
  await press(/^Country/);
  await type('Search countries', 'ireland');
  await press('Ireland');
  await pickBirthDate(new Date(new Date().getFullYear() - 17, 0, 1));
  await press('Create account');
  await screen.findByText(WORDING.underAge);
  expect(await accounts()).toEqual([]);

  await pickBirthDate(new Date(1990, 0, 1));
  await press('Create account');
  await enterPasscode();
  expect(await accounts()).toEqual([{ startup_id: startup.id }]);
});

test('an invitation to an address that has an account asks for another', async () => {
  const investor = await server.investor();
  const { link } = await invited(investor.email);
  await renderApp({ as: investor, url: link });
  await screen.findByText('Use another email address');
  expect(screen.getByText(/Creating this account signs that one out/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});

test('an invitation that is sent again replaces the first link', async () => {
  const { startup, staff, email, link } = await invited();
  await renderApp({ as: staff, url: `/staff/startups/${startup.id}` });
  await press(/^Invited until/);
  await press('Send again');
  await screen.findByText('Invitation sent');
  expect(screen.getAllByText(email)).toHaveLength(1);

  await openLink(link);
  await screen.findByText("This invitation doesn't work");
  await openLink((await linksSentTo(email))[1]);
  await screen.findByText(`Join as a founder of ${startup.name}`);
});

test('a cancelled invitation leaves the list, and its link stops working', async () => {
  const { startup, staff, email, link } = await invited();
  await renderApp({ as: staff, url: `/staff/startups/${startup.id}` });
  await press(/^Invited until/);
  await press('Cancel invitation');
  await screen.findByText('Invitation cancelled');
  await waitFor(() => expect(screen.queryByText(email) === null).toBe(true));

  await openLink(link);
  await screen.findByText("This invitation doesn't work");
});

test('a removed founder is signed out, and is told on signing in again', async () => {
  const [startup, staff] = await Promise.all([server.startup(), server.staff()]);
  const founder = await server.founderOf(startup);
  await renderApp({ as: staff, url: `/staff/startups/${startup.id}` });
  await press(/^Fictional Founder/);
  await press('Remove from the team');
  await press('Remove');
  await screen.findByText('No founders');
  expect(screen.queryByText('Fictional Founder')).toBeNull();

  killApp();
  await renderApp({ as: founder, locked: true });
  await signInAs(founder);
  await screen.findByText('You are no longer on a team');
  await press('New update');
  await screen.findByRole('heading', { name: 'New update' });
  expect(screen.queryByText('Publish')).toBeNull();
});

test('a founder who is not live yet is told so before writing an update', async () => {
  const founder = await server.founderOf(await server.startup({ status: 'in_review' }));
  await renderApp({ as: founder, url: '/compose' });
  expect(await screen.findByText(/publish once your profile is live/)).toBeOnTheScreen();
});
