import { createSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { IceUdpMuxListener, type RtcConfig } from 'node-datachannel';
import type { ListenOptions } from './messages.ts';
import type { Endpoint } from './sdp.ts';

const LOOPBACK = '127.0.0.1';

/** The one UDP port that all lines share. */
export interface MediaPort {
  port: number;
  /** Where the line for this offer listens. */
  bindingFor(offerSdp: string): Partial<RtcConfig>;
  /** Where a client is told to send, given where its line listens. */
  candidatesFor(listening: Endpoint[]): Endpoint[];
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

async function resolvePublic(publicAddress: string, boundPort: number): Promise<Endpoint[]> {
  const { hostname, port } = new URL(`udp://${publicAddress}`);
  const found = await lookup(hostname.replace(/^\[|\]$/g, ''), { all: true });
  return found.map(({ address }) => ({ address, port: Number(port) || boundPort }));
}

/**
 * Browsers call from the machine's network address. From there Firefox will not call loopback, and Windows lets
 * no program do so. Their lines listen on that address instead, for the one caller who holds the credentials.
 */
function addressInPlaceOfLoopback(offerSdp: string): string | undefined {
  if (process.platform !== 'win32' && !/^o=mozilla/m.test(offerSdp)) return undefined;
  const own = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
  return own.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

export async function openMediaPort({
  host,
  port: wanted,
  publicAddress,
}: ListenOptions): Promise<MediaPort> {
  const { address } = await lookup(host, { verbatim: false });
  const port = await tryPort(address, wanted);
  const listener = new IceUdpMuxListener(port, address);
  // The listener binds only once it has a handler.
  listener.onUnhandledStunRequest(() => {});

  const published = publicAddress === null ? null : await resolvePublic(publicAddress, port);
  // The library leaves loopback out, which is all that a machine with no network has.
  const lastResort = address === '0.0.0.0' || address === '::' ? [{ address: LOOPBACK, port }] : [];
  return {
    port,
    listener,
    bindingFor(offerSdp) {
      const instead = address === LOOPBACK && !published && addressInPlaceOfLoopback(offerSdp);
      if (instead) return { bindAddress: instead };
      return { bindAddress: address, enableIceUdpMux: true, portRangeBegin: port, portRangeEnd: port };
    },
    candidatesFor: (listening) => published ?? [...listening, ...lastResort],
  };
}
