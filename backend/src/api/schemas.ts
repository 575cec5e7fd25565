import { withoutBlanks } from '@delivery-ops/domain';
import fastJson, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { invalidInput } from '../core/errors';
import { JsonText } from '../core/json-text';

const MAX_REPORTED_PROBLEMS = 20;

/** Makes Fastify parse requests with the route table's schemas, and write only declared fields. */
export function useZodSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'input' }) => (input: unknown) => {
    const given = httpPart === 'headers' ? input : withoutBlanks(schema, input ?? {});
    const parsed = schema.safeParse(given);
    if (parsed.success) return { value: parsed.data };
    const problems = parsed.error.issues
      .slice(0, MAX_REPORTED_PROBLEMS)
      .map(({ path, message }) => ({ field: path.join('.') || httpPart, message }));
    return { error: invalidInput(...(problems as Parameters<typeof invalidInput>)) };
  });

  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        serializerOf(schema)(reply),
  );
}

const serializers = new Map<z.ZodType, (reply: unknown) => string>();

/** Compiled on first use, which keeps start-up short. */
export function serializerOf(schema: z.ZodType): (reply: unknown) => string {
  const serialize = serializers.get(schema) ?? compileSerializer(schema);
  serializers.set(schema, serialize);
  return serialize;
}

function compileSerializer(schema: z.ZodType): (reply: unknown) => string {
  const serialize = fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);
  return (reply) => (reply instanceof JsonText ? reply.text : serialize(reply));
}
