import { MAIL_KEPT_HOURS, type MailProblem } from '@crew/core/mail/problems';
import { later } from '@crew/core/time/instants';
import { LRUCache } from 'lru-cache';
import { publish } from '../realtime/publish';
import { rooms } from '../realtime/signals';
import type { Db, Store, Tx } from '../store/store';
import type { MailFailure } from './failure';

export interface Recipient {
  to: string;
  /** The organisation that the mail is sent for, where it is one organisation's business alone. */
  orgId?: string;
}

const LOG_AGAIN_MS = 60_000;

function publishProblems(tx: Tx, changed: { orgId: string }[]): void {
  const to = [...new Set(changed.map(({ orgId }) => rooms.managers(orgId)))];
  if (to.length > 0) publish(tx, to, { subject: 'mail-problems' });
}

/** Tells the operator, in the log, and production managers, in the app, that mail is failing. */
export class MailProblems {
  // An outage fails every queued mail in the same way.
  private readonly logged = new LRUCache<string, true>({ max: 100, ttl: LOG_AGAIN_MS });

  constructor(private readonly store: Store) {}

  async record({ to, orgId }: Recipient, { kind, code, message }: MailFailure): Promise<void> {
    const line = `Mail was not sent${code ? ` (${code})` : ''}. ${message}`;
    if (!this.logged.has(line)) console.error(new Date().toISOString(), line);
    this.logged.set(line, true, { noUpdateTTL: true });

    const members = await this.store.db
      .selectFrom('members')
      .select(['id as memberId', 'orgId'])
      .where((eb) => eb.and(orgId ? { orgId, email: to } : { email: to }))
      .where('status', '!=', 'removed')
      .orderBy('id')
      .execute();
    if (members.length === 0) return;
    await this.store.write(async (tx) => {
      const problem = { kind, code, failedAt: tx.now };
      await tx.db
        .insertInto('mailProblems')
        .values(members.map((member) => ({ ...member, ...problem })))
        .onConflict((known) => known.column('memberId').doUpdateSet(problem))
        .execute();
      publishProblems(tx, members);
    });
  }

  /** A mail that was taken shows that its address, its organisation's allowance and the mail server all work. */
  async clear({ to, orgId = '' }: Recipient): Promise<void> {
    const solved = await this.store.db
      .selectFrom('mailProblems')
      .innerJoin('members', 'members.id', 'mailProblems.memberId')
      .select(['memberId', 'mailProblems.orgId'])
      .where((eb) =>
        eb.or([
          eb('kind', 'in', ['away', 'refused']),
          eb('kind', '=', 'limit').and('mailProblems.orgId', '=', orgId),
          eb('kind', '!=', 'limit').and('members.email', '=', to),
        ]),
      )
      .execute();
    if (solved.length === 0) return;
    await this.store.write(async (tx) => {
      const memberIds = solved.map(({ memberId }) => memberId);
      await tx.db.deleteFrom('mailProblems').where('memberId', 'in', memberIds).execute();
      publishProblems(tx, solved);
    });
  }
}

export function listMailProblems(db: Db, orgId: string, now: Date): Promise<MailProblem[]> {
  return db
    .selectFrom('mailProblems')
    .innerJoin('members', 'members.id', 'mailProblems.memberId')
    .select(['memberId', 'displayName', 'kind', 'code', 'failedAt'])
    .where('mailProblems.orgId', '=', orgId)
    .where('members.status', '!=', 'removed')
    .where('failedAt', '>', later(now, { hours: -MAIL_KEPT_HOURS }))
    .orderBy('members.sortName')
    .execute();
}
