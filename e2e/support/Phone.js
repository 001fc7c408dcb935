import { ACCOUNTS } from '../../dev/seed/accounts.js';

const TAP_GUARD_MS = 500;

const SIGNATURE_POINTS = [
  [0.15, 0.6],
  [0.3, 0.35],
  [0.4, 0.62],
  [0.55, 0.42],
  [0.65, 0.6],
  [0.85, 0.45],
];

/** Fills in and submits a sign-in page: the app's or the back office's. */
export async function submitCredentials(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** The preview in a Playwright page, with the controls that stand in for a phone's hardware. */
export class Phone {
  /** @param {{ photoLongEdgePixels?: number }} [options] by default, the preview's size */
  constructor(page, previewUrl, { photoLongEdgePixels } = {}) {
    this.photoLongEdgePixels = photoLongEdgePixels;
    this.page = page;
    this.previewUrl = previewUrl;
    this.tapGuard = page.getByTestId('tap-guard');
  }

  /** Launches the app. Calling it again is a relaunch, which also works in airplane mode. */
  async openApp() {
    // Playwright runs the handler before an action, so no action waits out the guard in real time.
    await this.page.removeLocatorHandler(this.tapGuard);
    await this.page.addLocatorHandler(
      this.tapGuard,
      () => this.#runCommand('runTimersEarly', TAP_GUARD_MS),
      { noWaitAfter: true },
    );
    await this.page.goto(`${this.previewUrl}/app.html`);
    await this.page.locator('#splash').waitFor({ state: 'detached' });
    if (this.photoLongEdgePixels)
      await this.#runCommand('setPhotoLongEdge', this.photoLongEdgePixels);
  }

  /** Signs in through the server's page, launching the app first if needed. */
  async signIn(account = ACCOUNTS.technician) {
    if (!this.page.url().startsWith(this.previewUrl)) await this.openApp();
    const [popup] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.page.getByRole('button', { name: /^(Sign in|Entrar)/ }).click(),
    ]);
    await Promise.all([popup.waitForEvent('close'), submitCredentials(popup, account)]);
  }

  /** Taps the centre of `locator` twice, with the tap guard in effect for the second tap. */
  async doubleTap(locator, intervalMs) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.click(x + width / 2, y + height / 2);
    await this.page.waitForTimeout(intervalMs);
    await this.page.mouse.click(x + width / 2, y + height / 2);
  }

  setAirplaneMode(isAirplaneMode) {
    return this.#runCommand('setAirplaneMode', isAirplaneMode);
  }

  /** @param {'granted'|'denied'|'undetermined'} permission */
  setCameraPermission(permission) {
    return this.#runCommand('setCameraPermission', permission);
  }

  /** @param {string} photoId an id from SAMPLE_PHOTOS */
  selectPhoto(photoId) {
    return this.#runCommand('selectPhoto', photoId);
  }

  /** Holds a barcode in front of the camera until the scanner closes. */
  showBarcode(data, type = 'code128') {
    return this.#runCommand('showBarcode', data, type);
  }

  /** Draws one stroke on the open signature pad. */
  async drawSignature() {
    const canvas = this.page.getByTestId('signature-canvas');
    await canvas.hover();
    const { x, y, width, height } = await canvas.boundingBox();
    const [start, ...rest] = SIGNATURE_POINTS.map(([xRatio, yRatio]) => [
      x + xRatio * width,
      y + yRatio * height,
    ]);
    await this.page.mouse.move(...start);
    await this.page.mouse.down();
    for (const point of rest) await this.page.mouse.move(...point, { steps: 3 });
    await this.page.mouse.up();
  }

  #runCommand(...command) {
    return this.page.evaluate(
      ([name, ...values]) => window.linesetPreview[name](...values),
      command,
    );
  }
}
