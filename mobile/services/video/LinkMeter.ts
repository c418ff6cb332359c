import { noteFetch, useLink } from '@/store/link';
import { isMeasurable, withStretch, type BufferReading } from '@/utils/playback/quality';
import type { Quality } from '@/utils/playback/video';

/** Turns the growth of one download into link speeds. */
export class LinkMeter {
  private readonly quality: Quality;
  private isTrusted: boolean;
  private last: BufferReading = { atMs: Date.now(), position: 0, buffered: 0 };

  constructor(address: string, quality: Quality, startAt: number) {
    this.quality = quality;
    this.isTrusted = noteFetch(address) && startAt === 0;
  }

  read(position: number, buffered: number): void {
    const reading = { atMs: Date.now(), position, buffered };
    if (!this.isTrusted || !isMeasurable(this.last, reading)) return;
    const known = useLink.getState().samples;
    const samples = withStretch(known, this.quality, this.last, reading);
    if (samples !== known) useLink.setState({ samples });
    this.last = reading;
  }

  /** After a seek the buffer's end jumps without anything being downloaded. */
  stop(): void {
    this.isTrusted = false;
  }
}
