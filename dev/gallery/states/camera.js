import { createFakeCamera } from '../../fakes/views';
import { previewCommands } from '../../preview/controls';

const PHOTO_STEP_ID = 'thermostat-photos';
const IDENTIFIER_STEP_ID = 'thermostat-id';

const createStepState = (stepId, cameraPermission) => async (app) => {
  await app.launch({ cameraPermission });
  await app.showStep('Dining room', stepId);
};

const createCameraState = (stepId, cameraPermission) => async (app) => {
  await app.launch({ cameraPermission });
  previewCommands.selectPhoto('thermostat-wiring');
  await app.showScreen('Camera', app.getTarget('Dining room', stepId));
};

async function openViewer(app) {
  await app.launch();
  await app.showStep('Kitchen', PHOTO_STEP_ID);
  await app.tap('survey:photo.title', { number: 1 });
}

async function launchWithExamplePhoto(app) {
  await app.launch();
  const examplePhoto = app.content.guide.images.at(-1);
  await app.changeInOffice((bundle) => {
    bundle.steps = bundle.steps.map((step) =>
      step.id === PHOTO_STEP_ID ? { ...step, examplePhoto } : step,
    );
  });
}

export const CAMERA_STATES = {
  async 'step-photo-example'(app) {
    await launchWithExamplePhoto(app);
    await app.showStep('Kitchen', PHOTO_STEP_ID);
  },
  async 'camera-example'(app) {
    await launchWithExamplePhoto(app);
    await app.showScreen('Camera', app.getTarget('Dining room', PHOTO_STEP_ID));
  },
  'camera-capture': createCameraState(PHOTO_STEP_ID),
  async 'camera-torch'(app) {
    await createCameraState(PHOTO_STEP_ID)(app);
    await app.tap('survey:camera.torch');
  },
  'camera-scan': createCameraState(IDENTIFIER_STEP_ID),
  async 'camera-scan-mismatch'(app) {
    await createCameraState(IDENTIFIER_STEP_ID)(app);
    previewCommands.showBarcode('T40-WHITE');
    await app.waitForText('survey:camera.mismatch');
  },
  async 'camera-batch-scan'(app) {
    await createStepState(IDENTIFIER_STEP_ID)(app);
    await app.tap('survey:batch.scan', { total: 2 });
    previewCommands.showBarcode('A4C1380F72B9');
    await app.waitForText('survey:batch.prompt', { device: app.getDevice('Bar').label });
  },
  async 'camera-scan-no-position'(app) {
    const camera = createFakeCamera();
    await app.launch({ adapters: { camera } });
    await app.showScreen('Camera', app.getTarget('Dining room', IDENTIFIER_STEP_ID));
    camera.scanBarcode({ data: 'A4C1380F72B9', type: 'code39', center: null });
    await app.waitForText('survey:camera.useCandidate');
  },
  async 'camera-start-failed'(app) {
    const camera = createFakeCamera();
    await app.launch({ adapters: { camera } });
    await app.showScreen('Camera', app.getTarget('Dining room', PHOTO_STEP_ID));
    camera.getPreviewProps().onError();
  },
  'camera-permission-prompt': createCameraState(IDENTIFIER_STEP_ID, 'undetermined'),
  'camera-denied': createCameraState(IDENTIFIER_STEP_ID, 'denied'),
  'camera-denied-photo-step': createStepState(PHOTO_STEP_ID, 'denied'),
  'camera-denied-identifier-step': createStepState(IDENTIFIER_STEP_ID, 'denied'),
  'camera-viewer': openViewer,
  async 'camera-delete-photo'(app) {
    await openViewer(app);
    await app.tap('survey:photo.delete');
  },
};
