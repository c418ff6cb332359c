import { runUpload } from '@founder-video/contract';
import { readFile } from 'node:fs/promises';
import { sampleMedia } from '../backend/test/support/sample-media';
import { expect, test } from './support';
import { currentCard, expectWatching } from './support/discover';
import { makeMedia } from './support/media';
import { fingerOn } from './support/touch';

async function uploadVideo(server, staff, file) {
  const bytes = await readFile(file);
  const size = bytes.length;
  const { id } = await runUpload({
    size,
    transport: {
      create: () => staff.call('createUpload', { body: { type: 'video', size } }),
      get: (id) => staff.call('getUpload', { params: { id } }),
      complete: (id) => staff.call('completeUpload', { params: { id } }),
      async sendPart(id, { n, start, end }) {
        const body = new FormData();
        body.append('part', new Blob([bytes.subarray(start, end)]));
        const headers = { authorization: `Bearer ${staff.token}` };
        const address = `${server.url}/api/uploads/${id}/parts/${n}`;
        expect((await fetch(address, { method: 'PUT', headers, body })).ok).toBe(true);
      },
    },
  });
  return id;
}

// They stand first in Discover, which the worker's other tests share.
test.afterEach(({ server }) =>
  server.sql(`update startups set status = 'suspended' where featured_rank < 0`),
);

test('videos as phones save them play upright, and whole unless they are portrait', async ({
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
    { name: 'sideways.mp4', file: sideways, width: 320, height: 180 },
    ...sampleMedia.filter(({ type }) => type === 'video'),
  ];
  const staff = await server.staff();
  await Promise.all(
    videos.map(async ({ name, file }, index) => {
      const pitchMediaId = await uploadVideo(server, staff, file);
      const featuredRank = index - videos.length;
      await server.startup({ name, pitchMediaId, featured: true, featuredRank });
    }),
  );

  const page = await openApp({ as: await server.investor() });
  const finger = await fingerOn(page);
  const player = currentCard(page).locator('video');
  for (const { name, width, height } of videos) {
    await expectWatching(page, name);
    await expect
      .poll(() => player.evaluate((video) => video.videoWidth / video.videoHeight), name)
      .toBeCloseTo(width / height, 1);
    const [drawn, frame] = [await player.boundingBox(), await currentCard(page).boundingBox()];
    expect(drawn.width / drawn.height, name).toBeCloseTo(
      width < height ? frame.width / frame.height : width / height,
      1,
    );
    await finger.swipe();
  }
});
