import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a response and drops its undeclared fields. The type provider's own
 * serializer encodes, and zod compiles a schema for parsing only.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  const compiledSchema = z.compile(schema);
  return response => JSON.stringify(compiledSchema.parse(response));
};
