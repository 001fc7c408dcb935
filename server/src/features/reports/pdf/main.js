// The renderer's process: reads `{ records, paper }` as JSON from stdin, and writes a PDF to stdout.
import { json } from 'node:stream/consumers';
import { renderReport } from './render.js';

const { records, paper } = await json(process.stdin);
await renderReport(records, { paper, output: process.stdout });
