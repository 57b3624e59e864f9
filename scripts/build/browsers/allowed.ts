// Names that `findTooNew` reports and that do no harm. Read every use of a name in the build before adding it.

const IN_PDF_JS = {
  'Its legacy build brings its own': [
    'Promise.try',
    'Promise.withResolvers',
    '.try()',
    '.intersection()',
    '.with()',
  ],
  'Used only where the browser has it': [
    'CompressionStream',
    'DecompressionStream',
    'ImageDecoder',
    'OffscreenCanvas',
    'Uint8Array.fromBase64',
    '.toBase64()',
    '.toHex()',
  ],
  'In its annotation editor, which the app never starts': ['AbortSignal.any'],
  'A name of its own': ['Metadata', '.grow()', '.toArray()'],
};

const IN_THE_APP = {
  'Used only where the browser has it': [
    'DOMError',
    'Error.captureStackTrace',
    'Error.stackTraceLimit',
    'Notification',
    'PerformanceEventTiming',
    'SuppressedError',
    'Temporal',
    'Uint8Array.fromHex',
    'URL.canParse',
    'cancelIdleCallback',
    'cookieStore',
    'document.adoptedStyleSheets',
    'navigation',
    'navigator.connection',
    'navigator.setAppBadge',
    'navigator.share',
    'navigator.userAgentData',
    'navigator.wakeLock',
    'requestIdleCallback',
    '.checkVisibility()',
    '.toHex()',
  ],
  'In parts of libraries that the app never runs in a browser': [
    'AbsoluteOrientationSensor',
    'Accelerometer',
    'ClipboardItem',
    'GravitySensor',
    'Gyroscope',
    'Magnetometer',
    'WebTransport',
    'clearImmediate',
    'setImmediate',
    '.getSetCookie()',
  ],
  'A method of the app or a library': [
    '.alpha()',
    '.bytes()',
    '.captureStackTrace()',
    '.dispose()',
    '.drop()',
    '.handler()',
    '.isError()',
    '.toArray()',
    '.union()',
  ],
};

export function allowedIn(file: string): string[] {
  return Object.values(file.startsWith('pdf') ? IN_PDF_JS : IN_THE_APP).flat();
}
