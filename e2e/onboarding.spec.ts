import { checkScreen, enterPasscode, expect, expectAccessible, test } from './support';
import { button, field, shown } from './support/controls';
import { chooseFiles, makeMedia } from './support/media';

const clip = (name, args) => makeMedia(`-f lavfi -i ${args}`, test.info().outputPath(name));
const openPart = (page, name) => page.getByRole('tab', { name }).click();

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function fillApplication(page, name, email) {
  await fill(page, {
    'Your name': 'Zoë Fictional',
    Email: email,
    'Startup name': name,
    Tagline: 'Roofs that <b>grow</b> & cool',
    Problem: 'Flat roofs overheat.',
    Solution: 'Moss mats.',
    Product: 'A mat that unrolls.',
    Market: 'Housing associations.',
    Traction: 'Three roofs.',
  });
  await field(page, 'Sector').selectOption('Climate');
  await field(page, 'Stage').selectOption('Pre-seed');
  await field(page, 'Country').selectOption('Ireland');
}

/** The page scrolls as a whole and sizes its text in rem, unlike the app's screens. */
async function checkApplyPage(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  const viewport = page.viewportSize();
  const root = page.locator('html');
  await page.setViewportSize({ width: 320, height: 640 });
  await root.evaluate(({ style }) => (style.fontSize = '200%'));
  await expect(root).toHaveJSProperty('scrollWidth', 320);
  await root.evaluate(({ style }) => (style.fontSize = ''));
  await page.setViewportSize(viewport);
}

async function sendForApproval(page) {
  await button(page, 'Send for approval').click();
  await button(page, 'Send').click();
  await expect(shown(page, /^Sent to the founders on/)).toBeVisible();
}

async function approve(page) {
  await button(page, 'Approve').click();
  await button(page, 'Approve and go live').click();
  await expect(shown(page, 'Your profile is live')).toBeVisible();
}

