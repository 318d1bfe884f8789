import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

/** Errors whose message quotes the value that was refused, which may be a member's own words. */
const QUOTES_INPUT = /^(E11000|Cast to )|validation failed|is not valid JSON/i;

/** An allow-list, because libraries hang request bodies, headers and documents on their errors. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: (error as { code?: unknown }).code,
    message: QUOTES_INPUT.test(error.message) ? undefined : error.message,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^\s+at .*$/gm)
      ?.join('\n'),
  };
}

/** Plain lines for someone watching a terminal. */
const terminal: DestinationStream = {
  write(line) {
    const { msg, time: _time, level: _level, ...detail } = JSON.parse(line) as Record<string, unknown>;
    console.log(msg, ...(Object.keys(detail).length > 0 ? [detail] : []));
  },
};

/** JSON lines in production. Log an error as `{ err }`, so that it is stripped of members' data. */
export function createLog(settings: Settings, destination?: DestinationStream): Logger {
  const local = settings.mode === 'local';
  return pino(
    {
      level: settings.logLevel,
      ...(local && { base: null }),
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError, error: describeError },
    },
    destination ?? (local ? terminal : undefined),
  );
}
