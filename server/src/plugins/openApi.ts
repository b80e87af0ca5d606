import swagger, { type SwaggerTransform } from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { errorResponseSchema } from '../common/errors.ts';
import { getAccessLevel } from './access.ts';

/** Adds the route's access level and the common error response to its OpenAPI operation. */
const describeRoute: SwaggerTransform = document => {
  const accessLevel = getAccessLevel(document.route.config);
  const schema = {
    ...document.schema,
    'x-access': accessLevel,
    security: accessLevel === 'public' ? [] : [{ bearerToken: [] }],
    response: {
      ...(document.schema.response as object),
      default: errorResponseSchema,
    },
  };
  return jsonSchemaTransform({ ...document, schema });
};

export const openApiPlugin = fastifyPlugin(async app => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lovage API', version: '1.0.0' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
});
