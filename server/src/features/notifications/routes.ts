import { mailProblemSchema } from '@crew/core/mail/problems';
import { pageOf, wholePage } from '@crew/core/paging';
import type { Context } from '../../context';
import { managersOnly, type Api } from '../../http/api';
import { listMailProblems } from '../../mail/problems';

export function notificationRoutes(api: Api, { store, now }: Context): void {
  api.get(
    '/mail-problems',
    { config: managersOnly, schema: { response: { 200: pageOf(mailProblemSchema) } } },
    async ({ actor }) => wholePage(await listMailProblems(store.db, actor.orgId, now())),
  );
}
