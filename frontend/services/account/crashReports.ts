import { init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { safeCrashEvent } from './crashEvent';

/** Starts Sentry, if the build has a DSN. */
export function startCrashReports(): void {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn !== 'string' || !dsn) return;
  init({
    dsn,
    // Native crashes do not pass through `beforeSend`, so what they could carry is turned off at the source.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    beforeSend(event, hint) {
      hint.attachments = [];
      return safeCrashEvent(event);
    },
  });
}
