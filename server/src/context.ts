import type { Tokens } from './access/tokens';
import type { DataFolder } from './data-folder';
import type { MailSender } from './features/notifications/mail-sender';
import type { Jobs } from './jobs';
import type { Mailer } from './mail/mailer';
import type { RateLimiter } from './rate-limiter';
import type { ChangeLog } from './realtime/change-log';
import type { Presence } from './realtime/presence';
import type { Settings } from './settings';
import type { Store } from './store/store';

/** What a running server gives its features. */
export interface Context {
  settings: Settings;
  folder: DataFolder;
  now: () => Date;
  store: Store;
  tokens: Tokens;
  mailer: Mailer;
  mailSender: MailSender;
  limiter: RateLimiter;
  presence: Presence;
  changeLog: ChangeLog;
  jobs: Jobs;
}

/** What notifying needs beyond the transaction, whose signals reach the devices. */
export type NotifyChannels = Pick<Context, 'mailer'>;
