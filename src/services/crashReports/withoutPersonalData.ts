import type { ErrorEvent, Exception } from '@sentry/browser';

const PERSONAL = new RegExp(
  [
    // Serialised values, which is how names and typed text get into messages.
    /"[^]*"/,
    // Links, e-mail addresses and whatever else holds one.
    /\S*(?::\/\/|\?\w+=|@|%40)\S*/,
    // DNIs and phone and card numbers, however they are grouped.
    /\d(?:[^a-z\d]{0,3}\d){3,}/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'gi',
);

const cleanException = (exception: Exception): Exception => ({
  type: exception.type?.replace(PERSONAL, '[removed]'),
  value: exception.value?.replace(PERSONAL, '[removed]'),
  mechanism: exception.mechanism && { ...exception.mechanism, data: undefined },
  stacktrace: {
    frames: exception.stacktrace?.frames
      // The SDK takes a message's later lines for frames; real ones have a position.
      ?.filter(frame => frame.colno !== undefined)
      .map(frame => ({
        function: frame.function,
        filename: frame.filename?.replace(/[?#].*/, ''),
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
  },
});

/**
 * Copies what says where the code failed, and nothing else. So the user,
 * breadcrumbs, addresses and whatever a later SDK adds all stay on the device.
 */
export function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(cleanException) },
    contexts: {
      os: os && { name: os.name, version: os.version },
      device: device && { family: device.family, model: device.model },
    },
  };
}
