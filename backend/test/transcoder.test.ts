import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, setDefaultTimeout, test } from 'bun:test';
import { MediaRefusal } from '../src/adapters/media-refusal';
import { transcodeVideo } from '../src/adapters/transcoder';
import {
  boxesOf,
  colourAt,
  colourDistance,
  ffmpeg,
  firstFrame,
  personalTagsOf,
  probe,
  scratchFolder,
} from './support/media-files';

setDefaultTimeout(120_000);
const scratch = scratchFolder();

async function transcode(input) {
  const folder = scratch();
  const result = await transcodeVideo(input, folder);
  const [high, low, poster] = ['720.mp4', '360.mp4', 'poster.webp'].map((name) =>
    path.join(folder, name),
  );
  return { ...result, high, low, poster };
}

const make = (args, extension = 'mp4') =>
  ffmpeg(`-f lavfi -i ${args}`, `${scratch()}.${extension}`);

describe('a video as a phone saves it', () => {
  test('comes out upright, without its location or its device', async () => {
    const sideways = await make(
      'color=blue:s=320x180:d=0.5,drawbox=w=160:c=red:t=fill -f lavfi -i sine=d=0.5',
    );
    const input = await ffmpeg(
      `-i ${sideways} -c copy -metadata:s:v rotate=270 -metadata location=+48.8583+002.2945/
       -metadata make=PhoneMaker -metadata:s:v handler_name=PhoneMaker -metadata creation_time=2026-05-01T10:00:00Z`,
      scratch('portrait.mov'),
    );
    expect(personalTagsOf(await probe(input))).toContain('location');

    const output = await transcode(input);
    expect(output).toMatchObject({ width: 180, height: 320 });
    for (const file of [output.high, output.low]) {
      const report = await probe(file);
      expect(report.video).toMatchObject({ codec_name: 'h264', width: 180, height: 320 });
      expect(report.audio.codec_name).toBe('aac');
      expect(personalTagsOf(report)).toEqual([]);
      expect(await readFile(file, 'latin1')).not.toMatch(/PhoneMaker|48\.858/);
      const frame = await firstFrame(file);
      expect(colourDistance(await colourAt(frame, 0.5, 0.2), [255, 0, 0])).toBeLessThan(12);
      expect(colourDistance(await colourAt(frame, 0.5, 0.8), [0, 0, 255])).toBeLessThan(12);
    }
  });

  test('keeps within both bit rates, with a small index first, however busy the picture', async () => {
    const output = await transcode(
      await make(
        'testsrc2=s=720x1280:r=30:d=2,noise=alls=40:allf=t -f lavfi -i anoisesrc=d=2 -preset ultrafast -crf 30',
      ),
    );
    for (const [file, width, kbitPerSec] of [
      [output.high, 720, 2000],
      [output.low, 360, 500],
    ]) {
      const { video, format } = await probe(file);
      expect(video.width).toBe(width);
      expect(format.bit_rate / 1000).toBeLessThanOrEqual(kbitPerSec);
      const boxes = boxesOf(file);
      expect(Object.keys(boxes).filter((name) => name !== 'free')).toEqual([
        'ftyp',
        'moov',
        'mdat',
      ]);
      expect(boxes.moov).toBeLessThan(3000);
    }
    expect((await stat(output.poster)).size).toBeLessThan(25_000);
    expect(output.placeholder).toMatch(/^data:image\/webp;base64,.{20,400}$/);
  });

  const toHdr = (transfer) =>
    `format=gbrp,zscale=tin=bt709:pin=bt709:t=${transfer}:p=2020:m=2020_ncl:r=tv:npl=203,format=yuv420p10le`;
  test.each([
    [
      'HLG HEVC',
      `${toHdr('arib-std-b67')} -c:v libx265 -x265-params log-level=none -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc`,
    ],
    [
      'HDR10',
      `${toHdr('smpte2084')} -color_trc smpte2084 -color_primaries bt2020 -colorspace bt2020nc`,
    ],
    [
      'Display P3',
      'format=gbrp,zscale=tin=bt709:pin=bt709:t=bt709:p=smpte432:m=bt709:r=tv,format=yuv420p -color_trc bt709 -color_primaries smpte432 -colorspace bt709',
    ],
    ['full-range BT.601', 'format=yuvj420p -colorspace bt470bg'],
  ])('keeps its colour from %s', async (_, encoding) => {
    const { high, poster } = await transcode(
      await make(`color=0xb05030:s=128x128:d=0.2,${encoding}`),
    );
    expect((await probe(high)).video).toMatchObject({
      pix_fmt: 'yuv420p',
      color_transfer: 'bt709',
    });
    for (const picture of [await firstFrame(high), poster]) {
      expect(colourDistance(await colourAt(picture, 0.5, 0.5), [0xb0, 0x50, 0x30])).toBeLessThan(8);
    }
  });

  test('fades a faintly tinted HDR highlight to white, and leaves a bright colour its hue', async () => {
    const hlg = '-color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc';
    const { high } = await transcode(
      await make(
        `color=0xdee3e3:s=128x128:d=0.2,format=gbrp,drawbox=h=64:c=0xbfbf40:t=fill,scale=out_color_matrix=bt2020,format=yuv420p10le ${hlg}`,
      ),
    );
    const frame = await firstFrame(high);
    const [yellow, sky] = [await colourAt(frame, 0.5, 0.2), await colourAt(frame, 0.5, 0.8)];
    expect(Math.max(...sky) - Math.min(...sky)).toBeLessThan(8);
    expect(yellow[0] - yellow[2]).toBeGreaterThan(150);
  });

  test('may be a silent WebM of odd size that does not know its own length', async () => {
    const output = await transcode(await make('testsrc=s=161x121:d=1 -c:v libvpx -live 1', 'webm'));
    expect(output).toMatchObject({ width: 160, height: 120, durationSec: 1 });
    expect((await probe(output.high)).audio).toBeUndefined();
  });

  test('has its shape when its pixels are not square', async () => {
    const output = await transcode(await make('color=red:s=160x120:d=0.2,setsar=2'));
    expect(output).toMatchObject({ width: 320, height: 120 });
  });

  test('gets a poster from after its black opening', async () => {
    const { poster } = await transcode(await make('color=white:s=90x160:d=2,fade=in:st=1:d=0.2'));
    expect(Math.min(...(await colourAt(poster, 0.5, 0.5)))).toBeGreaterThan(150);
  });

  test('may run a little over a minute', async () => {
    const { durationSec } = await transcode(await make('color=red:s=16x16:r=10:d=60.3'));
    expect(durationSec).toBe(60.3);
  });
});

