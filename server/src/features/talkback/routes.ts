import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { serveInbox } from './inbox-routes';
import { serveMessages } from './message-routes';
import { serveThreads } from './thread-routes';
import { serveConfirmLinks } from './reach/confirm-page';
import { serveReach } from './reach/routes';

export function serveTalkback(api: Api, context: Context): void {
  serveMessages(api, context);
  serveInbox(api, context);
  serveThreads(api, context);
  serveReach(api, context);
  serveConfirmLinks(api, context);
}
