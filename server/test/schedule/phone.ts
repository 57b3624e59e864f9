import { randomUUID } from 'node:crypto';
import { Outbox } from '@crew/core/outbox/outbox';
import { Refusal } from '@crew/core/refusal';
import { pendingAdd, pendingEdit, pendingPush, withPendingEdits } from '@crew/core/schedule/pending';
import { sendEditRun } from '@crew/core/schedule/sending';
import { expect } from 'vitest';
import { memoryStorage, startTimer } from '../../../core/test/outbox/support';
import type { ShowDay } from './show-day';

/** A production manager's phone: the real outbox, and the schedule as it was last fetched. */
export class Phone {
  storage = memoryStorage();
  outbox: Outbox;
  saved = [];
  author;
  answersToLose = 0;
  calls = 0;
  clock = 0;
  kind = {
    name: 'schedule-edit',
    lane: () => 'schedule',
    goesStale: true,
    timeoutMs: null,
    sendTogether: (edits) => sendEditRun(edits, (run) => this.post(run)),
  };

  constructor(
    public server,
    public person,
    public day: ShowDay,
  ) {}

  static async of(server, person, day: ShowDay) {
    const phone = new Phone(server, person, day);
    phone.author = { orgId: day.pm.orgId, userId: (await person.get('/me')).user.id };
    phone.saved = await day.items();
    await phone.restart();
    return phone;
  }

  async post(edits) {
    this.calls += 1;
    // Longer than posts merge for, as on a weak link.
    this.server.clock.advance({ seconds: 11 });
    const { status, body } = await this.person.attempt('POST', `${this.day.path}/schedule-edits`, { edits });
    if (this.answersToLose-- > 0) throw new Error('No answer');
    if (status >= 400) throw new Refusal(status, body.message);
    return body;
  }

  async restart() {
    this.outbox?.stop();
    this.outbox = new Outbox({
      kinds: [this.kind],
      storage: this.storage,
      now: () => this.clock,
      startTimer: (task) => startTimer(task, 0),
      onChange() {},
    });
    await this.outbox.refresh();
  }

  get waiting(): any[] {
    return this.outbox.entries.filter(({ refusal }) => !refusal).map(({ payload }) => payload);
  }

  get shown() {
    return withPendingEdits(this.saved, this.waiting);
  }

  item(label: string) {
    return this.shown.find((item) => item.label === label);
  }

  async queue(edit) {
    await this.outbox.add(this.kind, randomUUID(), edit);
    return edit;
  }

  add(label: string, startsAt: string) {
    return this.queue(pendingAdd(this.author, this.day.show.id, { label, startsAt }, randomUUID()));
  }

  edit(item, fields) {
    return this.queue(pendingEdit(item, fields, randomUUID()));
  }

  push(item, minutes: number, reason?: string) {
    return this.queue(
      pendingPush(this.day.show.id, this.shown, { fromItemId: item.id, minutes, reason }, randomUUID()),
    );
  }

  async findSignal(answersToLose = 0) {
    this.answersToLose = answersToLose;
    this.outbox.setConnected(true);
    await expect.poll(() => this.waiting, { interval: 5, timeout: 20_000 }).toEqual([]);
    this.outbox.setConnected(false);
    this.saved = await this.day.items();
  }
}
