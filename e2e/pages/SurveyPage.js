import { expect } from '@playwright/test';

import en from '../../src/i18n/locales/en/survey.json' with { type: 'json' };

/** The device survey and its camera. Each method is a technician's action on the open page. */
export class SurveyPage {
  /** @param {import('../support/Phone.js').Phone} phone */
  constructor(phone) {
    this.phone = phone;
    this.page = phone.page;
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the screens below the open one, which stay in the document. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Opens a device from the install overview. */
  openDevice(label) {
    return this.page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  }

  pressNext() {
    return this.#changePage(() => this.getButton('Next').click());
  }

  pressBack() {
    return this.#changePage(() => this.getButton('Back').click());
  }

  /** Returns to the screen that opened the survey. */
  leaveSurvey() {
    return this.getButton('Go back').click();
  }

  async scanBarcode(data) {
    await this.getButton('Scan barcode').click();
    await this.phone.showBarcode(data);
    await this.getButton('Close camera').waitFor();
    await this.getButton('Close camera').waitFor({ state: 'detached' });
  }

  chooseOption(option) {
    return this.page.getByRole('radio', { name: option, exact: true }).click();
  }

  /** @param {{ terminal: string, color: string }} pair `color` is a key of WIRE_COLORS */
  async setWire({ terminal, color }) {
    await this.page.locator(`[aria-label^="${terminal}, "]`).click();
    await this.page.getByRole('radio', { name: en.wireColor[color], exact: true }).click();
  }

  /** Takes the shortest way: a stepper starts at mid-range, and a minus needs the sign key. */
  async enterSetpoint({ label, min, max }, text) {
    if (Number(text) === Math.round((min + max) / 2)) {
      await this.getButton('Increase').click();
      return;
    }
    await this.getField(label).fill(text.replace('-', ''));
    if (text.startsWith('-')) await this.page.getByRole('switch', { name: 'Below zero' }).click();
  }

  /** @param {string[]} photoIds ids from SAMPLE_PHOTOS */
  async takePhotos(photoIds) {
    for (const photoId of photoIds) {
      await this.phone.selectPhoto(photoId);
      await this.getButton('Take photo').click();
      await this.getButton('Shutter').click();
      await this.getButton('Close camera').waitFor({ state: 'detached' });
    }
  }

  /**
   * Answers every step of the open device from its first, and stops on the Commission page.
   * @param {import('../support/sampleSurvey.js').SurveyEntry[]} entries
   */
  async answerSteps(entries) {
    for (const { step, value } of entries) {
      await expect(this.getHeading(step.prompt)).toBeVisible();
      if (step.kind === 'identifier') await this.scanBarcode(value);
      if (step.kind === 'choice') await this.chooseOption(value);
      if (step.kind === 'photo') await this.takePhotos(value);
      if (step.kind === 'setpoint') await this.enterSetpoint(step, value.text);
      if (step.kind === 'wiring') for (const pair of value) await this.setWire(pair);
      if (step.kind === 'note' && value) await this.page.getByRole('textbox').fill(value);
      await this.pressNext();
    }
  }

  async #changePage(action) {
    const [position] = /^Step \d+ /.exec(await this.getText(/^Step \d+ of/).textContent());
    await action();
    await this.getText(new RegExp(`^${position}`)).waitFor({ state: 'hidden' });
  }
}
