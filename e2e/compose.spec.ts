import { renameSync, writeFileSync } from 'node:fs';
import { checkScreen, enterPasscode, expect, expectAccessible, test } from './support';
import { chooseFiles, makeMedia } from './support/media';

const make = (name, args) => makeMedia(`-f lavfi -i ${args}`, test.info().outputPath(name));
const photo = () => make('team.jpg', 'testsrc2=s=3000x2000 -frames:v 1');
/** Uncompressed sound stretches a second of video over three parts. */
const threePartVideo = () =>
  make('demo.mov', 'testsrc2=s=180x320 -f lavfi -i sine=r=192000 -t 1 -ac 8 -c:a pcm_s24le');

const textBox = (page) => page.getByRole('textbox', { name: "What's new?" });
const publishButton = (page) => page.getByRole('button', { name: 'Publish' });
const row = (page, name) => page.getByRole('group', { name });
const updatesOf = async (founder) =>
  (await founder.call('listStartupUpdates', { params: { id: founder.startupId } })).items;

test('Acceptance check 3: Follow to feed', async ({ openApp, server }) => {
  const startup = await server.startup({ name: 'Fictional Looms' });
  const founder = await server.founderOf(startup);
  await founder.call('postUpdate', { body: { clientId: crypto.randomUUID(), text: 'Older news' } });

  const investor = await openApp({ as: await server.investor(), url: `/startups/${startup.id}` });
  await investor.getByRole('button', { name: /^Follow\b/ }).click();
  await investor.getByRole('button', { name: 'Back' }).click();
  await investor.getByRole('tab', { name: 'Feed' }).click();
  await expect(investor.getByText('Older news')).toBeVisible();

  const page = await openApp({ as: founder });
  await page.getByRole('button', { name: 'New update' }).first().click();
  await textBox(page).fill('Our first loom is weaving.');
  await chooseFiles(page, 'Library', [photo(), threePartVideo()]);
  await expect(row(page, 'Video 2')).toContainText('Ready', { timeout: 60_000 });
  await checkScreen(page, '/compose');
  await publishButton(page).click();
  await expect(page).toHaveURL(/\/updates$/);
  await expect(page.getByText('Our first loom is weaving.')).toBeVisible();

  const texts = investor.getByText(/Our first loom is weaving\.|Older news/);
  await expect(texts).toHaveCount(2);
  const [newer, older] = await Promise.all(
    ['Our first loom', 'Older news'].map((text) => investor.getByText(text).boundingBox()),
  );
  expect(newer.y).toBeLessThan(older.y);
  expect((await updatesOf(founder))[0].media).toMatchObject([
    { type: 'photo', width: 2048, height: 1365 },
    { type: 'video', width: 180, height: 320 },
  ]);
});

test('an upload pauses offline, and resumes where it stopped after the app restarts', async ({
  openApp,
  server,
}) => {
  const founder = await server.founderOf(await server.startup());
  const page = await openApp({ as: founder, url: '/compose' });
  const sent = [];
  page.on('response', (response) => {
    const [, n] = response.url().match(/\/parts\/(\d+)/) ?? [];
    if (n && response.ok()) sent.push(Number(n));
  });
  await server.addFault({ fault: 'drop-connection', match: 'PUT .*/parts/1', times: 1000 });
  await textBox(page).fill('Half way there');
  await chooseFiles(page, 'Library', threePartVideo());
  await expect.poll(() => sent).toEqual([0]);

  await page.context().setOffline(true);
  await server.clearFaults();
  await expect(row(page, 'Video 1')).toContainText('Paused');
  await expect(publishButton(page)).toBeDisabled();

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/compose');
  await enterPasscode(page);
  await expect(textBox(page)).toHaveValue('Half way there');
  await expect(row(page, 'Video 1')).toContainText('Ready', { timeout: 60_000 });
  expect(sent).toEqual([0, 1, 2]);

  // The first answer is lost, so the founder presses Publish again.
  await server.addFault({ fault: 'drop-answer', match: 'POST .*/updates', times: 1000 });
  await publishButton(page).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await server.clearFaults();
  await publishButton(page).click();
  await expect(page).toHaveURL(/\/updates$/);
  expect(await updatesOf(founder)).toMatchObject([
    { text: 'Half way there', media: [{ type: 'video' }] },
  ]);

  await page.getByRole('button', { name: 'New update' }).first().click();
  await expect(textBox(page)).toHaveValue('');
  await expect(row(page, 'Video 1')).toBeHidden();
});

test('a file that cannot be used says why, and holds the update back until it is removed', async ({
  openApp,
  server,
}) => {
  const page = await openApp({
    as: await server.founderOf(await server.startup()),
    url: '/compose',
  });
  await publishButton(page).click();
  await expect(page.getByText('An update cannot be empty.')).toBeVisible();

  const tooLong = make('long.webm', 'color=s=16x16:r=1:d=75 -c:v libvpx');
  const notAVideo = test.info().outputPath('notes.mp4');
  writeFileSync(notAVideo, 'Notes for the pitch');
  await chooseFiles(page, 'Library', [tooLong, notAVideo]);
  await expect(page.getByText('This video is too long. The limit is 60 seconds.')).toBeVisible();
  await expect(row(page, 'Video 1')).toContainText("This file isn't a video");
  await expect(publishButton(page)).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Remove Video 1' }).click();
  await expect(publishButton(page)).toBeEnabled();

  await chooseFiles(page, 'Library', Array(11).fill(make('dot.png', 'color=s=8x8 -frames:v 1')));
  await expect(page.getByText('An update can have at most 10 photos and videos.')).toBeVisible();
  await expect(page.getByText('Ready', { exact: true })).toHaveCount(10);
  await expect(page.getByRole('button', { name: 'Library' })).toBeDisabled();
});

test('a photo that the browser gives no type for, as with HEIC, is judged by the server', async ({
  openApp,
  server,
}) => {
  const page = await openApp({
    as: await server.founderOf(await server.startup()),
    url: '/compose',
  });
  const untyped = test.info().outputPath('IMG_0001');
  renameSync(photo(), untyped);
  await chooseFiles(page, 'Library', untyped);
  await expect(row(page, 'Photo 1')).toContainText('Ready');
});
