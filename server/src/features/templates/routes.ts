import { idParams as params } from '@crew/core/fields';
import { pageOf, pageQuery, wholePage } from '@crew/core/paging';
import { importResultSchema } from '@crew/core/sheets/schemas';
import {
  fullTemplateSchema,
  templateInput,
  templatePreviewInput,
  templatePreviewSchema,
  templateSchema,
  templateUseInput,
} from '@crew/core/templates/schemas';
import type { Context } from '../../context';
import { managersOnly as config, noContent, type Api } from '../../http/api';
import { writeAs } from '../shows/lock';
import { previewTemplate } from './preview';
import { applyTemplate, deleteTemplate, listTemplates, readTemplate, saveTemplate } from './service';

export function templateRoutes(api: Api, context: Context): void {
  const { store } = context;

  api.get(
    '/templates',
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(templateSchema) } } },
    ({ actor, query }) => listTemplates(store.db, actor.orgId, query),
  );

  api.post(
    '/templates',
    { config, schema: { body: templateInput, response: { 200: templateSchema } } },
    ({ actor, body }) => writeAs(context, actor, (work) => saveTemplate(work, body)),
  );

  api.get(
    '/templates/:id',
    { config, schema: { params, response: { 200: fullTemplateSchema } } },
    ({ actor, params }) => readTemplate(store.db, actor.orgId, params.id),
  );

  api.delete(
    '/templates/:id',
    { config, schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await writeAs(context, actor, (work) => deleteTemplate(work, params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/templates/:id/previews',
    {
      config,
      schema: {
        params,
        body: templatePreviewInput,
        description: 'What using the template with `removeOthers` would do to each show. Saves nothing.',
        response: { 200: pageOf(templatePreviewSchema) },
      },
    },
    async ({ actor, params, body }) =>
      wholePage(await previewTemplate(store, actor, params.id, body.showIds)),
  );

  api.post(
    '/templates/:id/uses',
    { config, schema: { params, body: templateUseInput, response: { 200: importResultSchema } } },
    ({ actor, params, body }) => applyTemplate(context, actor, params.id, body),
  );
}
