import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'bun:test';
import sharp from 'sharp';

/** Gives paths in a folder that goes when the test file ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'founder-video-test-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return (name = crypto.randomUUID()) => path.join(folder, name);
}

async function run(command) {
  const child = Bun.spawn(command, { stderr: 'pipe' });
  const [output, errors] = await Promise.all([
    new Response(child.stdout).bytes(),
    new Response(child.stderr).text(),
  ]);
  if (await child.exited) throw new Error(`${command.join(' ')}\n${errors}`);
  return Buffer.from(output);
}

/** Runs ffmpeg with space-separated arguments, and gives back the file that it wrote. */
export async function ffmpeg(args, output) {
  await run(['ffmpeg', '-v', 'error', '-y', ...args.split(/\s+/), output]);
  return output;
}

export async function probe(file) {
  const options = ['-v', 'error', '-of', 'json', '-show_streams', '-show_format'];
  const { streams, format } = JSON.parse(await run(['ffprobe', ...options, file]));
  const ofType = (type) => streams.find((stream) => stream.codec_type === type);
  return { streams, format, video: ofType('video'), audio: ofType('audio') };
}

export const firstFrame = (file) =>
  run(['ffmpeg', '-v', 'error', '-i', file, '-frames:v', '1', '-c:v', 'png', '-f', 'image2', '-']);

/** The stored red, green and blue at a point given as shares of the width and the height. */
export async function colourAt(image, across, down) {
  const { data, info } = await sharp(image, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixel = Math.floor(down * info.height) * info.width + Math.floor(across * info.width);
  return [...data.subarray(pixel * info.channels, pixel * info.channels + 3)];
}

export const colourDistance = (a, b) => Math.max(...a.map((value, i) => Math.abs(value - b[i])));

/** The names of an MP4 file's top-level boxes, in order, with their lengths. */
export function boxesOf(file) {
  const bytes = readFileSync(file);
  const boxes = {};
  for (let at = 0; at < bytes.length; at += bytes.readUInt32BE(at)) {
    boxes[bytes.toString('latin1', at + 4, at + 8)] = bytes.readUInt32BE(at);
  }
  return boxes;
}

const STRUCTURAL_TAGS =
  /^(major_brand|minor_version|compatible_brands|language|handler_name|vendor_id|encoder)$/;

/** Whatever a video says about itself besides how to play it. */
export function personalTagsOf({ streams, format }) {
  return [format, ...streams]
    .flatMap(({ tags = {} }) => Object.keys(tags))
    .filter((tag) => !STRUCTURAL_TAGS.test(tag));
}

export async function photoMetadataOf(image) {
  const metadata = await sharp(image).metadata();
  return ['exif', 'xmp', 'iptc', 'icc', 'gainMap', 'orientation'].filter((key) => metadata[key]);
}
