import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect, onTestFinished, test } from 'vitest';
import { User } from '../../models/User.ts';
import { startTestServer } from '../support/testServer.ts';

test('a query sent in the instant that its connection closes is tried again on a new one', async () => {
  const sockets = [];
  const collect = ({ socket }) => sockets.push(socket);
  subscribe('net.client.socket', collect);
  onTestFinished(() => void unsubscribe('net.client.socket', collect));
  const server = await startTestServer();
  onTestFinished(server.stop);
  await Promise.all(Array.from({ length: 20 }, () => User.countDocuments()));

  const port = Number(new URL(process.env.TEST_MONGODB_URI).port);
  for (const socket of sockets) if (socket.remotePort === port) socket.destroy();

  expect(await User.countDocuments()).toBe(0);
});
