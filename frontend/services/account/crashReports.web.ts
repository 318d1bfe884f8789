import type * as Native from './crashReports';

// The web build contacts no host but our server.
export const startCrashReports: typeof Native.startCrashReports = () => {};
