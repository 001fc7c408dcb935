import { createI18n } from '@i18n/index';
import { selectNotices } from '@store/selectors';
import {
  addPhoto,
  closeAccount,
  dismissNotice,
  downloadInstall,
  flushOutbox,
  saveAnswer,
} from '@store/thunks';

import { camera as previewCamera } from '../adapters/camera';
import { signaturePad } from '../adapters/signaturePad';
import { createFakeSystem } from '../fakes/adapters';
import { createNavigationState, launchFakeApp } from '../fakes/app';
import { createManualClock } from '../fakes/clock';
import { createFakeCamera } from '../fakes/views';
import { SAMPLE_INSTALLS } from '../seed/installs';
import { REJECTED_SERIAL } from '../seed/serials';
import {
  scrollListsToEnd,
  setInputValue,
  waitForControl,
  waitForStableDocument,
  waitUntil,
} from './dom';
import { setFontScale } from './fontScale';
import { buildSampleBundles, createTechnician, NOW_MS } from './sampleData';

/** Longer than a sheet's slide and a list's batch of rows. */
const STABLE_DURATION_MS = 220;

/** Brings the real app into a state, as a user and a server would. */
export class AppDriver {
  #variant;
  #renderApp;
  #installName;

  constructor({ content, variant, renderApp }) {
    this.content = content;
    this.#variant = variant;
    this.#renderApp = renderApp;
    this.translate = createI18n(variant.languageCode).t;
    setFontScale(variant.fontScale);
  }

  /**
   * Launches the store over fakes that hold the sample installs, and sets `store`, `api`,
   * `adapters` and `socket`. Other options go to `launchFakeApp`.
   * @param {object} [options]
   * @param {string} [options.installName] the key in SAMPLE_INSTALLS that other methods act on
   * @param {string[]} [options.downloadedNames] the installs that are ready offline
   * @param {number} [options.completedCount] how many devices of the reference site are finished
   */
  async launch({
    installName = 'reference',
    downloadedNames = [installName],
    completedCount = 3,
    cameraPermission,
    adapters,
    ...launchOptions
  } = {}) {
    const { guide, guideImages } = this.content;
    this.#installName = installName;
    this.bundles = buildSampleBundles({ ...this.#variant, completedCount });
    this.bundle = this.bundles[installName];
    this.installId = this.bundle.install.id;

    const app = await launchFakeApp({
      bundles: Object.values(this.bundles),
      isDownloaded: false,
      technician: createTechnician(this.#variant),
      guide,
      rejectedSerials: [REJECTED_SERIAL],
      getGuideImageBase64: (key) => guideImages[key],
      getMediaUri: (remoteKey) => this.#getMediaUri(remoteKey),
      adapters: {
        clock: createManualClock(NOW_MS),
        system: createFakeSystem(this.#variant),
        camera: {
          ...createFakeCamera({ permission: cameraPermission }),
          CameraPreview: previewCamera.CameraPreview,
        },
        signaturePad,
        ...adapters,
      },
      ...launchOptions,
    });
    Object.assign(this, app);
    for (const name of downloadedNames) {
      await this.dispatch(downloadInstall({ installId: this.bundles[name].install.id }));
    }
  }

  close() {
    return this.store?.dispatch(closeAccount());
  }

  dispatch(thunk) {
    return this.store.dispatch(thunk);
  }

  /** `label` is the device's label in SAMPLE_INSTALLS, also when the variant has lengthened it. */
  getDevice(label) {
    const { devices } = SAMPLE_INSTALLS[this.#installName];
    return this.bundle.devices[devices.findIndex((device) => device.label === label)];
  }

  getTarget(label, stepId) {
    return { installId: this.installId, deviceId: this.getDevice(label).id, stepId };
  }

  setOnline(isOnline) {
    this.adapters.connectivity.setOnline(isOnline);
  }

  /** Stores and sends a device's answers, given as values by step id. */
  async saveAnswers(label, valuesByStepId) {
    for (const [stepId, value] of Object.entries(valuesByStepId)) {
      await this.dispatch(saveAnswer({ ...this.getTarget(label, stepId), value }));
    }
    await this.dispatch(flushOutbox());
  }

  addPhoto(label, stepId, samplePhotoId) {
    const picture = { uri: this.content.photoUris[samplePhotoId], width: 1200, height: 900 };
    return this.dispatch(addPhoto({ ...this.getTarget(label, stepId), picture }));
  }

  /** Changes the install on the server, and waits until the phone has pulled the change. */
  changeInOffice(changeBundle) {
    this.api.updateBundle(this.installId, changeBundle);
    return this.socket.emitChange();
  }

  /** Renders the app with `routes` stacked on Sites, and with no toast for an earlier event. */
  show(...routes) {
    selectNotices(this.store.getState()).forEach(({ id }) => this.dispatch(dismissNotice(id)));
    const initialNavigationState = routes.length > 0 ? createNavigationState(routes) : undefined;
    this.#renderApp({ store: this.store, adapters: this.adapters, initialNavigationState });
    return this.waitForLayout();
  }

  /** Renders a screen that belongs to the install. */
  showScreen(name, params) {
    return this.show({ name, params: { installId: this.installId, ...params } });
  }

  showStep(label, stepId) {
    return this.showScreen('Survey', this.getTarget(label, stepId));
  }

  /** Taps the control that a translation key names. */
  tap(key, values) {
    return this.tapName(this.translate(key, values));
  }

  /** Taps the control whose accessible name is `name`, or else starts with it. */
  async tapName(name) {
    (await waitForControl(name)).click();
    await this.waitForLayout();
  }

  async typeText(key, text) {
    setInputValue(await waitForControl(this.translate(key)), text);
    await this.waitForLayout();
  }

  async waitForText(key, values) {
    const text = this.translate(key, values);
    await waitUntil(() => document.body.innerText.includes(text), `the text "${text}"`);
  }

  async scrollToControl(name) {
    (await waitForControl(name)).scrollIntoView({ block: 'center' });
  }

  /** Scrolls twice, because a virtualized list grows as it renders its last rows. */
  async scrollToEnd() {
    scrollListsToEnd();
    await this.waitForLayout();
    scrollListsToEnd();
  }

  waitForLayout() {
    return waitForStableDocument(STABLE_DURATION_MS);
  }

  #getMediaUri(remoteKey) {
    const photo = this.bundle.photos.find((candidate) => candidate.remoteKey === remoteKey);
    return photo
      ? this.content.photoUris[photo.samplePhotoId]
      : `data:image/png;base64,${this.content.signatureBase64}`;
  }
}
