import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createTokenVerifier } from '../features/accounts/access-tokens.js';
import { AppError } from '../infrastructure/errors.js';
import { createAdapterPool } from '../infrastructure/events/adapter-pool.js';

// Phones send nothing but the handshake.
const MAX_MESSAGE_BYTES = 8 * 1024;

function getAccountRoom(accountId) {
  return `account:${accountId}`;
}

/** A refused handshake's `connect_error` has the API's error code as its message and `data.code`. */
function createHandshakeGuard(context) {
  const verifyToken = createTokenVerifier(context);

  return async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const technician = await verifyToken(typeof token === 'string' ? token : '');
      socket.data.accountId = technician.id;
      next();
    } catch (error) {
      const isRefusal = error instanceof AppError;
      if (!isRefusal) {
        context.logger.error({ err: error }, 'socket handshake failed');
      }
      const code = isRefusal ? error.code : 'internal_error';
      next(Object.assign(new Error(code), { data: { code } }));
    }
  };
}

/**
 * Relays `context.events` to the phones that are connected to any instance.
 * @returns {Promise<{ close: () => Promise<void> }>} `close` sends the pending events, and also
 *   closes `httpServer`
 */
export async function attachSocketServer(context, httpServer) {
  const { config, events, logger } = context;
  const { pool, listening, endPool } = createAdapterPool(context);
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    cors: { origin: config.corsOrigins },
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter query failed'),
    }),
  });

  io.use(createHandshakeGuard(context));
  io.on('connection', (socket) => socket.join(getAccountRoom(socket.data.accountId)));
  events.on('notification', ({ accountId, name, payload }) => {
    io.to(getAccountRoom(accountId)).emit(name, payload);
  });
  events.on('accessRevoked', (accountId) => {
    io.in(getAccountRoom(accountId)).disconnectSockets(true);
  });

  await listening;
  return {
    async close() {
      await io.close();
      await endPool();
    },
  };
}
