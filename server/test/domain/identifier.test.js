import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isRetailBarcodeType } from '../../domain/barcode.js';
import { parseIdentifier } from '../../domain/identifier.js';
import { HEX_PATTERN } from '../support/domain-builders.js';

const ACCEPTED_TEXTS = {
  'lower case': 'a4c1380f72b9',
  'colon separators': 'a4:c1:38:0f:72:b9',
  'hyphen separators': 'A4-C1-38-0F-72-B9',
  'typographic dashes': 'A4–C1–38–0F–72–B9',
  'dotted groups': 'a4c1.380f.72b9',
  'surrounding whitespace': ' A4C1380F72B9\r\n',
  'invisible characters': '\uFEFFA4C138\u200B0F72B9\u0000',
  'an S/N caption': 'S/N: A4C1380F72B9',
  'a MAC caption': 'MAC a4:c1:38:0f:72:b9',
  'a symbology prefix': ']C0A4C1380F72B9',
  'GS1 data with a symbology prefix': ']C1010952123454321321A4C1380F72B9',
  'GS1 data without a symbology prefix': '010952123454321321A4C1380F72B9',
  'GS1 data with a date and a lot': ']d201095212345432131727011010LOT21\u001D21A4C1380F72B9',
  'GS1 data in brackets': '(01)09521234543213(21)A4C1380F72B9',
  'a URL with a serial parameter': 'https://maker.example/d?model=112233445566&sn=a4%3Ac1380f72b9',
  'a GS1 Digital Link': 'https://maker.example/01/09521234543213/21/A4C1380F72B9',
};

for (const [description, text] of Object.entries(ACCEPTED_TEXTS)) {
  test(`normalizes an identifier with ${description}`, () => {
    assert.equal(parseIdentifier(text, HEX_PATTERN), 'A4C1380F72B9');
  });
}

const REJECTED_TEXTS = {
  'empty text': '',
  'the letter O in place of a zero': 'A4C138OF72B9',
  'a longer value': 'A4C1380F72B9AA',
  'a shorter value': 'A4C1380F72B',
  'GS1 data with no serial': ']C10109521234543213',
  'a URL with no serial parameter': 'https://maker.example/A4C1380F72B9',
  'a URL with a malformed escape': 'https://maker.example/?sn=%E0%A4%A',
  'an EAN symbology prefix': ']E0012345678905',
};

for (const [description, text] of Object.entries(REJECTED_TEXTS)) {
  test(`rejects ${description}`, () => {
    assert.equal(parseIdentifier(text, HEX_PATTERN), null);
  });
}

test('takes the DevEUI, not the JoinEUI, from a LoRa TR005 code', () => {
  const text = 'LW:D0:1122334455667788:AABBCCDDEEFF0011:AABB1122';

  assert.equal(parseIdentifier(text, '[0-9A-F]{16}'), 'AABBCCDDEEFF0011');
});

test('keeps separators that the pattern requires', () => {
  assert.equal(parseIdentifier('sn-2041', '^SN-\\d{4}$'), 'SN-2041');
});

test('anchors every alternative of the pattern', () => {
  assert.equal(parseIdentifier('AAX', 'AA|BB'), null);
});

test('recognizes UPC and EAN barcode types', () => {
  const types = ['upc_a', 'upc_e', 'ean13', 'ean8', 'code128', 'qr', 'datamatrix'];

  assert.deepEqual(types.filter(isRetailBarcodeType), ['upc_a', 'upc_e', 'ean13', 'ean8']);
});
