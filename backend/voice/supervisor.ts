import type { Logger } from 'pino';
import type { Forwarder } from './forwarder.ts';

export async function startForwarder(options: {
  host: string;
  port: number;
  publicAddress: string | null;
  log: Logger;
}): Promise<Forwarder> {
  throw new Error('SEAM voice');
}
