import { wholePage } from '@crew/core/paging';
import { templateRoutes } from '@crew/core/templates/routes';
import { writeAs } from '../../access/checked-write';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { previewTemplate } from './preview';
import { applyTemplate, deleteTemplate, listTemplates, readTemplate, saveTemplate } from './service';

export function serveTemplates(api: Api, context: Context): void {
  const { store } = context;

  serve(api, templateRoutes, {
    'GET /templates': ({ actor, query }) => listTemplates(store.db, actor.orgId, query),

    'POST /templates': ({ actor, body }) => writeAs(context, actor, (write) => saveTemplate(write, body)),

    'GET /templates/:id': ({ actor, params }) => readTemplate(store.db, actor.orgId, params.id),

    'DELETE /templates/:id': ({ actor, params }) =>
      writeAs(context, actor, (write) => deleteTemplate(write, params.id)),

    'POST /templates/:id/previews': async ({ actor, params, body }) =>
      wholePage(await previewTemplate(store, actor, params.id, body.showIds)),

    'POST /templates/:id/uses': ({ actor, params, body }) => applyTemplate(context, actor, params.id, body),
  });
}
