// Expo's fetch needs a device. The people that tests create call the server with Node's.
const { runInThisContext } = require('node:vm');

for (const name of ['fetch', 'FormData', 'Blob']) {
  Object.defineProperty(globalThis, name, { value: runInThisContext(name), writable: true });
}

// As with a device's XMLHttpRequest, a request without a body names no content type.
require('axios').defaults.transformRequest.push((body, headers) => {
  if (body === undefined) headers.setContentType(false);
  return body;
});
