import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { startBackend } from '../support/backend.js';
import { runSimulation } from './simulation.js';

function parseCount(name, text) {
  if (/^\d+$/.test(text)) return Number(text);
  throw new Error(`--${name} must be a non-negative integer, received "${text}"`);
}

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    runs: { type: 'string', default: '100' },
    path: { type: 'string' },
    shrink: { type: 'boolean', default: false },
  },
});
const seed = parseCount('seed', values.seed);
const runCount = parseCount('runs', values.runs);

const backend = await startBackend();
try {
  const options = { seed, path: values.path, runCount, isShrinking: values.shrink };
  const { report, ...summary } = await runSimulation(backend, options);
  if (report) console.log(report);
  console.log(JSON.stringify({ seed, ...summary }));
  process.exitCode = summary.violationCount > 0 ? 1 : 0;
} finally {
  await backend.stop();
}
