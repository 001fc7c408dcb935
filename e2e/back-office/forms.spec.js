import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { expect, test } from '../support/fixtures.js';
import { submitCredentials } from '../support/Phone.js';

async function openNewSite(openBackOffice) {
  const page = await openBackOffice();
  await page.goto('/office/sites/new');
  await page.getByLabel('Site name').fill('Pier Market');
  return page;
}

test('asks before a reload discards a rejected form’s text', async ({ openBackOffice }) => {
  const page = await openNewSite(openBackOffice);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Street address')).toBeFocused();
  await page.keyboard.press('Tab');
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await page.reload();

  expect(dialogTypes).toEqual(['beforeunload']);
});

test('Back after a sign-in that kept a form does not send that form again', async ({
  openBackOffice,
  server,
}) => {
  const page = await openNewSite(openBackOffice);
  await server.context.pool.query('DELETE FROM office_sessions');
  await page.keyboard.press('Enter');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await page.waitForLoadState();
  await submitCredentials(page, ACCOUNTS.reviewer);
  await expect(page.getByLabel('Site name')).toHaveValue('Pier Market');

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'New site' })).toBeVisible();
});
