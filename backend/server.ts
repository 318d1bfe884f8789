import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.ts';
import { type Clock, systemClock } from './config/clock.ts';
import { openDatabase } from './config/database.ts';
import { createJobs } from './config/jobs.ts';
import { createLog } from './config/log.ts';
import type { Settings } from './config/settings.ts';
import { SetupError } from './config/setupError.ts';
import { createStorage } from './config/storage.ts';
import { startDemo } from './demo/startDemo.ts';
import { defineAccountJobs } from './services/accounts/accountJobs.ts';
import type { Context } from './services/context.ts';
import { createEngine } from './services/live/engine.ts';
import { defineMediaJobs } from './services/media/mediaJobs.ts';
import { Sockets } from './socket/sockets.ts';
import type { Forwarder } from './voice/forwarder.ts';
import { startForwarder } from './voice/supervisor.ts';

export interface RunningServer {
  url: string;
  ctx: Context;
  forwarder: Forwarder;
  /** Takes no new dates, and resolves once the running ones have finished. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

interface Options {
  clock?: Clock;
  log?: Logger;
}

type OnStop = (close: () => Promise<unknown>) => void;

/** The address by which this machine reaches itself. Passkeys need the name `localhost` rather than a number. */
function ownUrl(host: string, port: number): string {
  const name = ['127.0.0.1', '0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

async function assemble(
  settings: Settings,
  { clock = systemClock, log = createLog(settings) }: Options,
  onStop: OnStop,
): Promise<Omit<RunningServer, 'stop'>> {
  const { host, mediaPort, mediaPublicAddress } = settings;
  const forwarding = startForwarder({ host, port: mediaPort, publicAddress: mediaPublicAddress, log });
  const stopForwarder = forwarding.then(
    (started) => () => started.stop(),
    () => undefined,
  );
  onStop(async () => (await stopForwarder)?.());
  onStop(await openDatabase(settings, log));
  const forwarder = await forwarding.catch((error: Error) => {
    throw new SetupError(error.message);
  });

  const sockets = new Sockets();
  const jobs = createJobs(log);
  const parts = { settings, clock, log, jobs, storage: createStorage(settings), notify: sockets.notifier };
  const engine = createEngine(parts, forwarder, (userIds) => sockets.refresh(userIds));
  const ctx = engine.live;

  let started = false;
  const http = createServer(
    createApp(ctx, {
      isReady: () => started && forwarder.isUp() && !ctx.cluster.draining,
      peerCalls: async (req, res) => res.json(await ctx.cluster.receive(req.body)),
      liveCounts: () => ({ sockets: sockets.count, ...ctx.switchboard.counts }),
    }),
  );
  await once(http.listen(settings.port, host), 'listening');
  const url = ownUrl(host, (http.address() as AddressInfo).port);
  onStop(async () => {
    http.close();
    http.closeAllConnections();
    await sockets.close();
  });

  // Missed deadlines are settled before any member can connect.
  onStop(() => engine.stop());
  await engine.start(settings.peerUrl ?? url);
  await sockets.attach(http, ctx);

  defineAccountJobs(ctx);
  defineMediaJobs(ctx);
  onStop(() => jobs.stop());
  await jobs.start();
  onStop(await startDemo(ctx, url));
  started = true;
  return { url, ctx, forwarder, drain: () => engine.drain() };
}

/** Builds the server's parts and wires them together. They stop in the reverse order, also if starting fails. */
export async function startServer(settings: Settings, options: Options = {}): Promise<RunningServer> {
  const closers: (() => Promise<unknown>)[] = [];
  const stop = async (): Promise<void> => {
    for (const close of closers.splice(0).reverse()) await close();
  };
  try {
    return { ...(await assemble(settings, options, (close) => closers.push(close))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
