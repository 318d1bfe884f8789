import type { Socket } from 'socket.io';
import type { Connection, LiveContext } from '../services/live/liveContext.ts';
import { readLiveState } from '../services/live/liveState.ts';
import { insist, Turns } from '../services/live/turns.ts';

interface Watcher {
  connection: Connection;
  lastSent: string;
}

/** Sends members their live state, in the order in which it was read. */
export class StatePublisher {
  private readonly watchers = new Map<string, Map<Socket, Watcher>>();
  private readonly reads = new Turns();
  /** Reads that have not begun, which later changes can share. */
  private readonly queued = new Map<string, Promise<void>>();

  add(socket: Socket, connection: Connection): void {
    const { userId } = connection;
    const sockets = this.watchers.get(userId) ?? new Map<Socket, Watcher>();
    this.watchers.set(userId, sockets.set(socket, { connection, lastSent: '' }));
    socket.on('disconnect', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.watchers.delete(userId);
    });
  }

  /** With `to`, that socket gets the state even if it looks the same as before. */
  publish(live: LiveContext, userId: string, to?: Socket): Promise<void> {
    const sockets = this.watchers.get(userId);
    if (!sockets) return Promise.resolve();
    const watcher = to && sockets.get(to);
    if (watcher) watcher.lastSent = '';
    let read = this.queued.get(userId);
    if (!read) {
      read = this.reads.take(userId, () => {
        this.queued.delete(userId);
        return insist(live.stopped, () => this.send(live, userId));
      });
      this.queued.set(userId, read);
    }
    return read;
  }

  private async send(live: LiveContext, userId: string): Promise<void> {
    if (!this.watchers.has(userId)) return;
    const stateFor = await readLiveState(live, userId);
    for (const [socket, watcher] of this.watchers.get(userId) ?? []) {
      const state = stateFor(watcher.connection);
      const text = JSON.stringify(state);
      // An unchanged state is not sent, or its timing would give away the partner's decision.
      if (text === watcher.lastSent) continue;
      watcher.lastSent = text;
      socket.emit('live:state', { ...state, serverNow: live.clock.now().toISOString() });
    }
  }
}
