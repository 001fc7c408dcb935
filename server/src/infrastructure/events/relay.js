import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createAdapterPool } from './adapter-pool.js';

// Phones send nothing but the handshake.
const MAX_MESSAGE_BYTES = 8 * 1024;

function getAccountRoom(accountId) {
  return `account:${accountId}`;
}

function getChainRoom(chainId) {
  return `chain:${chainId}`;
}

/**
 * Relays `context.events` to the phones that are connected to any instance.
 * @returns {Promise<{ io: Server, close: () => Promise<void> }>} `close` sends the pending events,
 *   and also closes `httpServer`
 */
export async function attachEventRelay(context, httpServer) {
  const { config, events, logger } = context;
  const { pool, waitUntilListening, endPool } = createAdapterPool(context);
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    cors: { origin: config.corsOrigins },
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter query failed'),
    }),
  });

  io.on('connection', (socket) => {
    socket.join([getAccountRoom(socket.data.accountId), getChainRoom(socket.data.chainId)]);
  });
  events.on('notification', ({ accountId, name, payload, excludedChainId }) => {
    const excludedRooms = excludedChainId ? [getChainRoom(excludedChainId)] : [];
    io.to(getAccountRoom(accountId)).except(excludedRooms).emit(name, payload);
  });
  events.on('sessionEnded', (chainId) => io.in(getChainRoom(chainId)).disconnectSockets(true));
  events.on('accessRevoked', (accountId) => {
    io.in(getAccountRoom(accountId)).disconnectSockets(true);
  });

  await waitUntilListening(() => io.serverSideEmit('probe'));
  return {
    io,
    async close() {
      await io.close();
      await endPool();
    },
  };
}
