import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { HeadlessMember } from '../../headless/HeadlessMember.ts';
import { User } from '../../models/User.ts';
import { routes } from '../../routes/index.ts';
import { startTestServer } from '../support/testServer.ts';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const post = (body, type = 'application/json') =>
  fetch(`${server.url}/auth/otp/request`, { method: 'POST', body, headers: { 'content-type': type } });

async function refusal(answer) {
  const response = await answer;
  return [response.status, (await response.json()).error.code];
}

async function statusesOf(member, accessLevels) {
  const chosen = routes.filter(({ access }) => accessLevels.includes(access));
  expect(chosen.length).toBeGreaterThan(0);
  const answers = await Promise.all(chosen.map(({ method, path }) => member.call(method, path)));
  return [...new Set(answers.map(({ status, body }) => `${status} ${body.error?.code}`))];
}

test('health answers once the server is up', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
});

test('every kind of bad request gets a JSON error that names the cause', async () => {
  expect(await refusal(post('{"email":'))).toEqual([400, 'malformed_json']);
  expect(await refusal(post('[]'))).toEqual([400, 'invalid']);
  expect(await refusal(post('['.repeat(100_000) + ']'.repeat(100_000)))).toEqual([400, 'invalid']);
  expect(await refusal(post(JSON.stringify({ email: 'a'.repeat(300_000) })))).toEqual([413, 'too_large']);
  expect(await refusal(post('email=a', 'application/x-www-form-urlencoded'))).toEqual([415, 'not_json']);
  expect(await refusal(fetch(`${server.url}/nowhere`))).toEqual([404, 'no_such_route']);
  expect(await refusal(fetch(`${server.url}/profiles/%E0%A4`))).toEqual([400, 'bad_request']);
});

test('a request with no body is told which field is missing', async () => {
  expect((await (await post()).json()).error.field).toBe('email');
});

test('every route keeps out those below its access level', async () => {
  const stranger = new HeadlessMember(server.url);
  expect(await statusesOf(stranger, ['signedIn', 'active', 'staff'])).toEqual(['401 signed_out']);

  const member = await HeadlessMember.signIn(server.url);
  expect(await statusesOf(member, ['staff'])).toEqual(['403 staff_only']);

  await User.updateOne({ _id: member.id }, { status: 'suspended' });
  expect(await statusesOf(member, ['active', 'staff'])).toEqual(['403 account_suspended']);
  expect((await member.me()).status).toBe('suspended');
});

test('answers are not cached, framed or sniffed, and pages may reach only this server', async () => {
  const { headers } = await (await HeadlessMember.signIn(server.url)).call('GET', '/me');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-frame-options': 'DENY',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
  expect(headers.get('content-security-policy')).not.toMatch(/https?:|\*|unsafe-eval/);
});

test.each([
  [{ 'x-forwarded-host': 'tunnel.example.test' }, 403],
  [{ host: 'page.example.test' }, 403],
  [{ host: 'page.example.test', 'x-forwarded-host': 'localhost' }, 403],
  [{ 'x-forwarded-for': '203.0.113.7' }, 403],
  [{ 'x-forwarded-for': '127.0.0.1' }, 200],
])('local mode, where the fixed code works, answers only this machine: %j', async (headers, status) => {
  // fetch cannot set Host.
  const [response] = await once(get(`${server.url}/auth/options`, { headers }), 'response');
  expect(response.resume().statusCode).toBe(status);
});

test('without METRICS_TOKEN there are no metrics', async () => {
  expect(await refusal(fetch(`${server.url}/metrics`))).toEqual([404, 'no_such_route']);
});

test('the log holds no token, address, search or text that a database error quotes', async () => {
  const member = await HeadlessMember.signIn(server.url, 'private.person@example.test');
  await member.ok('GET', '/cities?q=Timbuktu');
  const failures = [
    User.create({ authId: member.email, createdAt: new Date() }),
    User.create({ authId: 'a', status: 'Timbuktu', createdAt: new Date() }),
    User.findOne({ createdAt: 'Timbuktu' }),
  ];
  for (const { reason } of await Promise.allSettled(failures)) server.ctx.log.info({ err: reason }, 'Failed');

  const log = server.logLines.join('');
  for (const kept of ['"route":"/cities"', '"code":11000', 'ValidationError', 'CastError'])
    expect(log).toContain(kept);
  for (const secret of [member.token, member.email, 'Timbuktu']) expect(log).not.toContain(secret);
});
