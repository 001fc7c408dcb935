import assert from 'node:assert/strict';
import diagnosticsChannel from 'node:diagnostics_channel';
import { after, test } from 'node:test';
import {
  MAX_CONCURRENT_REPORTS,
  renderInChildProcess,
} from '../../../src/features/reports/render-process.js';
import { readReportRecords } from '../../../src/features/reports/service.js';
import { downloadReport, readReportText } from '../../support/handover.js';
import { startOfficeServer } from '../../support/office-client.js';
import { createAssignedInstall } from '../../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

/** Calls `onSpawn` with each child process that is created during the test. */
function observeChildProcesses(testContext, onSpawn) {
  const listener = ({ process: child }) => onSpawn(child);
  diagnosticsChannel.subscribe('child_process', listener);
  testContext.after(() => diagnosticsChannel.unsubscribe('child_process', listener));
}

async function readSignedReportText(fields) {
  const { installId, phone } = await createAssignedInstall(server);
  await phone.uploadSignature({ signedAt: '2025-03-16T00:30:00.000Z', ...fields }).expect(200);
  return readReportText(office, installId);
}

test('gives the time of signing in the phone’s time zone, by name', async () => {
  const text = await readSignedReportText({ timeZone: 'America/Los_Angeles' });

  assert.match(text, /15 March 2025 at 17:30 Pacific Daylight Time/);
});

test('names UTC for a signature with no time zone', async () => {
  assert.match(await readSignedReportText({}), /16 March 2025 at 00:30 UTC/);
});

test('accepts a signature whose time zone is unknown, and names UTC', async () => {
  assert.match(await readSignedReportText({ timeZone: 'Mars/Olympus' }), /at 00:30 UTC/);
});

for (const [name, query, mediaBox] of [
  ['US Letter by default', {}, '[0 0 612 792]'],
  ['A4 on request', { paper: 'a4' }, '[0 0 595.28 841.89]'],
]) {
  test(`is ${name}`, async () => {
    const { installId } = await createAssignedInstall(server);

    assert.ok((await downloadReport(office, installId, query)).includes(`/MediaBox ${mediaBox}`));
  });
}

test('answers 404 for an unknown paper size', async () => {
  const { installId } = await createAssignedInstall(server);

  assert.equal((await office.getPage(`/installs/${installId}/report.pdf?paper=a9`)).status, 404);
});

test('renders a bounded number of reports at a time', async (testContext) => {
  const { installId } = await createAssignedInstall(server);
  const children = [];
  const runningCounts = [];
  observeChildProcesses(testContext, (child) => {
    children.push(child);
    runningCounts.push(children.filter(({ exitCode }) => exitCode === null).length);
  });

  await Promise.all(
    Array.from({ length: MAX_CONCURRENT_REPORTS + 1 }, () => downloadReport(office, installId)),
  );

  assert.equal(Math.max(...runningCounts), MAX_CONCURRENT_REPORTS);
});

test('stops rendering when the download is abandoned', async (testContext) => {
  const { installId } = await createAssignedInstall(server);
  const childPromise = new Promise((resolve) => observeChildProcesses(testContext, resolve));
  const request = office.getPage(`/installs/${installId}/report.pdf`).end(() => {});
  const child = await childPromise;
  const exitPromise = new Promise((resolve) => child.once('exit', resolve));

  request.abort();

  await exitPromise;
  assert.equal(child.signalCode, 'SIGTERM');
});

test('does not time the connection out while it renders', async (testContext) => {
  const { installId } = await createAssignedInstall(server);
  let socket;
  let timeoutMs;
  const storeSocket = (message) => ({ socket } = message);
  diagnosticsChannel.subscribe('http.server.request.start', storeSocket);
  testContext.after(() => diagnosticsChannel.unsubscribe('http.server.request.start', storeSocket));
  observeChildProcesses(testContext, () => (timeoutMs = socket.timeout));

  await downloadReport(office, installId);

  assert.equal(timeoutMs, 0);
});

test('does not start a report that was abandoned before its turn', async (testContext) => {
  const { installId } = await createAssignedInstall(server);
  const input = { records: await readReportRecords(context, installId), paper: 'letter' };
  const onSpawn = testContext.mock.fn();
  observeChildProcesses(testContext, onSpawn);

  await assert.rejects(renderInChildProcess(context, input, AbortSignal.abort()));

  assert.equal(onSpawn.mock.callCount(), 0);
});

test('rejects, instead of returning a partial file, when the renderer fails', async () => {
  const { signal } = new AbortController();

  await assert.rejects(renderInChildProcess(context, { records: {} }, signal), /exited with 1/);
});
