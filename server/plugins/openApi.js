import swagger from '@fastify/swagger';
import createPlugin from 'fastify-plugin';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import * as z from 'zod';

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .describe(
    'An error. `message` and the values of `fields` are meant for users.',
  );

function describeRoute({schema, url, route, ...document}) {
  const {access, statusCode} = route.config;
  return jsonSchemaTransform({
    ...document,
    url,
    schema: {
      ...schema,
      tags: [url.split('/')[1]],
      description: access.isPublic
        ? 'Needs no token.'
        : `Roles: ${access.roles.join(', ')}.`,
      security: access.isPublic ? [] : [{bearerToken: []}],
      response: {
        [statusCode]: z.unknown().describe('Success'),
        default: errorSchema,
      },
    },
  });
}

/** Collects the route schemas into the document that `server.swagger()` returns. */
export default createPlugin(async function registerOpenApi(server) {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Curashift API', version: '1.0.0'},
      components: {
        securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: describeRoute,
  });
});
