import { expect } from '@playwright/test';

import { listAxeViolations } from '../../support/axe.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** What every back-office page has: the navigation, notices, a search and rows. */
export class OfficePage {
  constructor(page) {
    this.page = page;
    this.content = page.getByRole('main');
    this.heading = page.getByRole('heading', { level: 1 });
    this.successNotice = this.content.locator('> [role="status"].notice');
    this.errorNotice = page.getByRole('alert');
  }

  async openSection(name) {
    await this.page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();
    await expect(this.heading).toHaveText(name);
    await this.page.waitForLoadState();
  }

  /** Resolves with the path of a site's install, from the list of all installs. */
  async findInstallPath(siteName) {
    await this.page.goto('/office/installs?view=all');
    return this.content.getByRole('link', { name: siteName, exact: true }).getAttribute('href');
  }

  /** Waits for the next page to load, because some buttons do nothing until its script has run. */
  async followLink(name, scope = this.content) {
    await scope.getByRole('link', { name, exact: true }).first().click();
    await this.page.waitForLoadState();
  }

  pressButton(name) {
    return this.content.getByRole('button', { name, exact: true }).click();
  }

  getField(label) {
    return this.content.getByLabel(label);
  }

  getRow(text) {
    return this.content.getByRole('row').filter({ hasText: text });
  }

  async searchList(text) {
    await this.page.getByRole('searchbox').fill(text);
    await this.page.keyboard.press('Enter');
    await this.page.waitForURL((url) => url.searchParams.get('search') === text);
  }

  /** Runs axe in one theme. The pages share their components, so a few cover the dark one. */
  async expectAccessible(colorScheme = 'light') {
    const { page } = this;
    await page.waitForLoadState();
    await page.emulateMedia({ colorScheme });
    const violations = await listAxeViolations(page);

    const findings = violations
      .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect(findings, `axe findings on ${page.url()}`).toEqual([]);
  }
}
