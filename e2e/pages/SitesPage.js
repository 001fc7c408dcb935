import { expect } from '@playwright/test';

export const READY_OFFLINE = /^Ready offline · synced \d\d:\d\d$/;

/** The Sites list, and the way from it into an install. */
export class SitesPage {
  /** @param {import('../support/Phone.js').Phone} phone */
  constructor({ page }) {
    this.page = page;
  }

  getCard(siteName) {
    return this.page.getByTestId(`site-${siteName}`);
  }

  async downloadSite(siteName) {
    await this.page.getByRole('button', { name: `Download ${siteName}` }).click();
    await expect(this.getCard(siteName).getByText(READY_OFFLINE)).toBeVisible();
  }

  /** Opens the install overview, which downloads the site first if it has to. */
  async openSite(siteName) {
    await this.getCard(siteName).getByText(siteName).click();
    await expect(this.page.getByRole('button', { name: 'Checkout', exact: true })).toBeVisible();
  }
}
