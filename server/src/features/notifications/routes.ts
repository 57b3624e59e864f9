import { mailRoutes } from '@crew/core/mail/routes';
import { wholePage } from '@crew/core/paging';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { listMailProblems } from '../../mail/problems';

export function serveNotifications(api: Api, { store, now }: Context): void {
  serve(api, mailRoutes, {
    'GET /mail-problems': async ({ actor }) =>
      wholePage(await listMailProblems(store.db, actor.orgId, now())),
  });
}
