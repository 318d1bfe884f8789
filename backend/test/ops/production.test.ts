import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServerProcess } from '../support/serverProcess.ts';
import { PRODUCTION } from '../support/testEnv.ts';

const METRICS_TOKEN = 'a-token-for-the-scraper';
let server;
beforeAll(
  async () => (server = await startServerProcess({ ...PRODUCTION, METRICS_TOKEN, LOG_LEVEL: 'info' })),
);
afterAll(() => server.stop());

const metrics = (token) => fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });

test('metrics are only for whoever holds the token', async () => {
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  expect((await metrics('a-guess')).status).toBe(404);

  await fetch(`${server.url}/profiles/some-member`);
  const text = await (await metrics(METRICS_TOKEN)).text();
  expect(text).toContain(
    'http_request_duration_seconds_count{method="GET",route="/profiles/:id",status="401"} 1',
  );
  expect(text).toMatch(/^audio_dating_calls 0$/m);
  expect(text).toMatch(/^nodejs_eventloop_lag_seconds /m);
  expect(text).not.toContain('some-member');
});

test('browsers are told to keep to HTTPS', async () => {
  expect((await fetch(`${server.url}/health`)).headers.get('strict-transport-security')).toContain('max-age');
});

test('it stops cleanly on SIGTERM, and every line that it wrote is JSON', async () => {
  expect(await server.kill('SIGTERM')).toBe(0);
  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ level: 'info', route: '/health', status: 200 }));
  expect(lines.at(-1).msg).toBe('Stopped');
});
