import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { accessSync, constants, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { S3Settings } from '../adapters/media-store.s3';
import { SetupError, type Env } from './env';

export interface Config {
  demo: boolean;
  host: string;
  port: number;
  dataDir: string;
  webAppDir: string;
  databaseUrl?: string;
  databasePoolSize: number;
  secret: KeyObject;
  /** The origin that links in mail point to, without a final slash. */
  publicUrl: string;
  smtpUrl?: string;
  mailFrom: string;
  operatorContact: string;
  storageCountry: string | null;
  /** How many proxies stand in front of the server. */
  trustProxy: number;
  corsOrigin?: string;
  rateLimitScale: number;
  logLevel: string;
  s3?: S3Settings;
}

const PRODUCTION_NEEDS = {
  DATABASE_URL: 'the address of a PostgreSQL database',
  APP_SECRET: 'a random secret of at least 32 characters',
  PUBLIC_URL: 'the public address of this server',
  SMTP_URL: 'the address of an SMTP server',
  STORAGE_COUNTRY: 'the EU country where the database, media and backups are stored',
} satisfies Partial<Record<keyof Env, string>>;

export function productionConfig(env: Env): Config {
  const faults = Object.entries(PRODUCTION_NEEDS)
    .filter(([name]) => !env[name as keyof Env])
    .map(([name, meaning]) => `${name} is not set: production needs ${meaning}.`);
  if (!Bun.which('ffmpeg') || !Bun.which('ffprobe')) {
    faults.push('ffmpeg is not on the PATH: production needs it and ffprobe to process video.');
  }
  if (faults.length > 0 || !env.APP_SECRET) throw new SetupError(faults.join('\n'));
  requireWritable(env.DATA_DIR);
  return buildConfig(env, env.APP_SECRET, false);
}

function requireWritable(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    throw new SetupError(`DATA_DIR cannot be written to: ${(error as Error).message}`);
  }
}

export const demoConfig = (env: Env): Config =>
  buildConfig(env, env.APP_SECRET ?? savedDemoSecret(env.DATA_DIR), true);

const demoSecretFile = (dataDir: string): string => join(dataDir, 'secret');

/** Whether these settings point at a demo that has run, rather than at production. */
export const isDemo = (env: Env): boolean =>
  !env.APP_SECRET && existsSync(demoSecretFile(env.DATA_DIR));

/** Kept beside the data, so that sign-ins survive a restart. */
function savedDemoSecret(dataDir: string): string {
  const file = demoSecretFile(dataDir);
  requireWritable(dataDir);
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

function buildConfig(env: Env, secret: string, demo: boolean): Config {
  const publicUrl = new URL(env.PUBLIC_URL ?? `http://localhost:${env.PORT}`);
  const ownAddress = `hello@${publicUrl.hostname}`;
  return {
    demo,
    host: env.HOST,
    port: env.PORT,
    dataDir: env.DATA_DIR,
    webAppDir: join(import.meta.dirname, '../../../mobile/dist'),
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    secret: createSecretKey(Buffer.from(secret)),
    publicUrl: publicUrl.origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? ownAddress,
    operatorContact: env.OPERATOR_CONTACT ?? env.MAIL_FROM ?? ownAddress,
    storageCountry: env.STORAGE_COUNTRY ?? null,
    trustProxy: env.TRUST_PROXY,
    corsOrigin: env.CORS_ORIGIN,
    rateLimitScale: env.RATE_LIMIT_SCALE,
    logLevel: env.LOG_LEVEL ?? (demo ? 'warn' : 'info'),
    s3: s3Settings(env),
  };
}

function s3Settings(env: Env): S3Settings | undefined {
  const { S3_BUCKET: bucket, S3_ENDPOINT: endpoint, S3_REGION: region } = env;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (bucket && endpoint && accessKeyId && secretAccessKey) {
    return { bucket, endpoint, region, accessKeyId, secretAccessKey };
  }
  if (bucket || endpoint || accessKeyId || secretAccessKey) {
    throw new SetupError(
      'Set all of S3_BUCKET, S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, or none.',
    );
  }
}
