import { isIP } from 'node:net';
import { defaultRateLimits } from '@delivery-ops/backend/core/settings';
import { defaultCallLimits } from '@delivery-ops/backend/providers/payments';
import { currencyCode, SECOND } from '@delivery-ops/domain';
import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const secureUrl = z
  .url({ protocol: /^https?$/, error: 'Use an address such as https://example.com' })
  .refine((value) => {
    if (!URL.canParse(value)) return true;
    const { protocol, hostname } = new URL(value);
    return protocol === 'https:' || LOOPBACK.test(hostname);
  }, 'Use https: plain http is for loopback addresses only');

const origin = secureUrl
  .refine((value) => /^https?:\/\/[^/?#@]+\/?$/i.test(value), 'Leave out the path')
  .transform((value) => new URL(value).origin);

const isTileTemplate = (value: string): boolean =>
  /^https?:\/\/[\w.:-]+\//i.test(value) && value.match(/{.*?}/g)?.sort().join('') === '{x}{y}{z}';

const tileTemplate = secureUrl.refine(
  isTileTemplate,
  'Use one host, and an address such as https://tiles.example.com/{z}/{x}/{y}.png',
);

const wholeNumber = (least: number, most: number): z.ZodType<number> => {
  const error = `Use a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
};

const timeZone = z.string().transform((name, context) => {
  try {
    if (/^[a-z]/i.test(name)) {
      return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    }
  } catch {
    // An unknown name is reported below, like an offset.
  }
  context.addIssue('Use a zone name such as Africa/Lagos');
  return z.NEVER;
});

const isNetwork = (entry: string): boolean =>
  isIP(entry) > 0 || z.union([z.cidrv4(), z.cidrv6()]).safeParse(entry).success;

const networkList = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .refine((list) => list.every(isNetwork), 'Use addresses or ranges, such as 127.0.0.1,10.0.0.0/8');

const signingKey = z.base64().min(32);
const signingSecret = z
  .string()
  .refine(
    (secret) => signingKey.safeParse(secret.replace(/^whsec_/, '')).success,
    'Use whsec_ and at least 24 bytes in base64',
  );

const webhookUrl = secureUrl.refine(
  (value) => !/^[^/]+\/\/[^/]*@/.test(value),
  'Leave out the user and password: the signature shows who is calling',
);

const requestsPerMinute = wholeNumber(1, 1_000_000_000);

const PORT = wholeNumber(0, 65_535).default(4000);
const APP_SCHEME = z
  .string()
  .regex(/^(?!https?$)[a-z][a-z\d+.-]*$/, 'Use a lower-case scheme such as com.example.ops')
  .default('deliveryops');

export const demoEnvironment = z.object({ PORT, APP_SCHEME });

export const databaseEnvironment = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Use postgres://user:password@host/name'),
});

/** docs/deploying.md has a row for each, which a test checks. */
const serveSettings = databaseEnvironment.extend({
  PUBLIC_URL: origin,
  OIDC_ISSUER: secureUrl,
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string(),
  PAYMENTS_URL: secureUrl,
  PAYMENTS_KEY: z.string(),
  PAYMENTS_CALLBACK_SECRET: signingSecret,
  PAYMENTS_TIMEOUT: wholeNumber(1, 300).default(defaultCallLimits.timeoutMs / SECOND),
  PAYMENTS_CONCURRENCY: wholeNumber(1, 1000).default(defaultCallLimits.concurrency),
  CURRENCY: z.string().toUpperCase().pipe(currencyCode),
  TIME_ZONE: timeZone,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use smtps://user:password@host' }).optional(),
  MAIL_FROM: z.email().optional(),
  WEBHOOK_URL: webhookUrl.optional(),
  WEBHOOK_SECRET: signingSecret.optional(),
  MAP_TILES_URL: tileTemplate.optional(),
  MAP_TILES_CREDIT: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT,
  METRICS_PORT: wholeNumber(1, 65_535).optional(),
  TRUSTED_PROXIES: networkList.default([]),
  APP_SCHEME,
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'Use a version such as 0.2.0')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  STAFF_RATE_LIMIT: requestsPerMinute.default(defaultRateLimits.staff),
  PLATFORM_RATE_LIMIT: requestsPerMinute.default(defaultRateLimits.platform),
  ANONYMOUS_RATE_LIMIT: requestsPerMinute.default(defaultRateLimits.anonymous),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'Use silent, error, warn, info or debug')
    .default('info'),
});

export const serveEnvironment = serveSettings.refine(
  ({ WEBHOOK_URL, WEBHOOK_SECRET }) => !WEBHOOK_URL || WEBHOOK_SECRET,
  { path: ['WEBHOOK_SECRET'], when: () => true },
);

/** Names every missing or wrong setting at once, and never repeats a value: it may be a secret. */
export function readEnvironment<Values>(schema: z.ZodType<Values>): Values {
  const given = Object.fromEntries(
    Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const { fieldErrors } = z.flattenError(result.error);
  const problems = Object.entries<string[] | undefined>(fieldErrors).map(
    ([name, messages]) => `  ${name}: ${given[name] === undefined ? 'Not set' : messages?.[0]}`,
  );
  throw new Error(['These settings need attention:', ...problems].join('\n'));
}

export function settingsHelp({ shape }: z.ZodObject<Record<string, z.ZodType>>): string {
  const lines = Object.entries(shape).map(([name, schema]) =>
    schema.safeParse(undefined).success ? `  ${name} (optional)` : `  ${name}`,
  );
  return ['', 'Settings, from the environment (see docs/deploying.md):', ...lines].join('\n');
}
