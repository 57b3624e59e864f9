import { setTimeout as sleep } from 'node:timers/promises';
import { MAIL_KEPT_HOURS } from '@crew/core/mail/problems';
import { later } from '@crew/core/time/instants';
import type { UpdateQueryBuilder, UpdateResult } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { logFault } from '../../faults';
import { MailFailure } from '../../mail/failure';
import { ORGANISATION_MAIL } from '../../mail/mailer';
import type { MailProblems } from '../../mail/problems';
import type { Tables } from '../../store/tables';
import { publishReach } from './deliveries';
import { MAIL_RETRY_SECONDS } from './mail-queue';
import { mayOrganisationMail } from './mail-rights';
import { composeMail, type QueuedMail } from './mail-text';

const CHECK_SECONDS = 2;
/** Lanes end when nothing is due, so they add up only while the mail server keeps them waiting. */
const NEW_LANES_PER_CHECK = 3;
const LANES_PER_ORGANISATION = 12;
const LONGEST_RETRY_SECONDS = 15 * 60;
const AT_ONCE_WAIT_MS = 8_000;
const STOP_WAIT_MS = 5_000;

type Outcome = 'taken' | 'unwanted' | MailFailure;
type Tools = Pick<Context, 'store' | 'limiter' | 'mailer' | 'settings' | 'tokens' | 'now'>;

/**
 * Empties the mail queue. Each organisation has lanes of its own and a member takes one lane at most, so
 * neither holds up another. Mail leaves the queue only once it is settled: a crash may repeat one, but loses none.
 */
