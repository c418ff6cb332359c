import path from 'node:path';
import { expect, setDefaultTimeout, test } from 'bun:test';
import sharp from 'sharp';
import { MediaRefusal } from '../src/adapters/media-refusal';
import { processPhoto } from '../src/adapters/photo';
import { colourAt, colourDistance, photoMetadataOf, scratchFolder } from './support/media-files';

setDefaultTimeout(60_000);
const scratch = scratchFolder();

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

async function process(bytes) {
  const [input, folder] = [scratch(), scratch()];
  await Bun.write(input, await bytes);
  return { ...(await processPhoto(input, folder)), file: path.join(folder, 'photo.jpg') };
}

test('a sideways photo comes out upright, smaller and without its location', async () => {
  const leftHalf = await plain(1500, 1500, 'red').png().toBuffer();
  const photo = await process(
    plain(3000, 1500, 'blue')
      .composite([{ input: leftHalf, left: 0, top: 0 }])
      .withExif({ IFD0: { Make: 'PhoneMaker' }, IFD3: { GPSLatitude: '48/1 51/1 30/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  );
  expect(photo).toMatchObject({ width: 1024, height: 2048 });
  expect(colourDistance(await colourAt(photo.file, 0.5, 0.2), [255, 0, 0])).toBeLessThan(6);
  expect(await photoMetadataOf(photo.file)).toEqual([]);
});

test('Display P3 becomes the same colour in sRGB', async () => {
  const wide = await plain(40, 40, '#e03020')
    .withIccProfile('p3')
    .jpeg({ quality: 100 })
    .toBuffer();
  expect(colourDistance(await colourAt(wide, 0.5, 0.5), [0xe0, 0x30, 0x20])).toBeGreaterThan(12);
  const { file } = await process(wide);
  expect(colourDistance(await colourAt(file, 0.5, 0.5), [0xe0, 0x30, 0x20])).toBeLessThan(5);
});

test('the clear parts of a PNG become white', async () => {
  const { file } = await process(plain(40, 40, '#00000000').png().toBuffer());
  expect(await colourAt(file, 0.5, 0.5)).toEqual([255, 255, 255]);
});

const noise = () =>
  sharp({ create: { width: 300, height: 300, channels: 3, noise: { type: 'gaussian' } } });
const firstHalf = async (image) => {
  const bytes = await image.toBuffer();
  return bytes.subarray(0, bytes.length / 2);
};

test.each([
  [
    'too many pixels',
    /too many pixels.*65 megapixels/,
    () => plain(9000, 7500, 'red').jpeg({ optimiseCoding: false }).toBuffer(),
  ],
  ['a JPEG cut short', /cut short/, () => firstHalf(noise().jpeg())],
  ['a PNG cut short', /cut short/, () => firstHalf(noise().png())],
  ['text', /isn't a photo/, () => 'Our team'],
  ['SVG', /isn't a photo/, () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused with the reason', async (_, message, makeBytes) => {
  const error = await process(makeBytes()).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(MediaRefusal);
  expect(error.message).toMatch(message);
});
