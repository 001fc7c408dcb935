import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';

const SCRIPT_PATH = fileURLToPath(new URL('pdf/main.js', import.meta.url));
const NODE_FLAGS = ['--max-old-space-size=512', '--max-semi-space-size=4'];

/** Further reports wait, in order of arrival. */
export const MAX_CONCURRENT_REPORTS = 2;
const limitConcurrency = pLimit(MAX_CONCURRENT_REPORTS);

/** The file is unlinked at once, so its space is freed when it is closed, even by a crash. */
async function openTemporaryFile() {
  const filePath = path.join(os.tmpdir(), `lineset-report-${randomUUID()}`);
  const file = await fs.open(filePath, 'wx+', 0o600);
  await fs.unlink(filePath);
  return file;
}

function lowerPriority(pid) {
  os.setPriority(pid, Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));
}

async function runRenderer({ logger }, input, { file, signal }) {
  const child = spawn(process.execPath, [...NODE_FLAGS, SCRIPT_PATH], {
    stdio: ['pipe', file.fd, 'pipe'],
    signal,
  });
  // On Linux a priority is per thread, so it is set before the child starts those that inherit it.
  child.once('spawn', () => lowerPriority(child.pid));
  // A child that exits before it has read its input is reported by its exit status.
  child.stdin.on('error', () => {}).end(JSON.stringify(input));
  const [[exitCode, signalName], stderr] = await Promise.all([
    once(child, 'exit'),
    text(child.stderr),
  ]);
  if (exitCode !== 0) {
    throw new Error(`The report renderer exited with ${exitCode ?? signalName}: ${stderr}`);
  }
  if (stderr) logger.warn({ stderr }, 'report rendered with warnings');
}

/**
 * Renders a PDF into a temporary file, so a slow download delays no other report. A worker thread
 * would not do: it shares libuv's thread pool with uploads, and its memory stays with the server.
 * @param {AbortSignal} signal ends the process, or keeps it from starting
 * @returns {Promise<{ bytes: number, content: import('node:stream').Readable }>}
 */
export function renderInChildProcess(context, input, signal) {
  return limitConcurrency(async () => {
    signal.throwIfAborted();
    const file = await openTemporaryFile();
    try {
      await runRenderer(context, input, { file, signal });
      return { bytes: (await file.stat()).size, content: file.createReadStream({ start: 0 }) };
    } catch (error) {
      await file.close();
      throw error;
    }
  });
}
