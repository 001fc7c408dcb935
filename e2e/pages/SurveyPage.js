import { isDeepStrictEqual } from 'node:util';

import { expect } from '@playwright/test';

import { getUsualWiring } from '../../server/domain/wiring.js';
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

  /** Scans a valid identifier, which moves on to the next step. */
  async scanBarcode(data) {
    await this.getButton('Scan barcode').click();
    await this.getButton('Type it instead').waitFor();
    await this.phone.showBarcode(data);
    await this.getButton('Type it instead').waitFor({ state: 'detached' });
    await this.getButton('Scan barcode').waitFor({ state: 'hidden' });
  }

  /** Shows each device's label to an open batch scanner, when it names that device. */
  async scanBatch(devices) {
    for (const { label, serial } of devices) {
      await this.getText(`Now scan: ${label}`).waitFor();
      await this.phone.showBarcode(serial);
    }
    await this.getButton('Skip this device').waitFor({ state: 'detached' });
  }

  /** Chooses an option, which moves on to the next step. */
  chooseOption(option) {
    return this.#changePage(() =>
      this.page.getByRole('radio', { name: option, exact: true }).click(),
    );
  }

  /** Copies every answer that "Same as" offers, from the device that it suggests. */
  copyAllAnswers() {
    return this.#changePage(async () => {
      await this.page.getByRole('button', { name: /^Same as / }).click();
      await this.page.getByRole('button', { name: /^Copy (all|this)/ }).click();
    });
  }

  async jumpToStep(label) {
    await this.page.getByRole('button', { name: /^All steps/ }).click();
    await this.page.getByRole('dialog').getByText(label, { exact: true }).click();
  }

  /** Fills the usual wiring, then sets the pairs that differ from it. */
  async enterWiring(step, pairs) {
    await this.getButton('Usual wiring').click();
    const usualPairs = getUsualWiring(step);
    for (const pair of pairs) {
      if (!usualPairs.some((usual) => isDeepStrictEqual(usual, pair))) await this.setWire(pair);
    }
  }

  /** @param {{ terminal: string, color: string }} pair `color` is a key of WIRE_COLORS */
  async setWire({ terminal, color }) {
    await this.page.locator(`[aria-label^="${terminal}, "]`).click();
    await this.page.getByRole('radio', { name: en.wireColor[color], exact: true }).click();
  }

  /** Takes the shortest way: a stepper starts at mid-range, and a range across zero has a sign key. */
  async enterSetpoint({ label, min, max }, text) {
    if (Number(text) === Math.round((min + max) / 2)) {
      await this.getButton('Increase').click();
      return;
    }
    await this.getField(label).fill(text.replace('-', ''));
    if (text.startsWith('-') && max > 0)
      await this.page.getByRole('switch', { name: 'Below zero' }).click();
  }

  /**
   * Takes the photos that the step still needs, opening the camera unless it opened by itself.
   * @param {string[]} photoIds ids from SAMPLE_PHOTOS
   */
  async takePhotos(photoIds) {
    const shutter = this.getButton('Shutter');
    await shutter.or(this.getButton('Take photo')).waitFor();
    if (!(await shutter.isVisible())) await this.getButton('Take photo').click();
    for (const photoId of photoIds) {
      await this.phone.selectPhoto(photoId);
      const position = await this.getText(/ · Photo \d/).textContent();
      await shutter.click();
      await this.getText(position).waitFor({ state: 'hidden' });
    }
  }

  /**
   * Answers the open step and moves on from it.
   * @param {import('../support/sampleSurvey.js').SurveyEntry} entry
   */
  async answerStep({ step, value }) {
    if (step.kind === 'photo') await this.takePhotos(value);
    await expect(this.getHeading(step.prompt)).toBeVisible();
    if (step.kind === 'identifier') return this.scanBarcode(value);
    if (step.kind === 'choice') return this.chooseOption(value);
    if (step.kind === 'setpoint') await this.enterSetpoint(step, value.text);
    if (step.kind === 'wiring') await this.enterWiring(step, value);
    if (step.kind === 'note' && value) await this.page.getByRole('textbox').fill(value);
    return this.pressNext();
  }

  /** Answers consecutive steps. All of a device's entries end on its Commission page. */
  async answerSteps(entries) {
    for (const entry of entries) await this.answerStep(entry);
  }

  /** Presses Commission and waits until the request is stored. */
  async commissionDevice() {
    await this.getButton('Commission').click();
    await this.getButton('Commission').waitFor({ state: 'hidden' });
  }

  async #changePage(action) {
    const [position] = /^Step \d+ /.exec(await this.getText(/^Step \d+ of/).textContent());
    await action();
    await this.getText(new RegExp(`^${position}`)).waitFor({ state: 'hidden' });
  }
}
