import { mkdir, mkdtempDisposable } from 'node:fs/promises';
import path from 'node:path';
import { LONGEST_VIDEO_SEC } from '@founder-video/contract';
import { VIDEO_FILES } from '../utils/media-files';
import { guardedInput, runTool } from './ffmpeg';
import { MediaRefusal } from './media-refusal';
import { placeholderOf, writePoster } from './poster';
import { DAMAGED_VIDEO, probeVideo, type SourceVideo } from './video-probe';

export interface ProcessedVideo {
  width: number;
  height: number;
  durationSec: number;
  /** A tiny data URI to blur while the poster loads. */
  placeholder: string;
}

/** Rates are in kbit/s. `ceiling` is the promise for the whole file, sound and index included. */
const HIGH = {
  side: 720,
  crf: 24,
  video: 1250,
  floor: 1000,
  ceiling: 2000,
  audio: 80,
  hertz: 44_100,
};
const LOW = { side: 360, crf: 25, video: 400, floor: 160, ceiling: 500, audio: 40, hertz: 24_000 };
type Quality = typeof HIGH;

/** The opening may run this far ahead of the rate, which bounds the wait for the first frame. */
const OPENING_BURST_SEC = 0.6;
const POSTER_CANDIDATES = 12;
const PAPER_WHITE_NITS = 203;
/** Phones record up to about 1,000 nits. */
const HDR_HEADROOM = 5;

/** Writes `VIDEO_FILES` into `folder`. Throws `MediaRefusal` when the input is at fault. */
export async function transcodeVideo(input: string, folder: string): Promise<ProcessedVideo> {
  const source = await probeVideo(input);
  await mkdir(folder, { recursive: true });
  await using stills = await mkdtempDisposable(path.join(folder, 'stills-'));
  const high = fit(source, HIGH);
  const low = fit(source, LOW);
  const graph = [
    `[0:${source.videoIndex}]fps=${frameRateFor(source)}:start_time=0:eof_action=pass,` +
      `${toStandardColour(source, high)},setsar=1,split=3[high][forLow][forStills]`,
    `[forLow]scale=${low.width}:${low.height},setsar=1[low]`,
    `[forStills]fps=${POSTER_CANDIDATES / source.durationSec}:round=up,` +
      'scale=in_color_matrix=bt709,format=rgb24[stills]',
  ];

  const { succeeded } = await runTool('ffmpeg', [
    ...['-y', '-t', String(LONGEST_VIDEO_SEC), ...guardedInput(input)],
    ...['-filter_complex', graph.join(';')],
    ...['-map', '[high]', ...encoding(source, HIGH), path.resolve(folder, VIDEO_FILES.high)],
    ...['-map', '[low]', ...encoding(source, LOW), path.resolve(folder, VIDEO_FILES.low)],
    ...['-map', '[stills]', '-compression_level', '1', path.resolve(stills.path, '%02d.png')],
  ]);
  const poster = path.join(folder, VIDEO_FILES.poster);
  if (!succeeded || !(await writePoster(stills.path, poster))) {
    throw new MediaRefusal(DAMAGED_VIDEO);
  }
  const durationSec = Math.round(source.durationSec * 100) / 100;
  return { ...high, durationSec, placeholder: await placeholderOf(poster) };
}

interface Size {
  width: number;
  height: number;
}

/** Never enlarges, and keeps both sides even, as H.264 needs. */
function fit({ width, height }: Size, { side }: Quality): Size {
  const scale = Math.min(
    1,
    side / Math.min(width, height),
    (side * 16) / 9 / Math.max(width, height),
  );
  const even = (length: number) => Math.max(2, 2 * Math.floor((length * scale + 0.99) / 2));
  return { width: even(width), height: even(height) };
}

/** A steady rate keeps the index small. 25 and 50 stay even at 25, and film at 24. */
function frameRateFor({ frameRate }: SourceVideo): number {
  return [24, 25].find((rate) => [1, 2].some((n) => Math.abs(frameRate / n - rate) < 0.4)) ?? 30;
}

/**
 * HDR to linear light in which only what is over half of paper white is squeezed. Each channel is
 * squeezed by itself, so that a bright sky fades to white as on film. `tonemap` keeps its tint.
 */
function squeezeHighlights(): string {
  const toLinear = `zscale=min=2020_ncl:pin=2020:t=linear:p=bt709:npl=${PAPER_WHITE_NITS * HDR_HEADROOM}`;
  const light = `(val/maxval*${HDR_HEADROOM})`;
  const curve = `'maxval*if(lt(${light},0.5),${light},1-0.25/${light})'`;
  return `${toLinear},format=gbrp16le,lutrgb=r=${curve}:g=${curve}:b=${curve}`;
}

/** Scales, then brings HDR, wide-gamut and full-range pictures to the BT.709 that we declare. */
function toStandardColour({ colour, ...source }: SourceVideo, { width, height }: Size): string {
  const scale = `scale=${width}:${height}`;
  const toBt709 = 't=bt709:p=bt709:m=bt709:r=tv,format=yuv420p';
  if (colour.transfer === 'arib-std-b67' || colour.transfer === 'smpte2084') {
    return `${scale},${squeezeHighlights()},zscale=${toBt709}`;
  }
  // Players read an untagged picture as BT.709 when it is HD.
  const untagged = Math.min(source.width, source.height) >= 720 ? 'bt709' : 'bt601';
  const matrix = `in_color_matrix=${colour.matrix ? 'auto' : untagged}:out_color_matrix=bt709`;
  const standard = `${scale}:${matrix}:out_range=tv,format=yuv420p`;
  return colour.primaries === 'smpte432' || colour.primaries === 'bt2020'
    ? `${standard},zscale=pin=${colour.primaries}:tin=bt709:min=bt709:rin=tv:${toBt709}`
    : standard;
}

function encoding({ audioIndex, durationSec }: SourceVideo, quality: Quality): string[] {
  // The opening burst and the index weigh more in a short clip, so its rate gives way to them.
  const indexKbit = 12 + 8 * durationSec;
  const affordable = (quality.ceiling - quality.audio * 1.1) * durationSec - indexKbit;
  const withinCeiling = affordable / (durationSec + OPENING_BURST_SEC);
  const rate = `${Math.floor(Math.max(quality.floor, Math.min(quality.video, withinCeiling)))}k`;
  const sound = [
    ...['-map', `0:${audioIndex}`, '-c:a', 'aac', '-b:a', `${quality.audio}k`],
    ...['-ar', String(quality.hertz), '-ac', quality === HIGH ? '2' : '1'],
  ];
  return [
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', String(quality.crf), '-g', '60'],
    ...['-maxrate', rate, '-bufsize', rate, '-x264-params', `vbv-init=${OPENING_BURST_SEC}`],
    // B-frames would add eight bytes a frame to the index, which a slow link pays for first.
    ...(quality === LOW ? ['-bf', '0'] : []),
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ...['-color_range', 'tv', ...(audioIndex === undefined ? [] : sound)],
    // No tags, and no SEI units, which carry the camera's and the encoder's notes.
    ...['-map_metadata', '-1', '-map_chapters', '-1', '-bsf:v', 'filter_units=remove_types=6'],
    ...['-fflags', '+bitexact', '-flags:a', '+bitexact'],
    // Index first; quarter-second chunks make it a fraction of the size of one chunk a frame.
    ...['-movflags', '+faststart', '-chunk_duration', '250000'],
  ];
}
