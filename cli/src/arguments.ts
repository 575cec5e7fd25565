import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** A parser for Commander, which then names the argument in the complaint. */
export function checkedBy(schema: z.ZodType<string>): (typed: string) => string {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
  };
}
