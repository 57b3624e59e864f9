// Expo's fetch needs a device. The people that tests create call the server with Node's.
const { runInThisContext } = require('node:vm');

for (const name of ['FormData', 'Blob']) {
  Object.defineProperty(globalThis, name, { value: runInThisContext(name), writable: true });
}

// Compiling the app can block a worker for longer than the server keeps an idle connection, so none is reused.
const nodeFetch = runInThisContext('fetch');
Object.defineProperty(globalThis, 'fetch', {
  value: (url, init) => nodeFetch(url, { ...init, headers: { ...init?.headers, connection: 'close' } }),
  writable: true,
});
require('axios').defaults.headers.common.Connection = 'close';

// As with a device's XMLHttpRequest, a request without a body names no content type.
require('axios').defaults.transformRequest.push((body, headers) => {
  if (body === undefined) headers.setContentType(false);
  return body;
});
