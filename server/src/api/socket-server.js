import { createTokenVerifier } from '../features/accounts/access-tokens.js';
import { startPhonePresence } from '../features/presence/phones.js';
import { AppError } from '../infrastructure/errors.js';
import { attachEventRelay } from '../infrastructure/events/relay.js';

/** A rejected handshake's `connect_error` has the API's error code as its message and `data.code`. */
function createHandshakeGuard(context) {
  const verifyToken = createTokenVerifier(context);

  return async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const { technician, chainId } = await verifyToken(typeof token === 'string' ? token : '');
      socket.data = { accountId: technician.id, chainId };
      next();
    } catch (error) {
      const isExpected = error instanceof AppError;
      if (!isExpected) {
        context.logger.error({ err: error }, 'socket handshake failed');
      }
      const code = isExpected ? error.code : 'internal_error';
      next(Object.assign(new Error(code), { data: { code } }));
    }
  };
}

/** Accepts the sockets of signed-in phones. Await it before `httpServer` listens. */
export async function attachSocketServer(context, httpServer) {
  const { io, close } = await attachEventRelay(context, httpServer);
  io.use(createHandshakeGuard(context));

  const presence = startPhonePresence(context, () =>
    [...io.sockets.sockets.values()].map(({ data }) => data.accountId),
  );
  io.on('connection', (socket) => {
    presence.notifyChange();
    socket.on('disconnect', presence.notifyChange);
  });
  return { close: () => Promise.all([presence.stop(), close()]) };
}
