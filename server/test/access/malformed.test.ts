import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { JSON_LIMIT_BYTES } from '../../src/http/large-bodies';
import { NESTING_LIMIT } from '../../src/parse-input';
import { SOCKET_PAYLOAD_LIMIT_BYTES } from '../../src/realtime/sockets';
import { Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';
import { CALLS, OK, prepare, send } from './calls';
import { createCast, Scene } from './scene';

const server = await serverForFile({ now: '2027-03-10T12:00:00Z' });
const cast = await createCast(server);
const { paths } = await cast.owner.get('/openapi.json');

const VARIANTS_A_CALL = 30;
const AWKWARD = [
  ...[null, true, [], {}, [null], { length: 1 }],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    "'; drop table shows; --",
    '%',
    '"*',
    '\ufdfa'.repeat(120),
    'x'.repeat(20_000),
  ],
  ...[
    '2027-02-30',
    '1970-01-01',
    '2199-12-31',
    '1970-01-01T00:00:00+14:00',
    '2199-12-31T23:59:59-12:00',
    'constructor',
  ],
];

/** The body with each of its values in turn, at any depth, replaced by `value`. */
function* withEachReplaced(body, value) {
  yield value;
  if (typeof body !== 'object' || body === null) return;
  for (const key of Object.keys(body)) {
    for (const inner of withEachReplaced(body[key], value))
      yield Object.assign(structuredClone(body), { [key]: inner });
  }
}

function* variantsOf(call, prepared) {
  const [method, route] = call.name.split(' ');
  const parameters = paths[`/api${route}`]?.[method.toLowerCase()].parameters ?? [];
  for (const value of AWKWARD) {
    if (prepared.body) for (const body of withEachReplaced(prepared.body, value)) yield { ...prepared, body };
    const text = encodeURIComponent(String(value).toWellFormed().slice(0, 900));
    for (const { name, in: place } of parameters) {
      const [path, query] = prepared.path.split('?');
      const others = new URLSearchParams(query);
      others.delete(name);
      yield {
        ...prepared,
        path: place === 'query' ? `${path}?${others}&${name}=${text}` : route.replace(/{\w+}/g, text),
      };
    }
  }
}

it.each(CALLS.filter(({ name }) => name !== 'POST /auth/sign-out'))(
  '$name never fails on malformed input',
  async (call) => {
    const variants = [...variantsOf(call, await prepare(call, new Scene(cast)))];
    const caller = call.answers.at(-1) === OK ? cast.owner : cast.crew;
    const size = Math.min(variants.length, VARIANTS_A_CALL);
    const [sample] = fc.sample(fc.shuffledSubarray(variants, { minLength: size, maxLength: size }), {
      seed: 7,
      numRuns: 1,
    });
    const failures = [];
    for (const variant of sample) {
      const { status, body } = await send(caller, variant);
      // A route that is a page says why in a page.
      const saysWhy = typeof body === 'string' ? body.includes('<h1>') : typeof body?.message === 'string';
      if (status >= 500 || (status !== OK && !saysWhy))
        failures.push([status, JSON.stringify(variant).slice(0, 300)]);
    }
    expect(failures).toEqual([]);
  },
);

it.each([
  ['broken JSON', '{"name":', 'application/json', 422],
  ['deeply nested JSON', '['.repeat(200_000) + ']'.repeat(200_000), 'application/json', 422],
  ['a poisoned prototype', '{"__proto__":{"name":"x"}}', 'application/json', 422],
  ['another type', '<venue/>', 'application/xml', 422],
  ['a body past the limit', JSON.stringify({ name: 'x'.repeat(JSON_LIMIT_BYTES) }), 'application/json', 413],
])('refuses %s with a message', async (_name, body, type, status) => {
  const headers = { authorization: `Bearer ${cast.owner.token}`, 'content-type': type };
  const response = await fetch(`${server.url}/api/venues`, { method: 'POST', headers, body });
  expect([response.status, await response.json()]).toEqual([status, { message: expect.any(String) }]);
});

it.each([NESTING_LIMIT, NESTING_LIMIT + 1, 100_000])(
  'JSON that is %i levels deep meets the same limit in a body and in a socket event',
  async (levels) => {
    const extra = '['.repeat(levels - 1) + ']'.repeat(levels - 1);
    const withExtra = (fields) => JSON.stringify({ ...fields, extra: 0 }).replace(/0}$/, `${extra}}`);
    const { threadId } = await cast.owner.createShow();
    const message = { threadId, clientId: randomUUID(), kind: 'text', body: 'Doors' };

    const headers = { authorization: `Bearer ${cast.owner.token}`, 'content-type': 'application/json' };
    const request = { method: 'POST', headers, body: withExtra(message) };
    const overHttp = await (await fetch(`${server.url}/api/threads/${threadId}/messages`, request)).json();
    // socket.io's client cannot encode the deepest, so this writes the packet itself.
    const { engine } = (await cast.owner.connect()).socket.io;
    engine.write(`27["message",${withExtra(message)}]`);
    const acknowledgement = await new Promise<any>((resolve) =>
      engine.on('data', (text) => text.startsWith('37') && resolve(JSON.parse(text.slice(2))[0])),
    );

    const refusal = { message: `JSON can be nested at most ${NESTING_LIMIT} levels deep` };
    expect([overHttp, acknowledgement]).toMatchObject(
      levels > NESTING_LIMIT
        ? [refusal, { error: { status: 422, ...refusal } }]
        : [{ body: 'Doors' }, { message: { body: 'Doors' } }],
    );
  },
);

it('a socket survives events with no acknowledgement, name or sense, and is closed for an oversized one', async () => {
  const device = await cast.crew.connect();
  for (const event of ['message', 'join', 'constructor', 7]) device.socket.emit(event, Buffer.from('bytes'));
  expect(await device.ask('toString')).toMatchObject({ error: { status: 404 } });
  device.socket.emit('message', 'x'.repeat(SOCKET_PAYLOAD_LIMIT_BYTES));
  await device.closed;
  await expect(new Person(server, { not: 'text' }).connect()).rejects.toMatchObject({
    data: { status: 401 },
  });
});
