import { COMMISSION_STEP_ID } from '@domain/steps';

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
    await app.scrollToControl(app.bundle.install.site.name);
  },
  async 'install-cancelled'(app) {
    await app.launch({ completedCount: 3 });
    await cancelInstall(app);
    await app.showScreen('Install');
  },
  async 'signature-cancelled'(app) {
    await app.launch({ completedCount: 13 });
    await app.showScreen('Signature');
    // The preview's pad ends a stroke at this event.
    const strokeEnd = new PointerEvent('lostpointercapture', { bubbles: true });
    document.querySelector('canvas').dispatchEvent(strokeEnd);
    await cancelInstall(app);
  },
  async 'commission-cancelled'(app) {
    await app.launch({ completedCount: 3 });
    await cancelInstall(app);
    await app.showStep('Bar', COMMISSION_STEP_ID);
  },
};
