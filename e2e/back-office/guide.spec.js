import { resolveProjectPath } from '../../dev/support/paths.js';
import { createTestAccount } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';
import { GuidePage } from './pages/GuidePage.js';

const ADMIN = { email: 'admin@maker.example', password: 'first admin password', role: 'admin' };
const TECHNICIAN = { email: 'ines@maker.example', password: 'technician password' };

const WORD_MANUAL_PATH = resolveProjectPath('server/test/fixtures/word-manual.docx');
const PICTURE_PATH = resolveProjectPath('test/fixtures/guide/images/breaker.svg');
const MARKDOWN_MANUAL = `# Defrost
## Timer
Set it with [the web tool][tool], as [the timer sheet](timer.md) says.

    timer --set ${'0123456789'.repeat(30)}

[tool]: https://frostline.example/tool
`;

const createFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

test.use({ isSeeded: false });

test('a maker publishes its own manual, and a technician reads it offline', async ({
  server,
  phone,
  openBackOffice,
}) => {
  await createTestAccount(server.context, ADMIN);
  await createTestAccount(server.context, TECHNICIAN);
  const guide = new GuidePage(await openBackOffice(ADMIN));

  await test.step('upload a PDF, which is refused, and then a Word file', async () => {
    await guide.openDraft();
    await guide.followLink('Upload a manual');
    await guide.uploadManual(createFile('manual.pdf', '%PDF'));
    await expect(guide.errorNotice).toContainText('A PDF can’t be turned into a guide');
    await guide.expectAccessible();
    await guide.uploadManual(WORD_MANUAL_PATH);
    await expect(guide.successNotice).toContainText('6 sections and 2 pictures');
  });

  await test.step('lose the response to an upload', async () => {
    await guide.followLink('Upload a manual');
    await guide.page.route('**/upload*', (route) => route.abort(), { times: 1 });
    await guide.uploadManual(createFile('defrost.md', MARKDOWN_MANUAL));
    await expect(guide.errorNotice).toContainText('look at the draft before you try again');
  });

  await test.step('add a Markdown file, whose long code line wraps', async () => {
    await guide.uploadManual(createFile('defrost.md', MARKDOWN_MANUAL));
    await expect(guide.content).toContainText('defrost.md, line 3');
    await guide.expectAccessible();
    await guide.followLink('Timer');
    const code = guide.preview.locator('pre');
    expect(await code.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  });

  await test.step('edit a section beside its preview, and try a question', async () => {
    await guide.content.getByRole('textbox', { name: 'Text' }).press('Control+End');
    await guide.page.keyboard.insertText('\n\nTerminal D is the defrost heater relay.');
    await guide.addPicture(PICTURE_PATH);
    await expect(guide.preview.getByRole('img')).toBeVisible();
    await expect(await guide.askDraft('What is terminal D?')).toContainText('defrost heater relay');
    await guide.expectAccessible('dark');
    await guide.pressButton('Save to draft');
    await guide.publishDraft();
  });

  await test.step('read it on the phone in airplane mode', async () => {
    const getButton = (name) => phone.page.getByRole('button', { name });
    await phone.signIn(TECHNICIAN);
    await getButton('Open menu').click();
    await phone.page.getByRole('link', { name: 'Guide' }).click();
    await getButton('Download guide').click();
    await expect(getButton('Timer')).toBeVisible();
    await phone.setAirplaneMode(true);

    await getButton('Timer').click();

    await expect(
      phone.page.getByRole('link', { name: 'the web tool (needs signal)' }),
    ).toBeVisible();
    await expect(getButton('Enlarge image: Describe the picture')).toBeEnabled();
  });
});

test('a question that the server fails does not blame the connection', async ({
  server,
  openBackOffice,
  consoleErrors,
}) => {
  await createTestAccount(server.context, ADMIN);
  const guide = new GuidePage(await openBackOffice(ADMIN));
  await guide.page.goto('/office/drafts/guide/new-section');
  await guide.page.route('**/answer', (route) => route.fulfill({ status: 500 }));

  const answer = await guide.askDraft('What is terminal D?');

  await expect(answer).toContainText('The server couldn’t finish.');
  // The browser logs the failed request.
  consoleErrors.splice(0);
});
