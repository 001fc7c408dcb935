import * as thunks from '@store/thunks/index.js';

import { saveManagerName } from '../../dev/thunks.js';
import { startBackend } from '../support/backend.js';
import { startVisit } from '../support/visit.js';

const PASTED_NAME = 'Da\0na \uD83DOrtiz 👍';
const STORED_NAME = 'Dana Ortiz 👍';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

describe('text with NUL and a lone surrogate', () => {
  test('reaches the server without them, in an answer', async () => {
    const visit = await startVisit(backend);

    await visit.saveAnswer('wiring', [{ terminal: 'R', color: PASTED_NAME }]);
    await visit.waitForSync();

    const [{ value }] = (await visit.getServerBundle()).answers;
    expect(value).toEqual([{ terminal: 'R', color: STORED_NAME }]);
  });

  test('reaches the server without them, in a signature and its read-back', async () => {
    const visit = await startVisit(backend);

    await visit.run(thunks.renameDevice, { label: PASTED_NAME });
    await visit.run(saveManagerName, { managerName: PASTED_NAME });
    await visit.signWithoutName();
    await visit.waitForSync();

    const { managerName, readBack } = (await visit.getServerBundle()).signature;
    expect([managerName, readBack[0].label]).toEqual([STORED_NAME, STORED_NAME]);
  });
});
