import { LONGEST_VIDEO_SEC, MEDIA_REFUSALS } from '@founder-video/contract';
import { fileTypeFromFile } from 'file-type';
import { AUDIO_CODECS, guardedInput, MAX_VIDEO_PIXELS, runTool, VIDEO_CODECS } from './ffmpeg';
import { MediaRefusal } from './media-refusal';

export const DAMAGED_VIDEO = 'This video is cut short or damaged. Save it again and retry.';
const NOT_A_VIDEO = "This file isn't a video we can read. Use an MP4, MOV or WebM file.";
const UNREADABLE_CODEC =
  "We can't read this video's format. Save it as H.264 or HEVC with AAC sound.";
const TOO_MANY_PIXELS = 'This video has too many pixels. The limit is 8K (8192 × 4320).';

export interface SourceVideo {
  videoIndex: number;
  audioIndex: number | undefined;
  /** As shown: upright, in square pixels. */
  width: number;
  height: number;
  durationSec: number;
  frameRate: number;
  colour: { matrix?: string; transfer?: string; primaries?: string };
}

interface Stream {
  index: number;
  codec_type: string;
  codec_name?: string;
  width: number;
  height: number;
  sample_aspect_ratio?: string;
  color_space?: string;
  color_transfer?: string;
  color_primaries?: string;
  disposition: { attached_pic: number };
  side_data_list?: { rotation?: number }[];
}

interface Packet {
  stream_index: number;
  pts_time?: string;
  duration_time?: string;
  flags: string;
}

interface Report {
  streams: Stream[];
  packets: Packet[];
  format: { duration?: string };
}

/** Judges a file by its bytes, without decoding it, and refuses what we do not take. */
export async function probeVideo(file: string): Promise<SourceVideo> {
  const container = await fileTypeFromFile(file);
  if (!container?.mime.startsWith('video/')) throw new MediaRefusal(NOT_A_VIDEO);

  const { succeeded, output, complaints } = await runTool('ffprobe', [
    ...['-of', 'json=compact=1', '-show_streams', '-read_intervals', `%+${LONGEST_VIDEO_SEC + 5}`],
    ...['-show_entries', 'format=duration:packet=stream_index,pts_time,duration_time,flags'],
    ...guardedInput(file),
  ]);
  if (/exceeds specified max pixel/.test(complaints)) throw new MediaRefusal(TOO_MANY_PIXELS);
  if (/Codec .* not on whitelist/.test(complaints) && !succeeded) {
    throw new MediaRefusal(UNREADABLE_CODEC);
  }
  if (/moov atom not found|partial file|ended prematurely|reading header/.test(complaints)) {
    throw new MediaRefusal(DAMAGED_VIDEO);
  }
  if (!succeeded) throw new MediaRefusal(NOT_A_VIDEO);

  const { streams, packets, format } = JSON.parse(output) as Report;
  const video = streams.find((s) => s.codec_type === 'video' && !s.disposition.attached_pic);
  if (!video) throw new MediaRefusal('This file has no picture. Choose a video.');
  if (!VIDEO_CODECS.includes(video.codec_name ?? '')) {
    throw new MediaRefusal(UNREADABLE_CODEC);
  }
  if (video.width * video.height > MAX_VIDEO_PIXELS) throw new MediaRefusal(TOO_MANY_PIXELS);

  // Browsers record WebM without a duration, and a header can be wrong, so the packets decide.
  const shown = packets.filter((packet) => packet.pts_time && !packet.flags.includes('D'));
  const frames = shown.filter((packet) => packet.stream_index === video.index);
  const durationSec = spanOf(shown);
  if (durationSec > LONGEST_VIDEO_SEC) throw new MediaRefusal(MEDIA_REFUSALS.tooLong);
  const missingSec = Number(format.duration ?? 0) - durationSec;
  if (!video.width || frames.length === 0 || missingSec > 2) throw new MediaRefusal(DAMAGED_VIDEO);

  const isPlayableAudio = (stream: Stream) => AUDIO_CODECS.includes(stream.codec_name ?? '');
  const audio = streams.find(isPlayableAudio);
  if (!audio && streams.some((stream) => stream.codec_type === 'audio')) {
    throw new MediaRefusal("We can't read this video's sound. Save it with AAC or Opus sound.");
  }

  return {
    videoIndex: video.index,
    audioIndex: audio?.index,
    ...uprightSize(video),
    durationSec,
    frameRate: frames.length / spanOf(frames),
    colour: {
      matrix: video.color_space,
      transfer: video.color_transfer,
      primaries: video.color_primaries,
    },
  };
}

function spanOf(packets: Packet[]): number {
  let first = Infinity;
  let last = -Infinity;
  for (const packet of packets) {
    first = Math.min(first, Number(packet.pts_time));
    last = Math.max(last, Number(packet.pts_time) + Number(packet.duration_time ?? 0));
  }
  return Math.max(last - first, 1 / 30);
}

function uprightSize(video: Stream): { width: number; height: number } {
  const [across = 0, down = 0] = (video.sample_aspect_ratio ?? '').split(':').map(Number);
  const width = across && down ? (video.width * across) / down : video.width;
  const rotation = video.side_data_list?.find((data) => data.rotation)?.rotation ?? 0;
  return Math.abs(rotation) % 180 === 90
    ? { width: video.height, height: width }
    : { width, height: video.height };
}
