import type { ErrorEvent, Exception } from '@sentry/react-native';

/** Omits `value`, the error's message, which may hold a document path or a health value. */
function redactException({ type, stacktrace, mechanism }: Exception): Exception {
  // The stack parser turns a message line that contains a URL into a frame without a position.
  const frames = stacktrace?.frames?.filter((frame) => frame.colno !== undefined);
  return { type: type ?? 'Error', mechanism, stacktrace: { frames } };
}

/** Copies an allowlist of fields, so that a field added by a later SDK version is not sent. */
export function redactSentryEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    environment: event.environment,
    release: event.release,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    fingerprint: event.fingerprint,
    tags: event.tags,
    // `event.message` may be a thrown string; only a failure code is set as the fingerprint.
    message: event.fingerprint?.[0],
    exception: event.exception && { values: event.exception.values?.map(redactException) },
  };
}
