import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestAccount, registerSerial } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

const searchList = (path, text) =>
  server.office.readPage(`${path}?${new URLSearchParams({ search: text })}`);

await createTestAccount(server.context, { displayName: 'José O’Neil' });
const { phone } = await createAssignedInstall(server);
await phone.escalate('¿Dónde va el módem?').expect(200);

for (const text of ['jose', "O'Neil", 'JOSÉ  oneil']) {
  test(`finds José O’Neil by ${text}`, async () => {
    assert.match(await searchList('/accounts', text), /José O’Neil</);
  });
}

test('finds a question without its accents', async () => {
  assert.match(await searchList('/questions', 'modem'), /Dónde va/);
});

const serial = await registerSerial(server.context);

for (const [description, text] of [
  ['a caption', `S/N: ${serial}`],
  ['a GS1 barcode', `(01)09521234543213(21)${serial}`],
  ['a URL', `https://maker.example/d?sn=${serial}`],
  ['typographic dashes', serial.toLowerCase().match(/../g).join('–')],
  ['an invisible character', `\u200B${serial.slice(0, 8)}`],
]) {
  test(`finds a serial that was pasted with ${description}`, async () => {
    assert.ok((await searchList('/registry', text)).includes(`/office/registry/${serial}`));
  });
}
