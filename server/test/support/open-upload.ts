import { request } from 'node:http';

const HEAD = '--edge\r\nContent-Disposition: form-data; name="file"; filename="mix.wav"\r\n\r\n';
const FOOT = '\r\n--edge--\r\n';

/** An upload written a piece at a time. It states its length only if given the file's size. */
export function openUpload(person, path, sizeBytes?: number) {
  const call = request(`${person.server.url}/api${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${person.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...(sizeBytes && { 'content-length': HEAD.length + sizeBytes + FOOT.length }),
    },
  });
  const status = new Promise((resolve) =>
    call
      .on('response', (response) => resolve(response.resume().statusCode))
      .on('error', () => resolve('cut')),
  );
  call.write(HEAD);
  return { call, status, finish: (bytes) => call.end(Buffer.concat([bytes, Buffer.from(FOOT)])) };
}