test('a startup applies on the web, is reviewed, goes live and posts an update', async ({
  openApp,
  server,
}) => {
  test.slow();
  const email = 'zoe@mossworks.example.test';
  const founder = await openApp({ url: '/apply' });
  await fillApplication(founder, 'Mossworks', email);
  await button(founder, 'Add a team member').click();
  await fill(founder, { Name: 'Zoë Fictional', Role: 'CEO' });
  await chooseFiles(founder, 'Choose a video', clip('pitch.mp4', 'testsrc2=s=180x320 -t 4'));
  await expect(founder.getByRole('status')).toHaveText('Ready · 4 s', { timeout: 60_000 });
  await checkApplyPage(founder);
  await button(founder, 'Send application').click();
  await expect(founder.getByRole('heading', { name: 'Application sent' })).toBeVisible();
  await checkApplyPage(founder);

  const staff = await openApp({ as: await server.staff() });
  await staff.getByRole('checkbox', { name: 'Applied' }).click();
  await staff.getByRole('link', { name: 'Mossworks' }).click();
  await button(staff, 'Pick up').click();

  const mails = async () => (await server.mails()).filter(({ to }) => to === email);
  await expect
    .poll(async () => (await mails()).map(({ subject }) => subject))
    .toEqual(['We received your application', 'Your invitation to Founder Video']);
  await founder.goto((await mails())[1].text.match(/\/invitation\?\S+/)[0]);
  await fill(founder, {
    'Your name': 'Zoë',
    Password: 'a long password',
    'Birth date': '1991-04-02',
  });
  await button(founder, 'Country: Choose a country').click();
  await founder.getByRole('searchbox').fill('Ireland');
  await button(founder, 'Ireland').click();
  await button(founder, 'Create account').click();
  await enterPasscode(founder);
  await expect(shown(founder, 'Mossworks is in review')).toBeVisible();

  await staff.getByRole('button', { name: 'Edit draft' }).click();
  await openPart(staff, 'Story');
  await fill(staff, { Traction: 'Three roofs in Cork.' });
  await openPart(staff, 'Milestones');
  await button(staff, 'Add a milestone').click();
  await fill(staff, { Date: '2026-05-01', Title: 'First roof' });
  await openPart(staff, 'Video');
  await chooseFiles(staff, 'Replace the video', clip('recut.mp4', 'testsrc2=s=180x320 -t 5'));
  await expect(shown(staff, 'The new video replaces the old one')).toBeVisible({ timeout: 60_000 });
  await chooseFiles(staff, 'Read an SRT or WebVTT file', {
    name: 'pitch.srt',
    mimeType: 'application/x-subrip',
    buffer: Buffer.from('\ufeff1\r\n00:00:00,000 --> 00:00:04,000\r\nFáilte to Mossworks\r\n'),
  });
  await expect(field(staff, 'Text')).toHaveValue('Fáilte to Mossworks');
  await checkScreen(staff);
  await button(staff, 'Preview').click();
  await expect(shown(staff, 'Three roofs in Cork.')).toBeVisible();
  await expect(shown(staff, '0:05')).toBeVisible();
  await button(staff, 'Back').click();
  await button(staff, 'Save draft').click();
  await expect(button(staff, 'Saved')).toBeVisible();
  await button(staff, 'Back').click();
  await sendForApproval(staff);

  await founder.getByRole('tab', { name: 'Settings' }).click();
  await founder.getByRole('button', { name: 'Profile approval' }).click();
  for (const text of ['Three roofs in Cork.', 'First roof', 'CEO']) {
    await expect(shown(founder, text)).toBeVisible();
  }
  await approve(founder);

  const investor = await openApp({ as: await server.investor() });
  const card = investor.getByTestId('current-page');
  await expect(async () => {
    await expect(card).toBeVisible();
    if (!(await card.innerText()).includes('Mossworks')) await investor.keyboard.press('ArrowDown');
    await expect(card).toContainText('Mossworks', { timeout: 2_000 });
  }).toPass();
  await expect(card).toContainText('Roofs that <b>grow</b> & cool');
  await expect(card).toContainText('Fáilte to Mossworks');
  const isPlayingTheirs = (videos) =>
    videos.some((video) => Math.round(video.duration) === 5 && video.currentTime > 0.5);
  await expect.poll(() => investor.locator('video').evaluateAll(isPlayingTheirs)).toBe(true);
  await button(card, 'Follow').click();
  await investor.getByRole('tab', { name: 'Feed' }).click();

  await button(founder, 'Back').click();
  await button(founder, 'New update').click();
  await founder.getByRole('textbox', { name: "What's new?" }).fill('Roof four is green.');
  await button(founder, 'Publish').click();
  await expect(shown(investor, 'Roof four is green.')).toBeVisible();
});

test('Acceptance check 7: Profile approval gate', async ({ openApp, server }) => {
  const startup = await server.startup({ name: 'Gatewright', status: 'in_review' });
  const viewer = await server.investor();
  async function isInDiscover() {
    let cursor;
    do {
      const page = await viewer.call('discover', { query: { cursor } });
      if (page.items.some(({ id }) => id === startup.id)) return true;
      cursor = page.nextCursor;
    } while (cursor);
    return false;
  }

  const url = `/staff/startups/${startup.id}`;
  const staff = await openApp({ as: await server.staff(), url });
  await sendForApproval(staff);
  expect(await isInDiscover()).toBe(false);

  const founder = await openApp({ as: await server.founderOf(startup) });
  await button(founder, 'Review').click();
  await button(founder, 'Request changes').click();
  await fill(founder, { 'What should change?': 'We have thirteen pilots.' });
  await button(founder, 'Send note').click();
  await expect(button(founder, 'Approve')).toBeHidden();
  await expect(shown(founder, 'Changes requested')).toBeVisible();
  expect(await isInDiscover()).toBe(false);

  await staff.reload();
  await enterPasscode(staff);
  await expect(shown(staff, 'We have thirteen pilots.')).toBeVisible();
  await sendForApproval(staff);
  expect(await isInDiscover()).toBe(false);

  await founder.reload();
  await enterPasscode(founder);
  await approve(founder);
  expect(await isInDiscover()).toBe(true);
});

