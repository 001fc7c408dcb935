import { expect } from '@playwright/test';

import { OfficePage } from './OfficePage.js';

export class AccountsPage extends OfficePage {
  async openInvitationForm() {
    await this.openSection('Accounts');
    await this.followLink('Invite someone');
  }

  /** Resolves with the invitation's URL. */
  async inviteAccount({ displayName, email, role }) {
    await this.openInvitationForm();
    await this.getField('Name').fill(displayName);
    await this.getField('Email').fill(email);
    await this.content.getByRole('radio', { name: new RegExp(`^${role}`, 'i') }).check();
    await this.pressButton('Create invitation');
    return this.getField('Invitation link').inputValue();
  }

  async deactivateAccount() {
    await this.content.getByText('Deactivate…').click();
    await this.pressButton('Deactivate account');
  }

  /** Uses an invitation or password reset link, which needs no session. */
  async setPassword(linkUrl, password) {
    await this.page.goto(linkUrl);
    await this.getField('New password').fill(password);
    await this.getField('Type it again').fill(password);
    await this.pressButton('Save password');
    await expect(this.heading).toHaveText('Your password is saved');
  }
}