export class MailSender {
  private readonly laneCounts = new Map<string, number>();
  private readonly busyMemberIds = new Set<string>();
  /** The ids of the mail that this process is sending. */
  private readonly held = new Set<string>();
  private readonly running = new Set<Promise<unknown>>();
  private timer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly tools: Tools,
    private readonly problems: MailProblems,
  ) {}

  start(): void {
    this.timer = setInterval(() => void this.track(this.check()), CHECK_SECONDS * 1000);
  }

  /** Sends what is due without waiting for the timer. */
  async flush(): Promise<void> {
    await Promise.all(this.running);
    await this.track(this.check());
    await Promise.all(this.running);
  }

  /** Lets mail that is on its way finish, for a few seconds at most. The rest stays queued. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.timer);
    await Promise.race([Promise.all(this.running), sleep(STOP_WAIT_MS, null, { ref: false })]);
    this.tools.mailer.stop();
    await Promise.all(this.running);
  }

  /** Sends a notification's mail, and answers within a few seconds with how far each member's has got. */
  async sendAtOnce(notificationId: string, memberIds: string[]): Promise<Map<string, 'taken' | 'sending'>> {
    if (memberIds.length === 0) return new Map();
    const queued = await this.tools.store.db
      .selectFrom('queuedMail')
      .selectAll()
      .where('notificationId', '=', notificationId)
      .where('memberId', 'in', memberIds)
      .execute();
    const progress = new Map<string, 'taken' | 'sending'>(
      queued.map(({ memberId }) => [memberId, 'sending']),
    );
    const sending = pLimit(LANES_PER_ORGANISATION).map(queued, async (mail) => {
      if ((await this.attempt(mail).catch(logFault)) === 'taken') progress.set(mail.memberId, 'taken');
      else progress.delete(mail.memberId);
    });
    await Promise.race([this.track(sending), sleep(AT_ONCE_WAIT_MS, null, { ref: false })]);
    return progress;
  }

  private track(task: Promise<unknown>): Promise<unknown> {
    const tracked = task.catch(logFault).finally(() => this.running.delete(tracked));
    this.running.add(tracked);
    return tracked;
  }

  private async check(): Promise<void> {
    const { store, now } = this.tools;
    if (this.held.size > 0) {
      // A slow mail server can outlast a claim, and another process would then send the mail again.
      await store.db
        .updateTable('queuedMail')
        .set({ dueAt: later(now(), { seconds: MAIL_RETRY_SECONDS }) })
        .where('id', 'in', [...this.held])
        .where('dueAt', '<', later(now(), { seconds: MAIL_RETRY_SECONDS / 2 }))
        .execute();
    }
    const waiting = await store.db
      .selectFrom('queuedMail')
      .innerJoin('members', 'members.id', 'queuedMail.memberId')
      .select('members.orgId')
      .distinct()
      .where('dueAt', '<=', now().toISOString())
      .execute();
    for (const { orgId } of waiting) {
      const free = LANES_PER_ORGANISATION - (this.laneCounts.get(orgId) ?? 0);
      for (let lane = 0; lane < Math.min(free, NEW_LANES_PER_CHECK); lane++) {
        this.countLane(orgId, 1);
        void this.track(this.runLane(orgId).finally(() => this.countLane(orgId, -1)));
      }
    }
  }

  private countLane(orgId: string, change: 1 | -1): void {
    this.laneCounts.set(orgId, (this.laneCounts.get(orgId) ?? 0) + change);
  }

  private async runLane(orgId: string): Promise<void> {
    const { store, now } = this.tools;
    while (!this.isStopped) {
      const mail = await store.db
        .selectFrom('queuedMail')
        .innerJoin('members', 'members.id', 'queuedMail.memberId')
        .selectAll('queuedMail')
        .where('members.orgId', '=', orgId)
        .where('dueAt', '<=', now().toISOString())
        .where('memberId', 'not in', ['', ...this.busyMemberIds])
        .where('queuedMail.id', 'not in', ['', ...this.held])
        .orderBy('queuedAt')
        .limit(1)
        .executeTakeFirst();
      if (!mail) return;
      if (this.busyMemberIds.has(mail.memberId)) continue;
      this.busyMemberIds.add(mail.memberId);
      const outcome = await this.attempt(mail).finally(() => this.busyMemberIds.delete(mail.memberId));
      // The rest would fail in the same way, so they wait for the next check.
      if (outcome instanceof MailFailure && (outcome.kind === 'away' || outcome.kind === 'limit')) return;
    }
  }

  /** Answers with nothing when the mail is no longer this process's to send. */
  private async attempt(mail: QueuedMail): Promise<Outcome | undefined> {
    const { store, now } = this.tools;
    const putOff = (seconds: number): UpdateQueryBuilder<Tables, 'queuedMail', 'queuedMail', UpdateResult> =>
      store.db
        .updateTable('queuedMail')
        .set({ dueAt: later(now(), { seconds }) })
        .where('id', '=', mail.id);
    if (this.isStopped) return undefined;
    const claim = await putOff(MAIL_RETRY_SECONDS).where('dueAt', '=', mail.dueAt).executeTakeFirst();
    if (!claim.numUpdatedRows) return undefined;

    this.held.add(mail.id);
    try {
      const outcome = await this.deliver(mail);
      if (outcome instanceof MailFailure && !outcome.isFinal) {
        // The longer a mail has failed, the less often it is tried.
        const waitedSeconds = (now().getTime() - Date.parse(mail.queuedAt)) / 1000;
        const seconds = Math.min(Math.max(waitedSeconds / 4, MAIL_RETRY_SECONDS), LONGEST_RETRY_SECONDS);
        await putOff(Math.round(seconds)).execute();
      } else {
        await this.settle(mail, outcome === 'taken');
      }
      return outcome;
    } finally {
      this.held.delete(mail.id);
    }
  }

  private settle({ id, sendingId, memberId }: QueuedMail, wasTaken: boolean): Promise<void> {
    return this.tools.store.write(async (tx) => {
      if (wasTaken && sendingId) {
        await tx.db
          .updateTable('deliveries')
          .set({ mailedAt: tx.now })
          .where((eb) => eb.and({ sendingId, memberId }))
          .execute();
      }
      await tx.db.deleteFrom('queuedMail').where('id', '=', id).execute();
      if (sendingId) await publishReach(tx, [sendingId]);
    });
  }

  /** Sends nothing to someone who has since turned mail off. */
  private async deliver(queued: QueuedMail): Promise<Outcome> {
    const { store, limiter, mailer, settings, now } = this.tools;
    if (later(queued.queuedAt, { hours: MAIL_KEPT_HOURS }) < now().toISOString()) return 'unwanted';
    const member = await store.db
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'members.userId')
      .select(['users.id as userId', 'users.email', 'members.orgId', 'members.role', 'members.displayName'])
      .where('members.id', '=', queued.memberId)
      .where('members.status', '=', 'active')
      .where('users.mailWhenAway', '=', 1)
      .executeTakeFirst();
    if (!member) return 'unwanted';
    const mail = await composeMail(this.tools, queued, { ...member, memberId: queued.memberId });
    if (!mail || !(await mayOrganisationMail(store.db, settings, member.orgId))) return 'unwanted';

    const { orgId, email: to } = member;
    try {
      await limiter.take(ORGANISATION_MAIL, orgId);
    } catch {
      const failure = new MailFailure('limit');
      await this.problems.record({ to, orgId }, failure);
      return failure;
    }
    try {
      await mailer.deliver({ to, orgId, ...mail });
      return 'taken';
    } catch (failure) {
      await limiter.refund(ORGANISATION_MAIL, orgId);
      return failure as MailFailure;
    }
  }
}
