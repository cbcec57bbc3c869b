import type { ErrorEvent } from '@sentry/react-native';

// A message from a library can quote its input: double-quoted text, a URI, an email or a token.
const SENSITIVE_TEXT_PATTERN = /".*"|\S+:\/\/\S+|\S+@\S+|Bearer \S+|eyJ[\w.-]+/gs;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(SENSITIVE_TEXT_PATTERN, '[redacted]');
}

/** Rebuilds `event` from an allowlist, so that a field that the SDK adds later is not sent. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    fingerprint: event.fingerprint,
    message: redactText(event.message),
    tags: { recordType: event.tags?.recordType, errorCode: event.tags?.errorCode },
    contexts: { os: event.contexts?.os },
    user: event.user && { id: event.user.id },
    exception: event.exception && {
      values: event.exception.values?.map(({ type, value, stacktrace, mechanism }) => ({
        type,
        value: redactText(value),
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}
