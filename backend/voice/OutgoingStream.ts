import { randomInt } from 'node:crypto';
import { sequenceStep, TICKS_PER_MS, type RtpHeader } from './rtp.ts';

const FRAME_MS = 20;
/** A minute of packets. A longer jump is a sender starting afresh, not loss. */
const MAX_SEQUENCE_JUMP = 3000;

/**
 * The numbering of all that one listener is sent. Whoever speaks and whatever was withheld, the listener sees
 * one stream: a gap in its sequence means real loss, and its timestamps follow the clock.
 */
export class OutgoingStream {
  readonly ssrc = randomInt(1, 2 ** 31);
  timestampShift = 0;
  private sequenceShift = 0;
  private newestSequence = randomInt(2 ** 15);
  private newestTimestamp = randomInt(2 ** 31);
  private newestAt: number | null = null;
  /** How many sequence numbers the present run has used, or null if the next packet starts a run. */
  private runLength: number | null = null;

  /** Call when packets were withheld, or will come from another line. */
  interrupt(): void {
    this.runLength = null;
  }

  /** Renumbers `header` in place. False for a straggler from before this run, whose number is taken. */
  renumber(header: RtpHeader, now: number): boolean {
    let step = sequenceStep(header.sequence + this.sequenceShift, this.newestSequence);
    if (this.runLength === null || Math.abs(step) > MAX_SEQUENCE_JUMP) {
      const frames = Math.max(1, Math.round((now - (this.newestAt ?? now)) / FRAME_MS));
      this.sequenceShift = this.newestSequence + 1 - header.sequence;
      this.timestampShift = this.newestTimestamp + frames * FRAME_MS * TICKS_PER_MS - header.timestamp;
      this.runLength = 0;
      header.marker = true;
      step = 1;
    }
    if (step <= -this.runLength) return false;

    header.ssrc = this.ssrc;
    header.sequence = (header.sequence + this.sequenceShift) & 0xffff;
    header.timestamp = (header.timestamp + this.timestampShift) >>> 0;
    if (step > 0) {
      this.runLength += step;
      this.newestSequence = header.sequence;
      this.newestTimestamp = header.timestamp;
      this.newestAt = now;
    }
    return true;
  }
}
