function cancelInstall({ api, socket, installId }) {
  api.updateBundle(installId, ({ install }) => {
    install.cancellation = {
      reason: 'The store is closed for a remodel until March.',
      at: new Date().toISOString(),
    };
  });
  return socket.emitChange();
}

export const CANCELLATION_STATES = {
  async 'sites-cancelled'(app) {
    await app.launch();
    await cancelInstall(app);
    await app.show();
  },
  async 'install-cancelled'(app) {
    await app.launch({ completedCount: 3 });
    await cancelInstall(app);
    await app.showScreen('Install');
  },
};
