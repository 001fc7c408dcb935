import { clearDevices, ringFlaggedPhoto, setQueuePosition } from '../../fakes/reviews';

const FLAGGED_STEP = ['Deli case', 'refrigeration-photos'];
const REPLY = 'The cover is sealed again. The letters show in the second photo.';

async function showRingedFlag(app) {
  await app.launch({ installName: 'returned' });
  await app.changeInOffice((bundle) => {
    ringFlaggedPhoto(bundle).spanishComment = 'Las letras de las terminales están desenfocadas.';
  });
  await app.showStep(...FLAGGED_STEP);
}

async function startReply(app) {
  await showRingedFlag(app);
  await app.tap('review:reply.action');
  await app.typeText('review:reply.field', REPLY);
}

const createQueueState = (queuePosition) => async (app) => {
  await app.launch({ installName: 'submitted' });
  setQueuePosition(app.api, queuePosition);
  await app.showScreen('Checkout');
};

export const REVIEW_STATES = {
  async 'review-cleared-devices'(app) {
    await app.launch();
    await app.changeInOffice((bundle) => clearDevices(bundle, bundle.devices.slice(0, 2)));
    await app.showScreen('Install');
  },
  'review-ringed-flag': showRingedFlag,
  async 'review-retake'(app) {
    await showRingedFlag(app);
    await app.tap('review:retake.action');
  },
  'review-replying': startReply,
  async 'review-leave-unsent-reply'(app) {
    await startReply(app);
    await app.tap('survey:next');
  },
  async 'review-reply-offline'(app) {
    await startReply(app);
    app.setOnline(false);
    await app.tap('review:reply.send');
  },
  'review-queue-ahead': createQueueState({ reviewerName: null, aheadCount: 2 }),
  'review-queue-open': createQueueState({ reviewerName: 'Renée Cole', aheadCount: 0 }),
  async 'review-queue-offline'(app) {
    await createQueueState({ reviewerName: null, aheadCount: 0 })(app);
    app.setOnline(false);
  },
};
