import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { serveInbox } from './inbox-routes';
import { serveMessages } from './message-routes';

export function serveTalkback(api: Api, context: Context): void {
  serveMessages(api, context);
  serveInbox(api, context);
}
