import type { LineEvent } from './forwarder.ts';
import { sequenceStep, type RtpHeader } from './rtp.ts';

const QUIET_AFTER_MS = 2000;
/** Two seconds of speech. */
const LOSS_WINDOW_PACKETS = 100;
/** Redundancy hides lighter loss. The two levels are apart so that the warning does not flicker. */
const WEAK_FROM_LOSS = 0.2;
const WEAK_UNTIL_LOSS = 0.1;

/** Watches the audio that one client sends: whether it arrives, and how much is lost on the way. */
export class IncomingStream {
  /** A client has one microphone, so the first stream that it sends is the only one taken. */
  ssrc: number | null = null;
  /** Null while the line is quiet. */
  private heardAt: number | null = null;
  private newestSequence = 0;
  private expected = 0;
  private received = 0;
  private weak = false;

  constructor(
    private readonly lineId: string,
    private readonly emit: (event: LineEvent) => void,
  ) {}

  /** False if the packet belongs to some other stream. */
  take({ ssrc, sequence }: RtpHeader, now: number): boolean {
    this.ssrc ??= ssrc;
    if (ssrc !== this.ssrc) return false;
    if (this.heardAt === null) {
      // The outage was told as `quiet`, and does not count as loss too.
      this.newestSequence = sequence - 1;
      this.emit({ type: 'heard', lineId: this.lineId });
    }
    this.heardAt = now;
    this.countLoss(sequence);
    return true;
  }

  checkQuiet(now: number): void {
    if (this.heardAt === null || now - this.heardAt < QUIET_AFTER_MS) return;
    this.emit({ type: 'quiet', lineId: this.lineId, quietMs: Math.round(now - this.heardAt) });
    this.heardAt = null;
  }

  private countLoss(sequence: number): void {
    this.received += 1;
    const step = sequenceStep(sequence, this.newestSequence);
    if (step <= 0) return;
    this.newestSequence = sequence;
    this.expected += step;
    if (this.expected < LOSS_WINDOW_PACKETS) return;

    const weak = 1 - this.received / this.expected >= (this.weak ? WEAK_UNTIL_LOSS : WEAK_FROM_LOSS);
    this.expected = this.received = 0;
    if (weak !== this.weak) this.emit({ type: 'quality', lineId: this.lineId, weak });
    this.weak = weak;
  }
}
