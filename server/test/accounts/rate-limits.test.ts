import { expect, it } from 'vitest';
import { PASSWORD, Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ env: { RATE_LIMITS: 'on' } });
const stranger = new Person(server);

async function statusesOf(count, call) {
  const statuses = [];
  for (let index = 0; index < count; index += 1) statuses.push((await call()).status);
  return statuses;
}

it('lets 100 crew behind one address join and sign in at once', async () => {
  const owner = await server.owner();
  const crew = await Promise.all(Array.from({ length: 100 }, (_, index) => owner.invite(`Hand ${index}`)));
  const answers = await Promise.all(
    crew.flatMap(({ email }) => [
      stranger.attempt('POST', '/auth/sign-in', { email, password: PASSWORD }),
      stranger.attempt('POST', '/auth/code', { email }),
    ]),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200, 204]));
});

it('stops guesses at a password, but never counts the right one', async () => {
  const { email } = await server.owner();
  const signIn = (password) => () => stranger.attempt('POST', '/auth/sign-in', { email, password });
  expect(await statusesOf(12, signIn(PASSWORD))).toEqual(Array(12).fill(200));
  expect(await statusesOf(11, signIn('a guess'))).toEqual([...Array(10).fill(401), 429]);
});

it('stops a flood of codes to one address', async () => {
  const ask = () => stranger.attempt('POST', '/auth/code', { email: 'target@example.com' });
  expect(await statusesOf(6, ask)).toEqual([...Array(5).fill(204), 429]);
});

it('stops guesses at invite codes', async () => {
  const person = await Person.signUp(server, 'Guesser');
  const guess = () => person.attempt('POST', '/invites/accept', { code: 'AAAAAAAAAA' });
  expect(await statusesOf(21, guess)).toEqual([...Array(20).fill(422), 429]);
});
