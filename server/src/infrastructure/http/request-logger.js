import { randomUUID } from 'node:crypto';
import { pinoHttp } from 'pino-http';
import { LOG_SERIALIZERS } from '../logger.js';

const REQUEST_ID_PATTERN = /^[\w-]{1,64}$/;

function assignRequestId(request, response) {
  const proxyId = request.get('X-Request-Id') ?? '';
  const requestId = REQUEST_ID_PATTERN.test(proxyId) ? proxyId : randomUUID();
  response.set('X-Request-Id', requestId);
  return requestId;
}

/** Headers, query strings and bodies are never logged: they hold tokens, passwords and barcodes. */
function serializeRequest(request) {
  return {
    id: request.id,
    method: request.method,
    path: request.originalUrl.split('?')[0],
    ip: request.ip,
  };
}

function serializeResponse(response) {
  return {
    status: response.statusCode,
    code: response.locals.errorCode,
    accountId: response.req.account?.id,
    apiKeyId: response.req.apiKey?.id,
  };
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    wrapSerializers: false,
    serializers: { ...LOG_SERIALIZERS, req: serializeRequest, res: serializeResponse },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    autoLogging: { ignore: (request) => request.path === '/health' },
  });
}
