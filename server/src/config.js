import path from 'node:path';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];

export class ConfigError extends Error {}

function createErrorOption(requirement) {
  return { abort: true, error: ({ input }) => `must ${requirement}, received "${input}"` };
}

function createIntegerSchema(max) {
  const option = createErrorOption(`be an integer from 0 to ${max}`);
  return z.string().regex(/^\d+$/, option).transform(Number).pipe(z.number().max(max, option));
}

function createListSchema(entrySchema) {
  return z
    .string()
    .transform((text) => text.split(',').flatMap((entry) => entry.trim() || []))
    .pipe(z.array(entrySchema));
}

const secretSchema = z.string().min(MIN_SECRET_LENGTH, {
  error: ({ input }) =>
    `must have at least ${MIN_SECRET_LENGTH} characters, received ${input.length}`,
});

const originOption = createErrorOption('be an http(s) address with no path');
const originSchema = z
  .url({ protocol: /^https?$/, ...originOption })
  .refine((text) => new URL(text).pathname === '/', originOption)
  .transform((text) => new URL(text).origin);

const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  TOKEN_SECRET: secretSchema,
  SESSION_SECRET: secretSchema,
  MEDIA_DIRECTORY: z.string(),
  PUBLIC_URL: originSchema,
  REDIRECT_URIS: createListSchema(z.url(createErrorOption('hold absolute URLs'))),
  PORT: createIntegerSchema(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  CORS_ORIGINS: createListSchema(originSchema).default([]),
  TRUST_PROXY: createIntegerSchema(10).optional(),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, createErrorOption(`be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});

function formatIssues(issues, variables) {
  const missingNames = issues.map((issue) => issue.path[0]).filter((name) => !variables[name]);
  return missingNames.length > 0
    ? `Missing environment variable: ${missingNames.join(', ')}`
    : issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('\n');
}

/**
 * Reads the settings from environment variables, which .env.example describes. An empty variable
 * counts as unset.
 * @param {Record<string, string | undefined>} env
 * @throws {ConfigError} naming the variables that are missing or invalid
 */
export function readConfig(env) {
  const variables = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) throw new ConfigError(formatIssues(error.issues, variables));
  return {
    databaseUrl: data.DATABASE_URL,
    tokenSecret: data.TOKEN_SECRET,
    sessionSecret: data.SESSION_SECRET,
    mediaDirectory: path.resolve(data.MEDIA_DIRECTORY),
    publicUrl: data.PUBLIC_URL,
    redirectUris: data.REDIRECT_URIS,
    port: data.PORT,
    host: data.HOST,
    corsOrigins: data.CORS_ORIGINS,
    // The server speaks only HTTP, so an https address implies a proxy.
    trustedProxyCount: data.TRUST_PROXY ?? (data.PUBLIC_URL.startsWith('https:') ? 1 : 0),
    logLevel: data.LOG_LEVEL,
  };
}
