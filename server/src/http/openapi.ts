import { refusalBodySchema } from '@crew/core/refusal';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };

/** Describes every route added after this, from its zod schemas. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Crew Manager', version: manifest.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: ({ schema, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          hide: !rest.url.startsWith('/api/'),
          security: rest.route.config?.access === 'public' ? [] : [{ token: [] }],
          response: { ...(schema?.response as object | undefined), default: refusalBodySchema },
        },
      }),
  });
  app.get('/api/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
