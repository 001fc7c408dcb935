import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { readPdfText } from '../../server/test/support/pdf-text.js';
import { InstallsPage } from '../back-office/pages/InstallsPage.js';
import { ReviewPage } from '../back-office/pages/ReviewPage.js';
import { CheckoutPage } from '../pages/CheckoutPage.js';
import { SitesPage } from '../pages/SitesPage.js';
import { SurveyPage } from '../pages/SurveyPage.js';

/** Its devices are commissioned, and its only blank is the second wiring photo of "Shop front". */
export const SITE = SAMPLE_INSTALLS.inProgress.site;

/** The steps that the journeys of a visit that goes wrong share. */
export class Journey {
  constructor({ phone, openBackOffice }) {
    Object.assign(this, { phone, openBackOffice, page: phone.page });
    this.sites = new SitesPage(phone);
    this.survey = new SurveyPage(phone);
    this.checkout = new CheckoutPage(phone);
  }

  async openSiteOffline() {
    await this.phone.signIn();
    await this.sites.openSite(SITE.name);
    await this.phone.setAirplaneMode(true);
  }

  /** Taps the button whose name starts with `text`. */
  tap(text) {
    return this.page.getByRole('button', { name: new RegExp(`^${text}`) }).click();
  }

  choose(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async attachPhoto() {
    await this.tap('Add photo');
    await this.tap('Shutter');
    await this.survey.getButton('Photo 1, On this phone').waitFor();
  }

  /** Starts and ends on Checkout. */
  async takeMissingPhoto() {
    await this.tap('Shop front · Wiring photos');
    await this.survey.takePhotos(['thermostat-wiring']);
    await this.survey.leaveSurvey();
  }

  /** Starts on Checkout. */
  async signAndReconnect() {
    await this.checkout.enterManagerName(SITE.contactName);
    await this.checkout.sign();
    await this.phone.setAirplaneMode(false);
  }

  /** Submits from Checkout, and resolves with the install's review page. */
  async submitForReview() {
    await this.checkout.submitButton.click();
    await expect(this.checkout.getStatus('Awaiting review')).toBeVisible();
    const review = new ReviewPage(await this.openBackOffice());
    await review.openReview(SITE.name);
    return review;
  }

  /** Resolves with the text of the report of the install that `page` shows. */
  async readReport({ page }) {
    const download = await new InstallsPage(page).downloadReport();
    return readPdfText(await readFile(await download.path()));
  }
}
