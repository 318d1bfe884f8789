import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { startCrashReports } from './crashReports';

const mockSent: unknown[] = [];

// The real SDK, with what it would send kept here instead.
jest.mock('@sentry/react-native', () => {
  // It starts timers as it loads that it never stops, and real ones would keep Jest running.
  jest.useFakeTimers({ advanceTimers: true });
  const real = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope: unknown) => (mockSent.push(envelope), {}),
    flush: async () => true,
  });
  return { ...real, init: jest.fn((options) => real.init({ ...options, enableNative: false, transport })) };
});
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

beforeAll(() => Object.assign(globalThis, { __DEV__: false }));
afterAll(async () => {
  await Sentry.close();
  jest.useRealTimers();
});

it('stays off without a DSN', () => {
  startCrashReports();
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends where a crash happened, and no voice, photo, media URL, message or token', async () => {
  Constants.expoConfig!.extra!.sentryDsn = 'http://key@127.0.0.1:9/1';
  startCrashReports();

  const url = 'http://127.0.0.1:9/media/SECRET-key?signature=SECRET';
  Sentry.addBreadcrumb({ category: 'xhr', message: 'SECRET typed text', data: { url } });
  Sentry.setUser({ email: 'SECRET@example.test' });
  Sentry.setTag('draft', 'SECRET draft');
  Sentry.setContext('profile', { photo: 'data:image/jpeg;base64,SECRET' });
  function sendVoiceMessage() {
    const cause = new Error(`Could not play ${url}`);
    const config = { headers: { Authorization: 'Bearer SECRET' }, data: { text: 'SECRET message' } };
    return Object.assign(new TypeError('Cannot read "SECRET message"', { cause }), { config });
  }
  Sentry.captureException(sendVoiceMessage(), {
    attachments: [{ filename: 'SECRET.m4a', data: 'SECRET voice' }],
  });
  Sentry.captureException({ token: 'SECRET', SECRET: true });
  Sentry.captureMessage('SECRET message');
  await Sentry.flush();

  const sent = JSON.stringify(mockSent);
  expect(mockSent).toHaveLength(3);
  expect(sent).toContain('"type":"TypeError"');
  expect(sent).toContain('"function":"sendVoiceMessage"');
  expect(sent).not.toContain('SECRET');
});
