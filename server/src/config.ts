import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { DEFAULT_MAX_ACCOUNT_MEDIA_BYTES, DEFAULT_MAX_ACCOUNT_RECORD_COUNT } from './limits.js';

type Environment = Record<string, string | undefined>;

/** Its message names each invalid variable and never its value. */
export class ConfigError extends Error {}

function createIntegerSchema(minimum: number, maximum = Number.MAX_SAFE_INTEGER) {
  return z.string().transform(Number).pipe(z.int('Expected an integer').min(minimum).max(maximum));
}

/** Parses a path into the content of its file. */
function createFileSchema<Content>(format: string, parseContent: (bytes: Buffer) => Content) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`Expected the path of a readable ${format}`);
      return z.NEVER;
    }
  });
}

const serverConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: createIntegerSchema(1).default(10),
  HASH_SECRET: z.string().min(32, 'Expected at least 32 characters'),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  SIGN_IN_LIMIT_PER_ADDRESS: createIntegerSchema(1).default(120),
  MAX_ACCOUNT_RECORD_COUNT: createIntegerSchema(1).default(DEFAULT_MAX_ACCOUNT_RECORD_COUNT),
  MAX_ACCOUNT_MEDIA_BYTES: createIntegerSchema(1).default(DEFAULT_MAX_ACCOUNT_MEDIA_BYTES),
  MEDIA_DIRECTORY: z.string().default('data/media'),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const productionConfigSchema = serverConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }),
  MAIL_FROM: z.string().includes('@', 'Expected an email address'),
  APP_STORE_ROOT_CERTIFICATE: createFileSchema('X.509 certificate (DER or PEM)', (bytes) =>
    new X509Certificate(bytes).toString(),
  ).optional(),
  PLAY_STORE_SERVICE_ACCOUNT: createFileSchema('service account key (JSON)', (bytes) =>
    serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(bytes))),
  ).optional(),
});

const s3ConfigSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_FORCE_PATH_STYLE: z.stringbool().default(true),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type S3Config = z.infer<typeof s3ConfigSchema>;
export type ProductionConfig = z.infer<typeof productionConfigSchema> & { s3: S3Config | null };

/** Treats an empty variable as unset. */
function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new ConfigError(['Invalid configuration (see .env.example):', ...lines].join('\n'));
}

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

export function parseProductionConfig(environment: Environment): ProductionConfig {
  const hasS3Variable = Object.keys(s3ConfigSchema.shape).some((name) => environment[name]);
  return {
    ...parseEnvironment(productionConfigSchema, environment),
    s3: hasS3Variable ? parseEnvironment(s3ConfigSchema, environment) : null,
  };
}
