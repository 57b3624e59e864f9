import { randomUUID } from 'node:crypto';
import { resolveClockTime } from '@crew/core/time/clock';
import { formatShowTime } from '@crew/core/time/format';

/** Eleven days before the default show, so that nothing is near enough to mail. */
export const NOW = '2027-03-01T12:00:00.000Z';

/** One show and its production manager, with times written as the show's clocks read. */
export class ShowDay {
  constructor(
    public pm,
    public show,
  ) {}

  static async create(server, fields = {}, venueFields = {}) {
    const pm = await server.owner();
    return new ShowDay(pm, await pm.createShow(fields, venueFields));
  }

  get path() {
    return `/shows/${this.show.id}`;
  }

  /** `at('25:00')` is 1:00 AM the morning after. */
  at(time: string) {
    const [hours, minutes] = time.split(':').map(Number);
    const reading = resolveClockTime(hours * 60 + minutes, this.show);
    if (reading.kind !== 'exact') throw new Error(reading.reason);
    return reading.instant;
  }

  /** `add('Doors', '19:00-20:00')` */
  add(label: string, times: string, fields = {}) {
    const [startsAt, endsAt] = times.split('-').map((time) => this.at(time));
    return this.pm.post(`${this.path}/schedule-items`, { label, startsAt, endsAt, ...fields });
  }

  async items() {
    return (await this.pm.get(`${this.path}/schedule-items`)).items;
  }

  /** Edits whatever version is current. */
  async edit(item, fields, person = this.pm) {
    const { version } = (await this.items()).find(({ id }) => id === item.id);
    return person.patch(`/schedule-items/${item.id}`, { ...fields, version });
  }

  retime(item, time: string, person = this.pm) {
    return this.edit(item, { startsAt: this.at(time) }, person);
  }

  push(item, minutes: number, fields = {}) {
    const push = { clientId: randomUUID(), fromItemId: item.id, minutes, ...fields };
    return this.pm.post(`${this.path}/schedule-shifts`, push);
  }

  async change(patch) {
    this.show = await this.pm.patch(this.path, patch);
    return this.show;
  }

  async join(name: string, call = {}) {
    const person = await this.pm.invite(name);
    return Object.assign(person, { assignment: await this.pm.assign(this.show, person, call) });
  }

  /** Such as "19:00-20:00 Doors", in list order. */
  async sheet() {
    return (await this.items()).map(({ label, startsAt, endsAt }) => {
      const times = [startsAt, endsAt].filter(Boolean).map((time) => formatShowTime(time, this.show, 24));
      return `${times.join('-')} ${label}`;
    });
  }

  async calls() {
    const { items } = await this.pm.get(`${this.path}/assignments`);
    return items.map((call) => `${formatShowTime(call.callTime, this.show, 24)} ${call.displayName}`);
  }

  thread() {
    return this.pm.get(`/threads/${this.show.threadId}/messages?limit=200`);
  }

  async posts() {
    return (await this.thread()).messages.filter(({ kind }) => kind === 'system').map(({ body }) => body);
  }

  say(body: string, fields = {}) {
    const message = { clientId: randomUUID(), kind: 'text', body, ...fields };
    return this.pm.post(`/threads/${this.show.threadId}/messages`, message);
  }
}
