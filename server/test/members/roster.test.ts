import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { Person } from '../support/person';
import { serverForFile, serverForTest } from '../support/vitest-server';

const server = await serverForFile();
const accept = async (code) =>
  (await Person.signUp(server, 'Newcomer')).attempt('POST', '/invites/accept', { code });
const roles = async (pm) =>
  (await pm.get('/members')).items.map((member) => `${member.displayName}: ${member.role}`);

describe('invites', () => {
  it('work once, however the code is typed, and even when two people race', async () => {
    const owner = await server.owner();
    const { inviteCode, id } = await owner.post('/members', {
      email: 'sam@example.com',
      role: 'pm',
      department: 'Audio',
    });
    const typed = `${inviteCode.slice(0, 5)} - ${inviteCode.slice(5)}`.toLowerCase();
    const answers = await Promise.all([accept(typed), accept(typed)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    const { member, token } = answers.find(({ status }) => status === 200).body;
    expect(member).toMatchObject({ id, status: 'active', role: 'pm', department: 'Audio', inviteCode: null });
    expect(decodeJwt(token)).toMatchObject({ orgId: owner.orgId, role: 'pm' });
  });

  it('end after 14 days, when resent and when revoked', async () => {
    const owner = await server.owner();
    const first = await owner.post('/members', { email: 'sam@example.com', role: 'crew' });
    server.clock.advance({ days: 14 });
    expect((await accept(first.inviteCode)).status).toBe(422);
    const second = await owner.post(`/members/${first.id}/invite`);
    const third = await owner.post(`/members/${first.id}/invite`);
    expect((await accept(second.inviteCode)).status).toBe(422);
    await owner.delete(`/members/${first.id}`);
    expect((await accept(third.inviteCode)).status).toBe(422);
  });

  it('are not spent by someone who is already a member, and never make an owner', async () => {
    const owner = await server.owner();
    const { inviteCode } = await owner.post('/members', { email: 'sam@example.com', role: 'crew' });
    expect((await owner.attempt('POST', '/invites/accept', { code: inviteCode })).body.message).toMatch(
      /already a member/,
    );
    expect((await owner.attempt('POST', '/members', { email: 'SAM@example.com', role: 'crew' })).status).toBe(
      422,
    );
    expect(
      (await owner.attempt('POST', '/members', { email: 'boss@example.com', role: 'owner' })).status,
    ).toBe(422);
    expect((await accept(inviteCode)).status).toBe(200);
  });
});

describe('roles', () => {
  it.each([
    ['removing a PM', 'pm', 'DELETE', undefined, 422],
    ['making a PM crew', 'pm', 'PATCH', { role: 'crew' }, 422],
    ['removing crew, who saw none,', 'crew', 'DELETE', undefined, 200],
  ])('after %s a pending invite code answers as it should', async (_name, role, method, body, status) => {
    const owner = await server.owner();
    const { memberId } = await owner.invite('Alex', { role });
    const { inviteCode } = await owner.post('/members', { email: 'way.back@example.com', role: 'pm' });
    await owner.call(method, `/members/${memberId}`, body);
    expect((await accept(inviteCode)).status).toBe(status);
  });

  it('removal ends calls and sockets at once, and the person can be invited back', async () => {
    const owner = await server.owner();
    const crew = await owner.invite('Sam');
    const device = await crew.connect();
    await owner.delete(`/members/${crew.memberId}`);

    await device.closed;
    await expect(crew.connect()).rejects.toMatchObject({ data: { status: 403, reason: 'not-a-member' } });
    expect(await crew.attempt('GET', '/venues')).toMatchObject({
      status: 403,
      body: { reason: 'not-a-member' },
    });
    expect(await crew.get('/me')).toMatchObject({ member: null, organisation: null, memberships: [] });

    await crew.accept((await owner.post('/members', { email: crew.email, role: 'crew' })).inviteCode);
    expect((await crew.attempt('GET', '/venues')).status).toBe(200);
  });

  it('a message that overtakes the closing of its socket is refused', async () => {
    const owner = await server.owner();
    const { threadId } = await owner.createShow();
    const pm = await owner.invite('Alex', { role: 'pm' });
    const device = await pm.connect();
    const send = () => device.ask('message', { threadId, clientId: randomUUID(), kind: 'text', body: 'Hi' });
    // Written directly, so that no signal closes the socket.
    const { db } = server.context.store;

    await db.updateTable('members').set({ status: 'removed' }).where('id', '=', pm.memberId).execute();
    expect(await send()).toMatchObject({ error: { status: 403 } });
    await db.deleteFrom('sessions').where('id', '=', decodeJwt<{ sid: string }>(pm.token).sid).execute();
    expect(await send()).toMatchObject({ error: { status: 401 } });
  });

  it("rights follow the database, not the token's role", async () => {
    const owner = await server.owner();
    const pm = await owner.invite('Alex', { role: 'pm' });
    const device = await pm.connect();
    await owner.patch(`/members/${pm.memberId}`, { role: 'crew' });
    await device.closed;
    expect((await pm.attempt('GET', '/members')).status).toBe(403);
  });

  it('nobody removes or demotes the owner, who alone hands over', async () => {
    const owner = await server.owner('Pat');
    const pm = await owner.invite('Alex', { role: 'pm' });
    for (const person of [owner, pm]) {
      expect((await person.attempt('DELETE', `/members/${owner.memberId}`)).status).toBe(403);
      expect((await person.attempt('PATCH', `/members/${owner.memberId}`, { role: 'crew' })).status).toBe(
        403,
      );
    }
    expect((await pm.attempt('POST', `/members/${pm.memberId}/ownership`)).status).toBe(403);
    await owner.post(`/members/${pm.memberId}/ownership`);
    expect(await roles(owner)).toEqual(['Alex: owner', 'Pat: pm']);
  });

  it('two handovers at once leave one owner', async () => {
    const owner = await server.owner();
    const heirs = [await owner.invite('Alex'), await owner.invite('Blake')];
    await Promise.all(heirs.map((heir) => owner.attempt('POST', `/members/${heir.memberId}/ownership`)));
    expect((await roles(owner)).filter((line) => line.endsWith('owner'))).toHaveLength(1);
  });
});

it('NEW_ORGANISATIONS=off allows the first organisation, then invited people only', async () => {
  const closed = await serverForTest({ env: { NEW_ORGANISATIONS: 'off' } });
  const owner = await closed.owner();
  await expect(closed.owner()).rejects.toThrow(/403 This server takes no new organisations/);
  expect((await owner.invite('Sam')).orgId).toBe(owner.orgId);
});