describe('a refusal says which fault the file has', () => {
  const written = async (content) => {
    const file = scratch();
    await writeFile(file, content);
    return file;
  };
  const cutShort = async (options, extension) => {
    const bytes = await readFile(await make(`testsrc2=s=160x120:d=2 ${options}`, extension));
    return written(bytes.subarray(0, bytes.length * 0.7));
  };

  test.each([
    ['too long', /too long.*60 seconds/, () => make('color=s=16x16:r=2:d=61')],
    [
      'too long, with no length in its header',
      /too long/,
      () => make('color=s=16x16:r=2:d=90 -c:v libvpx -live 1', 'webm'),
    ],
    [
      'too many pixels',
      /too many pixels/,
      () => make('color=s=8200x4400:r=1:d=1 -preset ultrafast'),
    ],
    ['cut before its index', /cut short/, () => cutShort('-g 10')],
    ['cut after its index', /cut short/, () => cutShort('-movflags +faststart')],
    ['a WebM cut short', /cut short/, () => cutShort('-c:v libvpx', 'webm')],
    ['sound alone', /no picture/, () => make('sine=d=1')],
    ['a codec that phones do not write', /format/, () => make('color=d=0.2 -c:v mpeg4')],
    [
      'a container that phones do not write',
      /isn't a video/,
      () => make('color=d=0.2 -c:v h264', 'avi'),
    ],
    ['a photo', /isn't a video/, () => make('color -frames:v 1', 'jpg')],
    ['text', /isn't a video/, () => written('Our pitch')],
    [
      'a playlist of another file',
      /isn't a video/,
      async () =>
        written(`ffconcat version 1.0\nfile ${path.basename(await make('color=d=0.2'))}\n`),
    ],
  ])('%s', async (_, message, makeInput) => {
    const error = await transcode(await makeInput()).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(MediaRefusal);
    expect(error.message).toMatch(message);
  });
});
