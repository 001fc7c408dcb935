import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { createAccount } from '../../server/src/features/accounts/service.js';
import { submitCredentials } from '../support/Phone.js';
import { expect, test } from '../support/fixtures.js';
import { AccountsPage } from './pages/AccountsPage.js';
import { OfficePage } from './pages/OfficePage.js';

const NEWCOMER = {
  displayName: 'Jo Park',
  email: 'jo@corvane.example',
  role: 'reviewer',
  password: 'four unrelated words here',
};

test('a technician is sent to the app', async ({ page, server }) => {
  const signIn = new OfficePage(page);
  await page.goto(`${server.url}/office`);

  await submitCredentials(page, ACCOUNTS.technician);

  await expect(signIn.errorNotice).toContainText('Use the Lineset app');
  await signIn.expectAccessible();
});

test('an invited reviewer chooses a password and signs in', async ({ openBackOffice, page }) => {
  const accounts = new AccountsPage(await openBackOffice(ACCOUNTS.admin));
  await accounts.openInvitationForm();
  await accounts.expectAccessible();
  const linkUrl = await accounts.inviteAccount(NEWCOMER);
  await accounts.expectAccessible();
  const newcomer = new AccountsPage(page);
  await page.goto(linkUrl);
  await newcomer.expectAccessible();

  await newcomer.setPassword(linkUrl, NEWCOMER.password);
  await newcomer.followLink('Sign in');
  await submitCredentials(page, NEWCOMER);

  await expect(newcomer.heading).toHaveText('Overview');
});

test('deactivation ends an open session, and is audited', async ({ openBackOffice }) => {
  const reviewerPage = await openBackOffice();
  const accounts = new AccountsPage(await openBackOffice(ACCOUNTS.admin));
  await accounts.openSection('Accounts');
  await accounts.expectAccessible();
  await accounts.followLink(ACCOUNTS.reviewer.displayName);

  await accounts.deactivateAccount();

  await accounts.openSection('Audit log');
  await expect(accounts.getRow('Account deactivated')).toContainText(ACCOUNTS.admin.displayName);
  await accounts.expectAccessible();
  await reviewerPage.reload();
  await expect(reviewerPage).toHaveURL(/sign-in/);
});

test.describe('with an empty database', () => {
  test.use({ isSeeded: false });

  test('every list has an empty state', async ({ openBackOffice, server }) => {
    const { email, password, displayName, role } = ACCOUNTS.admin;
    await createAccount(server.context, { email, password, displayName, role });
    const office = new OfficePage(await openBackOffice(ACCOUNTS.admin));

    for (const [section, expectedText] of [
      ['Overview', 'Set up Lineset'],
      ['Review queue', 'Nothing to review'],
      ['Questions', 'No open questions'],
      ['Installs', 'No installs yet'],
      ['Sites', 'No sites yet'],
      ['Device registry', 'No serials yet'],
      ['Guide and surveys', 'Nothing is published yet'],
    ]) {
      await office.openSection(section);
      await expect(office.content).toContainText(expectedText);
    }
  });
});
