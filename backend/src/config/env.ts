import { resolve } from 'node:path';
import { z } from 'zod';

/** A fault in how the server was set up, which its message explains to the operator. */
export class SetupError extends Error {}

// prettier-ignore
const EU_COUNTRIES = [
  'AT', 'BE', 'BG', 'CY', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR', 'HU',
  'IE', 'IT', 'LT', 'LU', 'LV', 'MT', 'NL', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK',
];

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const count = (least: number, most: number) =>
  z.coerce
    .number({ error: `must be a whole number from ${least} to ${most}` })
    .int()
    .min(least)
    .max(most);

const envSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: count(0, 65535).default(4000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/name').optional(),
  DATABASE_POOL_SIZE: count(4, 1000).default(10),
  APP_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  PUBLIC_URL: address(/^https?$/, 'https://app.example.eu').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  STORAGE_COUNTRY: z
    .string()
    .toUpperCase()
    .refine((code) => EU_COUNTRIES.includes(code), 'must be the code of an EU country, such as DE')
    .optional(),
  TRUST_PROXY: count(0, 10).default(0),
  CORS_ORIGIN: z.string().optional(),
  RATE_LIMIT_SCALE: z.coerce.number({ error: 'must be a number above 0' }).positive().default(1),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.eu').optional(),
  S3_REGION: z.string().default('eu'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

export const SETTING_NAMES = Object.keys(envSchema.shape);

export type Env = z.infer<typeof envSchema>;

export function readEnv(source: Record<string, string | undefined>): Env {
  // Compose files and shells pass an unset value as an empty one.
  const given = Object.fromEntries(Object.entries(source).filter(([, value]) => value));
  const result = envSchema.safeParse(given);
  if (result.success) return { ...result.data, DATA_DIR: resolve(result.data.DATA_DIR) };
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}
