import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { inboxRoutes } from './inbox-routes';
import { messageRoutes } from './message-routes';

export function talkbackRoutes(api: Api, context: Context): void {
  messageRoutes(api, context);
  inboxRoutes(api, context);
}