test('the application page loses nothing to mistakes, reloads or failures', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ url: '/apply', viewport: { width: 320, height: 640 } });
  const send = () => button(page, 'Send application').click();
  await fillApplication(page, 'Secondtry', 'not an address');
  await button(page, 'Add a common question').click();
  await fill(page, { Question: 'Does it leak?' });
  await send();
  await expect(field(page, 'Email')).toBeFocused();
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/Enter a valid email address/);
  await expect(field(page, 'Answer')).toHaveAccessibleDescription('An answer cannot be empty.');
  await expect(shown(page, 'Choose your pitch video.')).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);

  const notes = { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('only words') };
  await chooseFiles(page, 'Choose a video', notes);
  await expect(button(page, 'Choose a video')).toHaveAccessibleDescription(/isn't a video/);

  // Uncompressed sound stretches a second of video over three parts.
  const pitch = clip(
    'pitch.mov',
    'testsrc2=s=180x320 -f lavfi -i sine=r=192000 -t 1 -ac 8 -c:a pcm_s24le',
  );
  const sent = [];
  page.on('response', (response) => {
    const [, n] = response.url().match(/\/parts\/(\d+)/) ?? [];
    if (n && response.ok()) sent.push(Number(n));
  });
  await server.addFault({ fault: 500, match: 'PUT .*/parts/1', times: 1000 });
  await chooseFiles(page, 'Choose a video', pitch);
  await expect(page.getByRole('status')).toContainText('Paused');
  await page.reload();
  await server.clearFaults();
  await expect(field(page, 'Question')).toHaveValue('Does it leak?');
  await expect(shown(page, 'Choose this video again')).toBeVisible();
  await chooseFiles(page, 'Choose a video', pitch);
  await expect(page.getByRole('status')).toContainText('Ready', { timeout: 60_000 });
  expect(sent).toEqual([0, 1, 2]);

  await fill(page, { Email: ' Second@Example.test ', Answer: 'No.' });
  await page.reload();
  await expect(page.getByRole('status')).toContainText('Ready');
  await server.addFault({ fault: 'drop-answer', match: 'POST .*/applications', times: 1000 });
  await send();
  await expect(page.getByRole('alert')).toContainText('What you typed is still here.');
  await server.clearFaults();
  await page.reload();
  await fill(page, { Answer: 'Never.' });
  await send();
  await expect(shown(page, 'second@example.test')).toBeVisible();

  const staff = await server.staff();
  const { items } = await staff.call('listReviews', { query: { status: 'applied' } });
  const mine = items.filter(({ name }) => name === 'Secondtry');
  expect(mine).toHaveLength(1);
  const { draft } = await staff.call('getReview', { params: { id: mine[0].id } });
  expect(draft.content).toMatchObject({ country: 'IE', faqs: [{ answer: 'Never.' }] });
  await page.reload();
  await expect(field(page, 'Startup name')).toHaveValue('');
});

test('an edit that comes after the review has begun is turned down, and kept', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ url: '/apply' });
  await fillApplication(page, 'Latecomer', 'late@example.test');
  await chooseFiles(page, 'Choose a video', clip('pitch.mp4', 'testsrc2=s=180x320 -t 1'));
  await expect(page.getByRole('status')).toContainText('Ready', { timeout: 60_000 });
  await server.addFault({ fault: 'drop-answer', match: 'POST .*/applications' });
  await button(page, 'Send application').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await server.clearFaults();
  const filed = () => server.sql("select id from startups where name = 'Latecomer'");
  await (await server.staff()).call('pickUpStartup', { params: (await filed())[0] });

  await fill(page, { Traction: 'Four roofs.' });
  await button(page, 'Send application').click();
  await expect(page.getByRole('alert')).toContainText('its review has begun');
  await expect(button(page, 'Send as a new application')).toBeVisible();
  await expect(field(page, 'Traction')).toHaveValue('Four roofs.');
  expect(await filed()).toHaveLength(1);
});
