import { randomUUID } from 'node:crypto';
import { Device } from './device';

export const PASSWORD = 'stage left 42';

/** Someone using the public API. Paths leave out `/api`. */
export class Person {
  name: string;
  email: string;
  memberId: string;
  orgId: string;
  private devices: Device[] = [];

  constructor(
    public server: { url: string; people?: Person[] },
    public token?: string,
  ) {
    server.people?.push(this);
  }

  static async signUp(server, name: string, email = `${randomUUID()}@example.com`) {
    const person = Object.assign(new Person(server), { name, email });
    person.token = (
      await person.post('/auth/sign-up', { email, password: PASSWORD, displayName: name })
    ).token;
    return person;
  }

  fetch(method: string, path: string, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.server.url}/api${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** The status and body, whatever the answer. */
  async attempt(method: string, path: string, body?) {
    const response = await this.fetch(method, path, body);
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson && text ? JSON.parse(text) : text };
  }

  /** The body of a call that must succeed. */
  async call(method: string, path: string, body?) {
    const answer = await this.attempt(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${answer.body.message}`);
    return answer.body;
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body?) => this.call('POST', path, body);
  put = (path: string, body?) => this.call('PUT', path, body);
  patch = (path: string, body?) => this.call('PATCH', path, body);
  delete = (path: string, body?) => this.call('DELETE', path, body);

  upload(path: string, name: string, content, type = 'application/octet-stream') {
    const form = new FormData();
    form.append('file', new Blob([content], { type }), name);
    return this.attempt('POST', path, form);
  }

  async createOrganisation(name = 'Northern Lights Touring') {
    return this.enter(await this.post('/organisations', { name }));
  }

  async accept(code: string) {
    return this.enter(await this.post('/invites/accept', { code }));
  }

  /** A new person who has joined this one's organisation. */
  async invite(name: string, { role = 'crew', department = undefined } = {}) {
    const person = await Person.signUp(this.server, name);
    const { inviteCode } = await this.post('/members', { email: person.email, role, department });
    return person.accept(inviteCode);
  }

  /** A new local hand who has joined with this day pass. */
  async admit({ code }: { code: string }, displayName: string, fields = {}) {
    const hand = new Person(this.server);
    hand.enter(await hand.post('/day-passes/accept', { code, displayName, ...fields }));
    return hand;
  }

  createVenue(fields = {}) {
    return this.post('/venues', {
      name: 'Harbour Hall',
      city: 'Chicago',
      addressText: '1 Pier Road',
      timezone: 'America/Chicago',
      ...fields,
    });
  }

  /** By default on Fri Mar 12 2027, at a new venue in Chicago. */
  async createShow(fields: Record<string, unknown> = {}, venueFields = {}) {
    const venueId = fields.venueId ?? (await this.createVenue(venueFields)).id;
    return this.post('/shows', { date: '2027-03-12', status: 'confirmed', ...fields, venueId });
  }

  assign(show, person: { memberId: string }, fields = {}) {
    const call = 'follows' in fields ? {} : { callTime: `${show.date}T14:00:00Z` };
    return this.post(`/shows/${show.id}/assignments`, {
      memberId: person.memberId,
      role: 'Stagehand',
      ...call,
      ...fields,
    });
  }

  /** Opens a socket. A refused handshake throws an error whose `data` has the status. */
  async connect(since?: unknown) {
    const device = new Device(this.server.url, this.token, since);
    this.devices.push(device);
    await device.connected;
    return device;
  }

  disconnect() {
    for (const device of this.devices.splice(0)) device.socket.close();
  }

  private enter({ token, member }) {
    return Object.assign(this, { token, memberId: member.id, orgId: member.orgId });
  }
}
