import { expect } from '@playwright/test';

import { OfficePage } from './OfficePage.js';

export class InstallsPage extends OfficePage {
  async openInstall(siteName) {
    await this.page.goto(await this.findInstallPath(siteName));
    await expect(this.heading).toHaveText(siteName);
  }

  getHistory() {
    return this.content.locator('.timeline');
  }

  async fillSite({ name, addressLine, city, contactName }) {
    await this.getField('Site name').fill(name);
    await this.getField('Street address').fill(addressLine);
    await this.getField('City').fill(city);
    await this.getField('Contact name').fill(contactName);
  }

  chooseTechnician({ displayName, email }) {
    return this.content.getByRole('combobox').selectOption({ label: `${displayName} (${email})` });
  }

  /** @param {Record<string, number>} deviceCounts by field label, such as `Thermostats` */
  async fillInstall({ technician, scheduledDate, deviceCounts }) {
    await this.chooseTechnician(technician);
    await this.getField('Date').fill(scheduledDate);
    for (const [label, count] of Object.entries(deviceCounts)) {
      await this.getField(label).fill(String(count));
    }
  }

  async reassignInstall(technician) {
    await this.followLink('Reassign');
    await this.chooseTechnician(technician);
    await this.content.getByRole('button', { name: /^Reassign/ }).click();
    await expect(this.successNotice).toHaveText('Install reassigned.');
  }

  async removeDevice(label, reason) {
    await this.followLink(`Remove ${label}`);
    await this.getField('Reason').fill(reason);
    await this.pressButton('Remove device');
    await expect(this.successNotice).toContainText('Device removed.');
  }

  /** Resolves with Playwright's `Download`. */
  async downloadReport() {
    const download = this.page.waitForEvent('download');
    await this.followLink('Handover report');
    return download;
  }
}
