import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { expect, test } from '../support/fixtures.js';
import { OfficePage } from './pages/OfficePage.js';

async function openSection(page, name) {
  const office = new OfficePage(page);
  await office.openSection(name);
  await office.expectAccessible();
  return office;
}

test('looks up a serial and releases it', async ({ openBackOffice, server }) => {
  const { rows } = await server.context.pool.query(
    `SELECT serial FROM devices WHERE label = 'Shop front'`,
  );
  const [{ serial }] = rows;
  const registry = await openSection(await openBackOffice(), 'Device registry');
  await registry.searchList(serial.toLowerCase());
  await expect(registry.getRow(serial)).toContainText('Cedar Street Bakery');
  await registry.followLink(serial);

  await registry.content.getByText('Release this serial…').click();
  await registry.expectAccessible();
  await registry.pressButton('Release serial');

  await expect(registry.content).toContainText('Not bound to a device');
});

test('pages forwards and back through the registry', async ({ openBackOffice }) => {
  const registry = new OfficePage(await openBackOffice());
  await registry.openSection('Device registry');
  const firstSerial = await registry.content.getByRole('cell').first().innerText();

  await registry.followLink('Next');
  await expect(registry.getRow(firstSerial)).toBeHidden();
  await registry.followLink('Previous');

  await expect(registry.getRow(firstSerial)).toBeVisible();
});

test('a template step links to its guide section, with its image', async ({ openBackOffice }) => {
  const published = await openSection(await openBackOffice(), 'Guide and surveys');
  await published.getRow('steps').getByRole('link', { name: 'Version 1' }).click();
  await published.expectAccessible();

  await published.followLink('Guide section for Wiring');

  const image = published.content.getByRole('article').getByRole('img');
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
  await published.expectAccessible('dark');
});

test('an unknown guide section is not found', async ({ openBackOffice }) => {
  const office = new OfficePage(await openBackOffice());

  await office.page.goto('/office/published/guide/current/unknown');

  await expect(office.heading).toHaveText('We can’t find that page');
  await office.expectAccessible();
});

test('leaving the guide editor with an edited title asks first', async ({ openBackOffice }) => {
  const page = await openBackOffice(ACCOUNTS.admin);
  await page.goto('/office/drafts/guide/sections/tools');
  await page.getByLabel('Title').pressSequentially('New ');
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await page.getByRole('link', { name: 'Sites' }).click();

  expect(dialogTypes).toEqual(['beforeunload']);
});
