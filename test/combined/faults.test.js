import { startSharedProcess } from '../support/backend.js';
import { describeDirectory } from '../support/describeDirectory.js';

// `npm test` runs this instead of the files of faults/, so that the server's code is loaded once.
// Each file still starts its own server and database.

let sharedProcess;
beforeAll(async () => {
  sharedProcess = await startSharedProcess();
});
afterAll(() => sharedProcess.stop());

describeDirectory('faults');
