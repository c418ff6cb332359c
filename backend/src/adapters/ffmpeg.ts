import path from 'node:path';
import { MediaRefusal } from './media-refusal';

export const VIDEO_CODECS = ['h264', 'hevc', 'vp8', 'vp9'];
export const AUDIO_CODECS = ['aac', 'opus', 'vorbis', 'mp3', 'pcm_s16le', 'pcm_s24le'];
/** Room for 8K. */
export const MAX_VIDEO_PIXELS = 8192 * 4320;

const TIME_LIMIT_MS = { ffprobe: 60_000, ffmpeg: 15 * 60_000 };
/** ffmpeg lists decoders, whose names are those of their codecs, except for MP3. */
const DECODERS = [...VIDEO_CODECS, ...AUDIO_CODECS, 'mp3float'];

/** Opens a stranger's file with the accepted formats only, so that a playlist reaches nothing. */
export function guardedInput(file: string): string[] {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
    ...['-codec_whitelist', DECODERS.join(','), '-max_pixels', String(MAX_VIDEO_PIXELS)],
    ...['-i', `file:${path.resolve(file)}`],
  ];
}

export interface ToolResult {
  succeeded: boolean;
  output: string;
  complaints: string;
}

/** Runs at low priority, so that requests keep the CPU, and within a time limit. */
export async function runTool(
  tool: keyof typeof TIME_LIMIT_MS,
  args: string[],
): Promise<ToolResult> {
  // Only the demo starts without it, and there waiting would not help.
  if (!Bun.which(tool)) throw new MediaRefusal('This server needs ffmpeg to process videos.');
  const timeLimit = AbortSignal.timeout(TIME_LIMIT_MS[tool]);
  const child = Bun.spawn(['nice', '-n', '15', tool, '-v', 'error', ...args], {
    stdin: 'ignore',
    stderr: 'pipe',
    signal: timeLimit,
    killSignal: 'SIGKILL',
  });
  const [output, complaints, exitCode] = await Promise.all([
    new Response(child.stdout).text(),
    new Response(child.stderr).text(),
    child.exited,
  ]);
  if (timeLimit.aborted) {
    throw new MediaRefusal('This video took too long to process. Try a lower resolution.');
  }
  // Faults of the machine, not of the file: the job will be tried again.
  if (child.signalCode || /received signal|No space left|Cannot allocate/.test(complaints)) {
    throw new Error(`${tool} was stopped: ${child.signalCode ?? complaints.slice(-200)}`);
  }
  return { succeeded: exitCode === 0, output, complaints };
}
