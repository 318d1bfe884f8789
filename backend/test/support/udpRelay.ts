import { createSocket, type Socket } from 'node:dgram';
import type { Endpoint } from '../../voice/sdp.ts';

/** A live line sends a consent check every few seconds. */
const FORGET_CLIENT_MS = 60_000;

export interface Hop {
  way: 'up' | 'down';
  client: Endpoint;
  datagram: Buffer;
}

/**
 * Passes IPv4 datagrams between any number of clients and a target on loopback, which sees each client as a port
 * of its own. A datagram goes on only when `carry` calls `send`. Close the returned socket to stop.
 */
export function openUdpRelay(
  listen: Endpoint,
  target: Endpoint,
  carry: (hop: Hop, send: () => void) => void,
): Socket {
  const front = createSocket('udp4');
  const flows = new Map<string, { back: Socket; idle: NodeJS.Timeout }>();
  let closed = false;

  function forget(key: string): void {
    clearTimeout(flows.get(key)?.idle);
    flows.get(key)?.back.close();
    flows.delete(key);
  }

  function socketFor(client: Endpoint): Socket {
    const key = `${client.address}:${client.port}`;
    const known = flows.get(key);
    known?.idle.refresh();
    if (known) return known.back;

    const back = createSocket('udp4').bind(0, target.address);
    back.on('message', (datagram) =>
      carry({ way: 'down', client, datagram }, () => {
        if (!closed) front.send(datagram, client.port, client.address);
      }),
    );
    flows.set(key, { back, idle: setTimeout(() => forget(key), FORGET_CLIENT_MS) });
    return back;
  }

  front.on('message', (datagram, client) =>
    carry({ way: 'up', client, datagram }, () => {
      if (!closed) socketFor(client).send(datagram, target.port, target.address);
    }),
  );
  front.on('close', () => {
    closed = true;
    for (const key of flows.keys()) forget(key);
  });
  return front.bind(listen.port, listen.address);
}
