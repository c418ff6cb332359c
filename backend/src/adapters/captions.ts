import type { CaptionCue } from '@founder-video/contract';
import { decodeHTMLStrict } from 'entities';
import { parseText } from 'media-captions';
import { decode } from 'whatwg-encoding';
import { MediaRefusal } from './media-refusal';

const TIMING_LINE = /^[\d:.,]+\s*-+>/;
/** Styling and voice tags, karaoke times, and the `{\an8}` codes that SRT editors add. */
const MARKUP = /<\/?(?:[bciuv]|font|lang|ruby|rt)\b[^<>]*>|<[\d:.]+>|\{\\[^{}]*\}/gi;

/** Reads a WebVTT or SRT file, or throws a `MediaRefusal` that says what is wrong with it. */
export async function readCaptions(bytes: Uint8Array): Promise<CaptionCue[]> {
  const text = decode(Buffer.from(bytes), 'UTF-8');
  if (/[\uFFFD\0]/.test(text)) {
    throw new MediaRefusal(
      "This isn't a UTF-8 text file, so its accents would be wrong. Save it as UTF-8 and retry.",
    );
  }
  // SRT is WebVTT with commas in its times, so one parser reads both.
  const lines = text
    .replace(/(-->.*\r?\n)[ \t]+\r?\n(?=\D)/g, '$1')
    .split(/\r*\n|\r/)
    .map((line) => line.trim())
    .map((line) => (TIMING_LINE.test(line) ? line.replaceAll(',', '.') : line));
  const { cues } = await parseText(lines.join('\n'));

  // The parser skips what it cannot read, which would lose a caption without a word.
  if (cues.length < lines.filter((line) => TIMING_LINE.test(line)).length) {
    throw new MediaRefusal(await describeSkippedCue(lines));
  }
  const captions = cues
    .map((cue) => ({
      start: toMillisecond(cue.startTime),
      end: toMillisecond(cue.endTime),
      text: plain(cue.text),
    }))
    .filter((cue) => cue.text);
  if (captions.length === 0) {
    throw new MediaRefusal('This file has no captions. Use a WebVTT (.vtt) or SRT (.srt) file.');
  }
  return captions.sort((a, b) => a.start - b.start);
}

const toMillisecond = (seconds: number) => Math.round(seconds * 1000) / 1000;
const plain = (text: string) => decodeHTMLStrict(text.replace(MARKUP, '')).normalize().trim();

async function describeSkippedCue(lines: string[]): Promise<string> {
  for (const [index, line] of lines.entries()) {
    if (TIMING_LINE.test(line) && (await parseText(line)).cues.length === 0) {
      return `The times on line ${index + 1} can't be read: "${line.slice(0, 60)}". Write the start, then a later end, like 00:00:01,000 --> 00:00:03,500.`;
    }
  }
  return 'Two captions run together in this file. Leave an empty line between captions.';
}
