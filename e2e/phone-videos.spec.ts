import { UPLOAD_PART_BYTES } from '@founder-video/contract';
import { readFileSync } from 'node:fs';
import { sampleMedia } from '../backend/test/support/sample-media';
import { expect, test } from './support';
import { makeMedia } from './support/media';

async function uploadVideo(server, staff, file) {
  const bytes = readFileSync(file);
  const { id } = await staff.call('createUpload', { body: { type: 'video', size: bytes.length } });
  for (let n = 0; n * UPLOAD_PART_BYTES < bytes.length; n++) {
    const body = new FormData();
    body.append(
      'part',
      new Blob([bytes.subarray(n * UPLOAD_PART_BYTES, (n + 1) * UPLOAD_PART_BYTES)]),
    );
    const headers = { authorization: `Bearer ${staff.token}` };
    await fetch(`${server.url}/api/uploads/${id}/parts/${n}`, { method: 'PUT', headers, body });
  }
  await staff.call('completeUpload', { params: { id } });
  const state = async () => (await staff.call('getUpload', { params: { id } })).state;
  await expect.poll(state, { timeout: 200_000 }).toBe('ready');
  return id;
}

// They stand first in Discover, which the worker's other tests share.
test.afterEach(({ server }) =>
  server.sql(`update startups set status = 'suspended' where name like 'Phone video %'`),
);

test('videos as phones save them play upright as pitches in Discover', async ({
  openApp,
  server,
}) => {
  test.setTimeout(300_000);
  const sideways = makeMedia(
    '-f lavfi -i testsrc2=s=320x180:d=1',
    test.info().outputPath('sideways.mp4'),
  );
  const rotated = makeMedia(
    `-i ${sideways} -c copy -metadata:s:v rotate=270`,
    test.info().outputPath('rotated.mov'),
  );
  const videos = [
    { name: 'rotated.mov', file: rotated, width: 180, height: 320 },
    ...sampleMedia.filter(({ type }) => type === 'video'),
  ];
  const staff = await server.staff();
  const ids = await Promise.all(videos.map(({ file }) => uploadVideo(server, staff, file)));
  for (const [index, pitchMediaId] of ids.entries()) {
    const featuredRank = index - ids.length;
    await server.startup({
      name: `Phone video ${index}`,
      pitchMediaId,
      featured: true,
      featuredRank,
    });
  }

  const page = await openApp({ as: await server.investor(), url: '/discover' });
  for (const [index, { name, width, height }] of videos.entries()) {
    const player = page.locator(`video[src*="${ids[index]}"]`);
    await expect(player, name).toBeInViewport({ ratio: 0.5 });
    await expect(player, name).toHaveJSProperty('paused', false);
    const shown = await player.evaluate(
      (video: HTMLVideoElement) =>
        new Promise((resolve) =>
          video.requestVideoFrameCallback((_, frame) => resolve(frame.width / frame.height)),
        ),
    );
    expect(shown / (width / height), name).toBeCloseTo(1, 1);
    await page.keyboard.press('ArrowDown');
  }
});
