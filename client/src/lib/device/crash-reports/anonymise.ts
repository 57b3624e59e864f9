import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

// An error's message can quote anything a person typed. These wordings name only code.
const CODE_FAULT = new RegExp(
  [
    "^Cannot read propert(y '[\\w$]+' of (undefined|null)|ies of (undefined|null) \\(reading '[\\w$]+'\\))",
    '^[\\w$.]+ is not (a function|an object|defined|iterable)',
    '^Maximum call stack size exceeded',
    '^Minified React error #\\d+',
  ].join('|'),
);
const SCRIPT_NAME = /[\w.-]+\.(js|bundle|jsbundle)$/;

/** A frame outside the app's scripts is named after the page, whose address can hold an invite code. */
function scriptFrame({ filename, function: name, lineno, colno, in_app }: StackFrame): StackFrame[] {
  const script = filename?.match(SCRIPT_NAME)?.[0];
  return script ? [{ filename: `app:///${script}`, function: name, lineno, colno, in_app }] : [];
}

function anonymiseException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: value?.match(CODE_FAULT)?.[0] ?? '(message withheld)',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(scriptFrame) },
  };
}

/** Builds the report from what is known to be safe, so that a field Sentry adds later stays on the device. */
export function anonymise(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  const userAgent = event.request?.headers?.['User-Agent'];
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
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    request: userAgent ? { headers: { 'User-Agent': userAgent } } : undefined,
    exception: { values: event.exception?.values?.map(anonymiseException) },
  };
}
