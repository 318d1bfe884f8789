import { createSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { IceUdpMuxListener } from 'node-datachannel';
import type { ListenOptions } from './messages.ts';

export interface Endpoint {
  address: string;
  port: number;
}

/** The one UDP port that all lines share. */
export interface MediaPort extends Endpoint {
  /** Where clients are told to send. */
  candidates: Endpoint[];
  /** Keeps the port bound while there are no lines. */
  listener: IceUdpMuxListener;
}

/** The library can neither pick a shared port nor say why one is refused, so it is tried here first. */
async function tryPort(address: string, port: number): Promise<number> {
  const socket = createSocket(isIPv6(address) ? 'udp6' : 'udp4');
  try {
    await once(socket.bind(port, address), 'listening');
    return socket.address().port;
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    const why = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened on ${address} (${code})`;
    throw new Error(`UDP port ${port} ${why}, so set MEDIA_PORT to another.`, { cause });
  } finally {
    await once(socket.close(), 'close');
  }
}

async function candidatesFor(bound: Endpoint, publicAddress: string | null): Promise<Endpoint[]> {
  if (publicAddress) {
    const { hostname, port } = new URL(`udp://${publicAddress}`);
    const found = await lookup(hostname.replace(/^\[|\]$/g, ''), { all: true });
    return found.map(({ address }) => ({ address, port: Number(port) || bound.port }));
  }
  if (bound.address !== '0.0.0.0' && bound.address !== '::') return [bound];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter((own) => own.family === 'IPv4' || (bound.address === '::' && own.scopeid === 0))
    .map(({ address }) => ({ address, port: bound.port }));
}

export async function openMediaPort(options: ListenOptions): Promise<MediaPort> {
  const { address } = await lookup(options.host, { verbatim: false });
  const bound = { address, port: await tryPort(address, options.port) };
  const listener = new IceUdpMuxListener(bound.port, address);
  // The listener binds only once it has a handler.
  listener.onUnhandledStunRequest(() => {});
  return { ...bound, listener, candidates: await candidatesFor(bound, options.publicAddress) };
}
