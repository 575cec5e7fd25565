import { z } from 'zod';
import { visibleText } from './pasted-text';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isEmpty = (value: unknown): boolean =>
  typeof value === 'string' ? visibleText(value) === '' : value === null || value === undefined;

/** An empty list is not blank, since it says that there are none. */
const isBlank = (value: unknown): boolean =>
  isRecord(value) ? Object.values(value).every(isEmpty) : isEmpty(value);

/**
 * The input without its optional fields that are null or empty, at any depth, so that they mean
 * the same as absent ones. Every request passes through it: a schema need only say `.optional()`.
 */
export function withoutBlanks(schema: z.core.$ZodType, input: unknown): unknown {
  if (typeof input !== 'object') return input;
  if (schema instanceof z.ZodObject) {
    if (!isRecord(input)) return input;
    const fields: Partial<Record<string, z.ZodType>> = schema.shape;
    const kept: Record<string, unknown> = {};
    for (const [name, value] of Object.entries(input)) {
      const field = Object.hasOwn(fields, name) ? fields[name] : undefined;
      if (field && isBlank(value) && field.safeParse(undefined).success) continue;
      kept[name] = field ? withoutBlanks(field, value) : value;
    }
    return kept;
  }
  if (schema instanceof z.ZodArray) {
    return Array.isArray(input) ? input.map((item) => withoutBlanks(schema.element, item)) : input;
  }
  if (schema instanceof z.ZodUnion) {
    return schema.options.reduce<unknown>((value, option) => withoutBlanks(option, value), input);
  }
  if (schema instanceof z.ZodPipe) return withoutBlanks(schema.in, input);
  const isWrapper = schema instanceof z.ZodOptional || schema instanceof z.ZodNullable;
  return isWrapper ? withoutBlanks(schema.unwrap(), input) : input;
}
