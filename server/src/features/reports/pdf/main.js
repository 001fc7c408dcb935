// The renderer's process: reads `{ records, paper }` as JSON from stdin, and writes a PDF to stdout.
import os from 'node:os';
import { json } from 'node:stream/consumers';
import { renderReport } from './render.js';

// On Linux a priority is per thread, and is inherited by the image threads that start later.
os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));

const { records, paper } = await json(process.stdin);
await renderReport(records, { paper, output: process.stdout });
