import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { checkScreen, enterPasscode, expect, test } from './support';
import { button } from './support/controls';

async function downloadData(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

async function closeAccount(page: Page) {
  const confirmation = page.getByRole('textbox', { name: 'Type CLOSE to confirm' });
  await button(page, 'Close account').click();
  await confirmation.fill('CLOS');
  await expect(button(page, 'Close my account')).toBeDisabled();
  await confirmation.fill('CLOSE ');
  await button(page, 'Close my account').click();
  await expect(page).toHaveURL('/welcome');
}

test('Acceptance check 12: Account closure', async ({ openApp, server }) => {
  const founder = await server.founderOf(await server.startup());
  const [leaver, reader] = [await server.investor(), await server.investor()];
  const { id } = await founder.call('postUpdate', {
    body: { clientId: randomUUID(), text: 'The pilot has started.', uploadIds: [] },
  });
  for (const [person, text] of [
    [leaver, 'How long will it run?'],
    [reader, 'Well done!'],
  ] as const) {
    await person.call('postComment', { params: { id }, body: { clientId: randomUUID(), text } });
  }
  const readerPage = await openApp({ as: reader, url: `/update/${id}` });
  await expect(readerPage.getByText('How long will it run?')).toBeVisible();

  const page = await openApp({ as: leaver, url: '/settings' });
  await closeAccount(page);
  await expect(page.getByText('Your account is closed.')).toBeVisible();
  await expect(leaver.call('getMe')).rejects.toThrow('401');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toMatch(new RegExp(`secure:|${leaver.id}|${leaver.email}`));

  await readerPage.reload();
  await enterPasscode(readerPage);
  await expect(readerPage.getByText('Well done!')).toBeVisible();
  await expect(readerPage.getByText('How long will it run?')).toHaveCount(0);
});

test('Settings saves the name, toggles and appearance, and hands over the data', async ({
  openApp,
  server,
}) => {
  const investor = await server.investor();
  const page = await openApp({ as: investor, url: '/settings' });
  const featured = page.getByRole('switch', { name: 'Featured startups' });

  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('  Zoë <b>Ødegård</b> 🌱 ');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Zoë <b>Ødegård</b> 🌱' })).toBeVisible();

  await server.addFault({ fault: 500, match: 'PATCH /api/me/notifications', times: 1 });
  await featured.click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expect(featured).not.toBeChecked();
  await featured.click();
  await page.getByRole('switch', { name: 'Comment reply' }).click();
  await expect
    .poll(() => investor.call('getNotificationPrefs'))
    .toMatchObject({ featured: true, commentReply: false, newMessage: true });

  await page.getByRole('tab', { name: 'Light' }).click();
  await page.reload();
  await enterPasscode(page);
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(17, 17, 17)',
  );

  expect(JSON.stringify(await downloadData(page))).toContain('Zoë <b>Ødegård</b> 🌱');

  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByText((await server.call('about')).operatorContact)).toBeVisible();
});

test('a suspended account can read why, take its data and close, and nothing else', async ({
  openApp,
  server,
}) => {
  const investor = await server.investor({
    status: 'suspended',
    suspensionReason: 'Repeated spam.',
  });
  const page = await openApp({ as: investor, url: '/discover' });

  await expect(page.getByText('Repeated spam.')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await checkScreen(page);
  expect(JSON.stringify(await downloadData(page))).toContain(investor.email);
  await closeAccount(page);
});
