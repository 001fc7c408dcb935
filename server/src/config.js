import path from 'node:path';

const REQUIRED_VARIABLES = [
  'DATABASE_URL',
  'TOKEN_SECRET',
  'SESSION_SECRET',
  'MEDIA_DIRECTORY',
  'PUBLIC_URL',
  'REDIRECT_URIS',
];
const MIN_SECRET_LENGTH = 32;
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];

export class ConfigError extends Error {}

function parseList(text = '') {
  return text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
}

function parseSecret(name, text) {
  if (text.length < MIN_SECRET_LENGTH) {
    throw new ConfigError(
      `${name} must have at least ${MIN_SECRET_LENGTH} characters, received ${text.length}`,
    );
  }
  return text;
}

function parseInteger(name, text, max) {
  if (!/^\d+$/.test(text) || Number(text) > max) {
    throw new ConfigError(`${name} must be an integer from 0 to ${max}, received "${text}"`);
  }
  return Number(text);
}

function parseUrl(name, text) {
  if (!URL.canParse(text)) {
    throw new ConfigError(`${name} must hold absolute URLs, received "${text}"`);
  }
  return text;
}

function parseOrigin(name, text) {
  const url = new URL(parseUrl(name, text));
  if (!['http:', 'https:'].includes(url.protocol) || url.pathname !== '/') {
    throw new ConfigError(`${name} must be an http(s) address with no path, received "${text}"`);
  }
  return url.origin;
}

function parseLogLevel(text) {
  if (!LOG_LEVELS.includes(text)) {
    throw new ConfigError(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}, received "${text}"`);
  }
  return text;
}

/**
 * Reads the settings from environment variables, which .env.example describes.
 * @param {Record<string, string | undefined>} env
 * @throws {ConfigError} naming the variable that is missing or invalid
 */
export function readConfig(env) {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !env[name]);
  if (missingNames.length > 0) {
    throw new ConfigError(`Missing environment variable: ${missingNames.join(', ')}`);
  }
  return {
    databaseUrl: env.DATABASE_URL,
    tokenSecret: parseSecret('TOKEN_SECRET', env.TOKEN_SECRET),
    sessionSecret: parseSecret('SESSION_SECRET', env.SESSION_SECRET),
    mediaDirectory: path.resolve(env.MEDIA_DIRECTORY),
    publicUrl: parseOrigin('PUBLIC_URL', env.PUBLIC_URL),
    redirectUris: parseList(env.REDIRECT_URIS).map((uri) => parseUrl('REDIRECT_URIS', uri)),
    port: parseInteger('PORT', env.PORT || '3000', 65535),
    host: env.HOST || '127.0.0.1',
    corsOrigins: parseList(env.CORS_ORIGINS).map((origin) => parseOrigin('CORS_ORIGINS', origin)),
    trustedProxyCount: parseInteger('TRUST_PROXY', env.TRUST_PROXY || '0', 10),
    logLevel: parseLogLevel(env.LOG_LEVEL || 'info'),
  };
}
