import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { MAIL_CHECK_SECONDS, sendDueMail } from '../notifications/mail-queue';
import { inboxRoutes } from './inbox-routes';
import { messageRoutes } from './message-routes';

export function talkbackRoutes(api: Api, context: Context): void {
  messageRoutes(api, context);
  inboxRoutes(api, context);
  if (context.mailer.configured) context.jobs.every(MAIL_CHECK_SECONDS, () => sendDueMail(context));
}
