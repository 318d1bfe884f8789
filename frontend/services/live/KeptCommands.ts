import type { ApiError } from '@audio-dating/contracts/api';
import type { ClientEvents } from '@audio-dating/contracts/events';
import { NO_ANSWER } from '../ApiFailure';
import { sendEvent } from '../socket';
import type { KeptEvent, Unacknowledged } from './liveView';

/** The server must know of an open report sheet before a leave, or the leave would show both profiles. */
const ORDER: readonly KeptEvent[] = [
  'date:reportSheet',
  'date:leave',
  'room:leave',
  'date:status',
  'room:status',
  'date:decision',
  'queue:leave',
];

const PASSING = [NO_ANSWER.code, 'unavailable', 'rate_limited'];

const RETRY_MS = 500;

/** The latest command of each kind, sent until the server answers. None waits in line ahead of a leave. */
export class KeptCommands {
  waiting: Unacknowledged = {};
  private readonly inFlight = new Set<object>();
  private connected = false;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly onAnswered: (event: KeptEvent, refusal: ApiError | null) => void) {}

  keep(commands: Unacknowledged): void {
    this.waiting = { ...this.waiting, ...commands };
    this.flush();
  }

  forget(event: KeptEvent): void {
    const { [event]: _forgotten, ...rest } = this.waiting;
    this.waiting = rest;
  }

  setConnected(connected: boolean): void {
    this.connected = connected;
    this.inFlight.clear();
    clearTimeout(this.retry);
    this.flush();
  }

  private flush(): void {
    if (!this.connected) return;
    for (const event of ORDER) {
      const payload = this.waiting[event];
      // A break cannot be taken from a date, so it follows the leave's acknowledgement.
      const held = event === 'queue:leave' && this.waiting['date:leave'];
      if (payload && !held && !this.inFlight.has(payload)) void this.send(event, payload);
    }
  }

  private async send(event: KeptEvent, payload: ClientEvents[KeptEvent]): Promise<void> {
    this.inFlight.add(payload);
    const ack = await sendEvent(event, payload);
    const refusal = ack.ok ? null : ack.error;
    this.inFlight.delete(payload);
    if (this.waiting[event] !== payload) return;

    if (refusal && PASSING.includes(refusal.code)) {
      clearTimeout(this.retry);
      this.retry = setTimeout(() => this.flush(), RETRY_MS);
      return;
    }
    this.forget(event);
    this.onAnswered(event, refusal);
    this.flush();
  }
}
