import { z } from 'zod';

export const statusOfError = {
  invalid_input: 400,
  unauthenticated: 401,
  no_admin_access: 403,
  forbidden: 403,
  over_limit: 403,
  not_found: 404,
  /** The action does not apply to the record's status. */
  wrong_state: 409,
  /** The action applies, but something stands in its way. */
  blocked: 409,
  stale_version: 409,
  already_assigned: 409,
  id_taken: 409,
  key_reused: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  provider_unreachable: 503,
  unavailable: 503,
} as const;

export type FailureCode = keyof typeof statusOfError;

export const failure = z.object({
  code: z.enum(Object.keys(statusOfError) as FailureCode[]),
  message: z.string().describe('Fit to show to a person'),
  details: z
    .array(
      z.object({
        field: z.string(),
        message: z.string(),
        choices: z.array(z.string()).optional().describe('The values to pick from'),
      }),
    )
    .optional(),
});
export type Failure = z.infer<typeof failure>;
