import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

function safeFrame({ filename, function: name, lineno, colno, in_app }: StackFrame): StackFrame {
  return { filename, function: name, lineno, colno, in_app };
}

function safeException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(safeFrame) },
  };
}

/**
 * What of a crash may leave the phone: its kind, its place in the code and the kind of device. Even the error's
 * own message is dropped, since it can quote a member's words or a media URL.
 */
export function safeCrashEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, contexts } =
    event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: { values: event.exception?.values?.map(safeException) },
  };
}
