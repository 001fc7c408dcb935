import { describeDirectory } from '../support/describeDirectory';
// Imported here, so that its hooks apply to every file and not only to the first that imports it.
import '../support/renderApp';

// `npm test` runs this instead of the files of screens/, so that the app is loaded once.

// The preset's mocks would otherwise keep every test's rendered tree in their recorded calls.
afterEach(() => jest.clearAllMocks());

// React records a stack for each element that it creates, and Jest raises Node's limit to 100.
Error.stackTraceLimit = 10;

describeDirectory('screens');
